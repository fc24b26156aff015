export { requestLocationAccess } from './access';
export { currentPosition } from './currentPosition';
export type { LocationAccess, LocationFailure } from './types';
export { LocationProblem } from './LocationProblem';
export { useLocating } from './useLocating';
export { fixSource } from './fixSource';
export type { Fix, FixSource, RecordingNotice } from './fixSourceTypes';
