import { dequal } from 'dequal';

import type { Store } from '../store/store';
import { discardDraft, type Draft, drafts } from '../store/drafts';
import { photosIn } from './subject';

const WRITE_DELAY_MS = 250;

/** As stored: without the keys whose value is undefined. */
const plain = (values: object): object => JSON.parse(JSON.stringify(values));

/** Follows one open form, and keeps its draft on disk while it is dirty. */
export function createDraftKeeper(store: Store, start: Draft) {
  let draft = start;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let isPaused = false;

  const isDirty = () =>
    !dequal(plain(draft.values), plain(draft.initialValues));

  function stopTimer() {
    clearTimeout(timer);
    timer = undefined;
  }

  function write() {
    stopTimer();
    const record = draft;
    const keep = isDirty();
    store
      .transact(async (tx) => {
        if (keep) (await tx.open(drafts)).put({ record });
        else await discardDraft(tx, record);
      })
      // The form still holds the input, and Save reports a storage that fails.
      .catch(() => {});
  }

  return {
    isDirty,
    current: () => draft,

    follow(update: Partial<Draft> & Pick<Draft, 'values'>) {
      const next = { ...draft, ...update, values: plain(update.values) };
      const known = new Set(photosIn(next.initialValues).map(({ id }) => id));
      const added = photosIn(next.values)
        .map(({ id }) => id)
        .filter((id) => !known.has(id));
      draft = {
        ...next,
        stagedPhotoIds: [...new Set([...draft.stagedPhotoIds, ...added])],
      };
      if (!isPaused) timer ??= setTimeout(write, WRITE_DELAY_MS);
    },

    flush() {
      if (timer) write();
    },

    /** Runs the step that ends the draft. If it fails, the draft is kept again. */
    async end<T>(step: (draft: Draft) => Promise<T>): Promise<T> {
      isPaused = true;
      stopTimer();
      try {
        return await step(draft);
      } catch (error) {
        isPaused = false;
        write();
        throw error;
      }
    },
  };
}

export type DraftKeeper = ReturnType<typeof createDraftKeeper>;
