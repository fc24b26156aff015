import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { whileSystemScreenIsOpen } from '@/shared/device/systemScreen';

import { fileName } from './fileName';
import { fileFormats, type OutgoingFile } from './types';

let isSheetOpen = false;

/** Opens the share sheet. A second call while it is open does nothing, as Android would throw. */
export async function shareFile(outgoing: OutgoingFile): Promise<void> {
  if (isSheetOpen) return;
  isSheetOpen = true;
  try {
    // The receiving app may read after the sheet closes, so a file stays until the next export.
    const folder = new Directory(Paths.cache, 'exports');
    if (folder.exists) folder.delete();
    folder.create();
    const file = new File(folder, fileName(outgoing));
    file.write(outgoing.text);
    await whileSystemScreenIsOpen(() =>
      shareAsync(file.uri, fileFormats[outgoing.format])
    );
  } finally {
    isSheetOpen = false;
  }
}
