import { distanceKm, positionOf } from '../geo/index.ts';
import type { Accommodation } from '../records/index.ts';
import { foldForSearch } from '../text/index.ts';
import { byCheckIn, isCancelled } from './nights.ts';

export const SAME_PLACE_KM = 0.15;

type Located = Pick<Accommodation, 'name' | 'lat' | 'lon' | 'osmId'>;

/** The same OSM id, or within 150 m, or the same name where one has no position. */
export function samePlaceAs(place: Located): (other: Located) => boolean {
  const here = positionOf(place);
  const name = foldForSearch(place.name);
  return (other) => {
    if (place.osmId && place.osmId === other.osmId) return true;
    const there = positionOf(other);
    if (here && there) return distanceKm(here, there) <= SAME_PLACE_KM;
    return name !== '' && name === foldForSearch(other.name);
  };
}

/** The latest first. A cancelled booking was no visit. */
export function earlierVisits(
  visit: Located & Pick<Accommodation, 'id' | 'checkIn'>,
  accommodations: readonly Accommodation[]
): Accommodation[] {
  const isSamePlace = samePlaceAs(visit);
  return accommodations
    .filter(
      (other) =>
        other.checkIn < visit.checkIn &&
        other.id !== visit.id &&
        !isCancelled(other) &&
        isSamePlace(other)
    )
    .sort((a, b) => byCheckIn(b, a));
}
