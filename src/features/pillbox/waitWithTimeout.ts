import type {CancelTimer, Clock} from '../../shared/clock';

/** Waits for `promise`, and resolves without it after `timeoutMs`. */
export const waitWithTimeout = async (
  promise: Promise<unknown>,
  clock: Clock,
  timeoutMs: number,
): Promise<void> => {
  let cancelTimer: CancelTimer | undefined;
  const timeout = new Promise<void>(resolve => {
    cancelTimer = clock.startTimer(resolve, timeoutMs);
  });
  try {
    await Promise.race([promise, timeout]);
  } finally {
    cancelTimer?.();
  }
};
