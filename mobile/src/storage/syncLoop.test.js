import { setOnline } from '@/shared/api/connection';
import { startSyncLoop } from './syncLoop';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('failures back off up to about a minute, and reconnecting tries at once', async () => {
  const times = [];
  const loop = startSyncLoop(
    () => Promise.reject(times.push(Date.now())),
    () => {},
  );
  loop.soon(0);
  await jest.advanceTimersByTimeAsync(600_000);
  const gaps = times.slice(1).map((time, index) => time - times[index]);
  expect(gaps[0]).toBeLessThanOrEqual(2500);
  expect(gaps[3]).toBeGreaterThanOrEqual(12_000);
  expect(Math.max(...gaps)).toBeLessThanOrEqual(75_000);

  const before = times.length;
  setOnline(false);
  setOnline(true);
  await jest.advanceTimersByTimeAsync(1);
  expect(times).toHaveLength(before + 1);
  loop.stop();
});

test('syncs never overlap, and requests made during one share the next', async () => {
  const events = [];
  const loop = startSyncLoop(
    async () => {
      events.push('start');
      await new Promise((resolve) => setTimeout(resolve, 100));
      events.push('end');
    },
    () => {},
  );
  loop.now();
  await jest.advanceTimersByTimeAsync(10);
  loop.now();
  loop.now();
  await jest.advanceTimersByTimeAsync(1000);
  expect(events).toEqual(['start', 'end', 'start', 'end']);
  loop.stop();
});
