import {createTemporaryDatabase} from '../../dev/server/databases';
import {startMailInbox} from '../../dev/server/mailInbox';
import {ApiClient} from './support/ApiClient';
import {spawnServerProcess, startServerProcess} from './support/serverProcess';

let database;
let inbox;

beforeEach(async () => {
  database = await createTemporaryDatabase();
  inbox = await startMailInbox();
});
afterEach(async () => {
  await inbox.stop();
  await database.drop();
});

describe('the process exits with code 1', () => {
  const runWithSettings = overrides =>
    spawnServerProcess({
      ...process.env,
      DATABASE_URL: database.url,
      SMTP_URL: inbox.smtpUrl,
      MAIL_FROM: 'lidwell@example.com',
      HOST: '127.0.0.1',
      PORT: '0',
      ...overrides,
    }).exitResult;

  test.each([
    [
      {SMTP_URL: undefined, PORT: undefined},
      'Missing settings: SMTP_URL, PORT',
    ],
    [{PUSH_SENDER: 'missing.js'}, 'PUSH_SENDER "missing.js" failed to load'],
    [{PUSH_SENDER: 'server/src/hashText.ts'}, 'must export send'],
  ])('for the settings %p, and prints: %s', async (overrides, expectedText) => {
    expect(await runWithSettings(overrides)).toEqual({
      exitCode: 1,
      stderr: expect.stringContaining(expectedText),
    });
  });

  test('if the database does not exist', async () => {
    await database.drop();
    expect(await runWithSettings({})).toEqual({
      exitCode: 1,
      stderr: expect.stringContaining(new URL(database.url).pathname.slice(1)),
    });
  });
});

describe('GET /health', () => {
  let server;

  beforeEach(async () => {
    server = await startServerProcess({
      databaseUrl: database.url,
      smtpUrl: inbox.smtpUrl,
    });
  });
  afterEach(() => server.kill('SIGKILL'));

  const getHealth = () =>
    new ApiClient(server.url).sendRequest('GET', '/health');

  test('answers 200 after a start on an empty database', async () => {
    expect(await getHealth()).toMatchObject({
      status: 200,
      body: {status: 'ok'},
    });
  });

  test('answers 503 when the database is gone', async () => {
    await database.drop();
    expect((await getHealth()).status).toBe(503);
  });
});
