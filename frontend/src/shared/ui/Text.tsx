import {
  Text as NativeText,
  type TextProps as NativeTextProps,
} from 'react-native';

import { fonts, typeScale, useColors } from '@/shared/theme';

import { toneColors, type Tone } from './tones';

export type TextVariant = keyof typeof typeScale;

export interface TextProps extends NativeTextProps {
  /** large 26, title 22, heading 17 (these three bold), body 15, detail 14, note 13, small 12, tiny 11. */
  variant?: TextVariant;
  tone?: Tone;
  bold?: boolean;
  /** Makes it a heading of this level for screen readers. */
  heading?: 1 | 2 | 3;
}

const boldVariants: TextVariant[] = ['large', 'title', 'heading'];

export function Text({
  variant = 'body',
  tone = 'main',
  bold = boldVariants.includes(variant),
  heading,
  style,
  ...rest
}: TextProps) {
  const color = useColors()[toneColors[tone]];
  const fontFamily = bold ? fonts.bold : fonts.regular;
  return (
    <NativeText
      role={heading && 'heading'}
      aria-level={heading}
      {...rest}
      style={[typeScale[variant], { color, fontFamily }, style]}
    />
  );
}
