import { isDay, utcMidnight } from '../days/index.ts';

const CLOCK =
  /^[T ]([01]\d|2[0-3]):([0-5]\d)(?::([0-5]\d(?:\.\d+)?))? ?(?:Z|UTC|([+-])([01]\d):?([0-5]\d)?)?$/i;
const DAY_LENGTH = 'YYYY-MM-DD'.length;

/**
 * Reads GPX times, which are UTC unless they name a zone. `Date.parse` would
 * take those as local, and move 30 February into March.
 */
export function createTimeReader(): (text: string) => number | undefined {
  // Thousands of points in a row share their day.
  let day = '';
  let midnight: number | undefined;
  return (text) => {
    if (day.length < DAY_LENGTH || !text.startsWith(day)) {
      day = text.slice(0, DAY_LENGTH);
      midnight = isDay(day) ? utcMidnight(day) : undefined;
    }
    const clock = CLOCK.exec(text.slice(DAY_LENGTH));
    if (!clock || midnight === undefined) return undefined;
    const zoneMinutes = clock[4]
      ? (clock[4] === '-' ? -1 : 1) * (+clock[5] * 60 + +(clock[6] ?? 0))
      : 0;
    const minutes = +clock[1] * 60 + +clock[2] - zoneMinutes;
    return midnight + minutes * 60_000 + Math.round(+(clock[3] ?? 0) * 1000);
  };
}
