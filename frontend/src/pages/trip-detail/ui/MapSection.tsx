import type { Track } from '@camper/domain/records';

import { TripMap } from '@/features/trip-map';
import { mayChange, remove, useCommit, useTripRecords } from '@/logbook';
import { useAppNavigation } from '@/shared/navigation/useAppNavigation';
import { useHelp } from '@/shared/navigation/useHelp';
import { StateView } from '@/shared/ui/StateView';

import type { SectionProps } from './sectionProps';

export function MapSection({ listing, header }: SectionProps) {
  const tripId = listing.id;
  const { navigate } = useAppNavigation();
  const commit = useCommit();
  const help = useHelp('log-stages-and-places');
  const places = useTripRecords('place', tripId);
  const accommodations = useTripRecords('accommodation', tripId);
  const stages = useTripRecords('stage', tripId);
  const tracks = useTripRecords('track', tripId);
  if (!places || !accommodations || !stages || !tracks)
    return <StateView kind="loading" />;

  const editing = {
    editPlace: (placeId?: string) =>
      navigate('PlaceEditor', { tripId, placeId }),
    deleteTrack: (track: Track) => commit([remove('track', track)]),
  };
  return (
    <TripMap
      header={header}
      places={places}
      accommodations={accommodations}
      stages={stages}
      tracks={tracks}
      help={help}
      onOpenAccommodation={({ id }) =>
        navigate('AccommodationDetail', { tripId, accommodationId: id })
      }
      editing={mayChange(listing.access, 'place') ? editing : undefined}
    />
  );
}
