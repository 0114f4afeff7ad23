import {randomUUID} from 'node:crypto';

import {getInstant} from '../../core/test/builders';
import {
  buildActionChange,
  buildOpeningChange,
  buildScheduleChange,
  buildTimezoneChange,
} from './support/changes';
import {createFollowedPatient} from './support/patients';
import {
  START_TIME,
  startTestServer,
  type TestServer,
} from './support/testServer';
import {linkCaregiver, signIn} from './support/users';

const ALERT_TIME = getInstant('11:01');
const NOON = getInstant('12:00');

let patient;
let caregiver;
let link;
let server: TestServer;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());
beforeEach(async () => {
  server.setTime(START_TIME);
  ({patient, caregiver, link} = await createFollowedPatient(server));
});
afterEach(() => patient.api.fetchJson('DELETE', '/account'));

const pushAndSweep = async (changes, instant = NOON) => {
  server.setTime(instant);
  await patient.api.pushChanges(changes);
  await server.sweep();
};

const listBodiesAfterAlert = () =>
  server
    .listAlerts(caregiver)
    .slice(1)
    .map(({body}) => body);

test('an opening at 08:05 that syncs at 12:00 gives an alert at 11:01 and one correction', async () => {
  await server.sweepAt(ALERT_TIME);
  const opening = buildOpeningChange(patient, getInstant('08:05'), {
    receivedAt: NOON,
  });
  await pushAndSweep([opening]);
  await pushAndSweep([opening]);
  expect(server.listAlerts(caregiver)).toEqual([
    {
      title: 'Ada may have missed the 08:00 dose on Monday 11 January',
      body: 'No opening received for the 08:00 dose. The pillbox last synced at 07:12.',
    },
    {
      title: 'Update on Ada: the 08:00 dose on Monday 11 January',
      body: 'The pillbox was opened at 08:05 for the 08:00 dose.',
    },
  ]);
});

test("a correction waits until all of the dose's slots are resolved", async () => {
  const medicationId = randomUUID();
  await patient.api.pushChanges([buildScheduleChange(patient, {medicationId})]);
  await server.sweepAt(ALERT_TIME);

  await pushAndSweep([buildActionChange(patient, {at: NOON})]);
  expect(listBodiesAfterAlert()).toEqual([]);

  await pushAndSweep([
    buildActionChange(patient, {
      at: NOON,
      slotId: `${medicationId}/2027-01-11/08:00`,
    }),
  ]);
  expect(listBodiesAfterAlert()).toEqual(['Ada skipped the 08:00 dose.']);
});

test('a correction reports each outcome of a dose of several medications', async () => {
  const medicationId = randomUUID();
  await patient.api.pushChanges([buildScheduleChange(patient, {medicationId})]);
  await server.sweepAt(ALERT_TIME);
  await pushAndSweep([
    buildActionChange(patient, {at: NOON, kind: 'taken', note: 'At work'}),
    buildActionChange(patient, {
      at: NOON,
      slotId: `${medicationId}/2027-01-11/08:00`,
    }),
  ]);
  const [body] = listBodiesAfterAlert();
  expect(body).toContain('Ada marked part of the 08:00 dose as taken.');
  expect(body).toContain('Ada skipped part of the 08:00 dose.');
});

describe('after an alert', () => {
  beforeEach(() => server.sweepAt(ALERT_TIME));

  test.each([
    ['taken', 'Ada marked the 08:00 dose as taken.'],
    ['skipped', 'Ada skipped the 08:00 dose.'],
  ] as const)(
    'a "%s" mark is reported without its note',
    async (kind, expectedBody) => {
      await pushAndSweep([
        buildActionChange(patient, {kind, at: NOON, note: 'Metformin ran out'}),
      ]);
      expect(listBodiesAfterAlert()).toEqual([expectedBody]);
    },
  );

  test('an opening outside the window corrects nothing', async () => {
    await pushAndSweep([buildOpeningChange(patient, getInstant('11:30'))]);
    expect(listBodiesAfterAlert()).toEqual([]);
  });

  test('an opening that syncs weeks later is still reported', async () => {
    await pushAndSweep(
      [buildOpeningChange(patient, getInstant('08:05'))],
      getInstant('12:00', 30),
    );
    expect(listBodiesAfterAlert()).toContain(
      'The pillbox was opened at 08:05 for the 08:00 dose.',
    );
  });

  test('an earlier archive that syncs late withdraws the alert', async () => {
    await pushAndSweep([
      buildScheduleChange(patient, {
        active: false,
        effectiveFrom: getInstant('06:00'),
      }),
    ]);
    expect(listBodiesAfterAlert()).toEqual([
      'The schedule had changed, so the 08:00 dose was not due.',
    ]);
  });

  test('a slot that a zone change moved is corrected by its opening', async () => {
    await pushAndSweep([
      buildTimezoneChange(patient, {
        timezone: 'America/Los_Angeles',
        effectiveFrom: getInstant('06:00'),
      }),
      buildOpeningChange(patient, getInstant('11:05')),
    ]);
    expect(listBodiesAfterAlert()).toEqual([
      'The pillbox was opened at 08:05 for the 08:00 dose.',
    ]);
  });

  test('marking, undoing and marking again sends nothing after the first correction', async () => {
    for (const [kind, time] of [
      ['skipped', '12:00'],
      ['unmark', '12:10'],
      ['skipped', '12:20'],
    ] as const) {
      await server.sweepAt(getInstant(time));
      await pushAndSweep(
        [buildActionChange(patient, {kind, at: getInstant(time)})],
        getInstant(time),
      );
    }
    expect(listBodiesAfterAlert()).toHaveLength(1);
  });

  test('a caregiver who was linked later gets no correction', async () => {
    const lateCaregiver = await signIn(server);
    await linkCaregiver(patient, lateCaregiver);
    await pushAndSweep([buildActionChange(patient, {at: NOON})]);
    expect(server.listAlerts(lateCaregiver)).toEqual([]);
  });

  test('a caregiver who was removed gets no correction', async () => {
    await patient.api.fetchJson('DELETE', `/links/${link.id}`);
    await pushAndSweep([buildActionChange(patient, {at: NOON})]);
    expect(listBodiesAfterAlert()).toEqual([]);
  });
});
