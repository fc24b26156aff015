import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IconName } from '@/shared/ui/Icon';
import { IconTile } from '@/shared/ui/IconTile';

import type { PhotoSize } from '../files/types';
import { usePhotoUri } from '../files/usePhotoUri';

export interface PhotoImageProps {
  photoId?: string;
  /** Lists take the thumbnail, which is the default. */
  size?: PhotoSize;
  /** Stands in where there is no photo, or its file has not arrived. */
  icon?: IconName;
  /** The side of a rounded square. Without it, `className` gives the frame. */
  side?: number;
  className?: string;
  fit?: 'cover' | 'contain';
  /** Without one, the photo is decoration. */
  label?: string;
  testID?: string;
}

export function PhotoImage({
  photoId,
  size = 'thumbnail',
  icon = 'image-outline',
  side,
  className = side ? 'rounded-control' : 'h-full w-full',
  fit = 'cover',
  label,
  testID,
}: PhotoImageProps) {
  const uri = usePhotoUri(photoId, size);
  const [brokenUri, setBrokenUri] = useState<string>();
  const isMissing = uri === null || (uri !== undefined && uri === brokenUri);
  return (
    <View
      testID={testID}
      className={`overflow-hidden ${fit === 'cover' ? 'bg-tile' : ''} ${className}`}
      style={side ? { width: side, height: side } : undefined}
    >
      {isMissing && <IconTile icon={icon} size={side ?? 'fill'} />}
      {!isMissing && uri && (
        <Image
          source={{ uri }}
          recyclingKey={uri}
          // A disk cache would keep copies of protected and deleted photos.
          cachePolicy="memory"
          contentFit={fit}
          draggable={false}
          accessible={Boolean(label)}
          accessibilityLabel={label ?? ''}
          onError={() => setBrokenUri(uri)}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}
