import {noop} from 'es-toolkit';

import type {AppLifecycle} from '../../src/app/services';
import type {
  SqlConnection,
  SqlDriver,
  SqlValue,
} from '../../src/features/storage/sql';
import type {Clock} from '../../src/shared/clock';

export type StatementListener = (
  statement: string,
  phase: 'before' | 'after',
) => void;

const trackCleanup = (cleanups: Set<() => void>, cleanup: () => void) => {
  cleanups.add(cleanup);
  return () => {
    cleanups.delete(cleanup);
    cleanup();
  };
};

/** Wraps the services of one run of the app, so that none of its code runs after `terminate`. */
export class AppProcess {
  isRunning = true;
  private connection: SqlConnection | null = null;
  private readonly timers = new Set<() => void>();
  private readonly lifecycleSubscriptions = new Set<() => void>();

  get lifecycleListenerCount() {
    return this.lifecycleSubscriptions.size;
  }

  terminate() {
    this.isRunning = false;
    this.timers.forEach(cancelTimer => cancelTimer());
    this.lifecycleSubscriptions.forEach(unsubscribe => unsubscribe());
    // SQLite discards the open transaction of a process that died. With none open, ROLLBACK fails.
    void this.connection?.execute('ROLLBACK').catch(noop);
    void this.connection?.close();
  }

  wrapClock(clock: Clock): Clock {
    return {
      now: () => clock.now(),
      startTimer: (callback, delayMs) =>
        this.isRunning
          ? trackCleanup(this.timers, clock.startTimer(callback, delayMs))
          : noop,
    };
  }

  wrapLifecycle(lifecycle: AppLifecycle): AppLifecycle {
    return {
      ...lifecycle,
      subscribe: listener =>
        trackCleanup(
          this.lifecycleSubscriptions,
          lifecycle.subscribe(listener),
        ),
    };
  }

  wrapDriver(driver: SqlDriver, listener: StatementListener = noop): SqlDriver {
    const reportStatement = async (
      statement: string,
      phase: 'before' | 'after',
    ) => {
      if (this.isRunning) {
        listener(statement, phase);
      }
      if (!this.isRunning) {
        await new Promise(noop);
      }
    };
    return {
      deleteDatabase: name => driver.deleteDatabase(name),
      openDatabase: async name => {
        const connection = await driver.openDatabase(name);
        this.connection = connection;
        return {
          ...connection,
          execute: async <Row>(statement: string, params?: SqlValue[]) => {
            await reportStatement(statement, 'before');
            try {
              return await connection.execute<Row>(statement, params);
            } finally {
              await reportStatement(statement, 'after');
            }
          },
        };
      },
    };
  }
}
