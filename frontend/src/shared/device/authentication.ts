import {
  authenticateAsync,
  getEnrolledLevelAsync,
  SecurityLevel,
} from 'expo-local-authentication';

import type { DeviceAuthentication } from './authenticationTypes';

export const deviceAuthentication: DeviceAuthentication = {
  // `isEnrolledAsync` would be false on a phone with a passcode but no biometrics.
  hasPasscode: async () =>
    (await getEnrolledLevelAsync()) !== SecurityLevel.NONE,

  async confirmUser({ message, cancel }) {
    const result = await authenticateAsync({
      promptMessage: message,
      cancelLabel: cancel,
    });
    if (result.success) return 'confirmed';
    return result.error.endsWith('_cancel') ? 'cancelled' : 'failed';
  },
};
