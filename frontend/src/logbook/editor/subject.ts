import type { Photo, RecordOf, Trip } from '@camper/domain/records';

import type { PhotoDraft } from '@/shared/photos/photoDraft';

export type EditableEntity =
  'trip' | 'vehicle' | 'stage' | 'place' | 'accommodation' | 'expense';

/** What an editor edits. A new record has none yet. */
export interface Subject<E extends EditableEntity> {
  entity: E;
  record?: RecordOf<E>;
  /** The trip that the record is, or lies in. */
  trip?: Trip;
  photos: PhotoDraft[];
}

export function toPhotoDraft({
  id,
  width = 1,
  height = 1,
  takenAt,
  caption,
}: Photo): PhotoDraft {
  return { id, width, height, takenAt, caption };
}

export function versionOf(
  record: { rev?: string; updatedAt: string } | undefined
) {
  return record?.rev ?? record?.updatedAt;
}

export function photosIn(values: object): PhotoDraft[] {
  return 'photos' in values ? (values.photos as PhotoDraft[]) : [];
}
