import {
  act,
  fireEvent,
  render,
  screen,
  userEvent,
} from '@testing-library/react-native';
import { createContext, useContext, useState } from 'react';
import { Platform } from 'react-native';

import '@/shared/i18n';

import { ActionSheet } from './ActionSheet';
import { ChoiceField } from './ChoiceField';
import { Confirmation } from './Confirmation';
import { OverlaysAllowed } from './Overlay';
import { Sheet } from './Sheet';
import { Text } from './Text';
import { showToast } from './toast';
import { UiProviders } from './UiProviders';

const wrapper = UiProviders;
const press = (name: string, role = 'button') =>
  userEvent.press(screen.getByRole(role, { name }));

describe('Sheet', () => {
  const Trip = createContext('nowhere');
  const TripName = () => <Text>{useContext(Trip)}</Text>;
  function Example() {
    const [open, setOpen] = useState(true);
    return (
      <Trip value="Norway">
        <Sheet open={open} onClose={() => setOpen(false)} title="Payment">
          <TripName />
        </Sheet>
      </Trip>
    );
  }

  function leaveBySystem() {
    const event =
      Platform.OS === 'android' ? 'RequestClose' : 'AccessibilityEscape';
    const [layer] = screen.container.queryAll(
      (node) => node.props[`on${event}`]
    );
    return fireEvent(layer, event);
  }
  const backdrop = () =>
    screen.getByTestId('overlay-backdrop', { includeHiddenElements: true });

  test.each([
    ['its button', () => press('Close')],
    ['the backdrop', () => fireEvent(backdrop(), 'responderRelease')],
    ['the system’s way back', leaveBySystem],
  ])('shows content in its context, and closes by %s', async (_, close) => {
    await render(<Example />, { wrapper });
    expect(await screen.findByText('Norway')).toBeOnTheScreen();
    await close();
    expect(screen.queryByText('Payment')).toBeNull();
  });

  test('is withheld while its screen is locked or left', async () => {
    const within = (allowed: boolean) => (
      <OverlaysAllowed value={allowed}>
        <Example />
      </OverlaysAllowed>
    );
    await render(within(true), { wrapper });
    await screen.findByText('Norway');
    await screen.rerender(within(false));
    expect(screen.queryByText('Norway')).toBeNull();
  });
});

describe('ChoiceField', () => {
  const options = Array.from({ length: 200 }, (_, index) => ({
    value: `id${index}`,
    label: `Trip ${index}`,
  }));
  function Example() {
    const [value, setValue] = useState('');
    return (
      <ChoiceField
        label="Trip"
        noneLabel="No trip"
        options={options}
        value={value}
        onChange={setValue}
        filter={(option, query) => option.label.includes(query)}
      />
    );
  }

  test('finds an option far down a long list, and goes back to none', async () => {
    await render(<Example />, { wrapper });
    await screen.findByText('No trip');
    await press('Trip: No trip');
    expect(screen.getByRole('radio', { name: 'No trip' })).toBeChecked();

    await fireEvent.changeText(screen.getByLabelText('Search'), 'zzz');
    expect(screen.getByText(/Nothing matches/)).toBeOnTheScreen();
    await fireEvent.changeText(screen.getByLabelText('Search'), ' 199 ');
    await press('Trip 199', 'radio');
    expect(screen.queryByRole('radio')).toBeNull();

    await press('Trip: Trip 199');
    await press('No trip', 'radio');
    expect(screen.getByLabelText('Trip: No trip')).toBeOnTheScreen();
  });
});

describe('a menu that leads to a confirmation', () => {
  function Example({ onDelete }: { onDelete: () => void }) {
    const [step, setStep] = useState('menu');
    return (
      <>
        <ActionSheet
          open={step === 'menu'}
          onClose={() => setStep('')}
          title="More"
          actions={[{ label: 'Delete trip', onPress: () => setStep('ask') }]}
        />
        <Confirmation
          open={step === 'ask'}
          onClose={() => setStep('')}
          title="Delete Norway?"
          actions={[{ label: 'Delete', danger: true, onPress: onDelete }]}
        />
      </>
    );
  }
  async function ask() {
    const onDelete = jest.fn();
    await render(<Example onDelete={onDelete} />, { wrapper });
    await screen.findByText('More');
    await press('Delete trip');
    expect(screen.queryByText('More')).toBeNull();
    return onDelete;
  }

  test('acts once confirmed', async () => {
    const onDelete = await ask();
    await press('Delete');
    expect(onDelete).toHaveBeenCalledTimes(1);
  });

  test('does nothing when cancelled', async () => {
    const onDelete = await ask();
    await press('Cancel');
    expect(screen.queryByText('Delete Norway?')).toBeNull();
    expect(onDelete).not.toHaveBeenCalled();
  });
});

test('a toast replaces the one before, and goes by itself', async () => {
  await render(<Text>Page</Text>, { wrapper });
  await screen.findByText('Page');
  jest.useFakeTimers();
  await act(() => showToast('Saved'));
  await act(() => showToast('Copied'));
  expect(screen.queryByText('Saved')).toBeNull();
  expect(screen.getByText('Copied')).toBeOnTheScreen();
  await act(() => jest.advanceTimersByTime(5000));
  expect(screen.queryByText('Copied')).toBeNull();
  jest.useRealTimers();
});
