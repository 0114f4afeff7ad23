import type {Logger} from 'pino';

import {describeError} from './describeError';

type PeriodicTaskOptions = {
  name: string;
  intervalMs: number;
  logger: Logger;
  /** `signal` aborts when the task is stopped. */
  execute: (signal: AbortSignal) => Promise<void>;
};

/** Runs `execute` repeatedly, with `intervalMs` between runs. Runs never overlap. */
export class PeriodicTask {
  private readonly options: PeriodicTaskOptions;
  private readonly abortController = new AbortController();
  private lastRun: Promise<void> = Promise.resolve();
  private timer: ReturnType<typeof setTimeout> | undefined;

  constructor(options: PeriodicTaskOptions) {
    this.options = options;
  }

  start(): void {
    if (!this.abortController.signal.aborted) {
      const scheduleNextRun = () => this.start();
      this.timer = setTimeout(() => {
        this.runNow().then(scheduleNextRun, scheduleNextRun);
      }, this.options.intervalMs);
    }
  }

  /** Starts a run after the one in progress, and settles with its result. */
  runNow(): Promise<void> {
    const {name, logger, execute} = this.options;
    const {signal} = this.abortController;
    const run = this.lastRun.then(() =>
      signal.aborted ? undefined : execute(signal),
    );
    this.lastRun = run.catch((error: unknown) => {
      logger.error({task: name, error: describeError(error)}, 'task failed');
    });
    return run;
  }

  async stop(): Promise<void> {
    this.abortController.abort();
    clearTimeout(this.timer);
    await this.lastRun;
  }
}
