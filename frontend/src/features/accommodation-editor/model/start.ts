import { byCheckIn, type Dated } from '@camper/domain/accommodations';
import { addDays, type Day, isDay } from '@camper/domain/days';
import type { Accommodation } from '@camper/domain/records';

import { lastCurrency } from '@/entities/currency';
import type { OpenTrip } from '@/logbook';
import type { StackParams } from '@/shared/navigation/routeTable';

import { NEW_TRIP, type Start } from './values';

export type EditorParams = NonNullable<StackParams['AccommodationEditor']>;

const oneNightFrom = (checkIn: Day): Dated => ({
  checkIn,
  checkOut: addDays(checkIn, 1),
});

/** `trips` are those that take new records, the running one first. */
export function startingTrip(
  { tripId, intent }: EditorParams,
  trips: readonly OpenTrip[]
): OpenTrip | undefined {
  // With `again`, the parameter names the trip of the earlier visit.
  if (intent === 'again')
    return trips.find(({ status }) => status !== 'finished');
  const named = trips.find(({ id }) => id === tripId);
  if (named || intent !== 'tonight') return named ?? trips[0];
  return trips.find(({ status }) => status === 'active');
}

/** A new accommodation starts where the trip's last one ends. */
export function startingDates(
  { intent, checkIn, checkOut }: EditorParams,
  listing: OpenTrip | undefined,
  today: Day
): Dated {
  if (intent === 'tonight') return oneNightFrom(today);
  if (checkIn && isDay(checkIn)) {
    const hasEnd = checkOut && isDay(checkOut) && checkIn <= checkOut;
    return hasEnd ? { checkIn, checkOut } : oneNightFrom(checkIn);
  }
  const lastCheckOut = listing?.summary.accommodations.away.at(-1)?.[1];
  const day = lastCheckOut ?? listing?.trip.startDate ?? today;
  return oneNightFrom(intent === 'again' && day < today ? today : day);
}

/** The trip to take the usual kind and currency from: this one, or else the last one travelled. */
export function tripWithHabits(
  chosen: OpenTrip | undefined,
  trips: readonly OpenTrip[]
): OpenTrip | undefined {
  return [chosen, ...trips.filter(({ status }) => status !== 'planned')].find(
    (listing) => listing?.summary.accommodationCount
  );
}

/** The kind and currency of the last accommodation before a day. */
export function habitsBefore(day: Day, earlier: readonly Accommodation[]) {
  const inOrder = [...earlier].sort(byCheckIn);
  const last =
    inOrder.filter(({ checkIn }) => checkIn <= day).pop() ?? inOrder[0];
  return {
    kind: last?.kind ?? 'campsite',
    currency: last?.currency ?? lastCurrency(),
  };
}

/** What is true of the place, as opposed to one visit: no booking, opinion, discount or meter reading. */
function placeOf(visit: Accommodation): Partial<Accommodation> {
  const lasting = [
    ...(['kind', 'name', 'checkInTime', 'checkOutTime', 'people'] as const),
    ...(['arrivalNotes', 'facilities', 'lat', 'lon', 'osmId'] as const),
    ...(['country', 'address', 'phone', 'email', 'website'] as const),
    ...(['price', 'isFree', 'currency', 'priceBasis', 'deposit'] as const),
  ];
  return {
    ...Object.fromEntries(lasting.map((name) => [name, visit[name]])),
    extras: visit.extras
      ?.filter(({ kind }) => kind !== 'discount')
      .map(({ quantity, meterStart, meterEnd, ...tariff }) => tariff),
  };
}

export interface Circumstances {
  hasLockedTrips: boolean;
  params: EditorParams;
  trip: OpenTrip | undefined;
  /** The accommodations of `tripWithHabits`. */
  earlier: readonly Accommodation[];
  /** The visit that `again` repeats. */
  visit?: Accommodation;
  today: Day;
}

export function newAccommodation({
  params,
  trip,
  hasLockedTrips,
  earlier,
  visit,
  today,
}: Circumstances): Start {
  const dates = startingDates(params, trip, today);
  return {
    ...habitsBefore(dates.checkIn, earlier),
    ...(visit && placeOf(visit)),
    ...dates,
    // The running trip may be a locked one, and a new trip would put the record outside its lock.
    tripId: trip?.id ?? (hasLockedTrips ? '' : NEW_TRIP),
  };
}
