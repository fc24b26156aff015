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

/** Shares a `flex-row` equally with its siblings. */
export function QuickAction({
  icon,
  label,
  onPress,
  ...rest
}: QuickActionProps) {
  return (
    <Touchable
      {...rest}
      onPress={() => onPress()}
      className="flex-1 items-center gap-1.5 rounded-control"
    >
      <IconTile icon={icon} />
      <Text
        variant="small"
        tone="secondary"
        maxFontSizeMultiplier={1.3}
        className="max-w-full text-center"
      >
        {label}
      </Text>
    </Touchable>
  );
}
