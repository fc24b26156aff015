// Android's dialogs are dismissed unless a test answers them; see testing/pickers.ts.
for (const dialog of ['Date', 'Time', 'MaterialDate', 'MaterialTime']) {
  jest.doMock(
    `@react-native-community/datetimepicker/src/specs/NativeModule${dialog}Picker`,
    () => ({
      __esModule: true,
      default: {
        open: jest.fn(async () => ({ action: 'dismissedAction' })),
        dismiss: jest.fn(async () => true),
      },
    })
  );
}
