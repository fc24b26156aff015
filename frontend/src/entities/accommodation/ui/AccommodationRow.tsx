import type { Accommodation } from '@camper/domain/records';
import { memo } from 'react';
import { View } from 'react-native';

import { PhotoImage } from '@/shared/photos';
import { Icon } from '@/shared/ui/Icon';
import { Text } from '@/shared/ui/Text';
import { Touchable } from '@/shared/ui/Touchable';

import { kindIcons } from '../model/icons';
import {
  AccommodationLines,
  type AccommodationLinesProps,
} from './AccommodationLines';

interface AccommodationRowProps extends AccommodationLinesProps {
  onPress: (accommodation: Accommodation) => void;
  warning?: string;
  testID?: string;
}

export const AccommodationRow = memo(function AccommodationRow({
  onPress,
  warning,
  testID,
  ...lines
}: AccommodationRowProps) {
  const { accommodation } = lines;
  return (
    <Touchable
      testID={testID}
      onPress={() => onPress(accommodation)}
      className="flex-row items-center gap-3 py-1.5"
    >
      <PhotoImage
        photoId={accommodation.coverPhotoId}
        icon={kindIcons[accommodation.kind]}
        side={72}
      />
      <View className="flex-1 gap-0.5">
        <AccommodationLines {...lines} />
        {warning ? (
          <View className="flex-row items-center gap-1">
            <Icon name="alert-outline" size={14} tone="attention" />
            <Text variant="small" tone="attention" className="flex-1">
              {warning}
            </Text>
          </View>
        ) : null}
      </View>
    </Touchable>
  );
});
