import { useIsFocused } from '@react-navigation/native';
import { Activity, type ReactNode } from 'react';

interface WhileOnScreenProps {
  children: ReactNode;
}

/** Under another screen, a browser measures every row as 0 high, and a list would mount them all. */
export function WhileOnScreen({ children }: WhileOnScreenProps) {
  return (
    <Activity mode={useIsFocused() ? 'visible' : 'hidden'}>{children}</Activity>
  );
}
