// The preset fakes Expo Go's native module too, but the app under test is its own build.
jest.mock('../../../node_modules/expo/src/environment/ExpoGo', () => ({
  isRunningInExpoGo: () => false,
  getExpoGoProjectConfig: () => null,
}));
