import { View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { fills, type Fill } from './tones';

export type BadgeTone = Fill;

interface BadgeProps {
  label: string;
  tone?: BadgeTone;
  icon?: IconName;
  /** In a column, `self-start` keeps it from stretching. */
  className?: string;
  testID?: string;
}

export function Badge({
  label,
  tone = 'neutral',
  icon,
  className = '',
  testID,
}: BadgeProps) {
  const fill = fills[tone];
  return (
    <View
      testID={testID}
      className={`max-w-full flex-row items-center gap-1 rounded-full px-2 py-1 ${fill.className} ${className}`}
    >
      {icon && <Icon name={icon} size={13} tone={fill.tone} />}
      <Text variant="tiny" bold tone={fill.tone} className="shrink">
        {label}
      </Text>
    </View>
  );
}
