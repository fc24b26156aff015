import { AbsentPage } from '@/shared/navigation/AbsentPage';

export function AccommodationImportPage() {
  return <AbsentPage state="missing" />;
}
