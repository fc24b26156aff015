import { View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface ChipProps {
  label: string;
  onPress: () => void;
  selected?: boolean;
  icon?: IconName;
  trailingIcon?: IconName;
  /** A chip with `selected` is a checkbox unless told otherwise. */
  role?: 'button' | 'checkbox' | 'radio';
  disabled?: boolean;
  'aria-label'?: string;
  testID?: string;
}

export function Chip({
  label,
  onPress,
  selected,
  icon,
  trailingIcon,
  role = selected === undefined ? 'button' : 'checkbox',
  ...rest
}: ChipProps) {
  const tone = selected ? 'selected' : 'main';
  return (
    <Touchable
      {...rest}
      role={role}
      aria-checked={role === 'button' ? undefined : Boolean(selected)}
      onPress={() => onPress()}
      className="min-w-11 max-w-full rounded-full py-1"
    >
      <View
        className={`min-h-9 flex-row items-center justify-center gap-1.5 rounded-full border px-3 ${selected ? 'border-selected bg-selected' : 'border-rim'}`}
      >
        {icon && <Icon name={icon} size={16} tone={tone} />}
        <Text
          variant="note"
          tone={tone}
          bold={Boolean(selected)}
          numberOfLines={1}
          className="shrink"
        >
          {label}
        </Text>
        {trailingIcon && <Icon name={trailingIcon} size={16} tone={tone} />}
      </View>
    </Touchable>
  );
}
