import { paced } from '@utils/paced';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a burst runs once at once and once after the pause', async () => {
  const task = jest.fn(async () => {});
  const request = paced(task, () => 1000);

  for (let count = 0; count < 500; count++) request('schedule');
  expect(task).toHaveBeenCalledTimes(1);

  await jest.advanceTimersByTimeAsync(10_000);
  expect(task).toHaveBeenCalledTimes(2);
});

test('a key that hangs is not run again, and holds up no other', async () => {
  const task = jest.fn((_key: string) => new Promise<void>(() => undefined));
  const request = paced(task, () => 1000);

  ['schedule', 'schedule', 'access'].forEach(request);
  await jest.advanceTimersByTimeAsync(10_000);

  expect(task.mock.calls).toEqual([['schedule'], ['access']]);
});
