import {
  getPendingResultAsync,
  launchImageLibraryAsync,
  type ImagePickerAsset,
} from 'expo-image-picker';

import { whileSystemScreenIsOpen } from '@/shared/device/systemScreen';

import { readExifTime, type PickedImage } from './pickedImage';
import { temporaryFile } from './temporaryFile';

function toPicked({ uri, fileName, exif }: ImagePickerAsset): PickedImage {
  return {
    ...temporaryFile(uri),
    name: fileName ?? uri.slice(uri.lastIndexOf('/') + 1),
    takenAt: readExifTime(exif?.DateTimeOriginal, exif?.OffsetTimeOriginal),
  };
}

/** The system's own picker, which needs no permission. Empty when cancelled. */
export async function pickFromGallery(limit: number): Promise<PickedImage[]> {
  const { assets } = await whileSystemScreenIsOpen(() =>
    launchImageLibraryAsync({
      mediaTypes: ['images'],
      allowsMultipleSelection: limit > 1,
      selectionLimit: limit,
      orderedSelection: true,
      exif: true,
      quality: 1,
    })
  );
  return assets?.map(toPicked) ?? [];
}

/** What was picked while Android had ended the app to free memory. It is given once. */
export async function takeInterruptedPick(): Promise<PickedImage[]> {
  const result = await getPendingResultAsync();
  return result && 'assets' in result
    ? (result.assets?.map(toPicked) ?? [])
    : [];
}
