import { AbsentPage } from '@/shared/navigation/AbsentPage';

export function DeviceSyncPage() {
  return <AbsentPage state="missing" />;
}
