import type { Accommodation, Photo } from '@camper/domain/records';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, View } from 'react-native';

import { kindIcons } from '@/entities/accommodation';
import { PhotoImage, PhotoViewer } from '@/shared/photos';
import { Badge } from '@/shared/ui/Badge';
import { IconTile } from '@/shared/ui/IconTile';

interface HeroProps {
  kind: Accommodation['kind'];
  photos: Photo[];
  width: number;
  height: number;
}

export function Hero({ kind, photos, width, height }: HeroProps) {
  const { t } = useTranslation('accommodationDetail');
  const [page, setPage] = useState(0);
  const [viewed, setViewed] = useState<number>();
  const icon = kindIcons[kind];
  const total = photos.length;
  const current = Math.max(0, Math.min(page, total - 1));

  if (total === 0) {
    return (
      <View style={{ height }} className="bg-selected pt-8">
        <IconTile icon={icon} size="fill" />
      </View>
    );
  }
  return (
    <View style={{ height }}>
      <ScrollView
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={50}
        onScroll={({ nativeEvent }) =>
          setPage(Math.round(nativeEvent.contentOffset.x / width))
        }
      >
        {photos.map((photo, index) => (
          <Pressable
            key={photo.id}
            role="button"
            aria-label={t('openPhoto', { number: index + 1, total })}
            onPress={() => setViewed(index)}
            style={{ width, height }}
            testID="accommodation-detail-photo"
          >
            {/* Only the neighbours are decoded, however many photos there are. */}
            {Math.abs(index - current) <= 1 && (
              <PhotoImage
                photoId={photo.id}
                size="full"
                icon={icon}
                className="h-full w-full"
              />
            )}
          </Pressable>
        ))}
      </ScrollView>
      {total > 1 && (
        <View pointerEvents="none" className="absolute bottom-3 right-3">
          <Badge
            label={`${current + 1} / ${total}`}
            tone="onPhotoDark"
            testID="accommodation-detail-photo-count"
          />
        </View>
      )}
      {viewed !== undefined && (
        <PhotoViewer
          photos={photos}
          startIndex={viewed}
          onClose={() => setViewed(undefined)}
        />
      )}
    </View>
  );
}
