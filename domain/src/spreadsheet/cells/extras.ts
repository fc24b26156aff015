import { readAmount, readDecimal } from '../../money/index.ts';
import type { Extra } from '../../records/index.ts';
import { dictionary, firstOf } from '../words/index.ts';
import type { Vocabulary } from '../words/vocabulary.ts';

// One extra a line: `Kind: amount basis × people [units] [start…end] "label"`.
const LINE =
  /^([^:]+): ([\d.,]+) ([^×["]+?)(?: × (\d+))?(?: \[([\d.,]+)\])?(?: \[([\d.,]*)…([\d.,]*)\])?(?: "(.*)")?$/;

const kindWord = dictionary(({ extraKinds }) => extraKinds);
const basisWord = dictionary(({ extraBases }) => extraBases);

export function writeExtras(extras: Extra[], words: Vocabulary): string {
  const number = (value: number | string = '') =>
    String(value).replace('.', words.decimalMark);
  return extras
    .map(({ kind, amount, basis, people, quantity, label, ...meter }) =>
      [
        `${firstOf(words.extraKinds[kind])}:`,
        number(amount.toFixed(2)),
        firstOf(words.extraBases[basis]),
        people !== undefined && `× ${people}`,
        quantity !== undefined && `[${number(quantity)}]`,
        (meter.meterStart ?? meter.meterEnd) !== undefined &&
          `[${number(meter.meterStart)}…${number(meter.meterEnd)}]`,
        label && `"${label.replace(/[\n\r\u2028\u2029]/g, ' ')}"`,
      ]
        .filter(Boolean)
        .join(' ')
    )
    .join('\n');
}

function readExtra(line: string): Extra | undefined {
  const found = LINE.exec(line.trim());
  if (!found) return undefined;
  const [kind, basis] = [kindWord(found[1]), basisWord(found[3])];
  const amount = readAmount(found[2], '.');
  if (!kind || !basis || !amount.ok) return undefined;
  const [people, quantity, meterStart, meterEnd] = found
    .slice(4, 8)
    .map((text) => {
      if (!text) return undefined;
      const reading = readDecimal(text, '.', { grouping: false });
      return reading.ok ? reading.value : NaN;
    });
  return {
    kind,
    basis,
    amount: amount.value,
    people,
    quantity,
    meterStart,
    meterEnd,
    label: found[8],
  };
}

export function readExtras(cell: string): Extra[] | undefined {
  const extras = cell.split('\n').map(readExtra);
  return extras.every((extra) => extra !== undefined) ? extras : undefined;
}
