import { readAmount, toHundredths, type DecimalMark } from '../money/index.ts';
import type { Accommodation, Expense, PriceBasis } from '../records/index.ts';
import {
  basisWord,
  doubtfulMark,
  splitAmount,
  type AmountCell,
} from './cells/amount.ts';
import { readYesNo } from './cells/choices.ts';
import { readCurrency, type CurrencySign } from './cells/currency.ts';
import { isDate } from './cells/date.ts';
import { readExtras } from './cells/extras.ts';
import { plainForm, readText } from './cells/text.ts';
import { amountColumns, type Column } from './columns.ts';
import { onlyOf, type Habits } from './habits.ts';
import { reject, type Ask, type Cells } from './row.ts';
import { dictionary } from './words/index.ts';

export const SETTLES_MARK = '✓';

export type Payment = Pick<Expense, 'amount' | 'currency' | 'settlesBill'>;

export interface Money {
  fields: Pick<
    Accommodation,
    'price' | 'isFree' | 'currency' | 'priceBasis' | 'extras' | 'deposit'
  >;
  payments: Payment[];
  isMarkedPaid: boolean;
}

export interface MoneySources {
  ask: Ask;
  habits: Habits;
  /** Currencies that headings name, as in `Price (€)`. */
  columnSigns: Partial<Record<Column, CurrencySign>>;
  /** That of the headings' language. */
  languageMark?: DecimalMark;
  /** For rows without any amount, and first among the suggestions. */
  usualCurrency: string;
}

const paymentWord = dictionary(({ payment }) => payment);
type Amounts = Partial<Record<Column, AmountCell>>;

/** Yes or no where the Paid cell says so; absent where it holds an amount. */
function readPaidMark({ paid }: Cells, habits: Habits): boolean | undefined {
  if (!paid) return false;
  if (paid === '1' && habits.paidHoldsAmounts) return undefined;
  const word = paymentWord(paid);
  if (word) return word === 'paid';
  // Five digits are an amount here, not a spreadsheet's date.
  const isPaidOn = !/^[\d]+([.,]\d+)?$/.test(paid) && isDate(paid);
  return isPaidOn || readYesNo(paid);
}

function currencyOf(
  cells: Cells,
  amounts: Amounts,
  { ask, habits, columnSigns, usualCurrency }: MoneySources
): string {
  const filled = (Object.keys(amounts) as Column[]).filter(
    (column) => amounts[column]?.number
  );
  const owed = filled.find((column) => /[1-9]/.test(amounts[column]!.number));
  let sign = cells.currency
    ? (readCurrency(plainForm(cells.currency)) ??
      reject(cells, 'currency', 'unknownCurrency'))
    : undefined;
  for (const column of filled) {
    const own = amounts[column]?.sign;
    if (!own) continue;
    const codes = own.codes.filter(
      (code) => sign?.codes.includes(code) ?? true
    );
    // `$` and `kr` are written for more currencies than are listed for them.
    if (codes.length > 0) sign = { text: own.text, codes };
    else if (own.codes.length === 1)
      reject(cells, column, 'currenciesDisagree');
  }
  const headed =
    filled.map((column) => columnSigns[column]).find(Boolean) ??
    Object.values(columnSigns)[0];
  if (
    !sign ||
    (headed && headed.codes.every((code) => sign?.codes.includes(code)))
  )
    sign = headed;
  if (sign?.codes.length === 1) return sign.codes[0];

  const sheetCurrency = onlyOf(habits.currencies);
  if (!owed) return sheetCurrency ?? usualCurrency;
  const example = cells[owed] ?? '';
  if (sign) {
    const id = `currency:${sign.text}`;
    return ask({ id, kind: 'currency', example, options: sign.codes });
  }
  const options = [...new Set([...habits.currencies, usualCurrency])];
  return sheetCurrency ?? ask({ kind: 'currency', example, options });
}

