import { getDocumentAsync } from 'expo-document-picker';

import { whileSystemScreenIsOpen } from '@/shared/device/systemScreen';

import type { PickedFile } from './types';

export async function pickFile(): Promise<PickedFile | undefined> {
  // Without `base64: false` the picker reads the whole file at once.
  const { assets } = await whileSystemScreenIsOpen(() =>
    getDocumentAsync({ type: '*/*', base64: false })
  );
  if (!assets?.[0]?.file) return undefined;
  const { file, uri } = assets[0];
  return {
    name: file.name,
    size: file.size,
    readBytes: async () => new Uint8Array(await file.arrayBuffer()),
    discard: () => URL.revokeObjectURL(uri),
  };
}
