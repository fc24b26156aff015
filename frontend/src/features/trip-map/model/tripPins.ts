import { positionOf } from '@camper/domain/geo';
import type { Accommodation, Place } from '@camper/domain/records';

import type { MapPin } from '@/shared/map';

export function tripPins(
  places: readonly Place[],
  accommodations: readonly Accommodation[]
): MapPin[] {
  const accommodationPins = accommodations.flatMap((accommodation) => {
    const position = positionOf(accommodation);
    const { id, name, bookingStatus } = accommodation;
    const isMuted = bookingStatus === 'cancelled';
    return position ? { ...position, id, title: name, isMuted } : [];
  });
  return [
    ...places.map(({ id, title, lat, lon }) => ({ id, title, lat, lon })),
    ...accommodationPins,
  ];
}
