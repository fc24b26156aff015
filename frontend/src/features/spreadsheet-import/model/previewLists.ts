import type {
  ImportPlan,
  PlannedAccommodation,
  RowProblem,
  SheetReading,
  SkippedRow,
} from '@camper/domain/spreadsheet';

export const listNames = ['planned', 'problems', 'skipped'] as const;
export type ListName = (typeof listNames)[number];

export interface SkippedItem {
  row: number;
  cause: SkippedRow['cause'] | 'duplicate';
  name?: string;
}

export type PreviewItem =
  | ({ list: 'planned' } & PlannedAccommodation)
  | ({ list: 'problems' } & RowProblem)
  | ({ list: 'skipped' } & SkippedItem);

export function previewLists(
  reading?: SheetReading,
  plan?: ImportPlan
): Record<ListName, PreviewItem[]> {
  if (!reading || !plan) return { planned: [], problems: [], skipped: [] };
  const duplicates = plan.duplicates.map(({ row, fields }): SkippedItem => ({
    row,
    cause: 'duplicate',
    name: fields.name,
  }));
  return {
    planned: plan.planned.map((each) => ({ list: 'planned', ...each })),
    problems: reading.problems.map((each) => ({ list: 'problems', ...each })),
    skipped: [...reading.skipped, ...duplicates]
      .sort((a, b) => a.row - b.row)
      .map((each) => ({ list: 'skipped', ...each })),
  };
}
