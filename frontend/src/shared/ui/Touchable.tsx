import type { Ref } from 'react';
import { Pressable, type PressableProps, type View } from 'react-native';

export interface TouchableProps extends PressableProps {
  ref?: Ref<View>;
}

/** The base of all that can be pressed. Never put one inside another. */
export function Touchable({ className = '', ...rest }: TouchableProps) {
  const opacity = rest.disabled ? 'opacity-50' : 'opacity-100';
  return (
    <Pressable
      role="button"
      {...rest}
      className={`${opacity} active:opacity-60 ${className}`}
    />
  );
}
