import { useTranslation } from 'react-i18next';

import { useHasPasscode } from '@/features/lock';
import { useAppNavigation } from '@/shared/navigation/useAppNavigation';
import { Row } from '@/shared/ui/Row';

export function LockSettings() {
  const { t } = useTranslation('lock');
  const { openHelp } = useAppNavigation();
  const lacksPasscode = useHasPasscode() === false;
  return (
    <Row
      chevron
      icon="lock-outline"
      title={t('settings.title')}
      subtitle={t(lacksPasscode ? 'noPasscode.toProtect' : 'settings.info')}
      onPress={() => openHelp('protect-a-trip')}
      testID="settings-lock"
    />
  );
}
