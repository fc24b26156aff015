import { createStore, del, get, set } from 'idb-keyval';

import type { SecretStore } from './types';

// A browser has no keychain. Only pages of this origin can read this database.
const secrets = createStore('camper-logbook-secrets', 'secrets');

export const deviceSecrets: SecretStore = {
  get: (key) => get<string>(key, secrets),
  set: (key, secret) => set(key, secret, secrets),
  remove: (key) => del(key, secrets),
};
