import type { Fix } from './fixSourceTypes';

interface Reading {
  coords: {
    latitude: number;
    longitude: number;
    altitude: number | null;
    accuracy: number | null;
  };
  timestamp: number;
}

/** A missing or negative accuracy is how a phone marks a position as invalid. */
export function toFixes(readings: readonly Reading[]): Fix[] {
  return readings.flatMap(({ coords, timestamp }) =>
    coords.accuracy && coords.accuracy > 0
      ? {
          lat: coords.latitude,
          lon: coords.longitude,
          ele: coords.altitude ?? undefined,
          accuracyM: coords.accuracy,
          time: Math.round(timestamp),
        }
      : []
  );
}
