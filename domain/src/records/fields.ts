import { z } from 'zod';

import { isDay } from '../days/index.ts';
import { hasAtMostTwoDecimals } from '../money/index.ts';
import { problem } from '../problems/index.ts';

export const MAX_AMOUNT = 999_999_999.99;
export const MAX_NOTE_LENGTH = 10_000;

export const id = z.string().regex(/^[\w-]{1,64}$/, problem('required'));

export const text = (maxLength: number) =>
  z.string().max(maxLength, problem('tooLong', maxLength));

export const requiredText = (maxLength: number) =>
  z
    .string(problem('required'))
    .trim()
    .min(1, problem('required'))
    .max(maxLength, problem('tooLong', maxLength));

export const note = text(MAX_NOTE_LENGTH);

export const day = z
  .string(problem('required'))
  .min(1, problem('required'))
  .refine(isDay, problem('notADay'));

/** `HH:mm` on the clocks of the place itself. */
export const timeOfDay = z
  .string()
  .regex(/^([01]\d|2[0-3]):[0-5]\d$/, problem('notATime'));

export const instant = z.iso.datetime({ offset: true });

export const between = (min: number, max: number) =>
  z
    .number(problem('notANumber'))
    .min(min, problem('tooSmall', min))
    .max(max, problem('tooLarge', max));

export const wholeBetween = (min: number, max: number) =>
  between(min, max).int(problem('notWhole'));

export const amount = z
  .number(problem('notANumber'))
  .positive(problem('notPositive'))
  .max(MAX_AMOUNT, problem('tooLarge', MAX_AMOUNT))
  .refine(hasAtMostTwoDecimals, problem('tooManyDecimals'));

export const currency = z
  .string(problem('required'))
  .regex(/^[A-Z]{3}$/, problem('required'));

export const latitude = between(-90, 90);
export const longitude = between(-180, 180);

export const stamps = {
  id,
  updatedAt: instant,
  /** Random for each save; it breaks ties between equal times. */
  rev: text(64).optional(),
};

export const tripStamps = { ...stamps, tripId: id };
