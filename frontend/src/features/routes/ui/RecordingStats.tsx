import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { elapsedMs, type RecordingFigures } from '@/logbook/recorder';
import { useFormat } from '@/shared/i18n';
import { StatTile } from '@/shared/ui/StatTile';

import { useNow } from '../model/useNow';

interface RecordingStatsProps {
  figures: RecordingFigures;
}

export function RecordingStats({ figures }: RecordingStatsProps) {
  const { t } = useTranslation('tracking');
  const format = useFormat();
  const now = useNow();
  return (
    <View className="flex-row flex-wrap gap-2">
      <StatTile
        value={format.distance(figures.distanceKm)}
        label={t('distance')}
        testID="tracking-distance"
      />
      <StatTile
        value={format.stopwatch(elapsedMs(figures, now))}
        label={t('elapsed')}
        testID="tracking-elapsed"
      />
      <StatTile
        value={format.number(figures.pointCount)}
        label={t('points', { count: figures.pointCount })}
        testID="tracking-points"
      />
    </View>
  );
}
