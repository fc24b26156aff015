import { z } from 'zod';

import { deviceStorage } from './deviceStorage';
import { definePreference, loadPreferences } from './preferences';

const volume = definePreference('volume', z.number(), 1);

test('a preference is read back at start-up', async () => {
  await deviceStorage.setMany([['preference/volume', '7']]);
  await loadPreferences();
  expect(volume.get()).toBe(7);
});

test.each(['{', '"loud"'])(
  'the stored %s reads as the default',
  async (bad) => {
    await volume.set(5);
    await deviceStorage.setMany([['preference/volume', bad]]);
    await loadPreferences();
    expect(volume.get()).toBe(1);
  }
);
