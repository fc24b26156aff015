import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

import { whileSystemScreenIsOpen } from '@/shared/device/systemScreen';

import type { PickedFile } from './types';

/** Resolves to nothing when the user closes the picker. */
export async function pickFile(): Promise<PickedFile | undefined> {
  // A type filter would grey out the GPX and CSV files that Android mislabels.
  const { assets } = await whileSystemScreenIsOpen(() =>
    getDocumentAsync({ type: '*/*', copyToCacheDirectory: true })
  );
  if (!assets) return undefined;
  const copy = new File(assets[0].uri);
  return {
    name: assets[0].name,
    size: copy.size,
    readBytes: () => copy.bytes(),
    discard: () => {
      if (copy.exists) copy.delete();
    },
  };
}
