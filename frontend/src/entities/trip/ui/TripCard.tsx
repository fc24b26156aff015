import type { Day } from '@camper/domain/days';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { OpenTrip, TripListing } from '@/logbook';
import { PhotoImage } from '@/shared/photos';
import { Card } from '@/shared/ui/Card';
import { Icon } from '@/shared/ui/Icon';
import { Text } from '@/shared/ui/Text';

import { useTripDates } from '../model/useTripDates';
import { TripStatusBadge } from './TripStatusBadge';

interface TripCardProps<Listing = TripListing> {
  listing: Listing;
  onPress: () => void;
  /** Given, the card is the dashboard's larger one, and tells the trip's progress. */
  today?: Day;
  testID: string;
}

/** A protected trip shows only its title and a lock, even while it is unlocked. */
export function TripCard({ listing, ...card }: TripCardProps) {
  const { t } = useTranslation('trips');
  if (!listing.locked && !listing.trip.isProtected)
    return <OpenTripCard listing={listing} {...card} />;
  return (
    <Card
      onPress={card.onPress}
      aria-label={t('protectedTrip', { title: listing.title })}
      testID={card.testID}
    >
      <View className="min-h-11 flex-row items-center gap-3">
        <Text variant="heading" className="flex-1">
          {listing.title}
        </Text>
        <Icon name="lock-outline" tone="secondary" testID="trip-lock" />
      </View>
    </Card>
  );
}

function OpenTripCard({ listing, today, ...card }: TripCardProps<OpenTrip>) {
  const { coverPhotoId } = listing.trip;
  const cover = (
    <View className={coverPhotoId ? 'h-40' : 'h-24'}>
      <PhotoImage
        photoId={coverPhotoId}
        size="thumbnail"
        icon="map-outline"
        className="h-full w-full"
      />
      <View className="absolute left-3 right-3 top-3">
        <TripStatusBadge listing={listing} today={today} tone="onPhoto" />
      </View>
    </View>
  );
  return (
    <Card cover={cover} {...card}>
      <Text variant={today ? 'title' : 'heading'}>{listing.title}</Text>
      <Text variant="note" tone="secondary">
        {useTripDates(listing)}
      </Text>
    </Card>
  );
}
