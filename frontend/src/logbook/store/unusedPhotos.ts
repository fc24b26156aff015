import { deviceBucket } from './buckets';
import type { Store } from './store';
import type { Transaction } from './transaction';

/** Listed in the commit that frees them, so that a crash leaves no file behind. */
export const unusedPhotos = deviceBucket<{ id: string }>('unusedPhotos');

export async function discardPhotoFiles(
  tx: Transaction,
  photoIds: readonly string[]
): Promise<void> {
  if (photoIds.length === 0) return;
  const unused = await tx.open(unusedPhotos);
  for (const id of photoIds) unused.put({ record: { id } });
}

export function removeUnusedPhotoFiles(
  store: Store,
  removeFiles: (photoIds: string[]) => Promise<void>
): Promise<void> {
  return store.transact(async (tx) => {
    const unused = await tx.open(unusedPhotos);
    const ids = unused.rows().map(({ record }) => record.id);
    if (ids.length > 0) await removeFiles(ids);
    ids.forEach(unused.drop);
  });
}
