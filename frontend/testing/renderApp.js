import { act, render, screen } from '@testing-library/react-native';

import { App } from '@/app/App';
import { logbook } from '@/logbook';
import { deviceLogbook } from '@/logbook/instance';
import { navigationRef } from '@/shared/navigation/navigationRef';
import { deviceStorage } from '@/shared/storage/deviceStorage';

import { settle } from './memoryStorage';
import { storedValues } from './storedLogbook';

export const goTo = (name, params) =>
  act(async () => navigationRef.navigate(name, params));
export const openTab = (name) =>
  act(async () =>
    navigationRef.navigate('Tabs', { screen: name }, { pop: true })
  );

async function launch() {
  logbook.lockAll();
  deviceLogbook.store.state.setState({ loaded: new Map() });
  await render(<App />);
  await screen.findByTestId('dashboard', {}, { timeout: 20_000 });
}

async function untilWritten() {
  await deviceLogbook.store.transact(async () => {});
  await settle();
}

/** Starts the whole app on a device that holds just these records. */
export async function renderApp(changes = [], preferences = {}) {
  await untilWritten();
  await deviceStorage.removeMany(await deviceStorage.keys());
  await deviceStorage.setMany(await storedValues(changes, preferences));
  await launch();
}

/** Closes the app and starts it again from what is stored. */
export async function restartApp() {
  await screen.unmount();
  await untilWritten();
  await launch();
}
