export type { RemovedWork } from '../store/removedWork';
export type { RefusedRecord } from './commands/refused';
export type {
  LockedReview,
  Reviews,
  VersionToReview,
} from './commands/versions';
export { problemOf, type SyncProblem } from './errors';
export {
  useRefusedRecords,
  useReviewCount,
  useReviews,
  useSyncStatus,
  useSyncValue,
} from './hooks';
export { startSync, sync } from './instance';
export { contentOf } from './records/versions';
export type { SyncStatus } from './status';
