import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

const disk = () =>
  jest.requireMock('../../node_modules/expo-file-system/src/ExpoFileSystem')
    .default;

/** Gives the document folder a new address and keeps its content. */
export function moveDocumentFolder(): void {
  disk().moveDocumentFolder();
}

export function eraseFiles(): void {
  disk().erase();
  jest.mocked(shareAsync).mockClear();
}

/** The file that the user chooses when the picker next opens. */
export function willPickFile(name: string, content: string | Uint8Array): void {
  jest.mocked(getDocumentAsync).mockImplementationOnce(async () => {
    const copy = new File(Paths.cache, `picked-${name}`);
    copy.write(content);
    const { uri, size } = copy;
    return { canceled: false, assets: [{ name, uri, size, lastModified: 0 }] };
  });
}

/** What the share sheet was last given. */
export function lastSharedFile() {
  const call = jest.mocked(shareAsync).mock.lastCall;
  if (!call) return undefined;
  const file = new File(call[0]);
  return {
    name: decodeURIComponent(file.name),
    mimeType: call[1]?.mimeType,
    bytes: file.bytesSync(),
    text: file.textSync(),
  };
}
