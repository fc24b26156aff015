import { runAtOnce, runInSlices, type Work } from './work.ts';

function* tenSteps(): Work<string> {
  for (let step = 1; step <= 10; step++) {
    jest.advanceTimersByTime(10);
    yield step / 10;
  }
  return 'done';
}

beforeEach(() => jest.useFakeTimers({ doNotFake: ['setTimeout'] }));
afterEach(() => jest.useRealTimers());

test('gives the same result in one go and in slices, with progress between them', async () => {
  const onProgress = jest.fn();
  expect(runAtOnce(tenSteps())).toBe('done');
  expect(await runInSlices(tenSteps(), { onProgress })).toBe('done');
  expect(onProgress.mock.calls.flat()).toEqual([0.2, 0.4, 0.6, 0.8, 1]);
});

test('does no more work once cancelled', async () => {
  const cancel = new AbortController();
  const onProgress = jest.fn(() => cancel.abort());
  const options = { signal: cancel.signal, onProgress };
  expect(await runInSlices(tenSteps(), options)).toBeUndefined();
  expect(onProgress).toHaveBeenCalledTimes(1);
});
