import Constants from 'expo-constants';

import { readServerAddress } from './serverAddress';

const configured: unknown = Constants.expoConfig?.extra?.serverUrl;

/** A build may have none; the user then enters one, or does without. */
export const defaultServerUrl =
  typeof configured === 'string' ? readServerAddress(configured) : undefined;
