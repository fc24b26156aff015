import { decodePoints, encodePoints } from '@camper/domain/gps';
import { z } from 'zod';

import type { KeyValueStorage } from '@/shared/storage/keyValueStorage';

import type { Recording } from './recording';

export const HEAD_KEY = 'recording/head';
const POINTS_PER_PART = 250;

const partKey = ({ id }: Recording, index: number) =>
  `recording/${id}/${index}`;
const partKeys = (recording: Recording) =>
  Array.from({ length: recording.partCount }, (_, index) =>
    partKey(recording, index)
  );

const count = z.int().min(0);
const points = z.string().transform(decodePoints);
const point = z.looseObject({ lat: z.number(), lon: z.number() }).optional();
const headSchema = z.object({
  id: z.string(),
  tripId: z.string(),
  trackId: z.string(),
  runningSince: z.number().optional(),
  wasInterrupted: z.boolean().optional(),
  earlierMs: z.number(),
  newestFix: z
    .looseObject({ time: z.number(), receivedAt: z.number() })
    .optional(),
  filter: z.object({ distanceKm: z.number(), last: point, suspect: point }),
  pointCount: count,
  partCount: count,
  tail: points,
  line: points,
  lineStride: count,
});

export function parseHead(text: string): Recording | undefined {
  try {
    return headSchema.parse(JSON.parse(text));
  } catch {
    return undefined;
  }
}

/**
 * Moves full runs of the tail into parts that never change, then rewrites the
 * head. In this order, a kill between the two leaves the earlier state whole.
 */
export async function writeRecording(
  storage: KeyValueStorage,
  recording: Recording
): Promise<Recording> {
  let { tail, partCount } = recording;
  while (tail.length >= POINTS_PER_PART) {
    const part = encodePoints(tail.slice(0, POINTS_PER_PART));
    await storage.setMany([[partKey(recording, partCount++), part]]);
    tail = tail.slice(POINTS_PER_PART);
  }
  const head = JSON.stringify({
    ...recording,
    partCount,
    tail: encodePoints(tail),
    line: encodePoints(recording.line),
  });
  await storage.setMany([[HEAD_KEY, head]]);
  return { ...recording, tail, partCount };
}

/** All of its points, encoded and in order. */
export async function readParts(
  storage: KeyValueStorage,
  recording: Recording
): Promise<string[]> {
  const parts = await storage.getMany(partKeys(recording));
  return [...parts.map((part) => part ?? ''), encodePoints(recording.tail)];
}

export async function eraseRecording(
  storage: KeyValueStorage,
  recording: Recording
): Promise<void> {
  await storage.removeMany([HEAD_KEY]);
  await storage.removeMany(partKeys(recording));
}
