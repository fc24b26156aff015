export { requestLocationAccess } from './access';
export { currentPosition } from './currentPosition';
export type { LocationAccess, LocationFailure } from './types';
export { LocationProblem } from './LocationProblem';
export { useLocating } from './useLocating';
