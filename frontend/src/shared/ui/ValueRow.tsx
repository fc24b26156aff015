import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './Text';
import type { Tone } from './tones';

interface ValueRowProps {
  label: string;
  value: string;
  bold?: boolean;
  tone?: Tone;
  /** After the value, such as a copy button. */
  trailing?: ReactNode;
  testID?: string;
}

export function ValueRow({
  label,
  value,
  trailing,
  testID,
  ...look
}: ValueRowProps) {
  return (
    <View testID={testID} className="min-h-7 flex-row items-center">
      <Text variant="detail" {...look} className="flex-1 pr-3">
        {label}
      </Text>
      <Text variant="detail" {...look} className="max-w-[60%] text-right">
        {value}
      </Text>
      {trailing}
    </View>
  );
}
