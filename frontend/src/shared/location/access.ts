import {
  hasServicesEnabledAsync,
  requestForegroundPermissionsAsync,
} from 'expo-location';

import { whileSystemScreenIsOpen } from '@/shared/device/systemScreen';

import type { LocationAccess } from './types';

/** Asks for the position while the app is in use, unless the user has answered already. */
export async function requestLocationAccess(): Promise<LocationAccess> {
  if (!(await hasServicesEnabledAsync())) return 'switchedOff';
  const { granted, android, ios } = await whileSystemScreenIsOpen(
    requestForegroundPermissionsAsync
  );
  if (!granted) return 'denied';
  const isApproximate =
    android?.accuracy === 'coarse' || ios?.accuracy === 'reduced';
  return isApproximate ? 'approximate' : 'granted';
}
