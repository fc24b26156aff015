import type { ReactNode } from 'react';
import { View } from 'react-native';

import { shadow } from '@/shared/theme';

import { Touchable } from './Touchable';

interface CardProps {
  children: ReactNode;
  /** Makes the whole card a button; it must then hold no other. */
  onPress?: () => void;
  /** A photo across the top. */
  cover?: ReactNode;
  /** False drops the padding and gap around the children. */
  padded?: boolean;
  className?: string;
  'aria-label'?: string;
  testID?: string;
}

export function Card({
  children,
  cover,
  padded = true,
  className = '',
  ...rest
}: CardProps) {
  const Frame = rest.onPress ? Touchable : View;
  return (
    <Frame {...rest} className={`rounded-card ${className}`} style={shadow}>
      <View className="grow overflow-hidden rounded-card border border-divider bg-raised">
        {cover}
        <View className={padded ? 'gap-1 px-4 py-3' : ''}>{children}</View>
      </View>
    </Frame>
  );
}
