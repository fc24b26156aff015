import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';

import { useColors } from '@/shared/theme';

import { toneColors, type Tone } from './tones';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  tone?: Tone;
  testID?: string;
}

/** Decoration: the text or label beside it carries the meaning. */
export function Icon({ size = 22, tone = 'main', ...rest }: IconProps) {
  const color = useColors()[toneColors[tone]];
  return (
    <MaterialCommunityIcons aria-hidden size={size} color={color} {...rest} />
  );
}
