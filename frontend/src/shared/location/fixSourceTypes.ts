import type { TrackPoint } from '@camper/domain/gps';

export type Fix = TrackPoint & { time: number };

/** The notification that shows while fixes are taken. */
export interface RecordingNotice {
  title: string;
  body: string;
  channelName: string;
}

/** A steady flow of positions. They may come in batches, twice or out of order. */
export interface FixSource {
  /** False where fixes stop once the app is out of sight. */
  runsInBackground: boolean;
  /** Call once, at module scope: a background launch mounts no component. */
  listen(onFixes: (fixes: Fix[]) => Promise<void>): void;
  start(notice: RecordingNotice): Promise<void>;
  stop(): Promise<void>;
}
