import { STEPS_PER_DEGREE, STEPS_PER_METRE, type TrackPoint } from './point.ts';

// Each character carries five bits and a sixth for "more follows". None of
// them needs escaping in JSON.
const DIGITS =
  'ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789-_';
const BASE = 32;
const MAX_DIGITS = 11;
const digitValues = new Int8Array(128).fill(-1);
for (let value = 0; value < DIGITS.length; value++) {
  digitValues[DIGITS.charCodeAt(value)] = value;
}

const STARTS_SEGMENT = 1;
const HAS_TIME = 2;
const HAS_ELEVATION = 4;
const HAS_ACCURACY = 8;

/** Times exceed 32 bits, so this divides where one would shift. */
function encodeInteger(value: number): string {
  let rest = value < 0 ? -value * 2 - 1 : value * 2;
  let digits = '';
  while (rest >= BASE) {
    digits += DIGITS[BASE + (rest % BASE)];
    rest = Math.floor(rest / BASE);
  }
  return digits + DIGITS[rest];
}

/** A value is stored as the change in its step, which is near zero at a steady speed. */
function createWriter() {
  let previous = 0;
  let step = 0;
  return (exact: number) => {
    const value = Math.round(exact);
    const change = value - previous - step;
    step += change;
    previous = value;
    return encodeInteger(change);
  };
}

function createReader(nextInteger: () => number) {
  let previous = 0;
  let step = 0;
  return () => (previous += step += nextInteger());
}

export function encodePoints(points: readonly TrackPoint[]): string {
  const lat = createWriter();
  const lon = createWriter();
  const time = createWriter();
  const ele = createWriter();
  const accuracy = createWriter();
  return points
    .map((point) => {
      let flags = point.startsSegment ? STARTS_SEGMENT : 0;
      let values =
        lat(point.lat * STEPS_PER_DEGREE) + lon(point.lon * STEPS_PER_DEGREE);
      if (point.time !== undefined) {
        flags |= HAS_TIME;
        values += time(point.time);
      }
      if (point.ele !== undefined) {
        flags |= HAS_ELEVATION;
        values += ele(point.ele * STEPS_PER_METRE);
      }
      if (point.accuracyM !== undefined) {
        flags |= HAS_ACCURACY;
        values += accuracy(point.accuracyM);
      }
      return encodeInteger(flags) + values;
    })
    .join('');
}

/** Another device may have written the text, so damage ends the points instead of throwing. */
export function decodePoints(data: string): TrackPoint[] {
  let position = 0;
  let isDamaged = false;
  const nextInteger = () => {
    let value = 0;
    for (let count = 0, scale = 1; count < MAX_DIGITS; count++, scale *= BASE) {
      const digit = digitValues[data.charCodeAt(position++)] ?? -1;
      if (digit < 0) break;
      value += (digit % BASE) * scale;
      if (digit < BASE) return value % 2 ? -(value + 1) / 2 : value / 2;
    }
    isDamaged = true;
    return 0;
  };
  const lat = createReader(nextInteger);
  const lon = createReader(nextInteger);
  const time = createReader(nextInteger);
  const ele = createReader(nextInteger);
  const accuracy = createReader(nextInteger);

  const points: TrackPoint[] = [];
  while (position < data.length) {
    const flags = nextInteger();
    const point = {
      lat: lat() / STEPS_PER_DEGREE,
      lon: lon() / STEPS_PER_DEGREE,
      time: flags & HAS_TIME ? time() : undefined,
      ele: flags & HAS_ELEVATION ? ele() / STEPS_PER_METRE : undefined,
      accuracyM: flags & HAS_ACCURACY ? accuracy() : undefined,
      startsSegment: (flags & STARTS_SEGMENT) !== 0,
    };
    if (isDamaged || Math.abs(point.lat) > 90 || Math.abs(point.lon) > 180) {
      break;
    }
    points.push(point);
  }
  return points;
}
