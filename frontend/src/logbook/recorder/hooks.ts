import type { Position } from '@camper/domain/geo';
import { type Segment, splitSegments } from '@camper/domain/gps';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useTrip } from '../read/hooks';
import { deviceRecorder } from './instance';
import type { Recording } from './recording';

export interface RecordingStatus {
  tripId: string;
  isPaused: boolean;
  wasInterrupted: boolean;
  /** The latest points could not be stored yet. */
  isBehind: boolean;
}

export interface RecordingFigures extends Pick<
  Recording,
  'earlierMs' | 'runningSince' | 'newestFix' | 'pointCount'
> {
  distanceKm: number;
  lines: Segment[];
  /** The end of the line. */
  tip?: Position;
}

/** Whether there is a recording. A new fix does not render its user again. */
export function useRecordingStatus(): RecordingStatus | undefined {
  return useStore(
    deviceRecorder.state,
    useShallow(
      ({ recording, isBehind = false }) =>
        recording && {
          tripId: recording.tripId,
          isPaused: recording.runningSince === undefined,
          wasInterrupted: recording.wasInterrupted ?? false,
          isBehind,
        }
    )
  );
}

function figuresOf(recording: Recording): RecordingFigures {
  const { earlierMs, runningSince, newestFix, pointCount, filter } = recording;
  const tip = filter.last && { lat: filter.last.lat, lon: filter.last.lon };
  return {
    earlierMs,
    runningSince,
    newestFix,
    pointCount,
    distanceKm: filter.distanceKm,
    tip,
    // A lone point, such as a stale first fix, would only stretch the map.
    lines: splitSegments(recording.line.concat(tip ?? [])).filter(
      (segment) => segment.length > 1
    ),
  };
}

/** Nothing while the recording's trip is locked. */
export function useRecordingFigures(): RecordingFigures | undefined {
  const recording = useStore(deviceRecorder.state, (state) => state.recording);
  const isLocked = useTrip(recording?.tripId)?.locked;
  return useMemo(
    () => (recording && !isLocked ? figuresOf(recording) : undefined),
    [recording, isLocked]
  );
}
