import { useTranslation } from 'react-i18next';

import { useProblemText } from '@/shared/i18n';
import { ChoiceField } from '@/shared/ui/ChoiceField';
import { TextField } from '@/shared/ui/TextField';

import { type Destination, NEW } from '../model/useDestination';

interface TripFieldsProps {
  destination: Destination;
  hint?: string;
  testID: string;
}

export function TripFields({ destination, hint, testID }: TripFieldsProps) {
  const { t } = useTranslation(['tracking', 'trips']);
  const problemText = useProblemText();
  const { trips, trip, title, titleProblem, change } = destination;
  return (
    <>
      {trips.length > 0 && (
        <ChoiceField
          label={t('destination.trip')}
          hint={hint}
          options={[
            { value: NEW, label: t('trips:new'), icon: 'plus' },
            ...trips.map(({ id, title, locked }) => ({
              value: id,
              label: title,
              icon: locked
                ? ('lock-outline' as const)
                : ('map-outline' as const),
            })),
          ]}
          value={trip}
          onChange={(chosen) => change({ trip: chosen })}
          testID={`${testID}-trip`}
        />
      )}
      {trip === NEW && (
        <TextField
          label={t('destination.newTripTitle')}
          hint={trips.length > 0 ? undefined : hint}
          value={title}
          onChangeText={(typed) => change({ title: typed })}
          error={titleProblem && problemText(titleProblem)}
          testID={`${testID}-trip-title`}
        />
      )}
    </>
  );
}
