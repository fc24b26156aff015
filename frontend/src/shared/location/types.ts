import type { Position } from '@camper/domain/geo';

/** `approximate` is a grant too, but one that is off by kilometres. */
export type LocationAccess =
  'granted' | 'approximate' | 'denied' | 'switchedOff';

export type LocationFailure = Exclude<LocationAccess, 'granted'> | 'noFix';

export type PositionResult =
  { ok: true; position: Position } | { ok: false; cause: LocationFailure };
