import type { Entity, RecordOf } from '@camper/domain/records';
import { isSameSave } from '@camper/domain/sync';

import { accessTo, isLocked, mayChange } from '../../read/access';
import { liveRecord, recordBucket } from '../../store/buckets';
import { CommitRefusal } from '../../store/changes';
import { type OtherVersion, otherVersions } from '../../store/otherVersions';
import {
  discardRemovedWork,
  type RemovedWork,
  removedWork,
  takeRemovedWork,
} from '../../store/removedWork';
import { indexOf } from '../channels';
import type { SyncParts } from '../parts';
import { asPuts, intoNewTrip } from '../rescue/copies';
import { valueIn, valuesIn } from '../state';

export interface VersionToReview extends OtherVersion {
  tripTitle?: string;
  /** What the logbook holds now. It is `version` itself where an edit gave way to it. */
  current?: RecordOf<Entity>;
  canRestore: boolean;
}

/** All that a locked trip gives away: its title, and that something waits in it. */
export interface LockedReview {
  tripId: string;
  title: string;
}

export function versionCommands({ logbook }: SyncParts) {
  const { store, locks } = logbook;

  /** The lock of a deleted trip holds for what was set aside from it. */
  function lockOn(
    tripId: string | undefined,
    former?: RemovedWork['trip']
  ): LockedReview | undefined {
    const { unlocked } = locks.getState();
    const row = indexOf(store).get(tripId ?? '');
    const trip = liveRecord(row) ?? former;
    if (!trip) return undefined;
    const locked =
      row && liveRecord(row)
        ? isLocked(row, unlocked)
        : trip.isProtected && !unlocked.has(trip.id);
    return locked ? { tripId: trip.id, title: trip.title } : undefined;
  }

  const lockOnWork = ({ trip }: RemovedWork) => lockOn(trip?.id, trip);

  async function toReview(other: OtherVersion): Promise<VersionToReview> {
    const { entity, tripId, version } = other;
    const [pages] = await store.load([recordBucket(entity, tripId)]);
    const current = liveRecord(
      pages.flat().find(({ record }) => record.id === version.id)
    );
    const trip = indexOf(store).get(tripId ?? '');
    const canRestore =
      !!current &&
      !isSameSave(current, version) &&
      (!trip || mayChange(accessTo(trip), entity));
    return {
      ...other,
      tripTitle: liveRecord(trip)?.title,
      current,
      canRestore,
    };
  }

  function requireOther(id: string) {
    const other = valueIn(store, otherVersions, id);
    if (other && lockOn(other.tripId)) throw new CommitRefusal('locked');
    return other;
  }

  function requireWork(id: string) {
    const work = valueIn(store, removedWork, id);
    if (work && lockOnWork(work)) throw new CommitRefusal('locked');
    return work;
  }

  return {
    reviewCount: () =>
      valuesIn(store, otherVersions).length +
      valuesIn(store, removedWork).length,

    async readReviews() {
      const versions = await Promise.all(
        valuesIn(store, otherVersions).map(toReview)
      );
      const work = valuesIn(store, removedWork);
      const locked = [
        ...versions.map(({ tripId }) => lockOn(tripId)),
        ...work.map(lockOnWork),
      ].filter((one) => !!one);
      return {
        versions: versions.filter(({ tripId }) => !lockOn(tripId)),
        removedWork: work.filter((one) => !lockOnWork(one)),
        lockedTrips: [
          ...new Map(locked.map((one) => [one.tripId, one])).values(),
        ],
      };
    },

    /** Saves it as the newest version, which then syncs like any edit. */
    restoreVersion: (id: string) =>
      store.transact(async (tx) => {
        const other = requireOther(id);
        if (!other) return;
        await logbook.change(
          tx,
          asPuts([{ entity: other.entity, record: other.version }])
        );
        (await tx.open(otherVersions)).drop(id);
      }),

    dismissVersion: (id: string) =>
      store.transact(async (tx) => {
        if (requireOther(id)) (await tx.open(otherVersions)).drop(id);
      }),

    /** Into its trip, or into a new one like it where that is deleted or read-only. */
    saveAgain: (id: string) =>
      store.transact(async (tx) => {
        const work = requireWork(id);
        if (!work) return;
        const copies = await takeRemovedWork(tx, id);
        const row = indexOf(store).get(work.trip?.id ?? '');
        const fitsItsTrip =
          work.entity !== 'trip' &&
          row &&
          liveRecord(row) &&
          accessTo(row) !== 'readOnly';
        await logbook.change(
          tx,
          work.trip && !fitsItsTrip
            ? intoNewTrip(work.trip, logbook.newId(), copies)
            : asPuts(copies)
        );
      }),

    discardRemovedWork: (id: string) =>
      store.transact(async (tx) => {
        if (requireWork(id)) await discardRemovedWork(tx, id);
      }),
  };
}

export type Reviews = Awaited<
  ReturnType<ReturnType<typeof versionCommands>['readReviews']>
>;
