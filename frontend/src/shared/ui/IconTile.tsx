import { View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { fills, type Fill } from './tones';

interface IconTileProps {
  icon: IconName;
  /** The side's length, or `fill` to stand in for a photo in the parent's frame. */
  size?: number | 'fill';
  tone?: Fill;
  testID?: string;
}

export function IconTile({
  icon,
  size = 48,
  tone = 'selected',
  testID,
}: IconTileProps) {
  const fill = fills[tone];
  const filling = size === 'fill';
  return (
    <View
      testID={testID}
      className={`items-center justify-center ${filling ? 'h-full w-full' : 'rounded-control'} ${fill.className}`}
      style={filling ? undefined : { width: size, height: size }}
    >
      <Icon
        name={icon}
        size={filling ? 48 : Math.round(size * 0.48)}
        tone={fill.tone}
      />
    </View>
  );
}
