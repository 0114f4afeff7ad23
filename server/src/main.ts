import {pino} from 'pino';

import {loadPushSender} from './alerts/loadPushSender';
import {parseSettings} from './settings';
import {startServer} from './startServer';

const exitWithError = (error: unknown): never => {
  // A refused connection to a host with several addresses is an AggregateError with no message.
  const causes = error instanceof AggregateError ? error.errors : [error];
  console.error(causes.map(String).join('\n'));
  process.exit(1);
};

const runServer = async (): Promise<void> => {
  const settings = parseSettings(process.env);
  const logger = pino({level: settings.LOG_LEVEL});
  const pushSender = settings.PUSH_SENDER
    ? await loadPushSender(settings.PUSH_SENDER)
    : undefined;
  const server = await startServer({
    databaseUrl: settings.DATABASE_URL,
    smtpUrl: settings.SMTP_URL,
    mailFrom: settings.MAIL_FROM,
    port: settings.PORT,
    host: settings.HOST,
    trustProxy: settings.TRUST_PROXY,
    pushSender,
    logger,
  });

  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => {
      logger.info({signal}, 'server stopping');
      // Exits explicitly, because the PUSH_SENDER module may keep connections open.
      server.stop().then(() => process.exit(0), exitWithError);
    });
  }
  logger.info(
    {port: server.port, alertChannel: pushSender ? 'push' : 'email'},
    'server listening',
  );
};

runServer().catch(exitWithError);
