import type { PressableProps } from 'react-native';

/** Extra props that let the space bar press a control. A phone needs none. */
export function spaceKeyProps(_control: PressableProps): object {
  return {};
}
