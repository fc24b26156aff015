import type { Accommodation } from '@camper/domain/records';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Rating, useAccommodationText } from '@/entities/accommodation';
import { useFormat } from '@/shared/i18n';
import { Badge } from '@/shared/ui/Badge';
import { Text } from '@/shared/ui/Text';

interface HeadingProps {
  accommodation: Accommodation;
  earlierVisits: number;
}

export function Heading({ accommodation, earlierVisits }: HeadingProps) {
  const { t } = useTranslation(['accommodation', 'accommodationDetail']);
  const format = useFormat();
  const pitch = useAccommodationText().pitch(accommodation);
  const { name, kind, country, people, rating, wouldReturn } = accommodation;
  const facts = [
    t(`kind.${kind}`),
    country && format.countryName(country),
    people && t('people', { count: people }),
    earlierVisits > 0 &&
      t('accommodationDetail:visitNumber', { number: earlierVisits + 1 }),
  ];
  const hasMarks = Boolean(pitch || rating) || wouldReturn !== undefined;
  return (
    <View className="gap-1">
      <Text
        variant="title"
        heading={1}
        selectable
        testID="accommodation-detail-name"
      >
        {name}
      </Text>
      <Text variant="note" tone="secondary" testID="accommodation-detail-facts">
        {facts.filter(Boolean).join('\u00a0· ')}
      </Text>
      {hasMarks && (
        <View className="flex-row flex-wrap items-center gap-2 pt-1">
          {pitch && <Badge label={pitch} tone="selected" />}
          {wouldReturn !== undefined && (
            <Badge
              label={t(wouldReturn ? 'wouldReturn' : 'wouldNotReturn')}
              icon={wouldReturn ? 'thumb-up-outline' : 'thumb-down-outline'}
            />
          )}
          <Rating rating={rating} />
        </View>
      )}
    </View>
  );
}
