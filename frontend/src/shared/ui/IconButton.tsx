import { View } from 'react-native';

import { shadow } from '@/shared/theme';

import { Icon, type IconName } from './Icon';
import type { Tone } from './tones';
import { Touchable } from './Touchable';

export interface IconButtonProps {
  icon: IconName;
  /** What a screen reader says. */
  label: string;
  onPress: () => void;
  variant?: 'plain' | 'onPhoto';
  tone?: Tone;
  disabled?: boolean;
  testID?: string;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  tone,
  ...rest
}: IconButtonProps) {
  return (
    <Touchable
      {...rest}
      aria-label={label}
      onPress={() => onPress()}
      className="h-11 w-11 items-center justify-center rounded-full"
    >
      {variant === 'plain' ? (
        <Icon name={icon} size={24} tone={tone} />
      ) : (
        <View
          className="h-10 w-10 items-center justify-center rounded-full bg-photo-light"
          style={shadow}
        >
          <Icon name={icon} tone="photoDark" />
        </View>
      )}
    </Touchable>
  );
}
