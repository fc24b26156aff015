import type { Version } from '@camper/domain/records';

// An edited record lists, in `lineage`, its own save and those that it was made
// from, newest first. A server restored from a backup no longer knows them, and
// only this list then tells an older state of a record from an edit made beside it.

const MAX_LINEAGE = 16;

type Save = Pick<Version, 'rev' | 'updatedAt'>;

const markOf = ({ rev, updatedAt }: Save) => rev?.slice(0, 8) ?? updatedAt;

const listed = (version: Version): string[] =>
  'lineage' in version && Array.isArray(version.lineage) ? version.lineage : [];

export function lineageOf(version: Version): string[] {
  return [...new Set([markOf(version), ...listed(version)])];
}

/** The lineage of a save that replaces `before`. */
export function lineageAfter(before: Version, save: Save): string[] {
  return [markOf(save), ...lineageOf(before)].slice(0, MAX_LINEAGE);
}

/** False where the list is cut short, or was not kept up by the program that saved. */
export function hasWholeLineage(version: Version): boolean {
  const lineage = listed(version);
  return lineage[0] === markOf(version) && lineage.length < MAX_LINEAGE;
}

export function isInLineage(
  lineage: readonly string[],
  version: Version
): boolean {
  return lineage.includes(markOf(version));
}
