import { AbsentPage } from '@/shared/navigation/AbsentPage';

export function AccommodationStatisticsPage() {
  return <AbsentPage state="missing" />;
}
