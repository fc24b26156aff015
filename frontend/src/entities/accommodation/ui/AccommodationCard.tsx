import type { Accommodation } from '@camper/domain/records';
import { View } from 'react-native';

import { PhotoImage } from '@/shared/photos';
import { Badge } from '@/shared/ui/Badge';
import { Card } from '@/shared/ui/Card';

import { kindIcons } from '../model/icons';
import {
  AccommodationLines,
  type AccommodationLinesProps,
} from './AccommodationLines';

interface AccommodationCardProps extends AccommodationLinesProps {
  onPress: (accommodation: Accommodation) => void;
  /** Set on the photo, such as "Tonight". */
  tag?: string;
  testID?: string;
}

export function AccommodationCard({
  onPress,
  tag,
  testID,
  ...lines
}: AccommodationCardProps) {
  const { accommodation } = lines;
  const cover = (
    <View>
      <PhotoImage
        photoId={accommodation.coverPhotoId}
        size="thumbnail"
        icon={kindIcons[accommodation.kind]}
        className={`w-full ${accommodation.coverPhotoId ? 'h-44' : 'h-28'}`}
      />
      {tag ? (
        <Badge label={tag} tone="onPhoto" className="absolute left-3 top-3" />
      ) : null}
    </View>
  );
  return (
    <Card cover={cover} onPress={() => onPress(accommodation)} testID={testID}>
      <AccommodationLines {...lines} />
    </Card>
  );
}
