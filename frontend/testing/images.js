const JPEG_START = [0xff, 0xd8, 0xff];

/** Bytes that the stand-in image manipulator decodes: a JPEG's signature, then a description. */
exports.fakeImage = (description = { width: 4000, height: 3000 }) =>
  Uint8Array.from([...JPEG_START, ...Buffer.from(JSON.stringify(description))]);

/** Any other JPEG reads as a small image; anything else as `undefined`. */
exports.describeImage = (bytes) => {
  if (!JPEG_START.every((byte, at) => bytes[at] === byte)) return undefined;
  try {
    return JSON.parse(Buffer.from(bytes.slice(JPEG_START.length)).toString());
  } catch {
    return { width: 40, height: 30 };
  }
};

/** Makes the next visit to the gallery return these `{name, bytes, exif}` files. */
exports.pickNext = (files) => {
  const { launchImageLibraryAsync } = require('expo-image-picker');
  launchImageLibraryAsync.mockResolvedValueOnce(exports.pickerResult(files));
};

exports.pickerResult = (files) => {
  const { File, Paths } = require('expo-file-system');
  const assets = files.map(({ name, bytes = exports.fakeImage(), exif }) => {
    const file = new File(Paths.cache, name);
    file.create({ overwrite: true });
    file.write(bytes);
    return { uri: file.uri, fileName: name, exif };
  });
  return { canceled: false, assets };
};
