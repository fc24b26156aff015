import { z } from 'zod';

import { deviceStorage } from './deviceStorage';
import { definePreference, loadPreferences } from './preferences';

const volume = definePreference('volume', z.number(), 1);

test('a preference is read back, also by a module that loads after start-up', async () => {
  await volume.set(7);
  await loadPreferences();
  expect(definePreference('volume', z.number(), 1).get()).toBe(7);
});

test.each(['{', 'null', '{"volume":"loud"}'])(
  'the stored %s reads as the default',
  async (bad) => {
    await volume.set(5);
    await deviceStorage.setMany([['preferences', bad]]);
    await loadPreferences();
    expect(volume.get()).toBe(1);
  }
);
