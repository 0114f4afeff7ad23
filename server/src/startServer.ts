import {once} from 'es-toolkit';
import {pino, type Logger} from 'pino';

import {AlertQueue} from './alerts/AlertQueue';
import type {PushSender} from './alerts/PushSender';
import {startBackgroundTasks} from './backgroundTasks';
import {createDataSource, runWithMigrationLock} from './database/dataSource';
import {createApp, type TrustProxy} from './http/createApp';
import {startHttpServer} from './http/httpServer';
import {createMailer} from './mail/mailer';
import type {ServerContext} from './ServerContext';

export type ServerOptions = {
  databaseUrl: string;
  smtpUrl: string;
  mailFrom: string;
  /** 0 picks a free port. */
  port: number;
  /** Defaults to every interface. */
  host?: string;
  trustProxy?: TrustProxy;
  /** Without one, alerts are sent by e-mail. */
  pushSender?: PushSender;
  now?: () => number;
  logger?: Logger;
};

export type RunningServer = {
  url: string;
  port: number;
  /** Runs a full sweep now and delivers the alerts that it queued. */
  sweep: () => Promise<void>;
  /** Finishes the requests and sends in progress, then closes every connection. */
  stop: () => Promise<void>;
};

export const startServer = async (
  options: ServerOptions,
): Promise<RunningServer> => {
  const {databaseUrl, now = Date.now, logger = pino()} = options;
  const dataSource = createDataSource(databaseUrl);
  const alertQueue = new AlertQueue(databaseUrl, logger);
  const mailer = createMailer(options.smtpUrl, options.mailFrom);
  const context: ServerContext = {dataSource, alertQueue, mailer, logger, now};

  const closeConnections = async () => {
    mailer.close();
    await alertQueue.stop();
    await dataSource.destroy();
  };

  await dataSource.initialize();
  try {
    await runWithMigrationLock(dataSource, async () => {
      await dataSource.runMigrations({transaction: 'all'});
      await alertQueue.start();
    });
    const app = createApp(context, options.trustProxy ?? false);
    const httpServer = await startHttpServer(app, options.port, options.host);
    const tasks = startBackgroundTasks(context, options.pushSender);
    return {
      url: httpServer.url,
      port: httpServer.port,
      sweep: tasks.sweep,
      stop: once(async () => {
        await Promise.all([httpServer.stop(), tasks.stop()]);
        await closeConnections();
      }),
    };
  } catch (error) {
    await closeConnections();
    throw error;
  }
};
