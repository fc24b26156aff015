import { useRef, useState } from 'react';

import { CommitRefusal } from '@/logbook';

/** Runs one write at a time, and keeps the reason for which the last one failed. */
export function useAttempt() {
  const isRunning = useRef(false);
  const [isBusy, setBusy] = useState(false);
  const [failure, setFailure] = useState<CommitRefusal['reason'] | 'storage'>();

  async function run(work: () => Promise<void>) {
    if (isRunning.current) return;
    isRunning.current = true;
    setBusy(true);
    setFailure(undefined);
    try {
      await work();
    } catch (error) {
      setFailure(error instanceof CommitRefusal ? error.reason : 'storage');
    }
    isRunning.current = false;
    setBusy(false);
  }

  return { isBusy, failure, run };
}

export type Attempt = ReturnType<typeof useAttempt>;
