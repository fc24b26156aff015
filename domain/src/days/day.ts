/** A calendar day as `YYYY-MM-DD`. It never passes through a time zone, and sorts as text. */
export type Day = string;

const MS_PER_DAY = 86_400_000;

export function dayFromParts(year: number, month: number, date: number): Day {
  const pad = (part: number, width: number) =>
    String(part).padStart(width, '0');
  return `${pad(year, 4)}-${pad(month, 2)}-${pad(date, 2)}`;
}

/** The day's midnight in UTC, for arithmetic and for formatters set to UTC. */
export function utcMidnight(day: Day): number {
  return Date.parse(`${day}T00:00:00Z`);
}

export function addDays(day: Day, count: number): Day {
  return new Date(utcMidnight(day) + count * MS_PER_DAY)
    .toISOString()
    .slice(0, 10);
}

export function daysBetween(from: Day, to: Day): number {
  return (utcMidnight(to) - utcMidnight(from)) / MS_PER_DAY;
}

export function isDay(text: string): boolean {
  return (
    /^\d{4}-\d{2}-\d{2}$/.test(text) &&
    !Number.isNaN(utcMidnight(text)) &&
    addDays(text, 0) === text
  );
}

/** The day that the device's own calendar shows at an instant. */
export function localDay(instant: Date): Day {
  return dayFromParts(
    instant.getFullYear(),
    instant.getMonth() + 1,
    instant.getDate()
  );
}

export function yearOf(day: Day): number {
  return Number(day.slice(0, 4));
}
