import { AbsentPage } from '@/shared/navigation/AbsentPage';

export function GpxImportPage() {
  return <AbsentPage state="missing" />;
}
