import {randomUUID} from 'node:crypto';

import {getSlotStatus, replayFacts} from '@lidwell/core';
import {sortBy} from 'es-toolkit';

import {getInstant} from '../../core/test/builders';
import {
  buildActionChange,
  buildOpeningChange,
  buildScheduleChange,
  buildTimezoneChange,
} from './support/changes';
import {
  startTestServer,
  START_TIME,
  type TestServer,
} from './support/testServer';
import {signIn} from './support/users';

let patient;
let server: TestServer;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());
beforeEach(async () => {
  server.setTime(START_TIME);
  patient = await signIn(server);
  await patient.api.pushChanges([buildScheduleChange(patient)]);
});

const listSlotsAt = async instant => {
  await server.sweepAt(instant);
  return server.runSql(
    'SELECT * FROM dose_slots WHERE owner_id = $1 ORDER BY scheduled_at',
    [patient.id],
  );
};

test('the stored status goes from upcoming to due to missed', async () => {
  const statuses = [];
  for (const time of ['06:59:59', '07:00', '11:00:19', '11:00:20']) {
    const [slot] = await listSlotsAt(getInstant(time));
    statuses.push(slot.status);
  }
  expect(statuses).toEqual(['upcoming', 'due', 'due', 'missed']);
});

test.each([
  ['08:10', 'taken'],
  ['10:30', 'late'],
])(
  'an opening at %s that syncs late turns a missed slot %s',
  async (time, expectedStatus) => {
    const receivedAt = getInstant('12:00');
    await server.sweepAt(receivedAt);
    const opening = buildOpeningChange(patient, getInstant(time), {receivedAt});
    await patient.api.pushChanges([opening]);
    const [slot] = await listSlotsAt(receivedAt);
    expect(slot).toMatchObject({
      status: expectedStatus,
      lid_event_id: opening.record.id,
      manual: false,
      resolved_at: receivedAt,
    });
  },
);

test('a manual mark is stored with its note', async () => {
  const at = getInstant('08:00');
  await patient.api.pushChanges([
    buildActionChange(patient, {kind: 'taken', note: 'At work', at}),
  ]);
  const [slot] = await listSlotsAt(at);
  expect(slot).toMatchObject({
    status: 'taken',
    manual: true,
    note: 'At work',
    resolved_at: at,
  });
});

test("the 14-day horizon advances at the patient's midnight", async () => {
  expect((await listSlotsAt(getInstant('23:59'))).at(-1).date).toBe(
    '2027-01-25',
  );
  expect((await listSlotsAt(getInstant('00:00', 12))).at(-1).date).toBe(
    '2027-01-26',
  );
});

test('facts that arrive newest first give the slots of a full replay', async () => {
  const now = getInstant('12:00', 20);
  const changes = [
    buildOpeningChange(patient, getInstant('04:30', 19)),
    buildScheduleChange(patient, {
      times: ['09:00', '10:00'],
      effectiveFrom: getInstant('20:00', 17),
    }),
    buildTimezoneChange(patient, {
      timezone: 'Europe/London',
      effectiveFrom: getInstant('20:00', 15),
    }),
    buildOpeningChange(patient, getInstant('10:00', 13)),
    buildScheduleChange(patient, {
      medicationId: randomUUID(),
      effectiveFrom: getInstant('05:00', 12),
    }),
    buildActionChange(patient),
  ];
  for (const change of changes) {
    await server.sweepAt(getInstant('11:00', 20));
    await patient.api.pushChanges([change]);
  }

  const storedSlots = sortBy(await listSlotsAt(now), ['id']);

  const page = await patient.api.pullPage();
  const listFacts = factType =>
    page.changes
      .filter(({type}) => type === factType)
      .map(({record}) => record);
  const expectedSlots = replayFacts(
    {
      timingChanges: listFacts('timingChange'),
      schedules: listFacts('schedule'),
      lidEvents: listFacts('lidEvent'),
      doseActions: listFacts('doseAction'),
    },
    '2027-02-03',
  ).map(slot => ({
    id: slot.id,
    scheduled_at: slot.scheduledAt,
    lid_event_id: slot.lidEventId,
    status: getSlotStatus(slot, now),
  }));
  expect(storedSlots).toMatchObject(sortBy(expectedSlots, ['id']));
});
