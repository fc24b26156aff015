import { AbsentPage } from '@/shared/navigation/AbsentPage';

export function VehiclesPage() {
  return <AbsentPage state="missing" />;
}
