import { paymentsOf } from '@camper/domain/accommodations';
import type { Expense } from '@camper/domain/records';
import { useState } from 'react';

import {
  accommodationChanges,
  accommodationFormSchema,
  NEW_TRIP,
  startingDates,
  toAccommodationValues,
} from '@/features/accommodation-editor';
import { unlockTrip } from '@/features/lock';
import { isOpenTrip, logbook, useEditor, useTrips } from '@/logbook';
import { useToday } from '@/shared/device/useToday';
import {
  useAppNavigation,
  useParams,
} from '@/shared/navigation/useAppNavigation';
import { photoFiles } from '@/shared/photos';

import { type Opening, useWritableTrips } from './useOpening';

export function useAccommodationEditor(
  { subject, start }: Opening,
  expenses: readonly Expense[]
) {
  const params = useParams<'AccommodationEditor'>();
  const navigation = useAppNavigation();
  const today = useToday();
  const trips = useWritableTrips();
  const lockedTrips = useTrips().filter((listing) => listing.locked);
  const [isMoveBlocked, setMoveBlocked] = useState(false);
  const { record } = subject;
  const stored = {
    record,
    payments: record ? paymentsOf(record.id, expenses) : [],
  };

  const editor = useEditor({
    subject,
    schema: accommodationFormSchema(stored),
    toValues: ({ photos }) => toAccommodationValues(start, photos),
    titleOf: ({ name }) => name,
    tripIdOf: ({ tripId }) =>
      tripId === NEW_TRIP ? undefined : tripId || undefined,
    toChanges: (output, target) =>
      accommodationChanges(output, target, stored.payments, today),

    // A move deletes the originals, and only a file that is here can be copied.
    async beforeSave({ tripId, photos }) {
      if (!record || tripId === record.tripId) return true;
      const areHere = await Promise.all(
        photos.map(({ id }) => photoFiles.has(id))
      );
      setMoveBlocked(areHere.includes(false));
      return !areHere.includes(false);
    },

    onSaved({ id, tripId = '' }) {
      const target = { tripId, accommodationId: id };
      if (params.intent === 'again')
        return navigation.replace('AccommodationDetail', target);
      if (record && record.id !== id)
        navigation.redirect(
          'AccommodationDetail',
          { accommodationId: record.id },
          target
        );
      navigation.close();
    },
  });

  /** Dates that were only proposed follow the trip; those that the user chose stay. */
  async function chooseTrip(tripId: string) {
    if (logbook.read.trip(tripId)?.locked) await unlockTrip(tripId);
    if (logbook.read.trip(tripId)?.locked) return;
    const { getValues, setValue } = editor.form;
    const proposalFor = (id: string) =>
      startingDates(
        params,
        logbook.read
          .trips()
          .filter(isOpenTrip)
          .find((trip) => trip.id === id),
        today
      );
    const proposed = proposalFor(getValues('tripId'));
    const ends = ['checkIn', 'checkOut'] as const;
    if (!record && ends.every((end) => getValues(end) === proposed[end])) {
      for (const end of ends) setValue(end, proposalFor(tripId)[end]);
    }
    setValue('tripId', tripId, { shouldValidate: editor.hasErrors });
    setMoveBlocked(false);
  }

  const homeId = record?.tripId;
  return {
    editor,
    stored,
    tripChoice: {
      trips,
      lockedTrips,
      homeId,
      isMoveBlocked,
      onChange: chooseTrip,
    },
  };
}
