import {mergeChanges} from '../src';
import {
  buildDevice,
  buildLidEvent,
  buildMedication,
  buildSchedule,
} from './builders';

const mergeRecords = (type, stored, incoming) =>
  mergeChanges({type, record: stored}, {type, record: incoming}).record;

test.each([
  [11, 'Incoming'],
  [10, 'Stored'],
  [9, 'Stored'],
])(
  'against updatedAt 10, an edit at %i leaves the name %s',
  (updatedAt, name) => {
    expect(
      mergeRecords(
        'medication',
        buildMedication({name: 'Stored', updatedAt: 10}),
        buildMedication({name: 'Incoming', updatedAt}),
      ).name,
    ).toBe(name);
  },
);

test('the first write of a fact stays', () => {
  const stored = buildSchedule();
  expect(
    mergeRecords('schedule', stored, {
      ...stored,
      doseAmount: 2,
      updatedAt: stored.updatedAt + 1,
    }),
  ).toEqual(stored);
});

test.each([
  [true, false, 2],
  [false, true, 1],
  [false, false, 1],
  [true, true, 1],
])(
  'with timeUnknown %s stored and %s incoming, openedAt is %i',
  (isStoredUnknown, isIncomingUnknown, openedAt) => {
    expect(
      mergeRecords(
        'lidEvent',
        buildLidEvent(1, {timeUnknown: isStoredUnknown}),
        buildLidEvent(2, {timeUnknown: isIncomingUnknown}),
      ).openedAt,
    ).toBe(openedAt);
  },
);

test("a box sync does not revert another phone's rename", () => {
  const renamed = buildDevice({
    nickname: 'Bedside',
    updatedAt: 20,
    lastSeenAt: 10,
    lastSeq: 4,
  });
  const synced = buildDevice({updatedAt: 10, lastSeenAt: 30, lastSeq: 9});
  expect(mergeRecords('device', renamed, synced)).toEqual({
    ...renamed,
    lastSeenAt: 30,
    lastSeq: 9,
  });
});
