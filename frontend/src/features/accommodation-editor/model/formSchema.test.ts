import { accommodationSchema } from '@camper/domain/records';

import { languagePreference, startI18n } from '@/shared/i18n';
import { anAccommodation } from '@testing/records';

import { accommodationChanges } from './changes';
import { accommodationFormSchema } from './formSchema';
import { toAccommodationValues, toExtraValues } from './values';

const recordWith = (fields = {}) =>
  accommodationSchema.parse({
    ...anAccommodation(fields).record,
    updatedAt: '2025-01-01T00:00:00Z',
  });

function submit(typed: object, record = recordWith()) {
  const result = accommodationFormSchema({ record, payments: [] }).safeParse({
    ...toAccommodationValues(record),
    ...typed,
  });
  const problems = result.error?.issues.map(
    ({ path, message }) => `${path.join('.')} ${message}`
  );
  return { output: result.data, problems };
}

const speak = async (language) => {
  await languagePreference.set(language);
  await startI18n();
};

describe.each(['de', 'en', 'fr', 'ru'])('in %s', (language) => {
  beforeAll(() => speak(language));

  test.each(['1.234,50', '1 234,50', '1,234.50', '1’234.50'])(
    '%s is 1234.50',
    (price) => {
      expect(submit({ price }).output?.price).toBe(1234.5);
    }
  );

  test('opening and saving changes no value', () => {
    const record = recordWith({
      ...{
        price: 1234.5,
        priceBasis: 'total',
        deposit: 1000,
        depositReturned: true,
      },
      ...{
        lat: -33.123456789,
        lon: 0,
        osmId: 'node/1',
        people: 2,
        wouldReturn: false,
      },
      ...{
        email: 'ask at reception',
        facilities: { wifi: false, sauna: true },
      },
      extras: [
        {
          kind: 'electricity',
          basis: 'per_unit',
          amount: 0.65,
          meterStart: 1.234,
          meterEnd: 1052,
        },
        {
          kind: 'other',
          label: 'Gas',
          basis: 'per_unit',
          amount: 3,
          quantity: 0,
        },
      ],
    });
    const { photos, ...output } = submit({}, record).output!;
    const [change] = accommodationChanges(
      output,
      { id: record.id, stored: record },
      [],
      '2025-01-01'
    );
    expect(change.record).toEqual(record);
  });
});

test('7.5 is reopened in German as 7,50', async () => {
  await speak('de');
  const { price } = submit({ price: '7.5' }).output!;
  expect(toAccommodationValues(recordWith({ price })).price).toBe('7,50');
});

describe('in English', () => {
  beforeAll(() => speak('en'));
  const meter = (fields: object) => ({
    extras: [
      {
        ...toExtraValues(
          { kind: 'electricity', basis: 'per_unit', amount: 1 },
          'EUR'
        ),
        usesMeter: true,
        ...fields,
      },
    ],
  });

  test.each([
    [{ price: '0' }, 'price notPositive'],
    [{ price: '-5' }, 'price notPositive'],
    [{ price: 'abc' }, 'price notANumber'],
    [{ price: '1.234' }, 'price tooManyDecimals'],
    [{ deposit: '10,5', currency: 'ISK' }, 'deposit currencyHasNoDecimals'],
    [{ people: '1.5' }, 'people notWhole'],
    [{ checkOut: '2025-06-13' }, 'checkOut checkOutBeforeCheckIn'],
    [{ email: 'camp' }, 'email notAnEmail'],
    [{ website: 'javascript:alert(1)' }, 'website notAWebAddress'],
    [{ tripId: 'new trip', newTripTitle: ' ' }, 'newTripTitle required'],
    [
      meter({ meterStart: '20', meterEnd: '10' }),
      'extras.0.meterEnd meterRunsBackwards',
    ],
  ])('%j is refused as %s', (typed, problem) => {
    expect(submit(typed).problems).toEqual([problem]);
  });

  test('text in a field that is hidden is neither checked nor saved', () => {
    const { output } = submit({
      priceMode: 'free',
      price: 'abc',
      ...meter({ quantity: 'x', meterStart: '5' }),
    });
    expect(output?.price).toBeUndefined();
    expect(output?.extras).toEqual([
      { kind: 'electricity', basis: 'per_unit', amount: 1, meterStart: 5 },
    ]);
  });
});
