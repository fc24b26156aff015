import { useTranslation } from 'react-i18next';

import { Button } from '@/shared/ui/Button';
import { Notice } from '@/shared/ui/Notice';

import type { Attempt } from '../model/useAttempt';

interface SaveFooterProps {
  label: string;
  attempt: Pick<Attempt, 'isBusy' | 'failure'>;
  onSave: () => void;
  testID: string;
}

export function SaveFooter({
  label,
  attempt,
  onSave,
  testID,
}: SaveFooterProps) {
  const { t } = useTranslation('editor');
  return (
    <>
      {attempt.failure && (
        <Notice
          tone="danger"
          message={t(`failure.${attempt.failure}`)}
          testID={`${testID}-failure`}
        />
      )}
      <Button
        label={label}
        busy={attempt.isBusy}
        onPress={onSave}
        testID={`${testID}-save`}
      />
    </>
  );
}
