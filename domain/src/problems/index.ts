/**
 * Why a value is refused. A code travels as a schema's error message, and the
 * interface turns it into a sentence in the user's language.
 */
export const problemCodes = [
  'required',
  'invalid',
  'tooLong',
  'tooSmall',
  'tooLarge',
  'notANumber',
  'notPositive',
  'notWhole',
  'tooManyDecimals',
  'currencyHasNoDecimals',
  'notADay',
  'notATime',
  'endBeforeStart',
  'checkOutBeforeCheckIn',
  'meterRunsBackwards',
  'notCoordinates',
  'notAnEmail',
  'notAWebAddress',
] as const;
export type ProblemCode = (typeof problemCodes)[number];

export interface Problem {
  code: ProblemCode;
  limit?: number;
}

/** The outcome of reading text that a person typed. */
export type Reading<T> =
  { ok: true; value: T } | { ok: false; problem: ProblemCode };

export function problem(code: ProblemCode, limit?: number): string {
  return limit === undefined ? code : `${code}:${limit}`;
}

/** A message that is not one of ours, such as zod's own, reads as `invalid`. */
export function readProblem(message: string): Problem {
  const [name, limit] = message.split(':');
  const code = problemCodes.find((known) => known === name);
  if (!code) return { code: 'invalid' };
  return limit === undefined ? { code } : { code, limit: Number(limit) };
}
