import { useRef, useState } from 'react';

import { problemOf, type SyncProblem } from '@/logbook/sync';

export interface SyncCommand {
  /** Ignores a second press while the first runs. A failure becomes `problem`. */
  run(work: () => Promise<unknown>): Promise<void>;
  isRunning: boolean;
  problem?: SyncProblem;
  clearProblem(): void;
}

export function useSyncCommand(): SyncCommand {
  const [isRunning, setRunning] = useState(false);
  const [problem, setProblem] = useState<SyncProblem>();
  // State alone would let a double tap through before it renders.
  const hasStarted = useRef(false);

  async function run(work: () => Promise<unknown>) {
    if (hasStarted.current) return;
    hasStarted.current = true;
    setRunning(true);
    setProblem(undefined);
    await work().catch((error) => setProblem(problemOf(error)));
    hasStarted.current = false;
    setRunning(false);
  }

  return { run, isRunning, problem, clearProblem: () => setProblem(undefined) };
}
