import { fireEvent, screen } from '@testing-library/react-native';

/** Each waits for its control, as a person would. */
export const press = async (testID) =>
  fireEvent.press(await screen.findByTestId(testID));
export const type = async (testID, text) =>
  fireEvent.changeText(await screen.findByTestId(testID), text);
