import {
  accommodationStatistics,
  sleptIn,
} from '@camper/domain/accommodations';
import type { Accommodation } from '@camper/domain/records';
import { yearsOf } from '@camper/domain/selection';
import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { LockedTripsNote } from '@/entities/trip';
import type { Action } from '@/shared/ui/action';
import { ChipGroup } from '@/shared/ui/ChipGroup';
import { ScreenFrame } from '@/shared/ui/ScreenFrame';
import { StateView } from '@/shared/ui/StateView';

import { Figures } from './Figures';

interface StatisticsScreenProps {
  header: ReactNode;
  accommodations: readonly Accommodation[];
  lockedTrips: number;
  help: Action;
  onNew: () => void;
}

export function StatisticsScreen({
  header,
  accommodations,
  lockedTrips,
  help,
  onNew,
}: StatisticsScreenProps) {
  const { t } = useTranslation('accommodationList');
  const [period, setPeriod] = useState('all');
  const years = useMemo(
    () => yearsOf(sleptIn(accommodations)),
    [accommodations]
  );
  const year = years.find((each) => `${each}` === period);
  const statistics = useMemo(
    () => accommodationStatistics(accommodations, year),
    [accommodations, year]
  );

  return (
    <ScreenFrame scroll header={header} testID="accommodation-statistics">
      {years.length > 0 && (
        <ChipGroup
          scroll
          label={t('statistics.period')}
          options={[
            { value: 'all', label: t('statistics.allTime') },
            ...years.map((each) => ({ value: `${each}`, label: `${each}` })),
          ]}
          value={`${year ?? 'all'}`}
          onChange={setPeriod}
          testID="accommodation-statistics-period"
        />
      )}
      <LockedTripsNote count={lockedTrips} />
      {years.length > 0 ? (
        <Figures statistics={statistics} />
      ) : (
        <StateView
          icon="chart-bar"
          title={t('statistics.empty.title')}
          message={t('statistics.empty.message')}
          action={{ label: t('new'), onPress: onNew }}
          secondAction={help}
          testID="accommodation-statistics-empty"
        />
      )}
    </ScreenFrame>
  );
}
