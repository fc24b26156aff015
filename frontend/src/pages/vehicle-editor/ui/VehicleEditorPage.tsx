import { AbsentPage } from '@/shared/navigation/AbsentPage';

export function VehicleEditorPage() {
  return <AbsentPage state="missing" />;
}
