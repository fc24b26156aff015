import { fireEvent, render, screen } from '@testing-library/react-native';

import { startI18n } from '@/shared/i18n';
import { UiProviders } from '@/shared/ui/UiProviders';
import { press } from '@testing/user';

import { MapView } from './MapView';

const { posted } = require('react-native-webview');
const pins = [{ id: 'camp', lat: 62, lon: 6, title: '<b>A & B</b>' }];

const lastPosted = (type: string) =>
  posted.mock.calls
    .map(([text]) => JSON.parse(text))
    .findLast((message) => message.type === type);

const pageSays = async (message: object) =>
  fireEvent(await screen.findByTestId('map-frame'), 'message', {
    nativeEvent: { data: JSON.stringify(message) },
  });

async function showMap(props = {}) {
  await startI18n();
  posted.mockClear();
  await render(<MapView pins={pins} {...props} />, { wrapper: UiProviders });
  await pageSays({ type: 'ready' });
}

test('pins reach the page as data, again after its process died, and presses come back', async () => {
  const onPinPress = jest.fn();
  await showMap({ onPinPress });
  posted.mockClear();
  await fireEvent(screen.getByTestId('map-frame'), 'renderProcessGone');
  await pageSays({ type: 'ready' });
  expect(lastPosted('content')).toMatchObject({ pins, reportsPinPress: true });
  await pageSays({ type: 'pinPress', id: 'camp' });
  expect(onPinPress).toHaveBeenCalledWith('camp');
});

test('the page can go nowhere else', async () => {
  await showMap();
  const { source, onShouldStartLoadWithRequest: allows } =
    screen.getByTestId('map-frame').props;
  expect(allows({ url: source.baseUrl })).toBe(true);
  expect(allows({ url: 'https://example.com/' })).toBe(false);
});

test('the page gets a tile address only after the user has accepted what the provider sees', async () => {
  await showMap();
  await press('map-streets');
  expect(screen.getByText(/tile\.openstreetmap\.org.*IP address/)).toBeTruthy();
  await press('map-streets-disclosure-cancel');
  expect(lastPosted('appearance').tileUrl).toBeUndefined();

  await press('map-streets');
  await press('map-streets-disclosure-confirm');
  expect(lastPosted('appearance').tileUrl).toContain('{z}/{x}/{y}');
  expect(screen.getByText('© OpenStreetMap contributors')).toBeTruthy();
  await press('map-streets');
  expect(lastPosted('appearance').tileUrl).toBeUndefined();
});
