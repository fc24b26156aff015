import { whileSystemScreenIsOpen } from '@/shared/device/systemScreen';

import { readExifTime, type PickedImage } from './pickedImage';
import { temporaryFile } from './temporaryFile';

const METADATA_BYTES = 256 * 1024;

// expo-image-picker's web version drops the whole selection for one file that is no image.
function chooseFiles(multiple: boolean): Promise<File[]> {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    accept: 'image/*,.heic,.heif',
    multiple,
    hidden: true,
  });
  document.body.append(input);
  return new Promise((resolve) => {
    const finish = () => {
      resolve([...(input.files ?? [])]);
      input.remove();
    };
    input.addEventListener('change', finish);
    input.addEventListener('cancel', finish);
    input.click();
  });
}

async function toPicked(file: File): Promise<PickedImage> {
  return {
    ...temporaryFile(URL.createObjectURL(file)),
    name: file.name,
    takenAt: await takenAtOf(file).catch(() => undefined),
  };
}

async function takenAtOf(file: File): Promise<string | undefined> {
  const { load } = await import('exifreader');
  const tags = load(await file.slice(0, METADATA_BYTES).arrayBuffer());
  return readExifTime(
    tags.DateTimeOriginal?.description,
    tags.OffsetTimeOriginal?.description
  );
}

export async function pickFromGallery(limit: number): Promise<PickedImage[]> {
  const files = await whileSystemScreenIsOpen(() => chooseFiles(limit > 1));
  return Promise.all(files.map(toPicked));
}

/** A browser keeps the page alive while its file dialog is open. */
export async function takeInterruptedPick(): Promise<PickedImage[]> {
  return [];
}
