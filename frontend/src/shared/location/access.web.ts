import { whileSystemScreenIsOpen } from '@/shared/device/systemScreen';

import type { LocationAccess } from './types';

/** A browser shows its prompt only when a position is asked for. */
function prompt(): Promise<LocationAccess> {
  return new Promise((resolve) =>
    navigator.geolocation.getCurrentPosition(
      () => resolve('granted'),
      (error) =>
        resolve(error.code === error.PERMISSION_DENIED ? 'denied' : 'granted'),
      { maximumAge: Infinity, timeout: 1000 }
    )
  );
}

export async function requestLocationAccess(): Promise<LocationAccess> {
  const { state } = await navigator.permissions.query({ name: 'geolocation' });
  return state === 'prompt' ? whileSystemScreenIsOpen(prompt) : state;
}
