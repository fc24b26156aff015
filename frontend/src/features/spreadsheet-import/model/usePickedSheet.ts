import { runInSlices } from '@camper/domain/slices';
import {
  MAX_SHEET_BYTES,
  readSheet,
  type Sheet,
  type SheetRefusal,
} from '@camper/domain/spreadsheet';
import { useRef, useState } from 'react';

import { newId } from '@/shared/device/newId';
import { type PickedFile, pickFile } from '@/shared/files';

export interface ReadSheet {
  state: 'read';
  /** Differs for every pick, also of the same file. */
  id: string;
  fileName: string;
  sheet: Sheet;
}

export type UnreadSheet =
  | { state: 'none' | 'reading' }
  | { state: 'refused'; refusal: SheetRefusal | 'unreadable' };

async function open(file: PickedFile): Promise<ReadSheet | UnreadSheet> {
  try {
    if (file.size > MAX_SHEET_BYTES)
      return { state: 'refused', refusal: 'tooLarge' };
    const outcome = await runInSlices(readSheet(await file.readBytes()));
    return outcome?.ok
      ? {
          state: 'read',
          id: newId(),
          fileName: file.name,
          sheet: outcome.sheet,
        }
      : { state: 'refused', refusal: outcome?.refusal ?? 'unreadable' };
  } finally {
    file.discard();
  }
}

export function usePickedSheet() {
  const [picked, setPicked] = useState<ReadSheet | UnreadSheet>({
    state: 'none',
  });
  const latest = useRef<PickedFile>(undefined);

  async function pick() {
    try {
      const file = await pickFile();
      if (!file) return;
      latest.current = file;
      setPicked({ state: 'reading' });
      const opened = await open(file);
      if (latest.current === file) setPicked(opened);
    } catch {
      setPicked({ state: 'refused', refusal: 'unreadable' });
    }
  }
  return { picked, pick };
}
