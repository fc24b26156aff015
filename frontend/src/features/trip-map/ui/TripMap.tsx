import type {
  Accommodation,
  Place,
  Stage,
  Track,
} from '@camper/domain/records';
import { unlinkedTracks } from '@camper/domain/stages';
import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AccommodationRow } from '@/entities/accommodation';
import { PlaceRow } from '@/entities/place';
import { MapView } from '@/shared/map';
import type { Action } from '@/shared/ui/action';
import { LongList } from '@/shared/ui/LongList';
import { SectionTitle } from '@/shared/ui/SectionTitle';
import { StateView } from '@/shared/ui/StateView';

import { tripPins } from '../model/tripPins';
import { useTripLines } from '../model/useTripLines';
import { UnlinkedTrackRow } from './UnlinkedTrackRow';

interface TripMapProps {
  header: ReactElement;
  places: readonly Place[];
  accommodations: readonly Accommodation[];
  stages: readonly Stage[];
  tracks: readonly Track[];
  help: Action;
  onOpenAccommodation: (accommodation: Accommodation) => void;
  /** Absent in a trip that is read-only. */
  editing?: {
    /** Without an id, a new place. */
    editPlace: (placeId?: string) => void;
    deleteTrack: (track: Track) => void;
  };
}

export function TripMap(props: TripMapProps) {
  const { places, accommodations, stages, tracks, editing } = props;
  const { t } = useTranslation(['stages', 'trips']);
  const [selectedId, select] = useState<string>();
  const lines = useTripLines(tracks);
  const pins = useMemo(
    () => tripPins(places, accommodations),
    [places, accommodations]
  );
  const unlinked = unlinkedTracks(tracks, stages);
  const place = places.find(({ id }) => id === selectedId);
  const accommodation = accommodations.find(({ id }) => id === selectedId);
  const isEmpty =
    pins.length === 0 && !tracks.some(({ state }) => state === 'saved');

  const map = (
    <MapView
      pins={pins}
      lines={lines}
      selectedPinId={selectedId}
      onPinPress={select}
      onMapPress={() => select(undefined)}
      className="h-96 rounded-card"
      testID="trip-map-view"
    />
  );
  const nothingToShow = (
    <StateView
      title={t('map.emptyTitle')}
      message={t('map.emptyMessage')}
      action={
        editing && {
          label: t('trips:add.place'),
          onPress: () => editing.editPlace(),
        }
      }
      secondAction={props.help}
      testID="trip-map-empty"
    />
  );

  return (
    <LongList
      underFab={Boolean(editing)}
      data={unlinked}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => (
        <UnlinkedTrackRow track={item} onDelete={editing?.deleteTrack} />
      )}
      ListHeaderComponent={
        <View>
          {props.header}
          {isEmpty ? nothingToShow : map}
          {place && (
            <PlaceRow
              withDay
              place={place}
              onPress={editing && (() => editing.editPlace(place.id))}
              testID="trip-map-place"
            />
          )}
          {accommodation && (
            <AccommodationRow
              accommodation={accommodation}
              onPress={props.onOpenAccommodation}
            />
          )}
          {unlinked.length > 0 && (
            <SectionTitle title={t('track.unlinked')} className="pt-4" />
          )}
        </View>
      }
      testID="trip-map"
    />
  );
}
