import type { PackedTrack } from '@camper/domain/gps';

import { deviceLogbook } from '../instance';
import type { Recorder } from './createRecorder';
import { deviceRecorder } from './instance';
import { saveTrack, type TrackDestination } from './saveTrack';

export {
  type RecordingFigures,
  type RecordingStatus,
  useRecordingFigures,
  useRecordingStatus,
} from './hooks';
export { listenForFixes } from './instance';
export { elapsedMs } from './recording';
export { fitsStage, type TrackDestination, type TripChoice } from './saveTrack';

export const recorder: Omit<Recorder, 'state' | 'addFixes'> = deviceRecorder;

export function saveImportedTrack(
  { packed, name }: { packed: PackedTrack; name?: string },
  destination: TrackDestination
): Promise<void> {
  const identity = { id: deviceLogbook.newId(), source: 'gpx', name } as const;
  return deviceLogbook.store.transact((tx) =>
    saveTrack(deviceLogbook, tx, packed, identity, destination)
  );
}
