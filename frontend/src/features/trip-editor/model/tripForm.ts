import { fields, tripDatesInOrder, tripSchema } from '@camper/domain/records';
import { z } from 'zod';

import type { Editor, Subject } from '@/logbook';
import { blankOr } from '@/shared/form';
import type { PhotoDraft } from '@/shared/photos';

export const tripFormSchema = z
  .object({
    title: tripSchema.shape.title,
    startDate: blankOr(fields.day),
    endDate: blankOr(fields.day),
    vehicleId: blankOr(fields.id),
    notes: fields.note,
    isProtected: z.boolean(),
    photos: z.custom<PhotoDraft[]>(),
  })
  .check(tripDatesInOrder);

type TripValues = z.input<typeof tripFormSchema>;
export type TripForm = Editor<TripValues, z.output<typeof tripFormSchema>>;

export function toTripValues({ record, photos }: Subject<'trip'>): TripValues {
  return {
    title: record?.title ?? '',
    startDate: record?.startDate ?? '',
    endDate: record?.endDate ?? '',
    vehicleId: record?.vehicleId ?? '',
    notes: record?.notes ?? '',
    isProtected: record?.isProtected ?? false,
    photos,
  };
}
