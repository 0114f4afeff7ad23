import {test as baseTest, expect} from '@playwright/test';

import {createTemporaryDatabase} from '../../../dev/server/databases';
import {startBench, type RunningBench} from '../../../dev/server/startBench';
import {BenchDriver} from './BenchDriver';
import {ErrorLog} from './ErrorLog';

export {expect};

export const test = baseTest.extend<
  {errorLog: ErrorLog; bench: BenchDriver},
  {server: RunningBench}
>({
  server: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern.
    async ({}, use) => {
      const database = await createTemporaryDatabase();
      try {
        const server = await startBench({
          databaseUrl: database.url,
          buildDirectory: process.env.LIDWELL_PAGE_BUILD,
        });
        await use(server);
        await server.stop();
      } finally {
        await database.drop();
      }
    },
    {scope: 'worker'},
  ],

  errorLog: [
    async ({page}, use) => {
      const errorLog = new ErrorLog(page);
      await use(errorLog);
      expect(errorLog.listUnexpectedErrors()).toEqual([]);
    },
    {auto: true},
  ],

  bench: async ({page, server}, use) => {
    const bench = new BenchDriver(page, server);
    await bench.openFreshBench();
    await use(bench);
  },
});
