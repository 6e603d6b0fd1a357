import { act, renderHook } from '@testing-library/react-native';
import { createPersistedStore } from '@/lib/persistedStore';
import { createRetryQueue } from '@/lib/retryQueue';
import { runTask, useTask } from '@/lib/scheduler';

beforeEach(() => jest.useFakeTimers({ now: 0 }));
afterEach(() => jest.useRealTimers());

test('a persisted store keeps calls in order on a slow disk, and goes on after a failure', async () => {
  const disk = new Map();
  const delays = [30, 20, 10];
  const store = createPersistedStore({
    getItem: async (key) => disk.get(key) ?? null,
    async setItem(key, text) {
      if (key === 'full') throw new Error('No space left.');
      await new Promise((resolve) => setTimeout(resolve, delays.shift()));
      disk.set(key, text);
    },
  });
  const calls = Promise.all([
    store.write('list', ['a']),
    store.write('full', 1).catch((error) => error.message),
    store.update('list', (list) => [...list, 'b']),
    store.update('list', (list) => [...list, 'c']),
    store.read('list'),
    store.read('missing'),
  ]);
  await jest.runAllTimersAsync();
  const [, failure, , , list, missing] = await calls;
  expect([failure, list, missing]).toEqual(['No space left.', ['a', 'b', 'c'], null]);
});

test('a retry queue backs off to its limit, lets new jobs pass, and stops', async () => {
  const stopping = new AbortController();
  const tries = [];
  const queue = createRetryQueue(
    async (id) => {
      tries.push(`${id} ${Math.round(Date.now() / 1000)}`);
      if (id === 'bad') throw new Error('Refused.');
    },
    { signal: stopping.signal, maxDelayMs: 5000 },
  );
  for (const id of ['bad', 'good', 'good']) queue.add(id);
  await jest.advanceTimersByTimeAsync(15_000);
  queue.retryNow();
  await jest.advanceTimersByTimeAsync(1000);
  stopping.abort();
  await jest.runAllTimersAsync();
  expect(tries).toEqual(['bad 0', 'good 0', 'bad 0', 'bad 4', 'bad 9', 'bad 14', 'bad 15']);
});

describe('the scheduler', () => {
  const onStep = jest.fn();
  beforeEach(() => {
    // Each step takes a millisecond.
    onStep.mockClear();
    jest.spyOn(performance, 'now').mockImplementation(() => onStep.mock.calls.length);
  });

  function* countTo(last) {
    if (last < 0) throw new Error('Too few.');
    for (let step = 0; step < last; step++) yield onStep();
    return last;
  }

  test('runs a slice at a time, and none after an abort', async () => {
    const stopping = new AbortController();
    const counted = runTask(countTo(100), stopping.signal);
    stopping.abort();
    await expect(counted).rejects.toThrow('cancelled');
    await jest.runAllTimersAsync();
    expect(onStep).toHaveBeenCalledTimes(8);
    await expect(runTask(countTo(-1))).rejects.toThrow('Too few.');
  });

  test('shows a short task at once, and the last result while a long one runs', async () => {
    const { result, rerender } = renderHook(useTask, { initialProps: () => countTo(3) });
    expect(result.current).toMatchObject({ value: 3, pending: false });
    rerender(() => countTo(500));
    rerender(() => countTo(50));
    expect(result.current).toMatchObject({ value: 3, pending: true });
    await act(jest.runAllTimersAsync);
    expect(result.current).toMatchObject({ value: 50, pending: false });
  });
});
