import { useTranslation } from 'react-i18next';

import type { SyncProblem } from '@/logbook/sync';

const explainedAs = {
  aborted: 'serverError',
  badRequest: 'serverError',
  codeNotValid: 'codeNotValid',
  forbidden: 'notAllowed',
  limitReached: 'limitReached',
  needsRejoin: 'needsRejoin',
  noServer: 'noServer',
  notAllowed: 'notAllowed',
  notAnImage: 'notAnImage',
  notFound: 'notFound',
  ownTrip: 'ownTrip',
  rateLimited: 'rateLimited',
  serverError: 'serverError',
  storage: 'storage',
  storageFull: 'storageFull',
  timeout: 'unreachable',
  tooLarge: 'tooLarge',
  tryAgain: 'serverError',
  unauthorized: 'needsRejoin',
  unexpectedReply: 'unexpectedReply',
  unreachable: 'unreachable',
} as const satisfies Record<SyncProblem, string>;

export function useProblemMessage(
  problem: SyncProblem | undefined
): string | undefined {
  const { t } = useTranslation('sync');
  return problem && t(`problem.${explainedAs[problem]}`);
}
