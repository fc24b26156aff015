const MAX_LENGTH = 60;

/** A cell on one short line. */
export function excerpt(cell = ''): string {
  const line = cell
    .slice(0, 2 * MAX_LENGTH)
    .replace(/\s+/g, ' ')
    .trim();
  return line.length > MAX_LENGTH ? `${line.slice(0, MAX_LENGTH)}…` : line;
}
