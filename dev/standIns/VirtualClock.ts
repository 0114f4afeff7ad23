import {setImmediate as waitForImmediate} from 'node:timers/promises';

import type {Instant} from '@lidwell/core';
import {minBy} from 'es-toolkit';

import type {CancelTimer, Clock} from '../../src/shared/clock';

type Timer = {dueAt: Instant; callback: () => void};

/** A clock for tests and replays that moves only when told to. */
export class VirtualClock implements Clock {
  private currentInstant: Instant;
  private readonly timers = new Set<Timer>();

  constructor(startInstant: Instant) {
    this.currentInstant = startInstant;
  }

  get pendingTimerCount(): number {
    return this.timers.size;
  }

  now(): Instant {
    return this.currentInstant;
  }

  startTimer(callback: () => void, delayMs: number): CancelTimer {
    const timer = {dueAt: this.currentInstant + delayMs, callback};
    this.timers.add(timer);
    return () => this.timers.delete(timer);
  }

  /** Fires each timer that is due by `instant`, and waits for the promise chains that it starts. */
  async advanceTo(instant: Instant): Promise<void> {
    await waitForImmediate();
    let timer = this.findNextTimer();
    while (timer && timer.dueAt <= instant) {
      this.timers.delete(timer);
      this.currentInstant = Math.max(this.currentInstant, timer.dueAt);
      timer.callback();
      await waitForImmediate();
      timer = this.findNextTimer();
    }
    this.currentInstant = Math.max(this.currentInstant, instant);
  }

  advanceBy(durationMs: number): Promise<void> {
    return this.advanceTo(this.currentInstant + durationMs);
  }

  /** Completes all work that needs no time to pass. */
  flush(): Promise<void> {
    return this.advanceBy(0);
  }

  /** Moves the clock without firing timers, as when the app is suspended. */
  jumpTo(instant: Instant): void {
    this.currentInstant = instant;
  }

  /** Discards all timers, as when the app's process ends. */
  clearTimers(): void {
    this.timers.clear();
  }

  private findNextTimer(): Timer | undefined {
    return minBy([...this.timers], timer => timer.dueAt);
  }
}
