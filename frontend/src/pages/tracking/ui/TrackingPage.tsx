import { AbsentPage } from '@/shared/navigation/AbsentPage';

export function TrackingPage() {
  return <AbsentPage state="missing" />;
}
