import { View } from 'react-native';
import { Switch } from 'react-native-paper';

import { useColors } from '@/shared/theme';

export interface SwitchMarkProps {
  on: boolean;
  disabled: boolean;
}

/** Only shows the state: the whole row around it is the control. */
export function SwitchMark({ on, disabled }: SwitchMarkProps) {
  const color = useColors().action;
  return (
    <View aria-hidden pointerEvents="none">
      <Switch value={on} disabled={disabled} color={color} />
    </View>
  );
}
