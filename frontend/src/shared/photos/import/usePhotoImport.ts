import { useRoute } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { photoFiles } from '../files/photoFiles';
import type { PhotoDraft } from '../photoDraft';
import { importImage, type ImportFailure } from './importImage';
import { galleryOf } from './interruptedPick';
import type { PickedImage } from './pickedImage';

export interface ImportProgress {
  done: number;
  total: number;
}

export type ImportProblem =
  | { cause: ImportFailure; name: string }
  | { cause: 'tooMany' | 'pickerFailed'; name?: undefined };

/** Imports one image at a time, as a decoded one takes tens of megabytes, and hands each on at once. */
export function usePhotoImport(
  room: number,
  onPhoto: (photo: PhotoDraft) => void
) {
  const [progress, setProgress] = useState<ImportProgress>();
  const [problems, setProblems] = useState<ImportProblem[]>([]);
  const report = (problem: ImportProblem) =>
    setProblems((earlier) => [...earlier, problem]);

  const deliver = useRef<typeof onPhoto>(undefined);
  useEffect(() => {
    deliver.current = onPhoto;
    return () => {
      deliver.current = undefined;
    };
  });

  async function add(picked: PickedImage[]) {
    if (picked.length === 0) return;
    const fitting = picked.slice(0, room);
    picked.slice(room).forEach((image) => image.release());
    setProblems(picked.length > room ? [{ cause: 'tooMany' }] : []);
    for (const [done, image] of fitting.entries()) {
      if (!deliver.current) {
        image.release();
        continue;
      }
      setProgress({ done, total: fitting.length });
      const result = await importImage(image);
      if (!result.ok) report({ cause: result.cause, name: image.name });
      else if (deliver.current) deliver.current(result.photo);
      // The form closed meanwhile, and will never learn of this file.
      else await photoFiles.remove([result.photo.id]);
    }
    setProgress(undefined);
  }

  const addFrom = (source: () => Promise<PickedImage[]>) =>
    source().then(add, () => setProblems([{ cause: 'pickerFailed' }]));

  const { name, params } = useRoute();
  const gallery = galleryOf([name, ...Object.values(params ?? {})].join('/'));
  const onOpened = useEffectEvent(() => addFrom(gallery.resume));
  useEffect(() => void onOpened(), []);

  return {
    progress,
    problems,
    add,
    addFromGallery: () => addFrom(() => gallery.pick(room)),
    dismiss: () => setProblems([]),
  };
}
