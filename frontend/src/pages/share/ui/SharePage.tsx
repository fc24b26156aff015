import { AbsentPage } from '@/shared/navigation/AbsentPage';

export function SharePage() {
  return <AbsentPage state="missing" />;
}
