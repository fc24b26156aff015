import type { IconName } from './Icon';

export interface Choice<Value extends string = string> {
  value: Value;
  label: string;
  /** A second line, where the control has room for one. */
  subtitle?: string;
  icon?: IconName;
  /** By default the control's test id, a dash and the value. */
  testID?: string;
}

export interface ChoiceProps<Value extends string> {
  /** Names the group. */
  label: string;
  options: readonly Choice<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
  testID?: string;
}

export function partID(testID: string | undefined, part: string) {
  return testID && `${testID}-${part}`;
}

export function choiceID(testID: string | undefined, choice: Choice) {
  return choice.testID ?? partID(testID, choice.value || 'none');
}
