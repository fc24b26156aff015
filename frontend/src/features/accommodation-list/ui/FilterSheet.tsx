import {
  bookingStatuses,
  facilities,
  type Facility,
} from '@camper/domain/records';
import { yearsOf } from '@camper/domain/selection';
import { matcherFor, searchableText } from '@camper/domain/text';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { facilityIcons } from '@/entities/accommodation';
import type { OpenTrip } from '@/logbook';
import { Button } from '@/shared/ui/Button';
import { Chip } from '@/shared/ui/Chip';
import { ChoiceField } from '@/shared/ui/ChoiceField';
import { FieldFrame } from '@/shared/ui/FieldFrame';
import { Sheet } from '@/shared/ui/Sheet';

import type { Selection } from '../model/useSelection';
import { OptionalChips } from './OptionalChips';

const RATINGS = [2, 3, 4, 5];
const SEARCH_FROM_TRIPS = 10;

interface FilterSheetProps {
  selection: Selection;
  trips: readonly OpenTrip[];
  onClose: () => void;
}

export function FilterSheet({ selection, trips, onClose }: FilterSheetProps) {
  const { t } = useTranslation([
    'accommodationList',
    'accommodation',
    'common',
  ]);
  const { all, selected, filter, change, reset } = selection;
  const years = useMemo(() => yearsOf(all), [all]);

  function toggle(facility: Facility) {
    const others = filter.facilities.filter((each) => each !== facility);
    change({
      facilities: filter.facilities.includes(facility)
        ? others
        : [...others, facility],
    });
  }

  const footer = (
    <View className="flex-row flex-wrap gap-2">
      <Button
        variant="outline"
        label={t('common:reset')}
        onPress={() => reset(filter.query)}
        className="grow"
        testID="accommodation-filter-reset"
      />
      <Button
        label={t('filter.show', { count: selected.length })}
        onPress={onClose}
        className="grow"
        testID="accommodation-filter-show"
      />
    </View>
  );

  return (
    <Sheet
      open
      tall
      title={t('filter.title')}
      onClose={onClose}
      footer={footer}
      testID="accommodation-filter"
    >
      <View className="gap-4">
        <ChoiceField<string>
          label={t('filter.trip')}
          noneLabel={t('filter.allTrips')}
          options={trips.map(({ id, title }) => ({ value: id, label: title }))}
          filter={
            trips.length < SEARCH_FROM_TRIPS
              ? undefined
              : ({ label }, query) => matcherFor(query)(searchableText(label))
          }
          value={filter.tripId ?? ''}
          onChange={(tripId) => change({ tripId: tripId || undefined })}
          testID="accommodation-filter-trip"
        />
        <FieldFrame label={t('filter.status')}>
          <OptionalChips
            label={t('filter.status')}
            values={bookingStatuses}
            labelOf={(status) => t(`accommodation:status.${status}`)}
            value={filter.bookingStatus}
            onChange={(bookingStatus) => change({ bookingStatus })}
            testID="accommodation-filter-status"
          />
        </FieldFrame>
        <FieldFrame label={t('filter.year')}>
          <OptionalChips
            label={t('filter.year')}
            values={years}
            labelOf={String}
            value={filter.year}
            onChange={(year) => change({ year })}
            testID="accommodation-filter-year"
          />
        </FieldFrame>
        <FieldFrame label={t('filter.rating')}>
          <OptionalChips
            icon="star"
            label={t('filter.rating')}
            values={RATINGS}
            labelOf={String}
            value={filter.minRating}
            onChange={(minRating) => change({ minRating })}
            testID="accommodation-filter-rating"
          />
        </FieldFrame>
        <FieldFrame label={t('filter.facilities')}>
          <View className="flex-row flex-wrap gap-x-2">
            {facilities.map((facility) => (
              <Chip
                key={facility}
                icon={facilityIcons[facility]}
                label={t(`accommodation:facility.${facility}`)}
                selected={filter.facilities.includes(facility)}
                onPress={() => toggle(facility)}
                testID={`accommodation-filter-${facility}`}
              />
            ))}
          </View>
        </FieldFrame>
      </View>
    </Sheet>
  );
}
