export { openLocationSettings, requestLocationAccess } from './access';
export { currentPosition } from './currentPosition';
export type { LocationAccess, LocationFailure } from './types';
