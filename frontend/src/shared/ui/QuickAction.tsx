import { useWindowDimensions } from 'react-native';

import { typeScale } from '@/shared/theme';

import { textWidth } from './fitText';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface QuickActionProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  disabled?: boolean;
  testID?: string;
}

const REGULAR_TO_BOLD = 0.9;
const LARGEST_FONT_SCALE = 1.3;

/** Shares a `flex-row` equally with its siblings, unless a long word needs more. */
export function QuickAction({
  icon,
  label,
  onPress,
  ...rest
}: QuickActionProps) {
  const { width, fontScale } = useWindowDimensions();
  const fontSize =
    typeScale.small.fontSize * Math.min(fontScale, LARGEST_FONT_SCALE);
  const longestWord = Math.max(
    ...label.split(' ').map((word) => textWidth(word, fontSize))
  );
  return (
    <Touchable
      {...rest}
      onPress={() => onPress()}
      className="flex-1 items-center gap-1.5 rounded-control"
      style={{ minWidth: Math.min(longestWord * REGULAR_TO_BOLD, width / 3) }}
    >
      <IconTile icon={icon} />
      <Text
        variant="small"
        tone="secondary"
        maxFontSizeMultiplier={LARGEST_FONT_SCALE}
        className="max-w-full text-center"
      >
        {label}
      </Text>
    </Touchable>
  );
}
