import {DAY_MS, MINUTE_MS} from '@lidwell/core';

import {getInstant} from '../../core/test/builders';
import {createFollowedPatient} from './support/patients';
import {
  START_TIME,
  startTestServer,
  type TestServer,
} from './support/testServer';
import {
  generateEmail,
  requestSignInCode,
  signIn,
  TIMEZONE,
} from './support/users';

let server: TestServer;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());
beforeEach(() => server.setTime(START_TIME));

const verifyCode = (email, code, timezone = TIMEZONE) =>
  server.api.sendRequest('POST', '/auth/verify', {email, code, timezone});

const getWrongCode = code => (code === '000000' ? '000001' : '000000');

const getPullStatus = async user =>
  (await user.api.sendRequest('GET', '/sync/pull')).status;

describe('sign-in codes', () => {
  let email;
  let code;

  beforeEach(async () => {
    email = generateEmail();
    code = await requestSignInCode(server, email);
  });

  test('a known and an unknown address get the same answer', async () => {
    await verifyCode(email, code);
    for (const address of [email, generateEmail()]) {
      expect(
        await server.api.sendRequest('POST', '/auth/code', {email: address}),
      ).toMatchObject({status: 204, body: undefined});
    }
  });

  test('an address is trimmed and lower-cased', async () => {
    const {body} = await verifyCode(`  ${email.toUpperCase()} `, code);
    expect(body.profile.email).toBe(email);
  });

  test('a code tolerates spaces and hyphens', async () => {
    const typedCode = ` ${code.slice(0, 3)} - ${code.slice(3)}`;
    expect((await verifyCode(email, typedCode)).status).toBe(200);
  });

  test('a wrong code answers 401', async () => {
    expect(await verifyCode(email, getWrongCode(code))).toMatchObject({
      status: 401,
      body: {error: {code: 'invalid_code'}},
    });
  });

  test('a code does not work for another address', async () => {
    expect((await verifyCode(generateEmail(), code)).status).toBe(401);
  });

  test('a code works once, even for concurrent requests', async () => {
    const responses = await Promise.all(
      [1, 2, 3].map(() => verifyCode(email, code)),
    );
    expect(responses.map(({status}) => status).sort()).toEqual([200, 401, 401]);
  });

  test.each([
    [7, 200],
    [10, 401],
  ])(
    'a code that is %i minutes old answers %i',
    async (minutes, expectedStatus) => {
      await server.runSql(
        'UPDATE sign_in_codes SET expires_at = expires_at - $1 WHERE email = $2',
        [minutes * MINUTE_MS, email],
      );
      expect((await verifyCode(email, code)).status).toBe(expectedStatus);
    },
  );

  test('a code does not expire by the dose clock', async () => {
    server.setTime(START_TIME + DAY_MS);
    expect((await verifyCode(email, code)).status).toBe(200);
  });

  test.each([
    [4, 200],
    [5, 401],
  ])(
    'after %i wrong tries the right code answers %i',
    async (tryCount, expectedStatus) => {
      await Promise.all(
        Array.from({length: tryCount}, () =>
          verifyCode(email, getWrongCode(code)),
        ),
      );
      expect((await verifyCode(email, code)).status).toBe(expectedStatus);
    },
  );

  test('asking again does not cancel a code', async () => {
    await requestSignInCode(server, email);
    expect((await verifyCode(email, code)).status).toBe(200);
  });

  test('an invalid timezone does not consume the code', async () => {
    expect((await verifyCode(email, code, 'Mars/Olympus')).status).toBe(400);
    expect((await verifyCode(email, code)).status).toBe(200);
  });

  test('concurrent first sign-ins create one account', async () => {
    const secondCode = await requestSignInCode(server, email);
    const [first, second] = await Promise.all([
      verifyCode(email, code),
      verifyCode(email, secondCode),
    ]);
    expect(first.body.profile.id).toBe(second.body.profile.id);
  });
});

describe('accounts', () => {
  test('a first sign-in creates the profile and the first timing change', async () => {
    const user = await signIn(server, {timezone: 'Europe/Lisbon'});
    expect((await user.api.pullPage()).changes).toMatchObject([
      {
        type: 'profile',
        record: {
          id: user.id,
          ownerId: user.id,
          email: user.email,
          displayName: '',
          timezone: 'Europe/Lisbon',
          updatedAt: START_TIME,
        },
      },
      {
        type: 'timingChange',
        record: {timezone: 'Europe/Lisbon', effectiveFrom: START_TIME},
      },
    ]);
  });

  test('a later sign-in changes neither', async () => {
    const user = await signIn(server);
    const {cursor} = await user.api.pullPage();
    const secondSession = await signIn(server, {
      email: user.email,
      timezone: 'Asia/Tokyo',
    });
    expect(secondSession.profile).toEqual(user.profile);
    expect((await user.api.pullPage({since: cursor})).changes).toEqual([]);
  });

  test.each(['patient', 'caregiver'])(
    'deleting the account of a %s leaves no row that mentions it',
    async role => {
      const user = (await createFollowedPatient(server))[role];
      await server.sweepAt(getInstant('11:01'));
      await requestSignInCode(server, user.email);

      expect((await user.api.sendRequest('DELETE', '/account')).status).toBe(
        204,
      );

      const [{contents}] = await server.runSql(
        "SELECT database_to_xml(false, false, '') AS contents",
      );
      expect(contents).not.toContain(user.id);
      expect(contents).not.toContain(user.email);
    },
  );

  test("deleting a caregiver's account keeps the patient's records", async () => {
    const {patient, caregiver} = await createFollowedPatient(server);
    const {changes} = await patient.api.pullPage();
    await caregiver.api.fetchJson('DELETE', '/account');
    expect(await patient.api.pullPage()).toMatchObject({changes, links: []});
  });

  test('deleting an account ends all of its sessions', async () => {
    const user = await signIn(server);
    const secondSession = await signIn(server, {email: user.email});
    await user.api.fetchJson('DELETE', '/account');
    expect(await getPullStatus(secondSession)).toBe(401);
  });
});

describe('tokens', () => {
  const backdateSessions = (user, dayCount) =>
    server.runSql(
      'UPDATE sessions SET last_used_at = last_used_at - $1 WHERE account_id = $2',
      [dayCount * DAY_MS, user.id],
    );

  test('a token is not stored in plain text', async () => {
    const user = await signIn(server);
    const sessions = await server.runSql(
      'SELECT * FROM sessions WHERE account_id = $1',
      [user.id],
    );
    expect(sessions).toHaveLength(1);
    expect(JSON.stringify(sessions)).not.toContain(user.token);
  });

  test('signing out ends that session only', async () => {
    const user = await signIn(server);
    const secondSession = await signIn(server, {email: user.email});
    expect((await user.api.sendRequest('POST', '/auth/sign-out')).status).toBe(
      204,
    );
    expect(await getPullStatus(user)).toBe(401);
    expect(await getPullStatus(secondSession)).toBe(200);
  });

  test('a token expires after 180 idle days', async () => {
    const user = await signIn(server);
    await backdateSessions(user, 181);
    expect(await getPullStatus(user)).toBe(401);
  });

  test('using a token restarts its idle timeout', async () => {
    const user = await signIn(server);
    await backdateSessions(user, 179);
    await user.api.pullPage();
    await backdateSessions(user, 179);
    expect(await getPullStatus(user)).toBe(200);
  });
});
