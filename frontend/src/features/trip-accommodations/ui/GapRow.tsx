import type { NightRun } from '@camper/domain/accommodations';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormat } from '@/shared/i18n';
import { Text } from '@/shared/ui/Text';
import { Touchable } from '@/shared/ui/Touchable';

interface GapRowProps {
  gap: NightRun;
  onFill?: (gap: NightRun) => void;
}

export function GapRow({ gap, onFill }: GapRowProps) {
  const { t } = useTranslation(['accommodationDetail', 'common']);
  const days = useFormat().dayRange(gap.from, gap.to, { year: false });
  const Frame = onFill ? Touchable : View;
  return (
    <View className="py-1.5">
      <Frame
        onPress={onFill && (() => onFill(gap))}
        testID="trip-accommodations-gap"
        className="min-h-12 flex-row items-center gap-3 rounded-control border border-dashed border-field px-4 py-2"
      >
        <Text variant="note" tone="secondary" className="flex-1">
          {`${days}\u00a0· ${t('trip.gap')}`}
        </Text>
        {onFill && (
          <Text variant="detail" bold tone="action">
            {t('common:add')}
          </Text>
        )}
      </Frame>
    </View>
  );
}
