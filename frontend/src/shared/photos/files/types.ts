export const photoSizes = ['full', 'thumbnail'] as const;
export type PhotoSize = (typeof photoSizes)[number];

export interface Dimensions {
  width: number;
  height: number;
}

/** An address that an image view can load, until it is released. */
export interface ImageHandle {
  uri: string;
  release(): void;
}

/** Where a platform keeps JPEG files. */
export interface JpegStore {
  has(id: string, size: PhotoSize): Promise<boolean>;
  read(id: string, size: PhotoSize): Promise<Uint8Array | undefined>;
  write(id: string, size: PhotoSize, bytes: Uint8Array): Promise<void>;
  open(id: string, size: PhotoSize): Promise<ImageHandle | undefined>;
  remove(ids: readonly string[]): Promise<void>;
  ids(): Promise<string[]>;
}

/** Upright pixels, without any of their file's metadata. */
export interface DecodedImage extends Dimensions {
  toJpeg(size: Dimensions, quality: number): Promise<Uint8Array>;
  release(): void;
}
