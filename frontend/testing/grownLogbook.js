import { addDays, localDay, utcMidnight } from '@camper/domain/days';
import { packTrack, trackRecords } from '@camper/domain/gps';
import { accommodationKinds, expenseCategories } from '@camper/domain/records';
import { runAtOnce } from '@camper/domain/slices';

import { windingRoad } from '../../domain/testing/gpxFiles.ts';
import { put } from '../src/logbook/store/changes';
import {
  anAccommodation,
  anExpense,
  aPhoto,
  aStage,
  aTrip,
  aVehicle,
} from './records';

const NIGHTS = 15;
const DAYS_BETWEEN_STARTS = 18;
const NAMES = [
  'Möwenküste',
  'Les Châtaigniers',
  'Ёлочка',
  'Fjord View',
  'Müritzblick',
  'Île Verte',
  'Lago Azzurro',
];
const COUNTRIES = ['DE', 'FR', 'NO', 'IT', 'CH'];

const times = (count, make) =>
  Array.from({ length: count }, (_, index) => make(index));
const oneOf = (values, index) => values[index % values.length];
/** Ids as long as real ones, since their length counts in every stored value. */
const idOf = (...parts) => parts.join('-').padEnd(36, '_');

function accommodationsOf(tripId, trip, start) {
  return times(NIGHTS, (night) => {
    const number = trip * NIGHTS + night;
    return anAccommodation({
      id: idOf('accommodation', trip, night),
      tripId,
      kind: oneOf(accommodationKinds, number),
      name: `Camping ${oneOf(NAMES, number)} ${number}`,
      checkIn: addDays(start, night),
      checkOut: addDays(start, night + 1),
      lat: 40 + ((number * 37) % 2000) / 100,
      lon: ((number * 91) % 2500) / 100,
      country: oneOf(COUNTRIES, trip),
      address: `Seestraße ${night + 1}, ${oneOf(NAMES, trip)}`,
      notes:
        'Level pitch near the water, quiet after ten. Fresh rolls from the kiosk in the morning.',
      bookingStatus: night % 3 ? 'none' : 'confirmed',
      bookingRef: night % 3 ? undefined : `R-${100_000 + number}`,
      price: 12 + (number % 30),
      extras:
        night % 2
          ? undefined
          : [
              {
                kind: 'tourist_tax',
                basis: 'per_person_night',
                amount: 1.5,
                people: 2,
              },
            ],
      rating: 1 + (number % 5),
      facilities: { electricity: true, dogs: night % 2 === 0 },
      coverPhotoId: idOf('photo', trip, night),
    });
  });
}

function routeOf(tripId, trip, start, points) {
  const road = windingRoad(points).map((point, second) => ({
    ...point,
    time: utcMidnight(start) + second * 1000,
  }));
  const { track, chunks } = trackRecords(runAtOnce(packTrack(road)), {
    id: idOf('track', trip),
    tripId,
    source: 'recorded',
  });
  return [
    put('track', track),
    ...chunks.map((chunk) => put('trackchunk', chunk)),
  ];
}

export const grownTripId = (trip) => idOf('trip', trip);

/**
 * Each trip has 15 accommodations, 50 expenses, 30 photos and 5 stages, so 200 are ten years of travel.
 * Trip 0 is running today, and the others reach back from it.
 */
export function grownLogbook(trips, pointsOf = () => 0) {
  const today = localDay(new Date());
  const content = times(trips, (trip) => {
    const tripId = grownTripId(trip);
    const start = addDays(today, -12 - trip * DAYS_BETWEEN_STARTS);
    const ownerOf = (index) => idOf('accommodation', trip, index % NIGHTS);
    return [
      aTrip({
        id: tripId,
        title: `${oneOf(NAMES, trip)} ${trip}`,
        startDate: start,
        endDate: addDays(start, NIGHTS),
        vehicleId: 'vehicle',
      }),
      ...accommodationsOf(tripId, trip, start),
      ...times(50, (index) =>
        anExpense({
          id: idOf('expense', trip, index),
          tripId,
          date: addDays(start, index % NIGHTS),
          category: index < 12 ? 'lodging' : oneOf(expenseCategories, index),
          accommodationId: index < 12 ? ownerOf(index) : undefined,
          amount: 10 + index,
        })
      ),
      ...times(30, (order) =>
        aPhoto({
          id: idOf('photo', trip, order),
          tripId,
          ownerId: ownerOf(order),
          order,
          width: 2304,
          height: 1728,
        })
      ),
      ...times(5, (order) =>
        aStage({
          id: idOf('stage', trip, order),
          tripId,
          date: addDays(start, order * 3),
          distanceKm: 180,
          order,
        })
      ),
      ...(pointsOf(trip) > 0
        ? routeOf(tripId, trip, start, pointsOf(trip))
        : []),
    ];
  });
  return [aVehicle(), ...content.flat()];
}
