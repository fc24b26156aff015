import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './Text';

interface SectionTitleProps {
  title: string;
  trailing?: ReactNode;
  className?: string;
  testID?: string;
}

export function SectionTitle({
  title,
  trailing,
  className = '',
  testID,
}: SectionTitleProps) {
  return (
    <View
      testID={testID}
      className={`min-h-8 flex-row items-center gap-3 ${className}`}
    >
      <Text variant="heading" heading={2} className="flex-1">
        {title}
      </Text>
      {trailing ? <View className="max-w-[60%]">{trailing}</View> : null}
    </View>
  );
}
