import { coalesceCalls } from './coalesceCalls';

jest.useFakeTimers();

test('a burst of calls runs the task at once and then once more', async () => {
  const task = jest.fn().mockResolvedValue(undefined);
  const requestRun = coalesceCalls(task, 1000);

  for (let count = 0; count < 50; count += 1) requestRun();
  expect(task).toHaveBeenCalledTimes(1);
  await jest.advanceTimersByTimeAsync(10_000);

  expect(task).toHaveBeenCalledTimes(2);
});
