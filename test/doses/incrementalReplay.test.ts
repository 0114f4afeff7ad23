import {computeSlotDiff, DAY_MS, MINUTE_MS} from '@lidwell/core';
import {range} from 'es-toolkit';

import {
  buildDoseAction,
  buildLidEvent,
  buildSchedule,
  buildTimingChange,
  getInstant,
  OWNER_ID,
} from '../../core/test/builders';
import {getSlotId, MONDAY, TUESDAY} from '../../core/test/replayHelpers';
import {findSlot} from '../../src/features/storage/slotRepository';
import {createTestStore} from '../support/createTestStore';

let store, clock;

const saveRecords = (type, ...records) =>
  store.write(transaction =>
    transaction.saveChanges(records.map(record => ({type, record}))),
  );
const readSlot = (time, date) =>
  store.read(sql => findSlot(sql, OWNER_ID, getSlotId(time, date)));

beforeEach(async () => {
  ({store, clock} = await createTestStore());
});

test('slots are stored through 14 days after today', async () => {
  await saveRecords('schedule', buildSchedule());
  expect(await readSlot('20:00', '2027-01-25')).toBeTruthy();
  expect(await readSlot('08:00', '2027-01-26')).toBeFalsy();
});

test("an unmatch rematches the openings before the slot's UTC midnight", async () => {
  const getTokyoInstant = time => Date.parse(`${TUESDAY}T${time}+09:00`);
  const refillOpening = buildLidEvent(getTokyoInstant('07:10'));
  const doseOpening = buildLidEvent(getTokyoInstant('08:00'));
  await saveRecords(
    'timingChange',
    buildTimingChange({
      effectiveFrom: getInstant('04:00'),
      timezone: 'Asia/Tokyo',
    }),
  );
  await saveRecords('schedule', buildSchedule());
  await saveRecords('lidEvent', refillOpening, doseOpening);

  await saveRecords(
    'doseAction',
    buildDoseAction({
      kind: 'unmatch',
      at: getTokyoInstant('09:30'),
      slotId: getSlotId('08:00', TUESDAY),
      lidEventId: refillOpening.id,
    }),
  );

  expect(await readSlot('08:00', TUESDAY)).toMatchObject({
    lidEventId: doseOpening.id,
  });
});

test('rule 11 applies after a match at the end of the latest possible window', async () => {
  const windowClosesAt = Date.parse(`${TUESDAY}T11:59-12:00`);
  await saveRecords(
    'timingChange',
    buildTimingChange({
      effectiveFrom: getInstant('04:00'),
      timezone: 'Etc/GMT+12',
      earlyWindowMin: 60,
      onTimeWindowMin: 60,
      lateWindowMin: 720,
    }),
  );
  await saveRecords('schedule', buildSchedule({times: ['12:00', '23:59']}));
  await saveRecords('lidEvent', buildLidEvent(windowClosesAt));

  await saveRecords('lidEvent', buildLidEvent(windowClosesAt + 2 * MINUTE_MS));

  expect(await readSlot('12:00', TUESDAY)).toMatchObject({lidEventId: null});
});

test('a late-arriving zone change moves an old slot that a later mark recreated', async () => {
  clock.jumpTo(getInstant('12:00', 21));
  await saveRecords('schedule', buildSchedule({times: ['08:00']}));
  await saveRecords(
    'doseAction',
    buildDoseAction({at: getInstant('12:00', 20), slotId: getSlotId('20:00')}),
  );

  await saveRecords(
    'timingChange',
    buildTimingChange({
      effectiveFrom: getInstant('12:00', 19),
      timezone: 'America/Chicago',
    }),
  );

  expect(await readSlot('20:00', MONDAY)).toMatchObject({
    scheduledAt: getInstant('21:00'),
  });
});

test('an unmatch excludes a new opening of a run that started five days earlier', async () => {
  const lastOpenedAt = getInstant('08:00', 16);
  const openings = range(getInstant('08:00'), lastOpenedAt, 4 * MINUTE_MS).map(
    openedAt => buildLidEvent(openedAt),
  );
  await saveRecords('schedule', buildSchedule());
  await saveRecords('lidEvent', ...openings);
  await saveRecords(
    'doseAction',
    buildDoseAction({kind: 'unmatch', lidEventId: openings[0].id}),
  );

  await saveRecords('lidEvent', buildLidEvent(lastOpenedAt));

  expect(await readSlot('08:00', '2027-01-16')).toMatchObject({
    lidEventId: null,
  });
});

test('a late-arriving earliest zone moves every slot before it', async () => {
  await saveRecords(
    'schedule',
    buildSchedule({
      effectiveFrom: Date.parse('2026-12-20T00:00Z'),
      startDate: '2026-12-20',
    }),
  );

  await saveRecords(
    'timingChange',
    buildTimingChange({
      effectiveFrom: Date.parse('2026-12-31T00:00Z'),
      timezone: 'Europe/London',
    }),
  );

  expect(await readSlot('08:00', '2026-12-21')).toMatchObject({
    scheduledAt: Date.parse('2026-12-21T08:00Z'),
  });
});

test.each([
  [11, 0],
  [400, 1],
])(
  'a replay of %i days yields to the event loop %i times',
  async (dayCount, yieldCount) => {
    const source = {
      loadTimingChanges: async () => [buildTimingChange()],
      loadSchedules: async () => [buildSchedule()],
      loadLidEvents: async () => [],
      loadDoseActions: async () => [],
      loadSlots: async () => [],
      loadHorizonDate: async () => null,
      yieldToEventLoop: jest.fn(),
    };

    await computeSlotDiff(source, 0, getInstant('12:00') + dayCount * DAY_MS);

    expect(source.yieldToEventLoop).toHaveBeenCalledTimes(yieldCount);
  },
);
