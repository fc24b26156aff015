import type { DecodedImage, Dimensions, PhotoSize } from './types';

// A limit on pixels, not on the longer side, keeps a tall screenshot legible.
const RENDITIONS = {
  full: { maxPixels: 4_000_000, quality: 0.85 },
  thumbnail: { maxPixels: 350_000, quality: 0.75 },
};

export function dimensionsFor(
  { width, height }: Dimensions,
  size: PhotoSize
): Dimensions {
  const scale = Math.min(
    1,
    Math.sqrt(RENDITIONS[size].maxPixels / (width * height))
  );
  const scaled = (length: number) => Math.max(1, Math.floor(length * scale));
  return { width: scaled(width), height: scaled(height) };
}

export function encode(image: DecodedImage, size: PhotoSize) {
  return image.toJpeg(dimensionsFor(image, size), RENDITIONS[size].quality);
}
