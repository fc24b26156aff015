import { shadow, sizes } from '@/shared/theme';

import { useBottomClearance } from './clearance';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface FabProps {
  label: string;
  onPress: () => void;
  icon?: IconName;
  testID?: string;
}

/** Goes in a ScreenFrame's `fab` slot. */
export function Fab({ label, onPress, icon = 'plus', testID }: FabProps) {
  const bottom = useBottomClearance();
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      testID={testID}
      className="absolute right-4 items-center justify-center rounded-full bg-action"
      style={[shadow, { bottom, width: sizes.fab, height: sizes.fab }]}
    >
      <Icon name={icon} size={28} tone="onAction" />
    </Touchable>
  );
}
