import * as SecureStore from 'expo-secure-store';

import type { SecretStore } from './types';

// A sync may finish after the phone has locked, and a token must not move to another phone.
const options = {
  keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
};

export const deviceSecrets: SecretStore = {
  get: (key) => SecureStore.getItemAsync(key, options),
  set: (key, secret) => SecureStore.setItemAsync(key, secret, options),
  remove: (key) => SecureStore.deleteItemAsync(key, options),
};
