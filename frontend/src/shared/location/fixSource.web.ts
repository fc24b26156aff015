import type { Fix, FixSource } from './fixSourceTypes';
import { toFixes } from './toFixes';

let report: ((fixes: Fix[]) => unknown) | undefined;
let watchId: number | undefined;

// expo-location's watch goes silent once anything asks for the current position.
export const fixSource: FixSource = {
  runsInBackground: false,

  listen: (onFixes) => void (report = onFixes),

  async start() {
    watchId = navigator.geolocation.watchPosition(
      // No cached position is allowed, so each is from this moment.
      ({ coords }) => report?.(toFixes([{ coords, timestamp: Date.now() }])),
      undefined,
      { enableHighAccuracy: true, maximumAge: 0 }
    );
  },

  async stop() {
    if (watchId !== undefined) navigator.geolocation.clearWatch(watchId);
    watchId = undefined;
  },
};
