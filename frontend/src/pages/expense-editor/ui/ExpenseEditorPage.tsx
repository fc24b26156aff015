import { AbsentPage } from '@/shared/navigation/AbsentPage';

export function ExpenseEditorPage() {
  return <AbsentPage state="missing" />;
}
