import {
  DEFAULT_REMINDER_SETTINGS,
  DEFAULT_WINDOWS,
  encodeChange,
} from '@lidwell/core';
import {omit} from 'es-toolkit';

import {getInstant, MEDICATION_ID} from '../../core/test/builders';
import {
  buildActionChange,
  buildDeviceChange,
  buildMedicationChange,
  buildOpeningChange,
  buildOpeningChanges,
  buildScheduleChange,
  buildTimezoneChange,
} from './support/changes';
import {startTestServer, type TestServer} from './support/testServer';
import {signIn} from './support/users';

let user;
let initialCursor;
let server: TestServer;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());
beforeEach(async () => {
  user = await signIn(server);
  initialCursor = (await user.api.pullPage()).cursor;
});

const pullNewChanges = async (since = initialCursor) =>
  (await user.api.pullAllPages({since})).changes;

const sendPush = changes =>
  user.api.sendRequest('POST', '/sync/push', {changes});

const buildRename = (name, time) =>
  buildMedicationChange(user, {name, updatedAt: getInstant(time)});

test('every record type is pulled as it was pushed', async () => {
  const updatedAt = getInstant('05:00');
  const changes = [
    {
      type: 'profile',
      record: {...user.profile, displayName: 'Zoë 李 👵', updatedAt},
    },
    {
      type: 'settings',
      record: {
        id: user.id,
        ownerId: user.id,
        updatedAt,
        ...DEFAULT_WINDOWS,
        ...DEFAULT_REMINDER_SETTINGS,
      },
    },
    buildDeviceChange(user),
    buildMedicationChange(user, {name: `"x'); --\\u0000`, doseAmount: 0.25}),
    buildTimezoneChange(user),
    buildScheduleChange(user),
    buildOpeningChange(user, getInstant('08:05'), {seq: 0xffffffff}),
    buildActionChange(user),
  ];
  expect(await user.api.pushChanges(changes)).toEqual({rejected: []});
  expect(await pullNewChanges()).toEqual(changes);
});

test('an optional field can be absent', async () => {
  const {type, record} = encodeChange(buildMedicationChange(user));
  await sendPush([{type, record: omit(record, ['strength', 'deletedAt'])}]);
  expect(await pullNewChanges()).toEqual([
    buildMedicationChange(user, {strength: null}),
  ]);
});

test('a repeated push stores each record once', async () => {
  const changes = [
    buildMedicationChange(user),
    ...buildOpeningChanges(user, 2),
  ];
  await user.api.pushChanges(changes);
  expect(await user.api.pushChanges(changes)).toEqual({rejected: []});
  expect(await pullNewChanges()).toEqual(changes);
});

test('a bad record is rejected by field, and the rest are stored', async () => {
  const {type, record} = encodeChange(buildMedicationChange(user));
  const device = buildDeviceChange(user);
  const {body} = await sendPush([
    {type, record: {...record, doseAmount: 0}},
    encodeChange(device),
  ]);
  expect(body.rejected).toEqual([
    {
      type,
      id: MEDICATION_ID,
      message: expect.stringContaining('record.doseAmount'),
    },
  ]);
  expect(await pullNewChanges()).toEqual([device]);
});

test('a record can arrive before the records that it refers to', async () => {
  const changes = [
    buildActionChange(user),
    buildOpeningChange(user, getInstant('08:05')),
    buildScheduleChange(user),
    buildDeviceChange(user),
    buildMedicationChange(user),
  ];
  for (const change of changes) {
    await user.api.pushChanges([change]);
  }
  expect(await pullNewChanges()).toEqual(changes);
});

test("a push cannot change a profile's email", async () => {
  const record = {
    ...user.profile,
    displayName: 'Ada',
    email: 'other@example.com',
    updatedAt: getInstant('05:00'),
  };
  await user.api.pushChanges([{type: 'profile', record}]);
  expect(await pullNewChanges()).toMatchObject([
    {record: {displayName: 'Ada', email: user.email}},
  ]);
});

describe('conflicts', () => {
  test.each([
    ['a later write wins', '09:01', 'Second'],
    ['an earlier write loses', '08:59', 'First'],
    ['a tie keeps the stored version', '09:00', 'First'],
  ])(
    '%s, and the next pull returns the result',
    async (_title, time, expectedName) => {
      await user.api.pushChanges([buildRename('First', '09:00')]);
      const {cursor} = await user.api.pullPage();
      await user.api.pushChanges([buildRename('Second', time)]);
      expect(await pullNewChanges(cursor)).toMatchObject([
        {record: {name: expectedName}},
      ]);
    },
  );

  test('two versions in one push are merged', async () => {
    const latest = buildRename('Latest', '10:00');
    await user.api.pushChanges([latest, buildRename('Older', '09:00')]);
    expect(await pullNewChanges()).toEqual([latest]);
  });

  test('the latest of concurrent writes wins', async () => {
    const versions = [9, 8, 7, 6, 5].map(hour =>
      buildRename(`Version ${hour}`, `0${hour}:00`),
    );
    await Promise.all(versions.map(version => user.api.pushChanges([version])));
    expect(await pullNewChanges()).toEqual([versions[0]]);
  });

  test('the first write of a fact stays', async () => {
    const first = buildScheduleChange(user);
    await user.api.pushChanges([first]);
    await user.api.pushChanges([
      buildScheduleChange(user, {
        id: first.record.id,
        times: ['09:00'],
        updatedAt: getInstant('10:00'),
      }),
    ]);
    expect(await pullNewChanges()).toEqual([first]);
  });

  test('a dated opening replaces an undated copy, and not the reverse', async () => {
    const dated = buildOpeningChange(user, getInstant('08:05'));
    const undated = buildOpeningChange(user, 0, {
      id: dated.record.id,
      timeUnknown: true,
    });
    for (const change of [undated, dated, undated]) {
      await user.api.pushChanges([change]);
    }
    expect(await pullNewChanges()).toEqual([dated]);
  });

  test("a box sync does not undo another phone's rename or unpair", async () => {
    const edits = {
      nickname: 'Old box',
      status: 'unpaired',
      updatedAt: getInstant('09:00'),
    } as const;
    const readings = {
      lastSeenAt: getInstant('10:00'),
      batteryPct: 41,
      lastSeq: 7,
    };
    await user.api.pushChanges([buildDeviceChange(user, edits)]);
    await user.api.pushChanges([buildDeviceChange(user, readings)]);
    expect(await pullNewChanges()).toEqual([
      buildDeviceChange(user, {...edits, ...readings}),
    ]);
  });
});

describe('limits', () => {
  test('1,000 changes are accepted', async () => {
    await user.api.pushChanges(buildOpeningChanges(user, 1000));
    expect(await pullNewChanges()).toHaveLength(1000);
  });

  test('1,001 changes answer 413 and store nothing', async () => {
    const {status} = await sendPush(
      buildOpeningChanges(user, 1001).map(encodeChange),
    );
    expect(status).toBe(413);
    expect(await pullNewChanges()).toEqual([]);
  });

  test('a body over 2 MB answers 413', async () => {
    expect(await sendPush(['x'.repeat(2 * 1024 * 1024)])).toMatchObject({
      status: 413,
      body: {error: {code: 'payload_too_large'}},
    });
  });
});
