import { matcherFor, searchableText } from '@camper/domain/text';

import type { LockedTrip, OpenTrip } from '@/logbook';
import { useField } from '@/shared/form';
import { useFormat } from '@/shared/i18n';
import { ChoiceField } from '@/shared/ui/ChoiceField';
import { Notice } from '@/shared/ui/Notice';

import { type AccommodationValues, NEW_TRIP } from '../model/values';
import { Input } from './Input';
import { Pair, WIDE_HALF } from './Pair';
import { type FormProps, idOf, useEditorText } from './parts';

const TRIPS_WITHOUT_SEARCH = 10;

export interface TripChoice {
  trips: readonly OpenTrip[];
  /** Choosing one asks to unlock it. */
  lockedTrips: readonly LockedTrip[];
  /** The trip that an existing accommodation lies in. */
  homeId?: string;
  /** A move was refused, as it would lose photos that this device does not hold yet. */
  isMoveBlocked: boolean;
  onChange: (tripId: string) => void;
}

interface NameAndTripProps extends FormProps {
  choice: TripChoice;
}

export function NameAndTrip({ form, choice }: NameAndTripProps) {
  const t = useEditorText();
  const format = useFormat();
  const { value: tripId, error } = useField<AccommodationValues, string>({
    control: form.control,
    name: 'tripId',
  });
  const { trips, lockedTrips, homeId, isMoveBlocked } = choice;
  const options = trips.map(({ id, title, trip: { startDate, endDate } }) => ({
    value: id,
    label: title,
    subtitle: startDate && format.dayRange(startDate, endDate ?? startDate),
  }));
  return (
    <>
      <Pair>
        <Input
          form={form}
          name="name"
          label={t('name')}
          autoCapitalize="words"
          className={WIDE_HALF}
        />
        <ChoiceField
          label={t('trip.label')}
          options={[
            {
              value: NEW_TRIP,
              label: t('trip.new'),
              icon: 'plus',
              testID: idOf('trip-option-new'),
            },
            ...options,
            ...lockedTrips.map(({ id, title }) => ({
              value: id,
              label: title,
              icon: 'lock-outline' as const,
            })),
          ]}
          filter={
            trips.length > TRIPS_WITHOUT_SEARCH
              ? ({ label, subtitle }, query) =>
                  matcherFor(query)(searchableText(label, subtitle))
              : undefined
          }
          value={tripId}
          error={error}
          onChange={choice.onChange}
          className={WIDE_HALF}
          testID={idOf('trip')}
        />
      </Pair>
      {tripId === NEW_TRIP && (
        <Input
          form={form}
          name="newTripTitle"
          label={t('trip.newTitle')}
          hint={t('trip.newHint')}
          selectTextOnFocus
        />
      )}
      {homeId && tripId !== homeId && (
        <Notice
          tone={isMoveBlocked ? 'danger' : 'neutral'}
          message={t(isMoveBlocked ? 'trip.moveBlocked' : 'trip.moving')}
          testID={idOf('moving')}
        />
      )}
    </>
  );
}
