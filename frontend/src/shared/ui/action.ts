import type { IconName } from './Icon';

/** Something that a notice, state, menu or confirmation offers to do. */
export interface Action {
  label: string;
  onPress: () => void;
  icon?: IconName;
  testID?: string;
}
