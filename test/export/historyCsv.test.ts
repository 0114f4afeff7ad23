import {DAY_MS, getSlotStatus} from '@lidwell/core';
import {parse} from 'csv-parse/sync';
import {range} from 'es-toolkit';

import {
  buildDoseAction,
  buildLidEvent,
  buildMedication,
  buildSchedule,
  buildTimingChange,
  getInstant,
  OWNER_ID,
} from '../../core/test/builders';
import {getSlotId, MONDAY} from '../../core/test/replayHelpers';
import {createHistoryCsv} from '../../src/features/export/historyCsv';
import {listSlots} from '../../src/features/storage/slotRepository';
import {createTestStore} from '../support/createTestStore';

const NOW = getInstant('12:30');

const exportRecords = async (recordsByType, pillboxSync = null) => {
  const {store, clock} = await createTestStore();
  clock.jumpTo(NOW);
  const changes = Object.entries({
    medication: [buildMedication()],
    schedule: [buildSchedule()],
    ...recordsByType,
  }).flatMap(([type, records]) => records.map(record => ({type, record})));
  await store.write(transaction => transaction.saveChanges(changes));
  const {content} = await createHistoryCsv(store, pillboxSync, () => {});
  return {store, content, rows: parse(content, {bom: true, columns: true})};
};

test('625 slots export as 625 rows with their statuses', async () => {
  const times = ['08:00', '12:00', '16:00', '20:00', '23:00'];
  const {store, rows} = await exportRecords({
    schedule: [
      buildSchedule({
        times,
        startDate: '2026-01-01',
        effectiveFrom: getInstant('05:00') - 124 * DAY_MS,
      }),
    ],
    lidEvent: range(100).map(day =>
      buildLidEvent(getInstant(day % 2 ? '07:30' : '09:30') - day * DAY_MS),
    ),
    doseAction: [buildDoseAction({slotId: getSlotId('20:00')})],
  });
  const slots = await store.read(sql =>
    listSlots(sql, OWNER_ID, {fromDate: '2026-01-01', toDate: MONDAY}),
  );

  expect(rows).toHaveLength(625);
  expect(
    rows.map(row => `${row.Date} ${row.Time} ${row.Status.toLowerCase()}`),
  ).toEqual(
    slots.map(slot => `${slot.date} ${slot.time} ${getSlotStatus(slot, NOW)}`),
  );
});

test('a last note with a comma, quotes, an accent and a line break survives a parser', async () => {
  const note = 'At the café, "Chez Zoé"\nafter lunch';
  const {rows} = await exportRecords({
    doseAction: [buildDoseAction({slotId: getSlotId('20:00'), note})],
  });
  expect(rows.at(-1).Note).toBe(note);
});

test.each(['=1+1', '+1', '-1', '@SUM(A1)', '=1+1\nsecond line'])(
  'the name %j stays text',
  async name => {
    expect(
      (await exportRecords({medication: [buildMedication({name})]})).rows[0]
        .Medication,
    ).toBe(`'${name}`);
  },
);

test('the file starts with a byte order mark', async () => {
  expect((await exportRecords({})).content).toMatch(/^\uFEFFDate,Time,/);
});

test('a row has the amount and zone that applied at its time', async () => {
  const effectiveFrom = getInstant('12:00');
  const {rows} = await exportRecords({
    schedule: [
      buildSchedule(),
      buildSchedule({effectiveFrom, doseAmount: 1.5}),
    ],
    timingChange: [
      buildTimingChange({effectiveFrom, timezone: 'America/Chicago'}),
    ],
    lidEvent: [buildLidEvent(getInstant('06:15'), {compartment: 3})],
  });
  expect(rows).toMatchObject([
    {
      Time: '06:15',
      'Time zone': 'America/New_York',
      Status: 'Unscheduled opening',
      Compartment: '3',
    },
    {Time: '08:00', 'Time zone': 'America/New_York', Amount: '1'},
    {Time: '20:00', 'Time zone': 'America/Chicago', Amount: '1.5'},
  ]);
});

test('an opening of unknown time has no time', async () => {
  const {rows} = await exportRecords({
    schedule: [],
    lidEvent: [buildLidEvent(getInstant('08:00'), {timeUnknown: true})],
  });
  expect(rows).toMatchObject([
    {Date: MONDAY, Time: '', Status: 'Opening, time unknown'},
  ]);
});

test('a miss that the box has not confirmed says so', async () => {
  const {rows} = await exportRecords(
    {},
    {isConnected: false, lastSeenAt: getInstant('07:00')},
  );
  expect(rows[0].Status).toBe('Missed (awaiting sync)');
});

test('an empty account exports no rows', async () => {
  expect((await exportRecords({schedule: [], medication: []})).rows).toEqual(
    [],
  );
});
