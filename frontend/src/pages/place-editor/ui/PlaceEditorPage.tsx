import { AbsentPage } from '@/shared/navigation/AbsentPage';

export function PlaceEditorPage() {
  return <AbsentPage state="missing" />;
}
