import { addDays, type Day, localDay, utcMidnight } from '@camper/domain/days';

import type { Conventions } from '../conventions';
import { cached } from './cached';

type Width = 'narrow' | 'short' | 'long';

export interface DayStyle {
  weekday?: boolean;
  /** True unless told otherwise. */
  year?: boolean;
  /** Month and weekday in full. */
  long?: boolean;
}

const A_SUNDAY = '2023-01-01';

/** French and Russian write months and weekdays small, except as a heading. */
const asHeading = (text: string) => text[0].toUpperCase() + text.slice(1);

export function dateFormats({
  locale,
  firstWeekday,
  uses24Hours,
}: Conventions) {
  const inUtc = (options: Intl.DateTimeFormatOptions) =>
    new Intl.DateTimeFormat(locale, { ...options, timeZone: 'UTC' });

  const dayFormatter = cached(
    (weekday: boolean, year: boolean, long: boolean) =>
      inUtc({
        day: 'numeric',
        month: long ? 'long' : 'short',
        ...(year && { year: 'numeric' }),
        ...(weekday && { weekday: long ? 'long' : 'short' }),
      })
  );
  const formatterFor = ({ weekday, year, long }: DayStyle) =>
    dayFormatter(weekday ?? false, year ?? true, long ?? false);
  const monthFormatter = cached((month: Width, year: boolean) =>
    inUtc({ month, ...(year && { year: 'numeric' }) })
  );
  const weekdayFormatter = cached((weekday: Width) => inUtc({ weekday }));
  const numericFormatter = cached(() =>
    inUtc({ day: '2-digit', month: '2-digit', year: 'numeric' })
  );
  const timeFormatter = cached(() =>
    inUtc({
      hour: 'numeric',
      minute: '2-digit',
      ...(uses24Hours !== undefined && {
        hourCycle: uses24Hours ? 'h23' : 'h12',
      }),
    })
  );

  const day = (value: Day, style: DayStyle = {}) =>
    formatterFor(style).format(utcMidnight(value));

  const weekday = (value: Day, width: Width = 'short') =>
    asHeading(weekdayFormatter(width).format(utcMidnight(value)));

  const clock = (hours: number, minutes: number) =>
    timeFormatter().format(Date.UTC(2000, 0, 1, hours, minutes));

  function timeOfInstant(instant: string | number | Date): string {
    const date = new Date(instant);
    return clock(date.getHours(), date.getMinutes());
  }

  /** Hermes has no `formatRange`, so the first day is set into the last one's text. */
  function rangeWithinMonth(from: Day, to: Day, style: DayStyle): string {
    const first = Number(from.slice(8));
    const last = Number(to.slice(8));
    return day(to, style).replace(
      new RegExp(`\\b0?${last}\\b(\\.?)`),
      `${first}$1–${last}$1`
    );
  }

  return {
    /** `3 May 2026` */
    day,
    /** `03/05/2026` */
    numericDay: (value: Day) => numericFormatter().format(utcMidnight(value)),
    /** `10–23 Oct 2026`. A range over New Year always shows its years. */
    dayRange(from: Day, to: Day, style: DayStyle = {}): string {
      if (from === to) return day(from, style);
      if (from.slice(0, 7) === to.slice(0, 7) && !style.weekday) {
        return rangeWithinMonth(from, to, style);
      }
      const year = from.slice(0, 4) !== to.slice(0, 4);
      const last = day(to, year ? { ...style, year } : style);
      return `${day(from, { ...style, year })}\u00a0– ${last}`;
    },
    /** `October 2026`, from a day or from `2026-10`. */
    month: (
      value: string,
      { year = true, width = 'long' }: { year?: boolean; width?: Width } = {}
    ) =>
      asHeading(
        monthFormatter(width, year).format(
          utcMidnight(`${value.slice(0, 7)}-01`)
        )
      ),
    weekday,
    /** The seven names, beginning with `firstWeekday`. */
    weekdayNames: (width: Width = 'short') =>
      Array.from({ length: 7 }, (_, index) =>
        weekday(addDays(A_SUNDAY, firstWeekday + index), width)
      ),
    /** A place's own `15:00`, which no time zone shifts. */
    time: (value: string) =>
      clock(Number(value.slice(0, 2)), Number(value.slice(3, 5))),
    /** Day and time on the device's clock. */
    instant: (instant: string | number | Date, style: DayStyle = {}) =>
      `${day(localDay(new Date(instant)), style)}, ${timeOfInstant(instant)}`,
    timeOfInstant,
  };
}
