import {
  type GpxReading,
  type GpxRefusal,
  type GpxTrack,
  MAX_GPX_BYTES,
  readGpx,
} from '@camper/domain/gpx';
import { runInSlices, type SliceOptions } from '@camper/domain/slices';
import { useEffect, useRef, useState } from 'react';

import { type PickedFile, pickFile } from '@/shared/files';

export type GpxFileState =
  | { step: 'idle' }
  | { step: 'reading'; progress: number }
  | { step: 'refused'; refusal: GpxRefusal | 'notOpened' }
  | { step: 'read'; fileName: string; track: GpxTrack };

async function readPicked(
  file: PickedFile,
  options: SliceOptions
): Promise<GpxReading | undefined> {
  try {
    if (file.size > MAX_GPX_BYTES) return { ok: false, refusal: 'tooLarge' };
    return await runInSlices(readGpx(await file.readBytes()), options);
  } finally {
    file.discard();
  }
}

/** Picks and reads a file. It stores nothing. */
export function useGpxFile() {
  const [state, setState] = useState<GpxFileState>({ step: 'idle' });
  const reading = useRef<AbortController>(undefined);
  useEffect(() => () => reading.current?.abort(), []);

  async function pick() {
    try {
      const file = await pickFile();
      if (!file) return;
      reading.current?.abort();
      const { signal } = (reading.current = new AbortController());
      const onProgress = (progress: number) =>
        setState({ step: 'reading', progress });
      onProgress(0);
      const result = await readPicked(file, { signal, onProgress });
      if (!result) return;
      setState(
        result.ok
          ? { step: 'read', fileName: file.name, track: result.value }
          : { step: 'refused', refusal: result.refusal }
      );
    } catch {
      setState({ step: 'refused', refusal: 'notOpened' });
    }
  }

  function cancel() {
    reading.current?.abort();
    setState({ step: 'idle' });
  }

  return { state, pick, cancel };
}
