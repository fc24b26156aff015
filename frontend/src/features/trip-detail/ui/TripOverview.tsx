import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { TripStatusBadge, useTripDates } from '@/entities/trip';
import type { OpenTrip } from '@/logbook';
import { PhotoImage } from '@/shared/photos';
import { Button } from '@/shared/ui/Button';
import { Notice } from '@/shared/ui/Notice';
import { Text } from '@/shared/ui/Text';

const SHORT_NOTE_LENGTH = 120;

interface TripOverviewProps {
  listing: OpenTrip;
  vehicleName?: string;
}

export function TripOverview({ listing, vehicleName }: TripOverviewProps) {
  const { t } = useTranslation('trips');
  const { coverPhotoId, notes } = listing.trip;
  const [isUnfolded, setUnfolded] = useState(false);
  const isFolded =
    !isUnfolded &&
    (notes.length > SHORT_NOTE_LENGTH || notes.split('\n').length > 3);
  return (
    <View className="gap-2 pb-4" testID="trip-detail-overview">
      <View className="flex-row items-center gap-3">
        <PhotoImage
          photoId={coverPhotoId}
          size="thumbnail"
          icon="map-outline"
          side={72}
        />
        <View className="flex-1 gap-1">
          <Text bold>{useTripDates(listing)}</Text>
          {vehicleName ? (
            <Text variant="note" tone="secondary">
              {vehicleName}
            </Text>
          ) : null}
          <TripStatusBadge listing={listing} />
        </View>
      </View>
      {notes ? (
        <Text
          selectable
          variant="detail"
          tone="secondary"
          numberOfLines={isFolded ? 2 : undefined}
        >
          {notes}
        </Text>
      ) : null}
      {isFolded && (
        <Button
          compact
          variant="link"
          label={t('moreNotes')}
          onPress={() => setUnfolded(true)}
          className="self-start"
        />
      )}
      {listing.access === 'readOnly' && (
        <Notice
          icon="eye-outline"
          message={t('readOnly')}
          testID="trip-detail-read-only"
        />
      )}
    </View>
  );
}
