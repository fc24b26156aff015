import { localDay } from '@camper/domain/days';
import type { GpxTrack } from '@camper/domain/gpx';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormat } from '@/shared/i18n';
import { Button } from '@/shared/ui/Button';
import { ScreenFrame } from '@/shared/ui/ScreenFrame';
import { StatTile } from '@/shared/ui/StatTile';
import { Text } from '@/shared/ui/Text';

import type { Attempt } from '../model/useAttempt';
import type { Destination } from '../model/useDestination';
import { SaveFooter } from './SaveFooter';
import { StageFields } from './StageFields';
import { TrackPreview } from './TrackPreview';
import { TripFields } from './TripFields';

interface GpxPreviewScreenProps {
  header: ReactNode;
  fileName: string;
  track: GpxTrack;
  destination: Destination;
  hasLockedTrips: boolean;
  attempt: Attempt;
  onPickAnother: () => void;
  onConfirm: () => void;
}

const dayOf = (instant: string) => localDay(new Date(instant));

export function GpxPreviewScreen({
  header,
  fileName,
  track,
  destination,
  hasLockedTrips,
  attempt,
  onPickAnother,
  onConfirm,
}: GpxPreviewScreenProps) {
  const { t } = useTranslation(['gpx', 'tracking']);
  const format = useFormat();
  const { outline, distanceKm, pointCount, startedAt, endedAt } = track.packed;
  const leftOut = [
    ['filtered', track.pointsRead - pointCount],
    ['waypoints', track.waypoints],
  ] as const;
  return (
    <ScreenFrame
      scroll
      header={header}
      footer={
        <SaveFooter
          label={t('confirm')}
          attempt={attempt}
          onSave={onConfirm}
          testID="gpx-import"
        />
      }
      testID="gpx-import-preview"
    >
      <TrackPreview outline={outline} />
      <View className="gap-1">
        <Text variant="heading" heading={2}>
          {track.name ?? fileName}
        </Text>
        <Text variant="detail" tone="secondary" testID="gpx-import-dates">
          {startedAt && endedAt
            ? format.dayRange(dayOf(startedAt), dayOf(endedAt), { year: true })
            : t('preview.noDates')}
        </Text>
      </View>
      <View className="gap-2">
        <View className="flex-row flex-wrap gap-2">
          <StatTile
            value={format.distance(distanceKm)}
            label={t('tracking:distance')}
            testID="gpx-import-distance"
          />
          <StatTile
            value={format.number(pointCount)}
            label={t('tracking:points', { count: pointCount })}
            testID="gpx-import-points"
          />
        </View>
        {leftOut.map(
          ([kind, count]) =>
            count > 0 && (
              <Text key={kind} variant="note" tone="secondary">
                {t(`preview.${kind}`, { count })}
              </Text>
            )
        )}
      </View>
      <TripFields
        destination={destination}
        hint={hasLockedTrips ? t('lockedTrips') : undefined}
        testID="gpx-import"
      />
      <StageFields destination={destination} testID="gpx-import" />
      <Button
        variant="link"
        label={t('pickAnother')}
        onPress={onPickAnother}
        testID="gpx-import-pick"
      />
    </ScreenFrame>
  );
}
