import type { DecodedImage } from './types';

export async function decodeImage(uri: string): Promise<DecodedImage> {
  // A bitmap is decoded by content, whatever the file's name, and follows its EXIF orientation.
  const bitmap = await createImageBitmap(await (await fetch(uri)).blob());
  return {
    width: bitmap.width,
    height: bitmap.height,
    async toJpeg({ width, height }, quality) {
      const canvas = new OffscreenCanvas(width, height);
      const context = canvas.getContext('2d')!;
      // JPEG has no transparency; without a ground, it would turn black.
      context.fillStyle = 'white';
      context.fillRect(0, 0, width, height);
      context.imageSmoothingQuality = 'high';
      context.drawImage(bitmap, 0, 0, width, height);
      const jpeg = await canvas.convertToBlob({ type: 'image/jpeg', quality });
      return new Uint8Array(await jpeg.arrayBuffer());
    },
    release: () => bitmap.close(),
  };
}
