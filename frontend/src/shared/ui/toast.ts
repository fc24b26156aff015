import { AccessibilityInfo, Platform } from 'react-native';
import { create } from 'zustand';

export const useToast = create<{ message: string | null; count: number }>(
  () => ({ message: null, count: 0 })
);

/** A passing note that something worked. A failure belongs in a Notice, which stays. */
export function showToast(message: string) {
  useToast.setState(({ count }) => ({ message, count: count + 1 }));
  // iOS has no live regions.
  if (Platform.OS === 'ios')
    AccessibilityInfo.announceForAccessibility(message);
}

export function hideToast() {
  useToast.setState({ message: null });
}
