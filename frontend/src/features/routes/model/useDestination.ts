import { tripSchema } from '@camper/domain/records';
import { useState } from 'react';

import { type TripListing, useTripRecords } from '@/logbook';
import { fitsStage, type TrackDestination } from '@/logbook/recorder';
import { newId } from '@/shared/device/newId';

// No id has a colon.
export const NEW = ':new';
export const NO_STAGE = ':none';

interface Entries {
  trip?: string;
  title?: string;
  stage: string;
  fromName: string;
  toName: string;
}

/** The choice of a trip and a stage for a track. Either may be a new one. */
export function useDestination(
  trips: readonly TripListing[],
  suggestedTripId: string | undefined,
  { distanceKm = 0, name = '' }: { distanceKm?: number; name?: string } = {}
) {
  const [newTripId] = useState(newId);
  const [wasSubmitted, setSubmitted] = useState(false);
  const [entries, setEntries] = useState<Entries>({
    stage: NEW,
    fromName: '',
    toName: '',
  });

  const wanted = entries.trip ?? suggestedTripId ?? trips[0]?.id;
  const trip = trips.find(({ id }) => id === wanted);
  const stages = useTripRecords('stage', trip?.id) ?? [];
  const stage = stages.find(({ id }) => id === entries.stage);
  const title =
    entries.title ?? name.slice(0, tripSchema.shape.title.maxLength!);
  const isTooLong = !fitsStage(distanceKm);
  const hasStage = !isTooLong && entries.stage !== NO_STAGE;
  const titleProblem = trip
    ? undefined
    : tripSchema.shape.title.safeParse(title).error?.issues[0].message;

  return {
    ...entries,
    title,
    trips,
    stages,
    isTooLong,
    trip: trip?.id ?? NEW,
    stage: hasStage ? (stage?.id ?? NEW) : NO_STAGE,
    replacesTrack: hasStage && Boolean(stage?.trackId),
    titleProblem: wasSubmitted ? titleProblem : undefined,
    change: (changed: Partial<Entries>) =>
      setEntries((before) => ({ ...before, ...changed })),

    /** Nothing while a field needs mending. */
    submit(): TrackDestination | undefined {
      setSubmitted(true);
      if (titleProblem) return undefined;
      const newStage = {
        fromName: entries.fromName.trim(),
        toName: entries.toName.trim(),
      };
      return {
        tripId: trip?.id ?? newTripId,
        newTripTitle: trip ? undefined : title,
        stage: hasStage ? (stage ? { id: stage.id } : newStage) : undefined,
      };
    },
  };
}

export type Destination = ReturnType<typeof useDestination>;
