import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { deviceAuthentication } from '@/shared/device/authentication';

/** `undefined` until the device has answered. Asks again when the user returns, perhaps from setting one. */
export function useHasPasscode(): boolean | undefined {
  const [hasPasscode, setHasPasscode] = useState<boolean>();
  useEffect(() => {
    const ask = () =>
      deviceAuthentication
        .hasPasscode()
        .then(setHasPasscode, () => setHasPasscode(false));
    void ask();
    const returning = AppState.addEventListener('change', (state) => {
      if (state === 'active') void ask();
    });
    return () => returning.remove();
  }, []);
  return hasPasscode;
}
