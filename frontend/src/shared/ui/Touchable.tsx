import type { Ref } from 'react';
import { Pressable, type PressableProps, type View } from 'react-native';

import { spaceKeyProps } from './spaceKey';

export interface TouchableProps extends PressableProps {
  /** False for a control that must stay legible while it is disabled. */
  dimDisabled?: boolean;
  ref?: Ref<View>;
}

/** The base of all that can be pressed. Never put one inside another. */
export function Touchable({
  className = '',
  dimDisabled = true,
  ...rest
}: TouchableProps) {
  const opacity = rest.disabled && dimDisabled ? 'opacity-50' : 'opacity-100';
  return (
    <Pressable
      role="button"
      {...spaceKeyProps(rest)}
      {...rest}
      className={`${opacity} active:opacity-60 ${className}`}
    />
  );
}
