// Expo's own in-memory native module, with a document folder that can move,
// as it does when iOS updates an app. Tests steer it through @testing/files.
jest.mock('../../../node_modules/expo-file-system/src/ExpoFileSystem', () => {
  const disk = jest.requireActual(
    '../../../node_modules/expo-file-system/mocks/FileSystem'
  );
  let documents = disk.documentDirectory;
  let moves = 0;
  const native = {
    ...disk,
    moveDocumentFolder() {
      const moved = `file:///mock/document-${++moves}/`;
      new disk.FileSystemDirectory(documents).rename(`document-${moves}`);
      documents = moved;
    },
    erase() {
      disk.__resetMockFileSystem();
      documents = disk.documentDirectory;
    },
  };
  Object.defineProperty(native, 'documentDirectory', { get: () => documents });
  return { __esModule: true, default: native };
});
