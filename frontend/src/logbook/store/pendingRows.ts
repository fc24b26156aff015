import { isTombstone } from '@camper/domain/records';

import type { Row } from './buckets';

/** A recording stays on the device until it is saved. */
export const isUnsavedTrack = ({ record }: Row): boolean =>
  'source' in record && record.state !== 'saved';

export const isRefused = ({ pending }: Row): boolean => !!pending?.refused;

/** Sync has yet to send the row, or to see that the server holds it. */
export const isDue = (row: Row): boolean =>
  !!row.pending && !isRefused(row) && !isUnsavedTrack(row);

/** The row holds an edit that exists nowhere else. */
export const isUnsent = ({ pending }: Row): boolean =>
  !!pending && !pending.stage;

/** For a photo's row. Its image can follow once the server holds the record. */
export const awaitsUpload = ({ record, pending }: Row): boolean =>
  !pending && !isTombstone(record) && !('remotePath' in record);
