import type { Day } from '@camper/domain/days';
import type { Trip, TripStatus } from '@camper/domain/records';
import {
  compareTrips,
  tripStatus,
  type TripSummary,
} from '@camper/domain/trips';

import { type IndexRow, liveRecord, type Membership } from '../store/buckets';
import { accessTo, isLocked, type TripAccess } from './access';

/** All that a locked trip gives away. */
export interface LockedTrip {
  locked: true;
  id: string;
  title: string;
}

export interface OpenTrip {
  locked: false;
  id: string;
  title: string;
  trip: Trip;
  status: TripStatus;
  summary: TripSummary;
  access: TripAccess;
  membership?: Membership;
}

export type TripListing = LockedTrip | OpenTrip;

export const isOpenTrip = (listing: TripListing): listing is OpenTrip =>
  !listing.locked;

export const hasAccommodations = ({ summary }: OpenTrip) =>
  summary.accommodationCount > 0;

// A listing keeps its identity while nothing in it changes, so its card need not render again.
const listings = new WeakMap<IndexRow, TripListing>();

export function listingOf(
  row: IndexRow | undefined,
  unlocked: ReadonlySet<string>,
  today: Day
): TripListing | undefined {
  const trip = liveRecord(row);
  if (!row?.summary || !trip) return undefined;
  const { id, title } = trip;
  const { summary, membership } = row;
  const locked = isLocked(row, unlocked);
  const status = tripStatus(trip, today, summary.isRecording);

  const known = listings.get(row);
  if (known?.locked === locked && (known.locked || known.status === status))
    return known;
  const listing: TripListing = locked
    ? { locked, id, title }
    : {
        locked,
        id,
        title,
        trip,
        status,
        summary,
        membership,
        access: accessTo(row),
      };
  listings.set(row, listing);
  return listing;
}

/** Locked trips come last, as their place in the order would tell their dates. */
export function listTrips(
  rows: Iterable<IndexRow>,
  unlocked: ReadonlySet<string>,
  today: Day
): TripListing[] {
  const all = [...rows].flatMap((row) => listingOf(row, unlocked, today) ?? []);
  const locked = all.filter((listing) => listing.locked);
  return [
    ...all.filter(isOpenTrip).sort(compareTrips),
    ...locked.sort(
      (a, b) => Number(a.title > b.title) - Number(a.title < b.title)
    ),
  ];
}
