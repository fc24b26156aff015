import { addDays, localDay } from '@camper/domain/days';

import {
  anAccommodation,
  anExpense,
  aPhoto,
  aPlace,
  aStage,
  aTrip,
  aVehicle,
} from './records';
import { aTrack } from './tracks';

/** Matches every text, amount, distance, position and photo of the protected trip. */
export const MARKERS = /marker\d|\b7,?(65[45]|77[78])\b|\b1,?876\b|12\.3456/i;

/** A running protected trip under the ids of `sampleParams`, and an open one that visits the same campsite. */
export function markedLogbook(today = localDay(new Date())) {
  const day = (offset) => addDays(today, offset);
  const position = { lat: 12.3456, lon: 12.3456 };
  const osmId = 'node/1';
  return [
    aVehicle(),
    aTrip({
      isProtected: true,
      startDate: day(-2),
      endDate: day(9),
      notes: 'marker1',
      coverPhotoId: 'marker2',
    }),
    aPhoto({ id: 'marker2', ownerType: 'trip', ownerId: 'trip' }),
    aStage({
      date: today,
      fromName: 'marker3',
      toName: 'marker4',
      notes: 'marker5',
      distanceKm: 1876,
    }),
    ...aTrack({ name: 'marker6' }, 2),
    aPlace({ ...position, title: 'marker7', note: 'marker8' }),
    anAccommodation({
      ...position,
      osmId,
      name: 'marker9',
      notes: 'marker10',
      bookingRef: 'marker11',
      pitchNumber: 'marker12',
      bookingStatus: 'requested',
      freeCancellationUntil: day(1),
      checkIn: today,
      checkOut: day(3),
      price: 7777,
      priceBasis: 'total',
    }),
    aPhoto({ caption: 'marker13' }),
    anExpense({ date: today, amount: 7654, note: 'marker14' }),

    aTrip({ id: 'open', title: 'Open trip' }),
    anAccommodation({
      id: 'open-accommodation',
      tripId: 'open',
      name: 'Open camp',
      osmId,
      lat: 48,
      lon: 11,
      checkIn: day(20),
      checkOut: day(22),
    }),
  ];
}
