import type { DecimalMark } from '../../money/index.ts';
import type {
  AccommodationKind,
  BookingStatus,
  ExtraBasis,
  ExtraKind,
  PriceBasis,
} from '../../records/index.ts';
import type { Column } from '../columns.ts';

/**
 * Alternatives parted by `|`. The first is written on export; all are read,
 * blind to case, accents and punctuation, an earlier one before a later one.
 */
export type Words = string;

export interface Vocabulary {
  /** What this language's Excel expects. */
  separator: ',' | ';';
  decimalMark: DecimalMark;
  columns: Record<Column, Words>;
  /** Headings that mean nights only where there is no check-out. */
  duration: Words;
  kinds: Record<AccommodationKind, Words>;
  statuses: Record<BookingStatus, Words>;
  bases: Record<PriceBasis, Words>;
  extraKinds: Record<ExtraKind, Words>;
  extraBases: Record<ExtraBasis, Words>;
  answers: { yes: Words; no: Words };
  payment: { paid: Words; unpaid: Words };
  free: Words;
  unknown: Words;
  sum: Words;
  /** January to December. Any beginning of three letters or more is read too. */
  months: Words[];
}
