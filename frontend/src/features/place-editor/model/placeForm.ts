import { type Day, localDay } from '@camper/domain/days';
import { formatPosition, type Position } from '@camper/domain/geo';
import { problem } from '@camper/domain/problems';
import { fields, type Place, placeSchema } from '@camper/domain/records';
import { z } from 'zod';

import type { Editor, Subject } from '@/logbook';
import { positionText, typedPosition } from '@/shared/map';
import type { PhotoDraft } from '@/shared/photos';
import { fromPickerDate } from '@/shared/ui/moment';

export const placeFormSchema = z.object({
  kind: placeSchema.shape.kind,
  title: placeSchema.shape.title,
  date: fields.day,
  time: fields.timeOfDay,
  position: typedPosition.pipe(
    z.custom<Position>(Boolean, problem('required'))
  ),
  /** The map entry that was picked, which holds while the pin stays on it. */
  campsite: z.object({ osmId: z.string(), position: z.string() }).nullable(),
  note: fields.note,
  photos: z.custom<PhotoDraft[]>(),
});

export type PlaceValues = z.input<typeof placeFormSchema>;
type PlaceOutput = z.output<typeof placeFormSchema>;
export type PlaceForm = Editor<PlaceValues, PlaceOutput>;

const clockOf = (instant: Date) => fromPickerDate('time', instant);

export function toPlaceValues(
  { record, photos }: Subject<'place'>,
  defaultDay: Day
): PlaceValues {
  const instant = record ? new Date(record.time) : new Date();
  const position = positionText(record);
  return {
    kind: record?.kind ?? 'place',
    title: record?.title ?? '',
    date: record ? localDay(instant) : defaultDay,
    time: clockOf(instant),
    position,
    campsite: record?.osmId ? { osmId: record.osmId, position } : null,
    note: record?.note ?? '',
    photos,
  };
}

/** The form shows neither seconds nor every decimal, so what it shows unchanged stays as stored. */
export function toPlaceFields(
  { date, time, position, campsite, ...rest }: Omit<PlaceOutput, 'photos'>,
  stored: Place | undefined
) {
  const before = stored && new Date(stored.time);
  const keepsTime =
    before && localDay(before) === date && clockOf(before) === time;
  const shown = formatPosition(position);
  const { lat, lon } =
    stored && formatPosition(stored) === shown ? stored : position;
  return {
    ...rest,
    lat,
    lon,
    time: keepsTime ? stored.time : new Date(`${date}T${time}`).toISOString(),
    osmId: campsite?.position === shown ? campsite.osmId : undefined,
  };
}

export function takeCampsite(
  form: PlaceForm['form'],
  campsite: Position & { osmId: string; name: string }
): void {
  const position = formatPosition(campsite);
  const checked = { shouldValidate: true };
  form.setValue('kind', 'campsite');
  form.setValue('campsite', { osmId: campsite.osmId, position });
  form.setValue('position', position, checked);
  if (campsite.name) form.setValue('title', campsite.name, checked);
}
