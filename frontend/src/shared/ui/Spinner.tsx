import { ActivityIndicator } from 'react-native';

import { useColors } from '@/shared/theme';

import { toneColors, type Tone } from './tones';

interface SpinnerProps {
  tone?: Tone;
  testID?: string;
}

/** Decoration, like an icon: say beside it what is being waited for. */
export function Spinner({ tone = 'action', testID }: SpinnerProps) {
  const color = useColors()[toneColors[tone]];
  return <ActivityIndicator aria-hidden color={color} testID={testID} />;
}
