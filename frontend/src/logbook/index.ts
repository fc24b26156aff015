import { deviceLogbook } from './instance';
import { discardDraft, type Draft } from './store/drafts';

export { EditedTripContext } from './editor/editedTrip';
export type { SaveTarget } from './editor/saveDraft';
export { type Subject, toPhotoDraft } from './editor/subject';
export { type Editor, useEditor } from './editor/useEditor';
export { useSubject } from './editor/useSubject';
export { useCommit } from './editor/useCommit';
export { mayChange, type TripAccess } from './read/access';
export { markDamageSeen, useUnseenDamage } from './read/damage';
export {
  useDrafts,
  usePhotos,
  useTrip,
  useTripRecords,
  useTrips,
  useVehicles,
} from './read/hooks';
export {
  hasAccommodations,
  isOpenTrip,
  type LockedTrip,
  type OpenTrip,
  type TripListing,
} from './read/listings';
export { useAllRecords } from './read/useAllRecords';
export {
  type Change,
  CommitRefusal,
  put,
  type RecordInput,
  remove,
} from './store/changes';
export type { Draft } from './store/drafts';
export { NewerFormatError } from './store/format';

const { open, read, commit, unlock, lockAll, store } = deviceLogbook;

export const logbook = {
  open,
  read,
  commit,
  unlock,
  lockAll,
  discardDraft: (draft: Draft) =>
    store.transact((tx) => discardDraft(tx, draft)),
};
