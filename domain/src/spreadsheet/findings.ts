import type { ProblemCode } from '../problems/index.ts';
import type { Column } from './columns.ts';

export type RowCause =
  | ProblemCode
  | 'tooManyCells'
  | 'nightsDisagree'
  | 'unknownCurrency'
  | 'currenciesDisagree'
  | 'notYesOrNo';

/** Something about one cell of one row. */
export interface RowProblem {
  row: number;
  cause: RowCause;
  column?: Column;
  value?: string;
  limit?: number;
}

export interface SkippedRow {
  row: number;
  cause: 'sum' | 'heading';
}

export type QuestionKind =
  'dateOrder' | 'nights' | 'priceBasis' | 'decimalMark' | 'currency';

export interface Question {
  /** The key of its answer. */
  id: string;
  kind: QuestionKind;
  /** The first row that raises it, and the cell there. */
  row: number;
  example: string;
  /** For a currency these are suggestions, and any code is an answer. */
  options: string[];
  answer?: string;
}

export type Answers = Partial<Record<string, string>>;

/** Ends the reading of a row. It is no `Error`, whose stack trace is slow to take for thousands of rows. */
export class BadCell {
  readonly problem: Omit<RowProblem, 'row'>;

  constructor(problem: Omit<RowProblem, 'row'>) {
    this.problem = problem;
  }
}
