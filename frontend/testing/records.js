import { put } from '../src/logbook/store/changes';

const maker = (entity, defaults) => (fields) =>
  put(entity, { ...defaults, ...fields });
const tripId = 'trip';

/** Changes that put a valid record; by default they all lie in one trip. */
export const aTrip = maker('trip', { id: tripId, title: 'Norway 2025' });
export const aVehicle = maker('vehicle', {
  id: 'vehicle',
  name: 'Van',
  type: 'van',
  fuel: 'diesel',
});
export const aStage = maker('stage', {
  id: 'stage',
  tripId,
  date: '2025-06-14',
});
export const aPlace = maker('place', {
  id: 'place',
  tripId,
  kind: 'place',
  title: 'Viewpoint',
  lat: 60.39,
  lon: 5.32,
  time: '2025-06-14T12:00:00Z',
});
export const anAccommodation = maker('accommodation', {
  id: 'accommodation',
  tripId,
  kind: 'campsite',
  name: 'Fjord Camp',
  checkIn: '2025-06-14',
  checkOut: '2025-06-17',
  currency: 'EUR',
});
export const anExpense = maker('expense', {
  id: 'expense',
  tripId,
  date: '2025-06-14',
  category: 'fuel',
  amount: 60,
  currency: 'EUR',
});
export const aPhoto = maker('photo', {
  id: 'photo',
  tripId,
  ownerType: 'accommodation',
  ownerId: 'accommodation',
});
