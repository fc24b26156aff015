// @exodus/bytes takes Node's Buffer as proof of a full TextDecoder, but Expo's
// reads only UTF-8. A phone has no Buffer, so there it decodes by itself.
jest.mock(
  '../../../node_modules/@exodus/bytes/fallback/platform.native.js',
  () => ({
    __esModule: true,
    ...jest.requireActual(
      '../../../node_modules/@exodus/bytes/fallback/platform.native.js'
    ),
    nativeDecoder: null,
  })
);
