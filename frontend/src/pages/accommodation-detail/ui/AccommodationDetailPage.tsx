import { AbsentPage } from '@/shared/navigation/AbsentPage';

export function AccommodationDetailPage() {
  return <AbsentPage state="missing" />;
}