function decimalMarkFor(number: string, sources: MoneySources): DecimalMark {
  const mark = doubtfulMark(number);
  if (!mark) return '.';
  const { habits, languageMark, ask } = sources;
  const proven = onlyOf(habits.decimalMarks);
  if (proven) return proven;
  if (languageMark && languageMark !== mark) return languageMark;
  const options = [mark === '.' ? ',' : '.', mark];
  return ask({ kind: 'decimalMark', example: number, options }) as DecimalMark;
}

function readOtherPayments(cells: Cells): Payment[] {
  if (!cells.otherPayments) return [];
  return readText(cells.otherPayments)
    .split('\n')
    .map((line) => {
      const settlesBill = line.endsWith(SETTLES_MARK) || undefined;
      const { number, sign } = splitAmount(line.replace(SETTLES_MARK, ''));
      const amount = readAmount(number, '.');
      if (!amount.ok || sign?.codes.length !== 1)
        reject(cells, 'otherPayments', 'invalid');
      return { amount: amount.value, currency: sign.codes[0], settlesBill };
    });
}

export function readMoney(
  cells: Cells,
  nights: number,
  sources: MoneySources
): Money {
  const paidMark = readPaidMark(cells, sources.habits);
  if (paidMark === undefined && !/\d/.test(cells.paid ?? ''))
    reject(cells, 'paid', 'notYesOrNo');
  const amounts: Amounts = {};
  for (const column of amountColumns)
    if (cells[column]) amounts[column] = splitAmount(cells[column]);
  if (paidMark === undefined) amounts.paid = splitAmount(cells.paid ?? '');
  const currency = currencyOf(cells, amounts, sources);

  const amountIn = (column: Column) => {
    const number = amounts[column]?.number;
    if (!number) return undefined;
    const mark = decimalMarkFor(number, sources);
    const amount = readAmount(number, mark, { currency, allowZero: true });
    return amount.ok ? amount.value : reject(cells, column, amount.problem);
  };
  const extras = cells.extras
    ? (readExtras(cells.extras) ?? reject(cells, 'extras', 'invalid'))
    : undefined;

  // Beside extras a total is their sum, and no price of its own.
  const total = extras ? undefined : amountIn('total');
  const rateColumn = amounts.pricePerNight?.number ? 'pricePerNight' : 'price';
  // A rate worked out from the total can have endless decimals.
  const isDerived =
    total && /[.,]\d{3,}$/.test(amounts[rateColumn]?.number ?? '');
  let price = isDerived ? undefined : amountIn(rateColumn);
  let basis: PriceBasis | undefined =
    amounts[rateColumn]?.basis ??
    (cells.priceBasis ? basisWord(cells.priceBasis) : undefined) ??
    (rateColumn === 'pricePerNight' ? 'per_night' : undefined);

  if (price === undefined && total !== undefined) {
    // `Cost` and `Amount` count as totals, unless the row says otherwise.
    price = total;
    basis = isDerived ? 'total' : (amounts.total?.basis ?? basis ?? 'total');
  } else if (price !== undefined && total) {
    const isNightly =
      basis !== 'total' && toHundredths(price) * nights === toHundredths(total);
    [price, basis] = isNightly ? [price, 'per_night'] : [total, 'total'];
  }
  if (price && !basis && cells.priceBasis)
    reject(cells, 'priceBasis', 'invalid');
  if (price && !basis && nights !== 1) {
    const example = cells.price ?? '';
    const options = ['per_night', 'total'];
    basis = sources.ask({ kind: 'priceBasis', example, options }) as PriceBasis;
  }

  const paid =
    amountIn('amountPaid') ?? amountIn('paid') ?? amountIn('prepayment');
  return {
    fields: {
      price: price || undefined,
      isFree: price === 0 || undefined,
      priceBasis: basis ?? 'per_night',
      currency,
      extras,
      deposit: amountIn('deposit') || undefined,
    },
    payments: [
      ...(paid ? [{ amount: paid, currency }] : []),
      ...readOtherPayments(cells),
    ],
    isMarkedPaid: paidMark ?? false,
  };
}
