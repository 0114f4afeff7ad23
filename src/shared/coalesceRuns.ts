import {Mutex} from 'async-mutex';

/**
 * Serialises `task`. Any number of calls during a run cause exactly one more run,
 * and each call settles with the first run that starts after it.
 */
export const coalesceRuns = (
  task: () => Promise<void>,
): (() => Promise<void>) => {
  const mutex = new Mutex();
  let queuedRun: Promise<void> | null = null;
  return () => {
    queuedRun ??= mutex.runExclusive(() => {
      queuedRun = null;
      return task();
    });
    return queuedRun;
  };
};
