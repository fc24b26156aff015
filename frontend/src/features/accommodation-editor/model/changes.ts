import {
  applyRefund,
  closingPayment,
  type Dated,
} from '@camper/domain/accommodations';
import type { Day } from '@camper/domain/days';
import type { Accommodation, Expense } from '@camper/domain/records';

import { type Change, put, remove, type SaveTarget } from '@/logbook';
import { newId } from '@/shared/device/newId';
import { positionText } from '@/shared/map';

import type { AccommodationOutput } from './formSchema';

type Output = Omit<AccommodationOutput, 'photos'>;

/** A stay that is entered afterwards was paid back then, and counts in that year. */
export function paymentDay({ checkOut }: Dated, today: Day): Day {
  return checkOut < today ? checkOut : today;
}

function recordFields(output: Output, stored?: Accommodation) {
  const { newTripTitle, markPaid, refunds, position, priceMode, ...rest } =
    output;
  const { facilities, extras, deposit } = rest;
  // The field shows six decimals, which must not round what was imported.
  const point =
    positionText(position) === positionText(stored) ? stored : position;
  const isFree = priceMode === 'free';
  return {
    ...rest,
    lat: point?.lat,
    lon: point?.lon,
    rating: rest.rating ?? undefined,
    wouldReturn: rest.wouldReturn ?? undefined,
    facilities: Object.keys(facilities).length > 0 ? facilities : undefined,
    extras: extras.length > 0 ? extras : undefined,
    isFree: isFree || undefined,
    priceBasis: isFree ? (stored?.priceBasis ?? 'per_night') : priceMode,
    depositReturned: (deposit && rest.depositReturned) || undefined,
  };
}

/** A record never changes its trip, so a payment that moves is copied and its original deleted. */
function linkedTo(
  { id: accommodationId, tripId }: Pick<Accommodation, 'id' | 'tripId'>,
  payment: Expense
): Change[] {
  const linked = { ...payment, accommodationId, tripId };
  return payment.tripId === tripId
    ? [put('expense', linked)]
    : [put('expense', { ...linked, id: newId() }), remove('expense', payment)];
}

/** All that one Save does. The editor adds the photos. */
export function accommodationChanges(
  output: Output,
  { id, stored }: SaveTarget<'accommodation'>,
  payments: readonly Expense[],
  today: Day
): Change[] {
  const { newTripTitle, checkIn, checkOut } = output;
  const tripId = newTripTitle ? newId() : output.tripId;
  const isMoving = stored !== undefined && stored.tripId !== tripId;
  const record = {
    ...stored,
    ...recordFields(output, stored),
    id: isMoving ? newId() : id,
    tripId,
  };
  const changes = [put('accommodation', record)];

  if (newTripTitle) {
    // Without an end, a trip around a past stay would read as running.
    const endDate = checkOut < today ? checkOut : undefined;
    changes.push(
      put('trip', {
        id: tripId,
        title: newTripTitle,
        startDate: checkIn,
        endDate,
      })
    );
  }
  if (isMoving) changes.push(remove('accommodation', stored));

  const { reduced, removed } = applyRefund(payments, output.refunds);
  for (const payment of payments) {
    const left = reduced.find((each) => each.id === payment.id) ?? payment;
    if (removed.includes(payment)) changes.push(remove('expense', payment));
    else changes.push(...linkedTo(record, left));
  }

  const closing =
    output.markPaid &&
    closingPayment(record, payments, paymentDay(record, today));
  if (closing) changes.push(put('expense', { ...closing, id: newId() }));
  return changes;
}
