import { useTranslation } from 'react-i18next';

import { showToast } from '@/shared/ui/toast';

import { deviceLogbook } from '../instance';
import type { Change } from '../store/changes';
import { failureOf } from './useEditor';

/** For a change made outside a form. A failure is shown to the user, and resolves as `false`. */
export function useCommit(): (changes: Change[]) => Promise<boolean> {
  const { t } = useTranslation('editor');
  return (changes) =>
    deviceLogbook.commit(changes).then(
      () => true,
      (error) => {
        showToast(t(`failure.${failureOf(error)}`));
        return false;
      }
    );
}
