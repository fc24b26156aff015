// `phone.isCovered` says whether the app switcher hides the app.
jest.mock('expo-screen-capture', () => {
  const { Platform } = require('react-native');
  const phone = { isCovered: false };
  const cover = (isCovered) => async () => {
    phone.isCovered = isCovered;
  };
  const onIos = (call) => async () => {
    if (Platform.OS !== 'ios') throw new Error('Not available on Android');
    await call();
  };
  return {
    phone,
    preventScreenCaptureAsync: cover(true),
    allowScreenCaptureAsync: cover(false),
    enableAppSwitcherProtectionAsync: onIos(cover(true)),
    disableAppSwitcherProtectionAsync: onIos(cover(false)),
  };
});
