import { createContext, useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { partID } from './choice';
import { IconButton } from './IconButton';
import { Text } from './Text';

export interface SheetHeading {
  title: string;
  onClose: () => void;
  /** Its close button gets `-close` appended. */
  testID?: string;
}

// The library takes the handle as a component, to which it passes no props of ours.
export const SheetHeadingContext = createContext<SheetHeading | null>(null);

/** The part of a sheet that drags it: grip, title and close button. */
export function SheetHandle() {
  const { t } = useTranslation();
  const { title, onClose, testID } = useContext(SheetHeadingContext)!;
  return (
    <View className="pb-1 pl-4 pr-1.5 pt-2">
      <View className="h-1 w-10 self-center rounded-full bg-rim" />
      <View className="min-h-12 flex-row items-center">
        <Text
          variant="heading"
          heading={2}
          numberOfLines={2}
          maxFontSizeMultiplier={1.5}
          className="flex-1"
        >
          {title}
        </Text>
        <IconButton
          icon="close"
          label={t('close')}
          onPress={onClose}
          testID={partID(testID, 'close')}
        />
      </View>
    </View>
  );
}
