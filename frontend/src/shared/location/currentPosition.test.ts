import { currentPosition } from './currentPosition';

const { phone, getCurrentPositionAsync } = require('expo-location');

afterEach(() => jest.useRealTimers());

test('a precise grant gives the position', async () => {
  expect(await currentPosition()).toEqual({
    ok: true,
    position: { lat: 62.472, lon: 6.155 },
  });
});

test.each([
  [{ answer: 'denied' }, 'denied'],
  [{ answer: 'approximate' }, 'approximate'],
  [{ servicesEnabled: false }, 'switchedOff'],
])('%j is reported as %s', async (state, cause) => {
  Object.assign(phone, state);
  expect(await currentPosition()).toEqual({ ok: false, cause });
});

test('a fix that never comes is given up', async () => {
  jest.useFakeTimers();
  getCurrentPositionAsync.mockReturnValueOnce(new Promise(() => {}));
  const result = currentPosition();
  await jest.advanceTimersByTimeAsync(20_000);
  expect(await result).toEqual({ ok: false, cause: 'noFix' });
});
