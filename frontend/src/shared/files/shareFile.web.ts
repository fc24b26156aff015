import { fileName } from './fileName';
import { fileFormats, type OutgoingFile } from './types';

const DOWNLOAD_START_MS = 60_000;

export async function shareFile(outgoing: OutgoingFile): Promise<void> {
  const type = fileFormats[outgoing.format].mimeType;
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([outgoing.text], { type }));
  link.download = fileName(outgoing);
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), DOWNLOAD_START_MS);
}
