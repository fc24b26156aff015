import { AbsentPage } from '@/shared/navigation/AbsentPage';

export function OtherVersionsPage() {
  return <AbsentPage state="missing" />;
}
