import {spawn} from 'node:child_process';
import {once} from 'node:events';
import path from 'node:path';
import {createInterface} from 'node:readline';
import {json, text} from 'node:stream/consumers';

import type {PushMessage} from '../../../dev/server/RecordingPushSender';
import {startHttpServer} from '../../src/http/httpServer';

const REPOSITORY_DIRECTORY = path.resolve(__dirname, '../../..');

/** Runs the production entry point in a child process, with `settings` as its whole environment. */
export const spawnServerProcess = (
  settings: Record<string, string | undefined>,
) => {
  const child = spawn(
    process.execPath,
    ['--import', 'tsx', 'server/src/main.ts'],
    {cwd: REPOSITORY_DIRECTORY, env: settings},
  );
  const exitResult = Promise.all([
    once(child, 'exit'),
    text(child.stderr),
  ]).then(([[exitCode], stderr]) => ({exitCode, stderr}));
  return {child, exitResult};
};

type ServerProcessOptions = {
  databaseUrl: string;
  smtpUrl: string;
  /** The child's `PushSender.send` resolves when this does. */
  onAlert?: (message: PushMessage) => unknown;
};

/** Resolves once the child process is listening. */
export const startServerProcess = async ({
  databaseUrl,
  smtpUrl,
  onAlert,
}: ServerProcessOptions) => {
  const alertReceiver = await startHttpServer(
    async (request, response) => {
      await onAlert?.((await json(request)) as PushMessage);
      response.end();
    },
    0,
    '127.0.0.1',
  );
  const {child, exitResult} = spawnServerProcess({
    ...process.env,
    DATABASE_URL: databaseUrl,
    SMTP_URL: smtpUrl,
    MAIL_FROM: 'lidwell@example.com',
    HOST: '127.0.0.1',
    PORT: '0',
    LOG_LEVEL: 'info',
    PUSH_SENDER: 'server/test/fixtures/httpPushSender.ts',
    ALERT_RECEIVER_URL: alertReceiver.url,
  });
  const finalResult = exitResult.finally(() => alertReceiver.stop());

  const logLines: string[] = [];
  const port = await new Promise((resolve, reject) => {
    createInterface(child.stdout).on('line', line => {
      logLines.push(line);
      if (line.includes('server listening')) {
        resolve(JSON.parse(line).port);
      }
    });
    finalResult.then(({exitCode, stderr}) =>
      reject(new Error(`server exited with code ${exitCode}: ${stderr}`)),
    );
  });
  return {
    url: `http://127.0.0.1:${port}`,
    hasLogged: (message: string) =>
      logLines.some(line => line.includes(message)),
    /** Resolves with the exit code and stderr once the process has exited. */
    kill: (signal: NodeJS.Signals) => {
      child.kill(signal);
      return finalResult;
    },
  };
};
