import {uniq} from 'es-toolkit';

import {DEVICE_ID, getInstant, MEDICATION_ID} from '../../core/test/builders';
import {ApiClient} from './support/ApiClient';
import {
  buildActionChange,
  buildDeviceChange,
  buildMedicationChange,
  buildOpeningChange,
  buildScheduleChange,
} from './support/changes';
import {createFollowedPatient} from './support/patients';
import {startTestServer, type TestServer} from './support/testServer';
import {linkCaregiver, signIn} from './support/users';

const OTHER_ROLES = ['caregiver', 'removedCaregiver', 'stranger'];
const ALL_ROLES = ['owner', ...OTHER_ROLES];

let users;
let link;
let server: TestServer;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());
beforeEach(async () => {
  const [followed, removedCaregiver, stranger] = await Promise.all([
    createFollowedPatient(server),
    signIn(server),
    signIn(server),
  ]);
  const {patient: owner, caregiver} = followed;
  const removedLink = await linkCaregiver(owner, removedCaregiver);
  await owner.api.fetchJson('DELETE', `/links/${removedLink.id}`);
  users = {owner, caregiver, removedCaregiver, stranger};
  link = followed.link;
});

const getRole = accountId =>
  ALL_ROLES.find(role => users[role].id === accountId);

const loadOwnerState = async () => {
  await server.sweep();
  return {
    changes: (await users.owner.api.pullPage()).changes,
    slots: await server.runSql(
      'SELECT * FROM dose_slots WHERE owner_id = $1 ORDER BY id',
      [users.owner.id],
    ),
  };
};

test.each([
  ['POST', '/auth/sign-out'],
  ['DELETE', '/account'],
  ['POST', '/sync/push'],
  ['GET', '/sync/pull'],
  ['GET', '/sync/pull?patientId=:ownerId'],
  ['POST', '/invites'],
  ['POST', '/links'],
  ['DELETE', '/links/:linkId'],
])('%s %s answers 401 without a valid token', async (method, pattern) => {
  const path = pattern
    .replace(':ownerId', users.owner.id)
    .replace(':linkId', link.id);
  for (const token of [undefined, 'unknown-token']) {
    expect(
      await new ApiClient(server.url, token).sendRequest(method, path),
    ).toMatchObject({status: 401, body: {error: {code: 'unauthorized'}}});
  }
});

describe('GET /sync/pull', () => {
  test.each([
    ['owner', ['owner'], 1],
    ['caregiver', ['caregiver', 'owner'], 1],
    ['removedCaregiver', ['removedCaregiver'], 0],
    ['stranger', ['stranger'], 0],
  ])(
    '%s gets the records of %j and %i links',
    async (role, expectedRoles, expectedLinkCount) => {
      const {changes, links} = await users[role].api.pullPage();
      expect(uniq(changes.map(({record}) => getRole(record.ownerId)))).toEqual(
        expectedRoles,
      );
      expect(links).toHaveLength(expectedLinkCount);
    },
  );

  test.each([
    ['owner', 200],
    ['caregiver', 200],
    ['removedCaregiver', 403],
    ['stranger', 403],
  ])("%s with the owner's patientId gets %i", async (role, expectedStatus) => {
    const {status} = await users[role].api.sendRequest(
      'GET',
      `/sync/pull?patientId=${users.owner.id}`,
    );
    expect(status).toBe(expectedStatus);
  });

  test("a patient cannot read the caregiver's records", async () => {
    const {status} = await users.owner.api.sendRequest(
      'GET',
      `/sync/pull?patientId=${users.caregiver.id}`,
    );
    expect(status).toBe(403);
  });

  test("following a caregiver gives no access to that caregiver's patients", async () => {
    await linkCaregiver(users.caregiver, users.stranger);
    expect(JSON.stringify(await users.stranger.api.pullPage())).not.toContain(
      users.owner.id,
    );
  });

  test("a caregiver's cursor gives a stranger no access", async () => {
    const {cursor} = await users.caregiver.api.pullPage();
    await users.owner.api.pushChanges([buildActionChange(users.owner)]);
    expect(
      (await users.stranger.api.pullPage({since: cursor})).changes,
    ).toEqual([]);
  });
});

