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

/** A value for every route parameter, naming a record of the sample logbook. */
export const sampleParams = {
  tripId: 'trip',
  accommodationId: 'accommodation',
  stageId: 'stage',
  placeId: 'place',
  expenseId: 'expense',
  vehicleId: 'vehicle',
  articleId: 'getting-started',
};

/** A small logbook with every kind of record, whose main trip is running today. */
export function sampleLogbook(today = localDay(new Date())) {
  const day = (offset) => addDays(today, offset);
  const nights = (from, to) => ({ checkIn: day(from), checkOut: day(to) });
  const querceto = {
    name: 'Camping Il Querceto',
    lat: 43.4633,
    lon: 11.8796,
    country: 'IT',
  };
  const photo = (id, order, owner) =>
    aPhoto({ id, order, width: 1200, height: 800, ...owner });
  return [
    aVehicle({
      name: 'Hymer B-Klasse',
      type: 'motorhome',
      plate: 'M-CL 2024',
      lengthM: 6.99,
    }),
    aTrip({
      title: 'Tuscany in autumn',
      startDate: day(-3),
      endDate: day(10),
      vehicleId: 'vehicle',
      notes: 'Olive harvest, then the coast.',
      coverPhotoId: 'cover',
    }),
    photo('cover', 0, { ownerType: 'trip', ownerId: 'trip' }),
    aStage({
      date: day(-3),
      fromName: 'München',
      toName: 'Livorno',
      distanceKm: 718,
    }),
    aStage({
      id: 'second-stage',
      date: day(0),
      fromName: 'Livorno',
      toName: 'Arezzo',
      distanceKm: 166.4,
      order: 1,
    }),
    aPlace({
      title: 'Piazza Grande',
      lat: 43.4647,
      lon: 11.8842,
      time: `${day(0)}T09:30:00Z`,
    }),
    anAccommodation({
      id: 'harbour',
      kind: 'pitch',
      name: 'Area Sosta Porto',
      ...nights(-3, 0),
      price: 18,
      lat: 43.55,
      lon: 10.3,
      country: 'IT',
      coverPhotoId: 'harbour-photo',
    }),
    photo('harbour-photo', 0, { ownerId: 'harbour' }),
    anExpense({
      id: 'harbour-bill',
      date: day(-3),
      category: 'lodging',
      amount: 54,
      accommodationId: 'harbour',
    }),
    anAccommodation({
      ...querceto,
      ...nights(0, 2),
      checkInTime: '14:00',
      checkOutTime: '11:00',
      people: 2,
      pitchNumber: '42',
      arrivalNotes: 'Gate code 4711',
      address: 'Via dei Lecci 3, Arezzo',
      phone: '+39 0575 000000',
      email: 'info@querceto.example',
      website: 'https://querceto.example',
      rating: 4,
      wouldReturn: true,
      facilities: {
        electricity: true,
        freshWater: true,
        showers: true,
        dogs: true,
        wifi: false,
      },
      bookingStatus: 'confirmed',
      bookingRef: 'QC-20418',
      price: 26,
      deposit: 30,
      extras: [
        {
          kind: 'tourist_tax',
          basis: 'per_person_night',
          amount: 2,
          people: 2,
        },
        { kind: 'electricity', basis: 'per_unit', amount: 0.8, quantity: 12 },
      ],
      notes: 'Shady pitches under the oaks.',
      coverPhotoId: 'photo',
    }),
    photo('photo', 0, { caption: 'The drive up to the gate' }),
    photo('second-photo', 1),
    anExpense({
      id: 'prepayment',
      date: day(-30),
      category: 'lodging',
      amount: 20,
      accommodationId: 'accommodation',
    }),
    anAccommodation({
      id: 'farm',
      kind: 'holiday_rental',
      name: 'Agriturismo La Pieve',
      ...nights(3, 7),
      price: 22,
      bookingStatus: 'requested',
      freeCancellationUntil: day(1),
    }),
    anAccommodation({
      id: 'lake',
      name: 'Camping Lago',
      ...nights(6, 10),
      price: 124,
      priceBasis: 'total',
      bookingStatus: 'confirmed',
      balanceDueOn: day(4),
    }),
    anExpense({ date: day(-3), amount: 112.4, note: 'Brenner' }),

    aTrip({
      id: 'past',
      title: 'Alpenpässe und Seen',
      startDate: day(-400),
      endDate: day(-394),
    }),
    anAccommodation({
      id: 'pass',
      tripId: 'past',
      kind: 'parking',
      name: 'Parkplatz am Pass',
      ...nights(-400, -399),
      isFree: true,
      country: 'CH',
      currency: 'CHF',
    }),
    anAccommodation({
      id: 'first-visit',
      tripId: 'past',
      ...querceto,
      ...nights(-399, -396),
      price: 24,
    }),
    aTrip({
      id: 'ahead',
      title: 'Lofoten',
      startDate: day(150),
      endDate: day(178),
    }),
  ];
}
