import { z } from 'zod';

import { currentFormat } from '@/shared/i18n';

import { typed } from './schemas';

export type Quantity = 'distance' | 'length';

/**
 * Kilometres or metres, as the record holds them, so that neither rounding
 * nor a change of units alters the value. Text is blank or was unreadable.
 */
export type Measure = number | string;

export function measureFormat(
  format: ReturnType<typeof currentFormat>,
  quantity: Quantity
) {
  return quantity === 'distance'
    ? {
        unit: format.distanceUnit,
        write: format.distanceText,
        read: format.readDistance,
      }
    : {
        unit: format.lengthUnit,
        write: format.lengthText,
        read: format.readLength,
      };
}

/** A measure that may be left blank, checked by the record's own rule. */
export function typedMeasure(quantity: Quantity, rule: z.ZodType<number>) {
  const read = (text: string) =>
    measureFormat(currentFormat(), quantity).read(text);
  const ofText = typed(read, rule);
  return z.custom<Measure>().transform((measure, context) => {
    if (typeof measure === 'string' && !measure.trim()) return undefined;
    const result = (typeof measure === 'string' ? ofText : rule).safeParse(
      measure
    );
    if (!result.success) context.addIssue(result.error.issues[0].message);
    return result.data;
  });
}
