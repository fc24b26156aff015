import { AbsentPage } from '@/shared/navigation/AbsentPage';

export function AccommodationEditorPage() {
  return <AbsentPage state="missing" />;
}
