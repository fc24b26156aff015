import { isCancelled, type Payment } from '@camper/domain/accommodations';
import type { Accommodation } from '@camper/domain/records';
import { View } from 'react-native';

import { Text } from '@/shared/ui/Text';

import {
  type FactsStyle,
  useAccommodationText,
} from '../model/useAccommodationText';
import { AccommodationBadge } from './AccommodationBadge';
import { Rating } from './Rating';

export interface AccommodationLinesProps extends FactsStyle {
  accommodation: Accommodation;
  /** Its own linked expenses, for the "Paid" badge. */
  payments?: readonly Payment[];
}

/** The text that the card and the row share. */
export function AccommodationLines({
  accommodation,
  payments,
  ...style
}: AccommodationLinesProps) {
  const text = useAccommodationText();
  const cancelled = isCancelled(accommodation);
  const tone = cancelled ? 'secondary' : 'main';
  return (
    <>
      <View className="flex-row items-start gap-2">
        <Text bold tone={tone} numberOfLines={2} className="flex-1">
          {accommodation.name}
        </Text>
        <Rating rating={accommodation.rating} />
      </View>
      <Text variant="note" tone="secondary">
        {text.facts(accommodation, style)}
      </Text>
      <View className="flex-row flex-wrap items-center justify-between gap-x-2">
        <Text
          variant="detail"
          bold
          tone={tone}
          className={cancelled ? 'line-through' : 'no-underline'}
        >
          {text.price(accommodation)}
        </Text>
        <AccommodationBadge accommodation={accommodation} payments={payments} />
      </View>
    </>
  );
}
