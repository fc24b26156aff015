import { AbsentPage } from '@/shared/navigation/AbsentPage';

export function HelpCentrePage() {
  return <AbsentPage state="missing" />;
}
