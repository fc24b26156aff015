import { File } from 'expo-file-system';
import {
  ImageManipulator,
  SaveFormat,
  type ImageManipulatorContext,
} from 'expo-image-manipulator';

import type { DecodedImage } from './types';

/** Bitmaps are large and outside the JavaScript heap, so each is released at once. */
async function render(context: ImageManipulatorContext) {
  try {
    return await context.renderAsync();
  } finally {
    context.release();
  }
}

export async function decodeImage(uri: string): Promise<DecodedImage> {
  const upright = await render(ImageManipulator.manipulate(uri));
  return {
    width: upright.width,
    height: upright.height,
    async toJpeg(size, quality) {
      const scaled = await render(
        ImageManipulator.manipulate(upright).resize(size)
      );
      try {
        const saved = await scaled.saveAsync({
          format: SaveFormat.JPEG,
          compress: quality,
        });
        const file = new File(saved.uri);
        return await file.bytes().finally(() => file.delete());
      } finally {
        scaled.release();
      }
    },
    release: () => upright.release(),
  };
}
