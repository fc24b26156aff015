import { AbsentPage } from '@/shared/navigation/AbsentPage';

export function AccommodationsPage() {
  return <AbsentPage state="missing" />;
}
