import {once} from 'es-toolkit';

import {ensureDevDatabase} from './server/databases';
import {startBench} from './server/startBench';

const API_PORT = 4100;
const PAGE_PORT = 5173;

const describeFailure = ({message, code}: NodeJS.ErrnoException): string => {
  if (code === 'EADDRINUSE' || message.includes('already in use')) {
    // Vite reports its own port without an error code.
    const port = code ? API_PORT : PAGE_PORT;
    return `Port ${port} is in use: stop the program that holds it, which may be another \`npm run dev\`.`;
  }
  if (code === 'EADDRNOTAVAIL') {
    return `LIDWELL_DEV_HOST must be 0.0.0.0 or an address of this computer (${message}).`;
  }
  return message;
};

const exitWithFailure = (error: Error): never => {
  console.error(describeFailure(error));
  process.exit(1);
};

const runBench = async (): Promise<void> => {
  const apiHost = process.env.LIDWELL_DEV_HOST || undefined;
  const bench = await startBench({
    databaseUrl: await ensureDevDatabase(),
    apiHost,
    apiPort: API_PORT,
    pagePort: PAGE_PORT,
    logPush: ({title, body}) => console.log(`Push: ${title}. ${body}`),
  });

  // Ctrl-C can arrive twice: from the terminal, and again from npm.
  const stopBench = once(() => {
    bench.stop().then(() => process.exit(0), exitWithFailure);
  });
  process.on('SIGINT', stopBench).on('SIGTERM', stopBench);

  console.log(`
  Lidwell is running. Ctrl-C stops it.

  Bench  ${bench.pageUrl}
  API    ${bench.apiUrl}${apiHost ? ` (listening on ${apiHost})` : ''}
`);
};

runBench().catch(exitWithFailure);
