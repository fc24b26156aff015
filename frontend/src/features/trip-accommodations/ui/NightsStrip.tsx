import type { NightRun } from '@camper/domain/accommodations';
import { addDays, type Day } from '@camper/domain/days';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { useFormat } from '@/shared/i18n';
import { sizes } from '@/shared/theme';
import { Icon } from '@/shared/ui/Icon';
import { Text } from '@/shared/ui/Text';
import { Touchable } from '@/shared/ui/Touchable';

const MIN_NIGHT_WIDTH = 20;
const MAX_NIGHT_WIDTH = 56;

interface NightsStripProps {
  runs: NightRun[];
  today: Day;
  onFill?: (gap: NightRun) => void;
}

/** Neighbouring accommodations alternate in shade, so that each move shows. */
function fillsOf(runs: NightRun[]): string[] {
  const inOrder = [...new Set(runs.flatMap((run) => run.accommodationIds))];
  return runs.map(({ accommodationIds: ids }) => {
    if (ids.length === 0) return 'border border-dashed border-field';
    if (ids.length > 1) return 'border border-on-attention bg-attention';
    return inOrder.indexOf(ids[0]) % 2 ? 'bg-accent/40' : 'bg-accent';
  });
}

export function NightsStrip({ runs, today, onFill }: NightsStripProps) {
  const { t } = useTranslation('accommodationDetail');
  const format = useFormat();
  const fills = fillsOf(runs);

  function renderRun(run: NightRun, index: number) {
    const { from, to, nights, accommodationIds } = run;
    const isFillable = accommodationIds.length === 0 && onFill;
    const cells = Array.from({ length: nights }, (_, night) =>
      addDays(from, night)
    ).map((day) => (
      <View key={day} aria-hidden className="flex-1 gap-1 px-px">
        <View
          className={`h-7 items-center justify-center rounded-lg ${fills[index]}`}
        >
          {isFillable && <Icon name="plus" size={14} tone="secondary" />}
          {accommodationIds.length > 1 && (
            <Icon name="exclamation-thick" size={14} tone="attention" />
          )}
        </View>
        <Text
          variant="tiny"
          bold={day === today}
          tone={day === today ? 'action' : 'secondary'}
          maxFontSizeMultiplier={1.3}
          className="text-center"
        >
          {Number(day.slice(8))}
        </Text>
      </View>
    ));
    const width = Math.max(
      nights * MIN_NIGHT_WIDTH,
      isFillable ? sizes.touchTarget : 0
    );
    const style = {
      width,
      flexGrow: nights,
      maxWidth: nights * MAX_NIGHT_WIDTH,
    };
    return isFillable ? (
      <Touchable
        key={from}
        aria-label={t('trip.fillGapLabel', { days: format.dayRange(from, to) })}
        onPress={() => onFill(run)}
        style={style}
        className="flex-row"
        testID="trip-accommodations-strip-gap"
      >
        {cells}
      </Touchable>
    ) : (
      <View key={from} style={style} className="flex-row">
        {cells}
      </View>
    );
  }

  return (
    <ScrollView
      horizontal
      tabIndex={0}
      showsHorizontalScrollIndicator={false}
      style={{ marginHorizontal: -sizes.pageMargin }}
      contentContainerStyle={{
        flexGrow: 1,
        paddingHorizontal: sizes.pageMargin,
      }}
      testID="trip-accommodations-strip"
    >
      {runs.map(renderRun)}
    </ScrollView>
  );
}
