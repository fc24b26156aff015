import { render, screen, userEvent } from '@testing-library/react-native';
import { androidDialog, pick } from '@testing/pickers';
import { useState, type ReactElement } from 'react';
import { Platform } from 'react-native';

import { Button } from './Button';
import { DayField } from './DayField';
import { Fold } from './Fold';
import { fromPickerDate, toPickerDate } from './moment';
import { SwitchRow } from './SwitchRow';
import { TextField } from './TextField';
import { TimeField } from './TimeField';
import { UiProviders } from './UiProviders';

async function show(element: ReactElement) {
  await render(element, { wrapper: UiProviders });
  return screen.findByTestId('field');
}

describe('DayField and TimeField', () => {
  const onChange = jest.fn();
  beforeEach(() => onChange.mockClear());

  function Example({ Field = DayField, initial = '' }) {
    const [value, setValue] = useState(initial);
    return (
      <Field
        label="Check-in"
        testID="field"
        clearable
        value={value}
        onChange={(next) => {
          onChange(next);
          setValue(next);
        }}
      />
    );
  }

  test('a picked day is shown in words, and can be cleared', async () => {
    await show(<Example />);
    await pick('field', '2025-03-01');
    expect(await screen.findByText('1 Mar 2025')).toBeOnTheScreen();
    await userEvent.press(screen.getByLabelText('Clear “Check-in”'));
    expect(onChange.mock.calls).toEqual([['2025-03-01'], ['']]);
  });

  test('a picked time keeps its leading zeros', async () => {
    await show(<Example Field={TimeField} />);
    await pick('field', '08:05');
    expect(onChange.mock.calls).toEqual([['08:05']]);
  });

  test('the picker opens at local noon, and leaving it changes nothing', async () => {
    await userEvent.press(await show(<Example initial="2025-10-26" />));
    const noon = new Date(2025, 9, 26, 12).getTime();
    if (Platform.OS === 'android') {
      expect(androidDialog('Date').open).toHaveBeenLastCalledWith(
        expect.objectContaining({ value: noon })
      );
    } else {
      expect(screen.getByTestId('field-picker')).toHaveProp('date', noon);
      await userEvent.press(screen.getByLabelText('Close'));
    }
    expect(onChange).not.toHaveBeenCalled();
  });

  test.each([0, 23])('a day picked at %i:30 stays that day', (hour) => {
    const picked = new Date(2025, 11, 31, hour, 30);
    expect(fromPickerDate('date', picked)).toBe('2025-12-31');
  });

  test('a time that the spring clock change skips survives', () => {
    expect(fromPickerDate('time', toPickerDate('time', '02:30'))).toBe('02:30');
  });
});

test('a field’s error takes its hint’s place, and is read out with it', async () => {
  const input = await show(
    <TextField testID="field" label="Name" hint="As booked" error="Enter one" />
  );
  expect(screen.getByRole('alert')).toHaveTextContent('Enter one');
  expect(screen.queryByText('As booked')).toBeNull();
  expect(input).toHaveProp('accessibilityHint', 'Enter one');
});

test('an error opens a fold, which stays open once it is mended', async () => {
  const fold = (forceOpen: boolean) => (
    <Fold testID="field" title="Booking" forceOpen={forceOpen}>
      <TextField label="Reference" />
    </Fold>
  );
  const toggle = await show(fold(false));
  expect(screen.queryByLabelText('Reference')).toBeNull();
  await screen.rerender(fold(true));
  await screen.rerender(fold(false));
  expect(screen.getByLabelText('Reference')).toBeOnTheScreen();
  await userEvent.press(toggle);
  expect(screen.queryByLabelText('Reference')).toBeNull();
});

test('a switch toggles, unless it has a reason not to', async () => {
  const onChange = jest.fn();
  const props = { testID: 'field', label: 'Protect', value: false, onChange };
  const row = await show(<SwitchRow {...props} />);
  await userEvent.press(row);
  await screen.rerender(<SwitchRow {...props} disabledReason="No passcode" />);
  await userEvent.press(row);
  expect(onChange.mock.calls).toEqual([[true]]);
  expect(row).toHaveTextContent(/No passcode/);
});

test('a busy button ignores presses', async () => {
  const onPress = jest.fn();
  await userEvent.press(
    await show(<Button testID="field" label="Save" busy onPress={onPress} />)
  );
  expect(onPress).not.toHaveBeenCalled();
});
