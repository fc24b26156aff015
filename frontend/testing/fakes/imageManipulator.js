// Like the native module, it turns an image upright on loading and saves only pixels.
jest.mock('expo-image-manipulator', () => {
  const { File, Paths } = require('expo-file-system');
  const { describeImage, fakeImage } = require('../images');
  let savedCount = 0;

  async function load(source) {
    if (typeof source !== 'string') return source;
    const image = describeImage(await new File(source).bytes());
    if (!image) throw new Error(`Could not load the image: ${source}`);
    const { width, height, orientation = 1 } = image;
    return orientation > 4 ? { width: height, height: width } : image;
  }

  const imageRef = ({ width, height }) => ({
    width,
    height,
    async saveAsync() {
      const file = new File(Paths.cache, `manipulated-${++savedCount}.jpg`);
      file.create();
      file.write(fakeImage({ width, height }));
      return { uri: file.uri, width, height };
    },
    release() {},
  });

  function manipulate(source) {
    let newSize;
    const context = {
      resize(size) {
        newSize = size;
        return context;
      },
      renderAsync: async () =>
        imageRef({ ...(await load(source)), ...newSize }),
      release() {},
    };
    return context;
  }

  return { ImageManipulator: { manipulate }, SaveFormat: { JPEG: 'jpeg' } };
});
