// Metro gives a phone the source; the published build has worklets of an older Reanimated.
jest.mock('react-native-draggable-flatlist', () =>
  jest.requireActual('react-native-draggable-flatlist/src/index.tsx')
);
