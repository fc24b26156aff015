import { isTombstone } from '@camper/domain/records';

import {
  type IndexRow,
  type Membership,
  rowsById,
  tripIndex,
} from '../store/buckets';
import type { Store } from '../store/store';
import {
  OWN_HOME,
  settingsOf,
  shares,
  type ShareState,
  valuesIn,
} from './state';

/** One stream of changes: the whole own logbook, an own shared trip, or a joined one. */
export interface Channel {
  /** `OWN_HOME`, or the id of the joined share. */
  home: string;
  tripId?: string;
}

export const indexOf = (store: Store) => rowsById(store.peek(tripIndex) ?? []);

/** A trip's row repeats its share, so that losing one of the two never makes a joined trip one's own. */
export function sharesOf(store: Store): Map<string, ShareState> {
  const all = new Map<string, ShareState>();
  for (const [id, { membership }] of indexOf(store)) {
    if (membership) all.set(id, { id, ...membership });
  }
  for (const share of valuesIn(store, shares)) all.set(share.id, share);
  return all;
}

export const homeOf = (membership: Membership | undefined): string =>
  membership?.role === 'member' ? membership.shareId : OWN_HOME;

/** The channels that sync now. With device sync off, these are the shared trips alone. */
export function channelsOf(store: Store): Channel[] {
  const { deviceSync } = settingsOf(store);
  const index = indexOf(store);
  const needsChannel = ({ id, role, ended }: ShareState) =>
    role === 'owner'
      ? !deviceSync
      : !ended && !isTombstone(index.get(id)?.record ?? {});
  const ofTrips = [...sharesOf(store).values()]
    .filter(needsChannel)
    .map((share) => ({ home: homeOf(share), tripId: share.id }));
  return deviceSync ? [{ home: OWN_HOME }, ...ofTrips] : ofTrips;
}

export const isOpenChannel = (
  store: Store,
  { home, tripId }: Channel
): boolean =>
  channelsOf(store).some(
    (open) => open.home === home && open.tripId === tripId
  );

/** The trips on this device that a channel carries. */
export function tripsOf(store: Store, { home, tripId }: Channel): IndexRow[] {
  const index = indexOf(store);
  const rows = tripId ? [index.get(tripId) ?? []].flat() : [...index.values()];
  return rows.filter(({ membership }) => homeOf(membership) === home);
}
