import { problem, type Reading } from '@camper/domain/problems';
import { z } from 'zod';

/** A text field that may be left blank, which then reads as absent. */
export function blankOr<Output>(rule: z.ZodType<Output, string>) {
  return z
    .string()
    .transform((text) => text.trim() || undefined)
    .pipe(rule.optional());
}

/** A text field that `read` turns into a value, which the record's own rule then checks. */
export function typed<Value extends string | number>(
  read: (text: string) => Reading<Value>,
  rule: z.ZodType<Value>
) {
  return z
    .string()
    .transform((text, context): unknown => {
      const reading = read(text);
      if (reading.ok) return reading.value;
      context.addIssue(problem(reading.problem));
      return z.NEVER;
    })
    .pipe(rule);
}
