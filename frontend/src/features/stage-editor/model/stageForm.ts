import type { Day } from '@camper/domain/days';
import {
  fields,
  MAX_STAGE_KM,
  type Stage,
  stageSchema,
  type Track,
} from '@camper/domain/records';
import {
  compareStages,
  nextStageOrder,
  unlinkedTracks,
} from '@camper/domain/stages';
import { z } from 'zod';

import type { Editor, Subject } from '@/logbook';
import { blankOr } from '@/shared/form';
import { typedMeasure } from '@/shared/form/measure';
import type { PhotoDraft } from '@/shared/photos';

export interface StageContext {
  tripId: string;
  /** Where a new stage starts out. */
  day: Day;
  /** All but the one being edited. */
  otherStages: readonly Stage[];
  tracks: readonly Track[];
}

const { shape } = stageSchema;

export const stageFormSchema = z.object({
  date: fields.day,
  fromName: shape.fromName.unwrap().trim(),
  toName: shape.toName.unwrap().trim(),
  distanceKm: typedMeasure('distance', shape.distanceKm.unwrap()),
  trackId: blankOr(fields.id),
  notes: fields.note,
  photos: z.custom<PhotoDraft[]>(),
});

type StageValues = z.input<typeof stageFormSchema>;
type StageOutput = z.output<typeof stageFormSchema>;
export type StageForm = Editor<StageValues, StageOutput>;

/** A track belongs to one stage, and a longer one than a stage may be stays with the trip. */
export function linkableTracks({ tracks, otherStages }: StageContext): Track[] {
  return unlinkedTracks(tracks, otherStages).filter(
    ({ distanceKm }) => distanceKm <= MAX_STAGE_KM
  );
}

const linkedTrack = (context: StageContext, trackId?: string) =>
  linkableTracks(context).find(({ id }) => id === trackId);

function lastDestination({ otherStages, day }: StageContext): string {
  const earlier = otherStages.filter(({ date }) => date <= day);
  return earlier.sort(compareStages).pop()?.toName ?? '';
}

export function toStageValues(
  context: StageContext,
  { record, photos }: Subject<'stage'>
): StageValues {
  // An unlinked track counts for the trip by itself, so its distance must not stay behind.
  const hasTrack = linkedTrack(context, record?.trackId);
  return {
    date: record?.date ?? context.day,
    fromName: record?.fromName ?? lastDestination(context),
    toName: record?.toName ?? '',
    distanceKm: hasTrack ? '' : record?.distanceKm || '',
    trackId: record?.trackId ?? '',
    notes: record?.notes ?? '',
    photos,
  };
}

export function toStageFields(
  context: StageContext,
  output: Omit<StageOutput, 'photos'>,
  stored: Stage | undefined
) {
  const track = linkedTrack(context, output.trackId);
  // The track may have been deleted, or linked elsewhere, while the form was open.
  const keepsLink = !!output.trackId && output.trackId === stored?.trackId;
  const fallbackKm = keepsLink ? stored.distanceKm : 0;
  return {
    ...output,
    tripId: context.tripId,
    trackId: track || keepsLink ? output.trackId : undefined,
    distanceKm: track?.distanceKm ?? output.distanceKm ?? fallbackKm,
    order:
      stored?.date === output.date
        ? stored.order
        : nextStageOrder(context.otherStages),
  };
}
