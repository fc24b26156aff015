import { recorder } from '@/logbook/recorder';
import { fixSource } from '@/shared/location';

export function startRecorder(): () => void {
  // If the storage fails now, the recorder reads it again at its next use.
  recorder.restore().catch(() => {});
  return () => {
    // On a phone the recording outlives the interface; in a browser, another window has taken over.
    if (!fixSource.runsInBackground) recorder.release().catch(() => {});
  };
}
