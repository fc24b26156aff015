import type { Priced } from '@camper/domain/accommodations';
import {
  accommodationSchema,
  extraSchema,
  fields,
} from '@camper/domain/records';
import { z } from 'zod';

import { blankOr, typed } from '@/shared/form';
import { currentFormat } from '@/shared/i18n';

import { type AccommodationValues, type ExtraValues } from './values';

/** A field that the current choices hide is neither checked nor saved. */
export const hidden = z.unknown().transform(() => undefined);

/** A schema that depends on the value it checks, as an amount does on its currency. */
export function depending<Input, Output>(
  schemaFor: (input: Input) => z.ZodType<Output>
) {
  return z.custom<Input>().transform((input, context) => {
    const result = schemaFor(input).safeParse(input);
    if (result.success) return result.data;
    for (const { path, message } of result.error.issues) {
      context.addIssue({ code: 'custom', path, message });
    }
    return z.NEVER;
  });
}

export const typedAmount = (currency?: string) =>
  typed((text) => currentFormat().readAmount(text, currency), fields.amount);

const typedNumber = (rule: z.ZodType<number, number>) =>
  blankOr(typed((text) => currentFormat().readDecimal(text), rule));

export const typedPeople = typedNumber(
  accommodationSchema.shape.people.unwrap()
);
const typedUnits = typedNumber(extraSchema.shape.quantity.unwrap());

export const typedExtra = (currency: string) =>
  depending(({ basis, usesMeter }: ExtraValues) => {
    const isPerUnit = basis === 'per_unit';
    const reading = isPerUnit && usesMeter ? typedUnits : hidden;
    return z
      .object({
        kind: extraSchema.shape.kind,
        basis: extraSchema.shape.basis,
        label: blankOr(extraSchema.shape.label.unwrap()),
        // A tariff may be finer than its currency's smallest coin.
        amount: typedAmount(isPerUnit ? undefined : currency),
        people: basis === 'per_person_night' ? typedPeople : hidden,
        quantity: isPerUnit && !usesMeter ? typedUnits : hidden,
        meterStart: reading,
        meterEnd: reading,
      })
      .transform((extra): z.input<typeof extraSchema> => extra)
      .pipe(extraSchema);
  });

export const priceInputs = [
  'checkIn',
  'checkOut',
  'people',
  'priceMode',
  'price',
  'currency',
  'extras',
] as const;
export type PriceValues = Pick<
  AccommodationValues,
  (typeof priceInputs)[number]
>;

/** What the form comes to so far. A number that cannot be read yet counts as absent. */
export function pricedSoFar(values: PriceValues): Priced {
  const { checkIn, checkOut, currency, priceMode } = values;
  const extra = typedExtra(currency);
  return {
    checkIn,
    checkOut,
    currency,
    people: typedPeople.safeParse(values.people).data,
    price: typedAmount(currency).safeParse(values.price).data,
    isFree: priceMode === 'free',
    priceBasis: priceMode === 'total' ? 'total' : 'per_night',
    extras: values.extras.flatMap((each) => extra.safeParse(each).data ?? []),
  };
}