describe.each(OTHER_ROLES)('POST /sync/push as %s', role => {
  const updatedAt = getInstant('06:00');

  /** Each change has the id of, or refers to, the owner's medication or device. */
  const buildConflictingChanges = claimedOwner => [
    buildMedicationChange(claimedOwner, {
      id: MEDICATION_ID,
      name: 'Changed',
      updatedAt,
    }),
    buildDeviceChange(claimedOwner, {
      id: DEVICE_ID,
      status: 'unpaired',
      updatedAt,
    }),
    buildScheduleChange(claimedOwner, {
      medicationId: MEDICATION_ID,
      times: ['09:00'],
      effectiveFrom: updatedAt,
    }),
    buildOpeningChange(claimedOwner, getInstant('08:05'), {
      deviceId: DEVICE_ID,
    }),
    buildActionChange(claimedOwner, {
      slotId: `${MEDICATION_ID}/2027-01-12/08:00`,
    }),
  ];

  test("records with the owner's ownerId are rejected", async () => {
    const stateBefore = await loadOwnerState();
    const changes = buildConflictingChanges(users.owner);
    const {rejected} = await users[role].api.pushChanges(changes);
    expect(rejected).toEqual(
      changes.map(({type, record}) => ({
        type,
        id: record.id,
        message: expect.stringContaining('ownerId'),
      })),
    );
    expect(await loadOwnerState()).toEqual(stateBefore);
  });

  test("own records that point at the owner's medication or device do not affect the owner", async () => {
    const stateBefore = await loadOwnerState();
    await users[role].api.pushChanges(buildConflictingChanges(users[role]));
    expect(await loadOwnerState()).toEqual(stateBefore);
  });
});

test.each([
  ['owner', 204, 0],
  ['caregiver', 204, 0],
  ['removedCaregiver', 404, 1],
  ['stranger', 404, 1],
])(
  'DELETE /links/:id as %s answers %i and leaves %i links',
  async (role, expectedStatus, expectedLinkCount) => {
    expect(
      (await users[role].api.sendRequest('DELETE', `/links/${link.id}`)).status,
    ).toBe(expectedStatus);
    expect((await users.owner.api.pullPage()).links).toHaveLength(
      expectedLinkCount,
    );
  },
);

test.each(ALL_ROLES)(
  'POST /invites as %s invites to that account, whatever the body names',
  async role => {
    const {code} = await users[role].api.fetchJson('POST', '/invites', {
      patientId: users.owner.id,
    });
    const invitee = await signIn(server);
    const {patientId} = await invitee.api.fetchJson('POST', '/links', {code});
    expect(getRole(patientId)).toBe(role);
  },
);

test.each(ALL_ROLES)(
  "POST /links as %s cannot reuse the removed caregiver's invite",
  async role => {
    const [{code}] = await server.runSql(
      'SELECT code FROM invites WHERE used_by = $1',
      [users.removedCaregiver.id],
    );
    expect(
      (await users[role].api.sendRequest('POST', '/links', {code})).status,
    ).toBe(404);
  },
);

describe.each([
  ['POST', '/auth/sign-out'],
  ['DELETE', '/account'],
])('%s %s', (method, path) => {
  test.each(ALL_ROLES)(
    'as %s ends the access of that account only',
    async callerRole => {
      await users[callerRole].api.fetchJson(method, path);
      for (const role of ALL_ROLES) {
        const {status} = await users[role].api.sendRequest('GET', '/sync/pull');
        expect(status).toBe(role === callerRole ? 401 : 200);
      }
    },
  );
});
