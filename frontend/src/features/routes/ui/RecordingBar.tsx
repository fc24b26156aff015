import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  elapsedMs,
  type RecordingFigures,
  type RecordingStatus,
} from '@/logbook/recorder';
import { useFormat } from '@/shared/i18n';
import { Icon } from '@/shared/ui/Icon';
import { Text } from '@/shared/ui/Text';
import { fills } from '@/shared/ui/tones';
import { Touchable } from '@/shared/ui/Touchable';

import { useNow } from '../model/useNow';

const looks = {
  running: { icon: 'record-circle', fill: fills.selected },
  paused: { icon: 'pause-circle-outline', fill: fills.attention },
  behind: { icon: 'alert-circle-outline', fill: fills.danger },
} as const;

interface RecordingBarProps {
  status: RecordingStatus;
  /** Absent for a locked trip. */
  figures?: RecordingFigures;
  onPress: () => void;
}

export function RecordingBar({ status, figures, onPress }: RecordingBarProps) {
  const { t } = useTranslation('tracking');
  const format = useFormat();
  const now = useNow();
  const state = status.isBehind
    ? 'behind'
    : status.isPaused
      ? 'paused'
      : 'running';
  const { icon, fill } = looks[state];
  return (
    <Touchable
      onPress={onPress}
      accessibilityHint={t('banner.hint')}
      testID="tracking-banner"
      className={`min-h-11 flex-row items-center gap-2 rounded-control px-3 py-1 ${fill.className}`}
    >
      <Icon name={icon} size={20} tone={fill.tone} />
      <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-2">
        <Text variant="note" bold tone={fill.tone}>
          {t(`banner.${state}`)}
        </Text>
        {figures && (
          <Text
            variant="note"
            tone={fill.tone}
            testID="tracking-banner-figures"
          >
            {t('banner.figures', {
              distance: format.distance(figures.distanceKm),
              time: format.stopwatch(elapsedMs(figures, now)),
            })}
          </Text>
        )}
      </View>
      <Icon name="chevron-right" size={20} tone={fill.tone} />
    </Touchable>
  );
}
