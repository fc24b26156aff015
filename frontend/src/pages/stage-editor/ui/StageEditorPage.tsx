import { AbsentPage } from '@/shared/navigation/AbsentPage';

export function StageEditorPage() {
  return <AbsentPage state="missing" />;
}
