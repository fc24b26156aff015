import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ProblemNotice, useSyncCommand } from '@/entities/sync';
import { Button } from '@/shared/ui/Button';
import { Notice } from '@/shared/ui/Notice';

export interface RejoinPromptProps {
  onStartAnew: () => Promise<void>;
}

export function RejoinPrompt({ onStartAnew }: RejoinPromptProps) {
  const { t } = useTranslation('sync');
  const command = useSyncCommand();
  return (
    <View className="gap-2">
      <Notice
        tone="attention"
        title={t('rejoin.banner')}
        message={t('rejoin.explanation')}
        testID="device-sync-rejoin"
      />
      <ProblemNotice
        problem={command.problem}
        testID="device-sync-rejoin-problem"
      />
      <Button
        label={t('rejoin.anew')}
        busy={command.isRunning}
        onPress={() => command.run(onStartAnew)}
        testID="device-sync-anew"
      />
    </View>
  );
}
