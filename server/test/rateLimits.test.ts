import {countBy} from 'es-toolkit';

import {startTestServer, type TestServer} from './support/testServer';
import {
  generateEmail,
  linkCaregiver,
  requestSignInCode,
  signIn,
  TIMEZONE,
} from './support/users';

let server: TestServer;

const countStatuses = async (requestCount, sendRequest) => {
  const responses = await Promise.all(
    Array.from({length: requestCount}, sendRequest),
  );
  return countBy(responses, ({status}) => status);
};

const requestCode = email =>
  server.api.sendRequest('POST', '/auth/code', {email});

const guessCode = (
  email,
  {code = '000000', clientAddress = '192.0.2.1'} = {},
) =>
  server.api.sendRequest(
    'POST',
    '/auth/verify',
    {email, code, timezone: TIMEZONE},
    {'X-Forwarded-For': clientAddress},
  );

const guessInvite = user =>
  user.api.sendRequest('POST', '/links', {code: '000000'});

describe('without a trusted proxy', () => {
  beforeAll(async () => {
    server = await startTestServer();
  });
  afterAll(() => server.stop());
  beforeEach(() => server.runSql('DELETE FROM rate_limit_counters'));

  test('an address can ask for 10 codes an hour', async () => {
    const email = generateEmail();
    expect(await countStatuses(12, () => requestCode(email))).toEqual({
      204: 10,
      429: 2,
    });
  });

  test('a 429 says when to retry', async () => {
    const email = generateEmail();
    await countStatuses(15, () => guessCode(email));
    const {headers, body} = await guessCode(email);
    expect(body.error.code).toBe('rate_limited');
    expect(headers.get('Retry-After')).toMatch(/^[1-9]\d{0,3}$/);
  });

  test('15 wrong codes block the address, even for a new code', async () => {
    const email = generateEmail();
    expect(await countStatuses(15, () => guessCode(email))).toEqual({401: 15});
    const code = await requestSignInCode(server, email);
    expect((await guessCode(email, {code})).status).toBe(429);
  });

  test('a limit resets when its period ends', async () => {
    const email = generateEmail();
    await countStatuses(16, () => guessCode(email));
    await server.runSql(
      'UPDATE rate_limit_counters SET expire = expire - 3600000',
    );
    expect((await guessCode(email)).status).toBe(401);
  });

  test('an account can guess 10 invites an hour', async () => {
    const user = await signIn(server);
    expect(await countStatuses(12, () => guessInvite(user))).toEqual({
      404: 10,
      429: 2,
    });
  });

  test('a client can guess 100 invites an hour across accounts', async () => {
    const users = await Promise.all(
      Array.from({length: 11}, () => signIn(server)),
    );
    expect(
      await countStatuses(110, (_, index) => guessInvite(users[index % 11])),
    ).toEqual({404: 100, 429: 10});
  });

  test('valid invites do not count as guesses', async () => {
    const patient = await signIn(server);
    const caregiver = await signIn(server);
    for (let count = 0; count < 11; count += 1) {
      await linkCaregiver(patient, caregiver);
    }
    expect((await guessInvite(caregiver)).status).toBe(404);
  });

  test('100 people behind one router can sign in', async () => {
    const statusCounts = await countStatuses(100, async () => {
      const email = generateEmail();
      return guessCode(email, {code: await requestSignInCode(server, email)});
    });
    expect(statusCounts).toEqual({200: 100});
  });

  test('a client can ask for 300 codes an hour across addresses', async () => {
    const email = generateEmail();
    await countStatuses(300, () => requestCode(email));
    expect((await requestCode(generateEmail())).status).toBe(429);
  });

  test('X-Forwarded-For is ignored', async () => {
    await countStatuses(300, () => guessCode(generateEmail()));
    expect(
      (await guessCode(generateEmail(), {clientAddress: '192.0.2.2'})).status,
    ).toBe(429);
  });
});

describe('behind a trusted proxy', () => {
  beforeAll(async () => {
    server = await startTestServer({trustProxy: 1});
  });
  afterAll(() => server.stop());

  test('each forwarded address has its own limit', async () => {
    expect(await countStatuses(301, () => guessCode(generateEmail()))).toEqual({
      401: 300,
      429: 1,
    });
    expect(
      (await guessCode(generateEmail(), {clientAddress: '192.0.2.2'})).status,
    ).toBe(401);
  });
});
