import type {Instant} from '@lidwell/core';

import type {AppLifecycle} from '../../../src/app/services';
import type {CancelTimer, Clock} from '../../../src/shared/clock';

/** The app's clock. In the background, its timers wait for the next wake-up or for the foreground. */
export class SuspendableClock implements Clock {
  private readonly clock: Clock;
  private readonly lifecycle: AppLifecycle;
  private readonly dueTimers = new Set<{callback: () => void}>();
  private activeWakeUpCount = 0;

  constructor(clock: Clock, lifecycle: AppLifecycle) {
    this.clock = clock;
    this.lifecycle = lifecycle;
    // Deferred, so that the app learns of the foreground before its timers fire.
    lifecycle.subscribe(() => queueMicrotask(() => this.fireDueTimers()));
  }

  now(): Instant {
    return this.clock.now();
  }

  startTimer(callback: () => void, delayMs: number): CancelTimer {
    const timer = {callback};
    const cancelTimer = this.clock.startTimer(() => {
      this.dueTimers.add(timer);
      this.fireDueTimers();
    }, delayMs);
    return () => {
      cancelTimer();
      this.dueTimers.delete(timer);
    };
  }

  async runWakeUp(task: () => Promise<void>): Promise<void> {
    this.activeWakeUpCount += 1;
    try {
      this.fireDueTimers();
      await task();
    } finally {
      this.activeWakeUpCount -= 1;
    }
  }

  private fireDueTimers(): void {
    if (this.lifecycle.isForeground() || this.activeWakeUpCount > 0) {
      for (const timer of this.dueTimers) {
        this.dueTimers.delete(timer);
        timer.callback();
      }
    }
  }
}
