import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { typeScale } from '@/shared/theme';

import { fittingFontSize } from './fitText';
import { Text } from './Text';

interface FittedTitleProps {
  title: string;
}

/** A tab's title: as large as the header's buttons leave room for. */
export function FittedTitle({ title }: FittedTitleProps) {
  const { fontScale } = useWindowDimensions();
  const [width, setWidth] = useState(Infinity);
  const fontSize = Math.max(
    typeScale.note.fontSize,
    fittingFontSize(title, width, typeScale.large.fontSize * fontScale)
  );
  return (
    <View
      className="flex-1"
      onLayout={({ nativeEvent: { layout } }) => {
        // A hidden tab measures 0.
        if (layout.width > 0) setWidth(layout.width);
      }}
    >
      <Text
        variant="large"
        heading={1}
        numberOfLines={2}
        allowFontScaling={false}
        style={{ fontSize, lineHeight: fontSize * 1.25 }}
      >
        {title}
      </Text>
    </View>
  );
}
