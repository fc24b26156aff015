import { readProblem } from '@camper/domain/problems';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from './currentFormat';

/**
 * Turns a schema's error message, or a `Reading`'s problem, into a sentence.
 * `limitText` writes the limit of a measure in its unit, as `format.length` does.
 */
export function useProblemText() {
  const { t } = useTranslation('problems');
  const format = useFormat();
  return useCallback(
    (message: string, limitText: (limit: number) => string = format.number) => {
      const { code, limit } = readProblem(message);
      if (code !== 'tooLong' && code !== 'tooSmall' && code !== 'tooLarge') {
        return t(code);
      }
      if (limit === undefined) return t('invalid');
      return code === 'tooLong'
        ? t(code, { count: limit })
        : t(code, { limit: limitText(limit) });
    },
    [t, format]
  );
}
