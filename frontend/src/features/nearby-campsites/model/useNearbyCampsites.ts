import { distanceKm, type Position } from '@camper/domain/geo';
import { useQuery } from '@tanstack/react-query';

import { sync } from '@/logbook/sync';

// About a hundred metres: enough for the search, and all that the server learns.
const rounded = (degrees: number) => Math.round(degrees * 1000) / 1000;

export function useNearbyCampsites(centre: Position) {
  const asked = { lat: rounded(centre.lat), lon: rounded(centre.lon) };
  return useQuery({
    queryKey: ['nearby', asked],
    queryFn: () => sync.findNearbyCampsites(asked),
    select: (found) =>
      found
        .map((campsite) => ({ campsite, km: distanceKm(centre, campsite) }))
        .sort((a, b) => a.km - b.km),
    // The position may be a protected trip's, so it is not kept.
    gcTime: 0,
  });
}
