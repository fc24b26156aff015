import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import type { Tone } from './tones';
import { Touchable } from './Touchable';

export interface RowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  /** A thumbnail or IconTile. */
  leading?: ReactNode;
  /** A badge or value; part of the pressable area. */
  trailing?: ReactNode;
  /** A button of its own, beside the pressable area. */
  action?: ReactNode;
  /** Further lines under the subtitle. */
  children?: ReactNode;
  chevron?: boolean;
  tone?: Tone;
  onPress?: () => void;
  disabled?: boolean;
  'aria-label'?: string;
  testID?: string;
}

export function Row({
  title,
  subtitle,
  icon,
  leading,
  trailing,
  action,
  children,
  chevron = false,
  tone,
  ...rest
}: RowProps) {
  const Frame = rest.onPress ? Touchable : View;
  return (
    <View className="flex-row items-center">
      <Frame
        {...rest}
        className="min-h-[52px] flex-1 flex-row items-center gap-3 py-2"
      >
        {icon && <Icon name={icon} tone={tone} />}
        {leading}
        <View className="flex-1 gap-0.5">
          <Text bold tone={tone} numberOfLines={3}>
            {title}
          </Text>
          {subtitle ? (
            <Text variant="note" tone="secondary">
              {subtitle}
            </Text>
          ) : null}
          {children}
        </View>
        {trailing ? (
          <View className="max-w-[50%] items-end">{trailing}</View>
        ) : null}
        {chevron && <Icon name="chevron-right" tone="secondary" />}
      </Frame>
      {action}
    </View>
  );
}
