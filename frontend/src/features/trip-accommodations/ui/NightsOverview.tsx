import type { NightRun, TripNights } from '@camper/domain/accommodations';
import type { Day } from '@camper/domain/days';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormat } from '@/shared/i18n';
import { Notice } from '@/shared/ui/Notice';
import { ProgressBar } from '@/shared/ui/ProgressBar';
import { SectionTitle } from '@/shared/ui/SectionTitle';
import { Text } from '@/shared/ui/Text';

import { NightsStrip } from './NightsStrip';

/** Beyond a season, nobody reads single nights off a strip; the list below still shows each gap. */
const MAX_STRIP_NIGHTS = 92;
/** Further ones are marked on their rows. */
const MAX_NOTICES = 3;

interface NightsOverviewProps {
  nights: TripNights;
  today: Day;
  onFill?: (gap: NightRun) => void;
}

export function NightsOverview({ nights, today, onFill }: NightsOverviewProps) {
  const { t } = useTranslation('accommodationDetail');
  const format = useFormat();
  const { runs, total, covered, doubleBookings } = nights;
  const share = t('trip.covered', { covered, total });

  function warningOf({ from, nights: count }: NightRun) {
    const day = format.day(from, { year: false, long: true });
    return count === 1
      ? t('trip.doubleNight', { day })
      : t('trip.doubleNights', { day, count });
  }

  return (
    <View className="gap-2 pb-2">
      {total > 0 && (
        <>
          <SectionTitle
            title={t('trip.nights')}
            trailing={
              <Text
                variant="note"
                tone="secondary"
                testID="trip-accommodations-covered"
              >
                {share}
              </Text>
            }
          />
          {total <= MAX_STRIP_NIGHTS ? (
            <NightsStrip runs={runs} today={today} onFill={onFill} />
          ) : (
            <ProgressBar progress={covered / total} label={t('trip.nights')} />
          )}
        </>
      )}
      {doubleBookings.slice(0, MAX_NOTICES).map((run) => (
        <Notice
          key={run.from}
          tone="attention"
          message={warningOf(run)}
          testID="trip-accommodations-double"
        />
      ))}
    </View>
  );
}
