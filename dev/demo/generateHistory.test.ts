import {
  changeSchema,
  encodeChange,
  getSlotStatus,
  isTakenManually,
  replayFacts,
} from '@lidwell/core';
import {intersection, uniq} from 'es-toolkit';

import {getInstant, OWNER_ID} from '../../core/test/builders';
import {DEMO_MEDICATIONS} from './demoAccounts';
import {generateHistory} from './generateHistory';

const OPTIONS = {
  ownerId: OWNER_ID,
  medications: DEMO_MEDICATIONS,
  dayCount: 90,
  endInstant: getInstant('06:00'),
  timezone: 'America/New_York',
  seed: 7,
};

const history = generateHistory(OPTIONS);

const listRecords = type =>
  history.filter(change => change.type === type).map(({record}) => record);

const slots = replayFacts(
  {
    timingChanges: listRecords('timingChange'),
    schedules: listRecords('schedule'),
    lidEvents: listRecords('lidEvent'),
    doseActions: listRecords('doseAction'),
  },
  '2027-01-11',
);

test('equal options give equal changes', () => {
  expect(generateHistory(OPTIONS)).toEqual(history);
});

test('two owners share no record id', () => {
  const otherHistory = generateHistory({
    ...OPTIONS,
    ownerId: '00000000-0000-4000-8000-000000000002',
  });
  const listIds = changes => changes.map(({record}) => record.id);

  expect(intersection(listIds(history), listIds(otherHistory))).toEqual([]);
});

test('every change is valid on the wire', () => {
  expect(
    history.map(change => changeSchema.parse(encodeChange(change))),
  ).toEqual(history);
});

test('no record is dated after endInstant', () => {
  expect(
    history.filter(({record}) => record.updatedAt > OPTIONS.endInstant),
  ).toEqual([]);
});

test('the slots cover dayCount days', () => {
  expect(uniq(slots.map(slot => slot.date))).toHaveLength(90);
});

test('the slots have every outcome', () => {
  const outcomes = slots.map(slot =>
    isTakenManually(slot) ? 'manual' : getSlotStatus(slot, OPTIONS.endInstant),
  );

  expect(uniq(outcomes).sort()).toEqual([
    'due',
    'late',
    'manual',
    'missed',
    'skipped',
    'taken',
    'upcoming',
  ]);
});

test('some openings are unscheduled', () => {
  const matchedIds = new Set(slots.map(slot => slot.lidEventId));

  expect(listRecords('lidEvent').some(({id}) => !matchedIds.has(id))).toBe(
    true,
  );
});
