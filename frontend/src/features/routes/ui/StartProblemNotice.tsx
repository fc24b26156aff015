import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { LocationProblem } from '@/shared/location';
import { Button } from '@/shared/ui/Button';
import { Notice } from '@/shared/ui/Notice';

import type { StartProblem } from '../model/useSwitchOn';

interface StartProblemNoticeProps {
  problem: StartProblem;
  /** In a browser, whose settings a page cannot open, this is the only link. */
  onSettingsHelp: () => void;
}

export function StartProblemNotice({
  problem,
  onSettingsHelp,
}: StartProblemNoticeProps) {
  const { t } = useTranslation('tracking');
  return (
    <View>
      {problem === 'failed' ? (
        <Notice
          tone="danger"
          message={t('startFailed')}
          testID="tracking-problem"
        />
      ) : (
        <LocationProblem cause={problem} testID="tracking-problem" />
      )}
      <Button
        variant="link"
        compact
        label={t('settingsHelp')}
        onPress={onSettingsHelp}
        testID="tracking-settings-help"
      />
    </View>
  );
}
