import type { ReactNode } from 'react';
import { View } from 'react-native';

/** For a field in a `Pair`: side by side where both fit, otherwise one under the other. */
export const HALF = 'min-w-32 flex-1';
export const WIDE_HALF = 'min-w-40 flex-1';

interface PairProps {
  children: ReactNode;
}

export function Pair({ children }: PairProps) {
  return <View className="flex-row flex-wrap gap-x-2 gap-y-3">{children}</View>;
}
