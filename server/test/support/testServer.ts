import {pino} from 'pino';

import {getInstant} from '../../../core/test/builders';
import {
  createTemporaryDatabase,
  type Database,
} from '../../../dev/server/databases';
import {startMailInbox} from '../../../dev/server/mailInbox';
import {RecordingPushSender} from '../../../dev/server/RecordingPushSender';
import {startServer, type ServerOptions} from '../../src/startServer';
import {ApiClient} from './ApiClient';
import {connectSqlClient} from './sqlClient';

/** 04:00 in New York on Monday 11 January 2027, an hour before the builders' records. */
export const START_TIME = getInstant('04:00');

type TestServerOptions = Partial<ServerOptions> & {database?: Database};

/**
 * Starts the server with a temporary database, a real SMTP inbox and a recording `PushSender`.
 * Unless `now` is given, its clock is fixed at `START_TIME` and moves only with `setTime`.
 */
export const startTestServer = async (options: TestServerOptions = {}) => {
  const {database = await createTemporaryDatabase(), ...overrides} = options;
  const inbox = await startMailInbox();
  const pushSender = new RecordingPushSender();
  const logLines: string[] = [];
  let currentTime = START_TIME;
  const server = await startServer({
    databaseUrl: database.url,
    smtpUrl: inbox.smtpUrl,
    mailFrom: 'Lidwell <lidwell@example.com>',
    host: '127.0.0.1',
    port: 0,
    pushSender,
    now: () => currentTime,
    logger: pino(
      {base: null, timestamp: false},
      {write: line => void logLines.push(line)},
    ),
    ...overrides,
  });
  const sqlClient = await connectSqlClient(database.url);

  return {
    url: server.url,
    databaseUrl: database.url,
    inbox,
    pushSender,
    logLines,
    /** Has no token. */
    api: new ApiClient(server.url),
    runSql: sqlClient.runSql,
    sweep: server.sweep,
    setTime: (instant: number) => {
      currentTime = instant;
    },
    sweepAt: (instant: number) => {
      currentTime = instant;
      return server.sweep();
    },
    listAlerts: (user: {id: string}) =>
      pushSender.messages
        .filter(({userId}) => userId === user.id)
        .map(({title, body}) => ({title, body})),
    stop: async () => {
      await sqlClient.close();
      await server.stop();
      await inbox.stop();
      await database.drop();
    },
  };
};

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
