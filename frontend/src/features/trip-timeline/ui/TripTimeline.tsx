import type { Place, Stage } from '@camper/domain/records';
import { type TimelineEntry, tripTimeline } from '@camper/domain/stages';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PlaceRow } from '@/entities/place';
import { useFormat } from '@/shared/i18n';
import type { Action } from '@/shared/ui/action';
import { LongList } from '@/shared/ui/LongList';
import { SectionTitle } from '@/shared/ui/SectionTitle';
import { StateView } from '@/shared/ui/StateView';
import { Text } from '@/shared/ui/Text';

import { StageRow } from './StageRow';

interface TripTimelineProps {
  header: ReactElement;
  stages: readonly Stage[];
  places: readonly Place[];
  help: Action;
  /** Opens the entry's editor or, in a read-only trip, its photos. */
  onOpen: (entry: TimelineEntry) => void;
  /** Absent in a trip that is read-only. */
  onAddStage?: () => void;
}

export function TripTimeline(props: TripTimelineProps) {
  const { stages, places, onOpen, onAddStage } = props;
  const { t } = useTranslation(['stages', 'trips']);
  const format = useFormat();
  const entries = useMemo(() => tripTimeline(stages, places), [stages, places]);
  const isEditable = Boolean(onAddStage);

  function rowOf(entry: TimelineEntry) {
    const { entity, record } = entry;
    const note = entity === 'stage' ? record.notes : record.note;
    const row = {
      // Without an editor to open, the list is where a note is read.
      children: note ? (
        <Text variant="note" numberOfLines={isEditable ? 3 : undefined}>
          {note}
        </Text>
      ) : null,
      onPress:
        isEditable || record.coverPhotoId ? () => onOpen(entry) : undefined,
      testID: `trip-timeline-${entity}`,
    };
    return entity === 'stage' ? (
      <StageRow {...row} stage={record} />
    ) : (
      <PlaceRow {...row} place={record} />
    );
  }

  return (
    <LongList
      underFab={isEditable}
      data={entries}
      keyExtractor={({ entity, record }) => `${entity}-${record.id}`}
      getItemType={({ entity }) => entity}
      renderItem={({ item }) => (
        <View>
          {item.startsDay && (
            <SectionTitle
              title={format.day(item.day, { weekday: true })}
              className="pt-3"
            />
          )}
          {rowOf(item)}
        </View>
      )}
      ListHeaderComponent={props.header}
      ListEmptyComponent={
        <StateView
          icon="road-variant"
          title={t('empty.title')}
          message={t('empty.message')}
          action={
            onAddStage && { label: t('trips:add.stage'), onPress: onAddStage }
          }
          secondAction={props.help}
          testID="trip-timeline-empty"
        />
      }
      testID="trip-timeline"
    />
  );
}
