import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import { Platform } from 'react-native';

/** The native module behind Android's date or time dialog. */
export const androidDialog = (mode: 'Date' | 'Time'): { open: jest.Mock } =>
  jest.requireMock(
    `@react-native-community/datetimepicker/src/specs/NativeModule${mode}Picker`
  ).default;

/** Sets a DayField (`YYYY-MM-DD`) or TimeField (`HH:mm`) through the platform's picker. */
export async function pick(testID: string, value: string) {
  const isTime = value.includes(':');
  const timestamp = new Date(
    isTime ? `2024-01-15T${value}` : `${value}T12:00`
  ).getTime();
  if (Platform.OS === 'android') {
    androidDialog(isTime ? 'Time' : 'Date').open.mockResolvedValueOnce({
      action: isTime ? 'timeSetAction' : 'dateSetAction',
      timestamp,
    });
    await userEvent.press(screen.getByTestId(testID));
    return;
  }
  await userEvent.press(screen.getByTestId(testID));
  await fireEvent(screen.getByTestId(`${testID}-picker`), 'change', {
    nativeEvent: { timestamp },
  });
  await userEvent.press(screen.getByTestId(`${testID}-done`));
}
