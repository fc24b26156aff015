import type { KeyboardEvent } from 'react';
import type { PressableProps } from 'react-native';

// react-native-web answers the space bar for buttons only.
const roles = ['checkbox', 'radio', 'switch', 'tab'];

export function spaceKeyProps({ role = 'button' }: PressableProps): object {
  return roles.includes(role) ? { onKeyDown: clickOnSpace } : {};
}

function clickOnSpace(event: KeyboardEvent<HTMLElement>) {
  if (event.key !== ' ') return;
  event.preventDefault();
  if (!event.repeat) event.currentTarget.click();
}
