import type { TimelineEntry } from '@camper/domain/stages';
import { useState } from 'react';

import { TripTimeline } from '@/features/trip-timeline';
import { mayChange, usePhotos, useTripRecords } from '@/logbook';
import { useAppNavigation } from '@/shared/navigation/useAppNavigation';
import { useHelp } from '@/shared/navigation/useHelp';
import { PhotoViewer } from '@/shared/photos';
import { StateView } from '@/shared/ui/StateView';

import type { SectionProps } from './sectionProps';

export function StagesSection({ listing, header }: SectionProps) {
  const tripId = listing.id;
  const { navigate } = useAppNavigation();
  const help = useHelp('log-stages-and-places');
  const stages = useTripRecords('stage', tripId);
  const places = useTripRecords('place', tripId);
  const [viewedId, setViewedId] = useState<string>();
  const viewedPhotos = usePhotos(tripId, viewedId);
  if (!stages || !places) return <StateView kind="loading" />;

  const isEditable = mayChange(listing.access, 'stage');
  function open({ entity, record: { id } }: TimelineEntry) {
    if (!isEditable) setViewedId(id);
    else if (entity === 'stage')
      navigate('StageEditor', { tripId, stageId: id });
    else navigate('PlaceEditor', { tripId, placeId: id });
  }

  return (
    <>
      <TripTimeline
        header={header}
        stages={stages}
        places={places}
        help={help}
        onOpen={open}
        onAddStage={
          isEditable ? () => navigate('StageEditor', { tripId }) : undefined
        }
      />
      {viewedPhotos?.length ? (
        <PhotoViewer
          photos={viewedPhotos}
          onClose={() => setViewedId(undefined)}
        />
      ) : null}
    </>
  );
}
