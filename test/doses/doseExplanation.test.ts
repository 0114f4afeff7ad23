import {
  buildDoseAction,
  buildLidEvent,
  buildSchedule,
  getInstant,
  OWNER_ID,
} from '../../core/test/builders';
import {getSlotId} from '../../core/test/replayHelpers';
import {loadDoseDetail} from '../../src/features/doses/doseDetail';
import {explainDose} from '../../src/features/doses/doseExplanation';
import {createTestStore} from '../support/createTestStore';

const explainSlot = async (
  time,
  {lidEvents = [], doseActions = [], isReadOnly = false},
) => {
  const {store} = await createTestStore();
  await store.write(transaction =>
    transaction.saveChanges([
      {
        type: 'schedule',
        record: buildSchedule({times: ['08:00', '10:00'], compartment: 2}),
      },
      ...lidEvents.map(record => ({type: 'lidEvent', record})),
      ...doseActions.map(record => ({type: 'doseAction', record})),
    ]),
  );
  const detail = await store.read(sql =>
    loadDoseDetail(sql, OWNER_ID, getSlotId(time)),
  );
  return explainDose(
    detail,
    {
      now: getInstant('10:30'),
      pillboxSync: null,
      isReadOnly,
      profile: {displayName: 'Margaret'},
    },
    true,
  );
};

const buildOpening = (time, compartment = 2) =>
  buildLidEvent(getInstant(time), {compartment});

test('names the matched opening', async () => {
  expect(
    await explainSlot('08:00', {lidEvents: [buildOpening('08:10')]}),
  ).toEqual(['Box opened 08:10, compartment 2.']);
});

test.each([
  [false, 'Marked by you at 08:00.'],
  [true, 'Marked by Margaret at 08:00.'],
])('with isReadOnly %s, a mark reads "%s"', async (isReadOnly, sentence) => {
  expect(
    await explainSlot('08:00', {
      doseActions: [buildDoseAction({kind: 'taken', note: 'Away'})],
      isReadOnly,
    }),
  ).toEqual([sentence]);
});

test('names an opening of another compartment', async () => {
  expect(
    await explainSlot('08:00', {lidEvents: [buildOpening('08:05', 3)]}),
  ).toContain('Opened at 08:05, but compartment 3, not 2.');
});

test('names an opening that an earlier dose took', async () => {
  expect(
    await explainSlot('10:00', {lidEvents: [buildOpening('09:30')]}),
  ).toContain('Opened at 09:30, but that counted for the 08:00 dose.');
});

test('names a reopening', async () => {
  expect(
    await explainSlot('10:00', {
      lidEvents: [buildOpening('09:30'), buildOpening('09:32')],
    }),
  ).toContain(
    'Opened at 09:32, but less than 5 minutes after the dose before.',
  );
});

test('names an undone opening', async () => {
  const opening = buildOpening('07:10');
  const doseActions = [
    buildDoseAction({kind: 'unmatch', lidEventId: opening.id}),
  ];
  expect(
    await explainSlot('08:00', {lidEvents: [opening], doseActions}),
  ).toContain('Opened at 07:10, but that opening was undone.');
});
