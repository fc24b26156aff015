// Jest lays nothing out, so a sheet would never slide in; this holds it open.
jest.mock(
  '@gorhom/bottom-sheet/src/components/bottomSheet/BottomSheetBody',
  () => ({ BottomSheetBody: ({ children }) => children })
);
