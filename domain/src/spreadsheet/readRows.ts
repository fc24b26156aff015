import { isCurrency } from '../money/index.ts';
import type { Work } from '../slices/index.ts';
import { countryReader, type CountryNames } from './cells/choices.ts';
import { currencyNamedIn } from './cells/currency.ts';
import {
  missingColumns,
  priceColumns,
  type Column,
  type Mapping,
} from './columns.ts';
import { eachOf } from './eachOf.ts';
import {
  BadCell,
  type Answers,
  type Question,
  type RowProblem,
  type SkippedRow,
} from './findings.ts';
import { learnFrom, noHabits } from './habits.ts';
import { isShifted, reasonToSkip, unitsIn } from './otherRows.ts';
import { dayReader } from './readDates.ts';
import { readEntry, type Entry, type EntrySources } from './readEntry.ts';
import type { Sheet } from './readSheet.ts';
import { toRow, type Ask, type Row } from './row.ts';
import { firstOf, vocabularies } from './words/index.ts';

export interface RowOptions {
  mapping?: Mapping;
  answers?: Answers;
  countryNames?: CountryNames;
  /** For rows without any amount. Where there is one, it is only suggested. */
  usualCurrency?: string;
}

export interface SheetReading {
  entries: Entry[];
  problems: RowProblem[];
  skipped: SkippedRow[];
  /** Answered ones too. A row that waits for an answer is in none of the lists. */
  questions: Question[];
  missingColumns: ReturnType<typeof missingColumns>;
}

const paymentColumns: Column[] = ['paid', 'amountPaid', 'otherPayments'];

function signsOfColumns({ headings, rows }: Sheet, mapping: Mapping) {
  const units = unitsIn(rows[0]);
  const signs: EntrySources['columnSigns'] = {};
  for (const column of [...priceColumns, ...paymentColumns]) {
    const position = mapping.indexOf(column);
    if (position < 0) continue;
    const sign = currencyNamedIn(headings[position]).sign ?? units[position];
    if (sign) signs[column] = sign;
  }
  return signs;
}

/** Collects the questions that rows raise, and knows whether the current row waits for one. */
function interview(answers: Answers) {
  const questions = new Map<string, Question>();
  const current = { row: 0, isWaiting: false };
  const ask: Ask = ({ kind, example, options, id = kind }) => {
    const given = answers[id] ?? '';
    const fits =
      kind === 'currency' ? isCurrency(given) : options.includes(given);
    const answer = fits ? given : undefined;
    if (!questions.has(id))
      questions.set(id, {
        id,
        kind,
        row: current.row,
        example,
        options,
        answer,
      });
    current.isWaiting ||= !fits;
    return answer ?? options[0];
  };
  return { ask, current, questions };
}

/** Reads a sheet's rows twice: to learn how it is written, and then for their values. */
export function* readRows(
  sheet: Sheet,
  options: RowOptions = {}
): Work<SheetReading> {
  const { mapping = sheet.mapping, answers = {}, countryNames = [] } = options;
  const reading: SheetReading = {
    entries: [],
    problems: [],
    skipped: [],
    questions: [],
    missingColumns: missingColumns(mapping),
  };
  if (reading.missingColumns.length > 0) return reading;

  const habits = noHabits();
  const rows: Row[] = [];
  yield* eachOf(
    sheet.rows,
    (raw) => {
      const row = toRow(raw, mapping);
      const cause = reasonToSkip(raw, row.cells);
      if (cause) reading.skipped.push({ row: row.number, cause });
      else if (isShifted(raw, sheet.headings))
        reading.problems.push({ row: row.number, cause: 'tooManyCells' });
      else {
        learnFrom(row.cells, habits);
        rows.push(row);
      }
    },
    [0, 0.3]
  );

  const { ask, current, questions } = interview(answers);
  const { language, headings } = sheet;
  const sources: EntrySources = {
    ask,
    habits,
    language,
    languageMark: language && vocabularies[language].decimalMark,
    columnSigns: signsOfColumns(sheet, mapping),
    usualCurrency: options.usualCurrency ?? 'EUR',
    readDay: dayReader(habits, ask),
    readCountry: countryReader(mapping.includes('country') ? countryNames : []),
    headingOf: (column) =>
      headings[mapping.indexOf(column)] ||
      firstOf(vocabularies[language ?? 'en'].columns[column]),
    tellsPayment: paymentColumns.some((column) => mapping.includes(column)),
  };
  yield* eachOf(
    rows,
    (row, index) => {
      current.row = row.number;
      current.isWaiting = false;
      try {
        const entry = readEntry(row, sources, rows[index + 1]?.cells.checkIn);
        if (!current.isWaiting) reading.entries.push(entry);
      } catch (thrown) {
        if (!(thrown instanceof BadCell)) throw thrown;
        if (!current.isWaiting)
          reading.problems.push({ row: row.number, ...thrown.problem });
      }
    },
    [0.3, 1]
  );
  reading.problems.sort((a, b) => a.row - b.row);
  return { ...reading, questions: [...questions.values()] };
}
