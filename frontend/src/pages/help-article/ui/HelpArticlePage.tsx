import { AbsentPage } from '@/shared/navigation/AbsentPage';

export function HelpArticlePage() {
  return <AbsentPage state="missing" />;
}
