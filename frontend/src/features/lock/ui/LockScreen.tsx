import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Action } from '@/shared/ui/action';
import { ScreenFrame } from '@/shared/ui/ScreenFrame';
import { StateView } from '@/shared/ui/StateView';

interface LockScreenProps {
  header: ReactNode;
  /** False where the device has no passcode. */
  canUnlock: boolean;
  help: Action;
  onUnlock: () => void;
}

export function LockScreen({
  header,
  canUnlock,
  help,
  onUnlock,
}: LockScreenProps) {
  const { t } = useTranslation('lock');
  const unlock = {
    label: t('unlock'),
    onPress: onUnlock,
    testID: 'lock-screen-unlock',
  };
  return (
    <ScreenFrame scroll header={header} testID="lock-screen">
      <StateView
        icon="lock-outline"
        title={t('title')}
        message={t(canUnlock ? 'message' : 'noPasscode.toOpen')}
        action={canUnlock ? unlock : undefined}
        secondAction={help}
      />
    </ScreenFrame>
  );
}
