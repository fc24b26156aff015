import { useEffect, useState } from 'react';

import { jpegStore } from './jpegStore';
import { photoFiles } from './photoFiles';
import type { ImageHandle, PhotoSize } from './types';

/** A photo's address; `undefined` while it is looked up, `null` where it has no file. */
export function usePhotoUri(
  id: string | undefined,
  size: PhotoSize
): string | null | undefined {
  const key = `${size}/${id}`;
  const [found, setFound] = useState<{ key: string; uri: string | null }>();

  useEffect(() => {
    if (!id) return;
    let shown: ImageHandle | undefined;
    let latest = 0;
    const look = async () => {
      const attempt = ++latest;
      const handle = await jpegStore.open(id, size).catch(() => undefined);
      if (attempt !== latest) return handle?.release();
      shown?.release();
      shown = handle;
      setFound({ key, uri: handle?.uri ?? null });
    };
    void look();
    const unsubscribe = photoFiles.subscribe((changed) => {
      if (changed === id) void look();
    });
    return () => {
      latest++;
      unsubscribe();
      shown?.release();
      setFound(undefined);
    };
  }, [id, size, key]);

  if (!id) return null;
  // A recycled list row must not show the photo of its previous record.
  return found?.key === key ? found.uri : undefined;
}
