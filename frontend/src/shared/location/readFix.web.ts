import type { Position } from '@camper/domain/geo';

// Through expo-location, this would silence a running recording's watch.
export function readFix(): Promise<Position> {
  return new Promise((resolve, reject) =>
    navigator.geolocation.getCurrentPosition(
      ({ coords }) => resolve({ lat: coords.latitude, lon: coords.longitude }),
      reject,
      { enableHighAccuracy: true, maximumAge: 10_000 }
    )
  );
}
