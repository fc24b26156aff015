import type { ImageHandle } from '../files/types';

export function temporaryFile(uri: string): ImageHandle {
  return { uri, release: () => URL.revokeObjectURL(uri) };
}
