import { readFileSync } from 'node:fs';

import { read, trackIn } from '../../testing/readGpxText.ts';
import { runAtOnce } from '../slices/index.ts';
import { writeGpx } from './index.ts';

interface Expected {
  refused?: string;
  pointsRead: number;
  km: number;
  waypoints: number;
}

const SAMPLES_DIR = process.env.SAMPLES_DIR;
const sample = (name: string) => readFileSync(`${SAMPLES_DIR}/gpx/${name}`);

if (SAMPLES_DIR) {
  const files: Record<string, Expected> = JSON.parse(
    sample('expected.json').toString()
  ).files;

  test.each(Object.entries(files))('%s', (name, expected) => {
    if (expected.refused) {
      return expect(read(sample(name))).toEqual({
        ok: false,
        refusal: 'noTrack',
      });
    }
    const track = trackIn(sample(name));
    expect(track.pointsRead).toBe(expected.pointsRead);
    expect(track.waypoints).toBe(expected.waypoints);
    expect(Math.abs(track.distanceKm - expected.km)).toBeLessThanOrEqual(
      Math.max(0.02, expected.km * 0.03)
    );

    const exported = runAtOnce(
      writeGpx({ name, waypoints: [], tracks: [track] })
    );
    expect(trackIn(exported).distanceKm).toBe(track.distanceKm);
  });
} else {
  test.skip('files from other GPX tools, when SAMPLES_DIR is set', () => {});
}
