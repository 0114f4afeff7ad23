import {MINUTE_MS, SECOND_MS} from '@lidwell/core';

import {AlertDispatcher} from './alerts/AlertDispatcher';
import {createEmailAlertSender} from './alerts/emailAlertSender';
import type {PushSender} from './alerts/PushSender';
import {deleteExpiredSessions} from './auth/sessions';
import {deleteExpiredSignInCodes} from './auth/signInCodes';
import {deleteExpiredInvites} from './caregivers/invites';
import {deleteExpiredRateLimits} from './http/RateLimit';
import {MAX_SMTP_CONNECTIONS} from './mail/mailer';
import {PeriodicTask} from './PeriodicTask';
import type {ServerContext} from './ServerContext';
import {
  sweepExpiredHorizons,
  sweepExpiredStatuses,
  sweepStaleAccounts,
} from './slots/sweeps';

const SWEEP_INTERVAL_MS = 2 * SECOND_MS;
const DELIVERY_INTERVAL_MS = SECOND_MS;
const CLEANUP_INTERVAL_MS = 10 * MINUTE_MS;
const MAX_CONCURRENT_PUSH_SENDS = 100;

export type BackgroundTasks = {
  sweep: () => Promise<void>;
  stop: () => Promise<void>;
};

const deleteExpiredRows = async ({dataSource, now}: ServerContext) => {
  await deleteExpiredSignInCodes(dataSource.manager);
  await deleteExpiredSessions(dataSource.manager);
  await deleteExpiredRateLimits(dataSource.manager);
  await deleteExpiredInvites(dataSource.manager, now());
};

/** Each task has its own timer, so a replay backlog or a slow sender never delays marking a dose missed. */
export const startBackgroundTasks = (
  context: ServerContext,
  pushSender?: PushSender,
): BackgroundTasks => {
  const startTask = (
    name: string,
    intervalMs: number,
    execute: (context: ServerContext, signal: AbortSignal) => Promise<void>,
  ) => {
    const task = new PeriodicTask({
      name,
      intervalMs,
      logger: context.logger,
      execute: signal => execute(context, signal),
    });
    task.start();
    return task;
  };

  const dispatcher = new AlertDispatcher(
    context,
    pushSender ?? createEmailAlertSender(context),
    pushSender ? MAX_CONCURRENT_PUSH_SENDS : MAX_SMTP_CONNECTIONS,
  );
  const tasks = [
    startTask('replay', SWEEP_INTERVAL_MS, sweepStaleAccounts),
    startTask('horizon', SWEEP_INTERVAL_MS, sweepExpiredHorizons),
    startTask('status', SWEEP_INTERVAL_MS, sweepExpiredStatuses),
    startTask('delivery', DELIVERY_INTERVAL_MS, (_context, signal) =>
      dispatcher.dispatchJobs(signal),
    ),
    startTask('cleanup', CLEANUP_INTERVAL_MS, deleteExpiredRows),
  ];

  return {
    sweep: async () => {
      for (const task of tasks) {
        await task.runNow();
      }
      await dispatcher.waitUntilIdle();
    },
    stop: async () => {
      await Promise.all(tasks.map(task => task.stop()));
      await dispatcher.waitUntilIdle();
    },
  };
};
