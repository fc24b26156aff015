import type { SyncProblem } from '@/logbook/sync';
import type { Action } from '@/shared/ui/action';
import { Notice } from '@/shared/ui/Notice';

import { useProblemMessage } from '../model/useProblemMessage';

interface ProblemNoticeProps {
  problem: SyncProblem | undefined;
  title?: string;
  action?: Action;
  testID: string;
}

export function ProblemNotice({ problem, ...notice }: ProblemNoticeProps) {
  const message = useProblemMessage(problem);
  return message ? (
    <Notice tone="danger" message={message} {...notice} />
  ) : null;
}
