import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Touchable } from './Touchable';

interface TileProps {
  children: ReactNode;
  onPress?: () => void;
  className?: string;
  testID?: string;
}

export function Tile({ className = '', ...rest }: TileProps) {
  const Frame = rest.onPress ? Touchable : View;
  return (
    <Frame {...rest} className={`rounded-control bg-tile p-3 ${className}`} />
  );
}
