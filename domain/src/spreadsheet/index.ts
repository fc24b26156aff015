export type { KnownTrip } from './assignTrips.ts';
export type { CountryNames } from './cells/choices.ts';
export { readDate, type DateOrder } from './cells/date.ts';
export { columns, remap, type Column, type Mapping } from './columns.ts';
export type {
  Answers,
  Question,
  RowCause,
  RowProblem,
  SkippedRow,
} from './findings.ts';
export * from './planImport.ts';
export type { Entry } from './readEntry.ts';
export * from './readRows.ts';
export * from './readSheet.ts';
export * from './writeSheet.ts';
