import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ProblemNotice, useSyncCommand } from '@/entities/sync';
import { Button } from '@/shared/ui/Button';
import { ScreenFrame } from '@/shared/ui/ScreenFrame';
import { Text } from '@/shared/ui/Text';

import { ConfirmedButton } from './ConfirmedButton';

interface CopyScreenProps {
  header: ReactNode;
  tripTitle: string;
  onCopyAsOwn: () => Promise<void>;
  onRemove: () => Promise<void>;
  onJoinAgain: () => void;
}

/** For a trip that the user has left, or was removed from. */
export function CopyScreen(props: CopyScreenProps) {
  const { t } = useTranslation(['share', 'trips']);
  const command = useSyncCommand();
  const footer = (
    <View className="gap-2">
      <Button
        label={t('copy.asOwn')}
        busy={command.isRunning}
        onPress={() => command.run(props.onCopyAsOwn)}
        testID="share-copy-as-own"
      />
      <ConfirmedButton
        variant="danger"
        label={t('copy.remove')}
        question={t('copy.removeQuestion', { title: props.tripTitle })}
        consequence={t('copy.removeConsequence')}
        command={command}
        onConfirm={props.onRemove}
        testID="share-remove"
      />
    </View>
  );
  return (
    <ScreenFrame scroll header={props.header} footer={footer} testID="share">
      <Text variant="title">{props.tripTitle}</Text>
      <ProblemNotice problem={command.problem} testID="share-problem" />
      <Text bold>{t('trips:readOnly')}</Text>
      <Text variant="detail" tone="secondary">
        {t('copy.explanation')}
      </Text>
      <Button
        variant="link"
        label={t('copy.joinAgain')}
        onPress={props.onJoinAgain}
        testID="share-join"
      />
    </ScreenFrame>
  );
}
