import { AbsentPage } from '@/shared/navigation/AbsentPage';

export function HelpGlossaryPage() {
  return <AbsentPage state="missing" />;
}
