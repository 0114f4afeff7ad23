import type {Instant} from '@lidwell/core';

export type CancelTimer = () => void;

export type Clock = {
  now(): Instant;
  /** Calls `callback` once after `delayMs`. Timers do not run while the app is suspended. */
  startTimer(callback: () => void, delayMs: number): CancelTimer;
};

export const systemClock: Clock = {
  now: () => Date.now(),
  startTimer: (callback, delayMs) => {
    const timerId = setTimeout(callback, delayMs);
    return () => clearTimeout(timerId);
  },
};
