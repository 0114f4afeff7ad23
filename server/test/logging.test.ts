import {buildMedicationChange} from './support/changes';
import {startTestServer, type TestServer} from './support/testServer';
import {requestSignInCode, signIn, TIMEZONE} from './support/users';

let server: TestServer;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

test('request logs hold no token, code, address or medication', async () => {
  const user = await signIn(server);
  const code = await requestSignInCode(server, user.email);
  await server.api.fetchJson('POST', '/auth/verify', {
    email: user.email,
    code,
    timezone: TIMEZONE,
  });
  const invite = await user.api.fetchJson('POST', '/invites');
  await user.api.sendRequest('POST', '/links', {code: invite.code});
  await user.api.pushChanges([buildMedicationChange(user)]);
  await user.api.sendRequest('POST', '/sync/push', '{"name": Metformin');
  await user.api.sendRequest('GET', `/${user.email}?token=${user.token}`);

  const log = server.logLines.join('');
  expect(log).toContain('"route":"/sync/push"');
  for (const secret of [
    user.token,
    user.email,
    code,
    invite.code,
    'Metformin',
    '127.0.0.1',
  ]) {
    expect(log).not.toContain(secret);
  }
});

test('a database failure answers 500 and is logged without the record', async () => {
  const user = await signIn(server);
  await server.runSql(
    "ALTER TABLE records ADD CHECK ((body->>'name')::integer > 0) NOT VALID",
  );

  await expect(
    user.api.pushChanges([buildMedicationChange(user)]),
  ).rejects.toThrow('500: internal server error');

  const log = server.logLines.join('');
  expect(log).toContain('QueryFailedError');
  expect(log).not.toContain('Metformin');
});
