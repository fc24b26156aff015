const ROWS_PER_STATEMENT = 1000;

/** Splits a list so that a statement stays under both databases' parameter limits. */
export function* chunksOf<T>(rows: T[]): Generator<T[]> {
  for (let start = 0; start < rows.length; start += ROWS_PER_STATEMENT) {
    yield rows.slice(start, start + ROWS_PER_STATEMENT);
  }
}
