import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { Platform } from 'react-native';

import { useIsSensitive } from './contentCover';

const FULL_BLUR = 1;

/** Hides the app's picture in the app switcher. On Android that also blocks screenshots. */
export function setSwitcherCover(isCovered: boolean): Promise<void> {
  useIsSensitive.setState(isCovered, true);
  if (Platform.OS === 'android')
    return isCovered ? preventScreenCaptureAsync() : allowScreenCaptureAsync();
  return isCovered
    ? enableAppSwitcherProtectionAsync(FULL_BLUR)
    : disableAppSwitcherProtectionAsync();
}
