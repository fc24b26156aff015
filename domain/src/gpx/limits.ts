export const MAX_GPX_MEGABYTES = 20;
export const MAX_GPX_BYTES = MAX_GPX_MEGABYTES * 1024 * 1024;
export const MAX_GPX_POINTS = 200_000;

export type GpxRefusal =
  'notGpx' | 'damaged' | 'noTrack' | 'tooLarge' | 'tooManyPoints';
