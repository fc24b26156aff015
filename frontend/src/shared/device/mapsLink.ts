import type { Position } from '@camper/domain/geo';
import { Platform } from 'react-native';

export interface MapsTarget {
  name: string;
  position?: Position;
  address?: string;
}

/** Shows a place in the phone's maps app, by its position or else its address. */
export function mapsLink({
  name,
  position,
  address,
}: MapsTarget): string | undefined {
  if (position) {
    const lat = position.lat.toFixed(6);
    const lon = position.lon.toFixed(6);
    // A bracket would end Android's label early.
    const label = encodeURIComponent(name.replace(/[()]/g, ''));
    return Platform.select({
      ios: `https://maps.apple.com/?ll=${lat},${lon}&q=${label}`,
      android: `geo:${lat},${lon}?q=${lat},${lon}(${label})`,
      default: `https://www.openstreetmap.org/?mlat=${lat}&mlon=${lon}#map=16/${lat}/${lon}`,
    });
  }
  if (!address) return undefined;
  const query = encodeURIComponent(address);
  return Platform.select({
    ios: `https://maps.apple.com/?q=${query}`,
    android: `geo:0,0?q=${query}`,
    default: `https://www.openstreetmap.org/search?query=${query}`,
  });
}
