import { AbsentPage } from '@/shared/navigation/AbsentPage';

export function JoinTripPage() {
  return <AbsentPage state="missing" />;
}
