import { recorder } from '@/logbook/recorder';

/** A recording outlives the interface, so there is nothing to stop. */
export function startRecorder(): () => void {
  // If the storage fails now, the recorder reads it again at its next use.
  recorder.restore().catch(() => {});
  return () => {};
}
