import {setImmediate as flushPromises} from 'node:timers/promises';

import {coalesceRuns} from './coalesceRuns';

test('calls during a run cause exactly one more run', async () => {
  let finishFirstRun;
  const task = jest.fn(async () => {});
  task.mockImplementationOnce(
    () => new Promise(resolve => (finishFirstRun = resolve)),
  );
  const run = coalesceRuns(task);
  const firstRun = run();
  await flushPromises();

  const laterRuns = [run(), run(), run()];
  finishFirstRun();
  await Promise.all([firstRun, ...laterRuns]);

  expect(task).toHaveBeenCalledTimes(2);
});

test('a failed run does not block the next', async () => {
  const task = jest
    .fn(async () => {})
    .mockRejectedValueOnce(new Error('first run failed'));
  const run = coalesceRuns(task);

  await expect(run()).rejects.toThrow('first run failed');
  await expect(run()).resolves.toBeUndefined();
});
