import type { Reading } from '@camper/domain/problems';

import type { Conventions } from '../conventions';
import cldr from '../generated/cldr.json';
import type { NumberFormats } from './numbers';

const KM_PER_MILE = 1.609344;
const METRES_PER_FOOT = 0.3048;

/** Records hold kilometres and metres; these turn them into the chosen units and back. */
export function measureFormats(
  { language, units }: Conventions,
  { number, decimalText, readDecimal }: NumberFormats
) {
  const labels = cldr.names[language].units;
  const isMetric = units === 'metric';
  const distanceUnit = isMetric ? labels.kilometer : labels.mile;
  const lengthUnit = isMetric ? labels.meter : labels.foot;
  const kmPerUnit = isMetric ? 1 : KM_PER_MILE;
  const metresPerUnit = isMetric ? 1 : METRES_PER_FOOT;

  const withUnit = (value: string | number, unit: string) =>
    `${value}\u00a0${unit}`;

  function readScaled(text: string, factor: number): Reading<number> {
    const reading = readDecimal(text, { maxDecimals: 2 });
    return reading.ok
      ? { ok: true, value: Number((reading.value * factor).toFixed(4)) }
      : reading;
  }

  return {
    distanceUnit,
    lengthUnit,
    /** The bare number in `distanceUnit`. */
    distanceValue: (km: number) => km / kmPerUnit,
    lengthValue: (metres: number) => metres / metresPerUnit,
    /** The shorter it is, the more decimals it gets. */
    distance(km: number): string {
      const value = km / kmPerUnit;
      const decimals = value < 10 ? 2 : value < 100 ? 1 : 0;
      return withUnit(number(value, decimals), distanceUnit);
    },
    length: (metres: number) =>
      withUnit(number(metres / metresPerUnit, isMetric ? 2 : 1), lengthUnit),
    distanceText: (km: number) => decimalText(km / kmPerUnit, 2),
    readDistance: (text: string) => readScaled(text, kmPerUnit),
    lengthText: (metres: number) => decimalText(metres / metresPerUnit, 2),
    readLength: (text: string) => readScaled(text, metresPerUnit),

    /** `2 hr 5 min` */
    duration(milliseconds: number): string {
      const total = Math.round(milliseconds / 60_000);
      const minutes = withUnit(total % 60, labels.minute);
      if (total < 60) return minutes;
      const hours = withUnit(number(Math.floor(total / 60)), labels.hour);
      return total % 60 === 0 ? hours : `${hours} ${minutes}`;
    },
    /** `2:05:09` */
    stopwatch(milliseconds: number): string {
      const elapsed = Math.max(0, milliseconds);
      const minutesAndSeconds = new Date(elapsed).toISOString().slice(14, 19);
      return `${Math.floor(elapsed / 3_600_000)}:${minutesAndSeconds}`;
    },
  };
}
