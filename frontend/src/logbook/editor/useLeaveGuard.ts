import {
  type NavigationAction,
  useNavigation,
  usePreventRemove,
} from '@react-navigation/native';
import { useEffect, useState } from 'react';

/** Holds back the close button, the back gesture, Android's button and the browser's while a form is dirty. */
export function useLeaveGuard(isDirty: boolean) {
  const navigation = useNavigation();
  const [heldAction, setHeldAction] = useState<NavigationAction>();
  const [exit, setExit] = useState<() => void>();

  usePreventRemove(isDirty && !exit, ({ data }) => setHeldAction(data.action));
  // iOS lets the screen go only once the guard has rendered as lifted.
  useEffect(() => exit?.(), [exit]);

  const leave = (go: () => void) => setExit(() => () => void go());
  return {
    isAsking: !!heldAction && !exit,
    leave,
    keepEditing: () => setHeldAction(undefined),
    proceed: () => leave(() => heldAction && navigation.dispatch(heldAction)),
  };
}
