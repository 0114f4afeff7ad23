import {HOUR_MS} from '@lidwell/core';

import {MAX_FOLLOWED_PATIENTS} from '../src/caregivers/links';
import {
  START_TIME,
  startTestServer,
  type TestServer,
} from './support/testServer';
import {linkCaregiver, setDisplayName, signIn} from './support/users';

let patient;
let caregiver;
let invite;
let server: TestServer;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());
beforeEach(async () => {
  server.setTime(START_TIME);
  [patient, caregiver] = await Promise.all([signIn(server), signIn(server)]);
  invite = await patient.api.fetchJson('POST', '/invites');
});

const redeemInvite = (user, code = invite.code) =>
  user.api.sendRequest('POST', '/links', {code});

test('an invite expires in 48 hours', () => {
  expect(invite.expiresAt).toBe(
    new Date(START_TIME + 48 * HOUR_MS).toISOString(),
  );
});

test('invite codes have 6 characters and no look-alikes', async () => {
  for (let count = 0; count < 30; count += 1) {
    const {code} = await patient.api.fetchJson('POST', '/invites');
    expect(code).toMatch(/^[^0OQ1IL2Z5S8BUV]{6}$/);
  }
});

test('a link names both sides, by e-mail address where the name is empty', async () => {
  await setDisplayName(patient, 'Ada');
  expect((await redeemInvite(caregiver)).body).toEqual({
    id: expect.any(String),
    patientId: patient.id,
    caregiverId: caregiver.id,
    patientName: 'Ada',
    caregiverName: caregiver.email,
    createdAt: new Date(START_TIME).toISOString(),
  });
});

test('a pull lists a link under the current names', async () => {
  await redeemInvite(caregiver);
  await setDisplayName(caregiver, 'Ben');
  expect((await patient.api.pullPage()).links).toMatchObject([
    {caregiverName: 'Ben'},
  ]);
});

test('an invite code tolerates spaces, hyphens and letter case', async () => {
  const typedCode =
    ` ${invite.code.slice(0, 3)}-${invite.code.slice(3)} `.toLowerCase();
  expect((await redeemInvite(caregiver, typedCode)).status).toBe(200);
});

test('an unknown code answers 404', async () => {
  expect((await redeemInvite(caregiver, 'OOOOOO')).status).toBe(404);
});

test.each([
  [-1, 200],
  [1, 404],
])(
  'a code used %i ms from its expiry answers %i',
  async (offsetMs, expectedStatus) => {
    server.setTime(Date.parse(invite.expiresAt) + offsetMs);
    expect((await redeemInvite(caregiver)).status).toBe(expectedStatus);
  },
);

test('an invite works once, even for concurrent requests', async () => {
  const users = [caregiver, await signIn(server), await signIn(server)];
  const responses = await Promise.all(users.map(user => redeemInvite(user)));
  expect(responses.map(({status}) => status).sort()).toEqual([200, 404, 404]);
});

test("one's own invite answers 400 and stays valid", async () => {
  expect(await redeemInvite(patient)).toMatchObject({
    status: 400,
    body: {error: {code: 'own_invite'}},
  });
  expect((await redeemInvite(caregiver)).status).toBe(200);
});

test('a pair has at most one link', async () => {
  const [firstLink, secondLink] = await Promise.all([
    linkCaregiver(patient, caregiver),
    linkCaregiver(patient, caregiver),
  ]);
  expect(secondLink).toEqual(firstLink);
  expect((await caregiver.api.pullPage()).links).toEqual([firstLink]);
});

test('two accounts can follow each other', async () => {
  await Promise.all([
    linkCaregiver(patient, caregiver),
    linkCaregiver(caregiver, patient),
  ]);
  expect((await patient.api.pullPage()).links).toHaveLength(2);
});

test("after a removal the caregiver's next pull no longer lists the patient", async () => {
  const link = await linkCaregiver(patient, caregiver);
  const {cursor} = await caregiver.api.pullPage();
  await setDisplayName(patient, 'Ada');
  await patient.api.fetchJson('DELETE', `/links/${link.id}`);
  expect(await caregiver.api.pullPage({since: cursor})).toMatchObject({
    links: [],
    changes: [],
  });
});

test('a caregiver at the patient limit gets 409', async () => {
  await server.runSql(
    `WITH patients AS (
       INSERT INTO accounts (id, email, record_version)
       SELECT gen_random_uuid(), number || '@example.com', 0 FROM generate_series(1, $2) number
       RETURNING id
     )
     INSERT INTO caregiver_links (id, patient_id, caregiver_id, created_at)
     SELECT gen_random_uuid(), id, $1, 0 FROM patients`,
    [caregiver.id, MAX_FOLLOWED_PATIENTS],
  );
  expect(await redeemInvite(caregiver)).toMatchObject({
    status: 409,
    body: {error: {code: 'too_many_patients'}},
  });
});
