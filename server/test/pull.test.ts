import {chunk} from 'es-toolkit';

import {getInstant} from '../../core/test/builders';
import {MAX_FOLLOWED_PATIENTS} from '../src/caregivers/links';
import {encodeCursor, OWN_FEED_KEY} from '../src/sync/cursor';
import {PULL_PAGE_SIZE} from '../src/sync/pullChanges';
import {
  buildDeviceChange,
  buildMedicationChange,
  buildOpeningChanges,
  filterByOwner,
  getRecordIds,
} from './support/changes';
import {createFollowedPatient} from './support/patients';
import {
  START_TIME,
  startTestServer,
  type TestServer,
} from './support/testServer';
import {linkCaregiver, signIn} from './support/users';

let patient;
let caregiver;
let link;
let server: TestServer;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());
beforeEach(async () => {
  ({patient, caregiver, link} = await createFollowedPatient(server));
});

const pushOpenings = async (owner, count) => {
  const openings = buildOpeningChanges(owner, count);
  for (const batch of chunk(openings, 1000)) {
    await owner.api.pushChanges(batch);
  }
  return openings;
};

test('a pull with nothing new still has the links and the server time', async () => {
  const {cursor} = await patient.api.pullPage();
  expect(await patient.api.pullPage({since: cursor})).toEqual({
    changes: [],
    cursor,
    more: false,
    links: [link],
    serverTime: START_TIME,
  });
});

test('pages span owners and repeat nothing', async () => {
  const {cursor} = await caregiver.api.pullPage();
  const expectedChanges = [
    ...(await pushOpenings(caregiver, 10)),
    ...(await pushOpenings(patient, PULL_PAGE_SIZE)),
  ];

  const firstPage = await caregiver.api.pullPage({since: cursor});
  const secondPage = await caregiver.api.pullPage({since: firstPage.cursor});

  expect([firstPage.more, secondPage.more]).toEqual([true, false]);
  expect(getRecordIds([...firstPage.changes, ...secondPage.changes])).toEqual(
    getRecordIds(expectedChanges),
  );
});

test("a page that one owner fills exactly reports the next owner's changes", async () => {
  const {cursor} = await caregiver.api.pullPage();
  await pushOpenings(caregiver, PULL_PAGE_SIZE);
  await pushOpenings(patient, 1);
  expect((await caregiver.api.pullPage({since: cursor})).more).toBe(true);
});

test('pulls during concurrent pushes skip nothing', async () => {
  let {cursor} = await caregiver.api.pullPage();
  const pulledIds = [];
  const pullNewIds = async () => {
    const page = await caregiver.api.pullAllPages({since: cursor});
    cursor = page.cursor;
    pulledIds.push(...getRecordIds(page.changes));
  };
  const pushedIds = [];
  const runWriter = async owner => {
    for (const count of [40, 1, 20, 1, 5]) {
      pushedIds.push(...getRecordIds(await pushOpenings(owner, count)));
    }
  };

  let isPushing = true;
  const writers = Promise.all(
    [patient, patient, patient, caregiver, caregiver].map(runWriter),
  ).finally(() => {
    isPushing = false;
  });
  while (isPushing) {
    await pullNewIds();
  }
  await writers;
  await pullNewIds();

  expect(pulledIds.sort()).toEqual(pushedIds.sort());
});

test("a new link brings the patient's whole history", async () => {
  const newCaregiver = await signIn(server);
  await pushOpenings(newCaregiver, 20);
  const {cursor} = await newCaregiver.api.pullPage();
  await linkCaregiver(patient, newCaregiver);
  expect((await newCaregiver.api.pullPage({since: cursor})).changes).toEqual(
    (await patient.api.pullPage()).changes,
  );
});

test('a patient who is removed and linked again arrives whole', async () => {
  const {cursor, changes} = await caregiver.api.pullPage();
  await patient.api.fetchJson('DELETE', `/links/${link.id}`);
  await linkCaregiver(patient, caregiver);
  expect((await caregiver.api.pullPage({since: cursor})).changes).toEqual(
    filterByOwner(changes, patient),
  );
});

test('patientId narrows a pull to one patient', async () => {
  const {changes} = await caregiver.api.pullPage({patientId: patient.id});
  expect(changes).toEqual((await patient.api.pullPage()).changes);
});

test("the cursor of a narrowed pull skips nothing of the others'", async () => {
  const otherPatient = await signIn(server);
  await linkCaregiver(otherPatient, caregiver);
  const {cursor} = await caregiver.api.pullPage();
  for (const owner of [caregiver, otherPatient, patient]) {
    await owner.api.pushChanges([buildMedicationChange(owner)]);
  }

  const narrowedPage = await caregiver.api.pullPage({
    since: cursor,
    patientId: patient.id,
  });

  expect(
    (await caregiver.api.pullPage({since: narrowedPage.cursor})).changes,
  ).toEqual([
    buildMedicationChange(caregiver),
    buildMedicationChange(otherPatient),
  ]);
});

test('only the owner gets a bleId', async () => {
  const bleId = 'AA:BB:CC:DD:EE:FF';
  await patient.api.pushChanges([
    buildDeviceChange(patient, {bleId, updatedAt: getInstant('06:00')}),
  ]);
  const pullBleId = async user =>
    (await user.api.pullPage()).changes.find(({type}) => type === 'device')
      .record.bleId;
  expect(await pullBleId(patient)).toBe(bleId);
  expect(await pullBleId(caregiver)).toBeNull();
});

test('a cursor ahead of the database restarts the feed', async () => {
  const since = encodeCursor(new Map([[OWN_FEED_KEY, 1000]]));
  expect((await patient.api.pullPage({since})).changes).toEqual(
    (await patient.api.pullPage()).changes,
  );
});

test('a gap in versions, as left by the restore procedure, ends the paging', async () => {
  await server.runSql(
    'UPDATE accounts SET record_version = record_version + 1000000 WHERE id = $1',
    [patient.id],
  );
  expect((await patient.api.pullPage()).more).toBe(false);
});

test('the cursor of a caregiver at the patient limit fits an 8 KB request line', () => {
  const cursor = new Map(
    Array.from({length: MAX_FOLLOWED_PATIENTS}, (_, index) => [
      2_000_000_000 + index,
      50_000_000,
    ]),
  );
  expect(encodeURIComponent(encodeCursor(cursor)).length).toBeLessThan(7000);
});
