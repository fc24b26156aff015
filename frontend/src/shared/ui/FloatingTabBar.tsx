import { BlurView } from 'expo-blur';
import { Platform, StyleSheet, useWindowDimensions, View } from 'react-native';

import { shadow, sizes, typeScale, useScheme } from '@/shared/theme';

import { useTabBarOffset } from './clearance';
import { fittingFontSize } from './fitText';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface Tab<Key extends string> {
  key: Key;
  label: string;
  icon: IconName;
  testID?: string;
}

interface FloatingTabBarProps<Key extends string> {
  tabs: readonly Tab<Key>[];
  activeKey: Key;
  onSelect: (key: Key) => void;
  testID?: string;
}

const WIDEST = 440;
const NARROW_SCREEN = 360;
/** The pill's rounded ends and the least space between labels. */
const UNUSABLE_WIDTH = 28;
const LARGEST_FONT_SCALE = 1.3;

// Android blurs only a view that is named as the target, so its pill is solid.
const glass = Platform.OS === 'android' ? 'bg-raised' : 'bg-raised/90';

const toneOf = (active: boolean) => (active ? 'action' : 'secondary');

export function FloatingTabBar<Key extends string>({
  tabs,
  activeKey,
  onSelect,
  testID = 'tab-bar',
}: FloatingTabBarProps<Key>) {
  const screen = useWindowDimensions();
  const margin = screen.width < NARROW_SCREEN ? 8 : sizes.pageMargin;
  const width = Math.min(WIDEST, screen.width - 2 * margin);
  const fontSize = fittingFontSize(
    tabs.map((tab) => tab.label).join(''),
    width - UNUSABLE_WIDTH,
    typeScale.tiny.fontSize * Math.min(screen.fontScale, LARGEST_FONT_SCALE)
  );
  return (
    <View
      testID={testID}
      className="absolute self-center rounded-full"
      style={[
        shadow,
        { width, height: sizes.tabBar, bottom: useTabBarOffset() },
      ]}
    >
      <BlurView intensity={60} tint={useScheme()} style={styles.blur} />
      <View
        role="tablist"
        className={`flex-1 flex-row rounded-full border border-divider px-2 ${glass}`}
      >
        {tabs.map(({ key, label, icon, testID: tabID }) => {
          const active = key === activeKey;
          const tone = toneOf(active);
          return (
            <Touchable
              key={key}
              role="tab"
              aria-selected={active}
              onPress={() => onSelect(key)}
              testID={tabID ?? `${testID}-${key}`}
              className="min-w-11 shrink grow items-center justify-center gap-0.5 rounded-full"
            >
              <Icon name={icon} size={24} tone={tone} />
              <Text
                tone={tone}
                bold={active}
                numberOfLines={1}
                allowFontScaling={false}
                style={{ fontSize, lineHeight: fontSize * 1.3 }}
              >
                {label}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  blur: {
    position: 'absolute',
    inset: 0,
    borderRadius: sizes.tabBar / 2,
    overflow: 'hidden',
  },
});
