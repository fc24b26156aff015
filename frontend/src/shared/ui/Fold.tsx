import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface FoldProps {
  title: string;
  children: ReactNode;
  icon?: IconName;
  /** What it holds, shown while it is closed. */
  summary?: string;
  initiallyOpen?: boolean;
  /** Set while a field inside has an error. */
  forceOpen?: boolean;
  testID?: string;
}

export function Fold({
  title,
  children,
  icon,
  summary,
  initiallyOpen = false,
  forceOpen = false,
  testID,
}: FoldProps) {
  const [open, setOpen] = useState(initiallyOpen);
  // It stays open afterwards, so that mending the error does not hide the field.
  if (forceOpen && !open) setOpen(true);
  return (
    <View>
      <Touchable
        aria-expanded={open}
        onPress={() => setOpen(!open)}
        testID={testID}
        className="min-h-12 flex-row items-center gap-2 py-1"
      >
        {icon && <Icon name={icon} size={20} />}
        <Text bold className="shrink">
          {title}
        </Text>
        <Text
          variant="note"
          tone="secondary"
          numberOfLines={1}
          className="flex-1 text-right"
        >
          {open ? null : summary}
        </Text>
        <Icon name={open ? 'chevron-up' : 'chevron-down'} tone="secondary" />
      </Touchable>
      {open && <View className="gap-3 pb-3 pt-1">{children}</View>}
    </View>
  );
}
