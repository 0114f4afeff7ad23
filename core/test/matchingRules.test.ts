import {randomUUID} from 'node:crypto';

import {
  buildDoseAction,
  buildLidEvent,
  buildSchedule,
  getInstant,
} from './builders';
import {replayDate, replayStatuses} from './replayHelpers';

const OVERLAPPING_SCHEDULES = [buildSchedule({times: ['10:00', '08:00']})];

const replayOpenings = (times, facts = {}) =>
  replayStatuses(
    {
      schedules: OVERLAPPING_SCHEDULES,
      lidEvents: times.map(time => buildLidEvent(getInstant(time))),
      ...facts,
    },
    getInstant('10:30'),
  );

describe('rule 10: matching', () => {
  test('an opening resolves only the earliest slot of a medication', () => {
    expect(replayOpenings(['09:55'])).toEqual({
      '08:00': 'late',
      '10:00': 'due',
    });
  });

  test('of two slots at one instant, an opening resolves the one with the lower id', () => {
    // Daylight saving moves 02:30 to 03:30 on this date.
    const facts = {
      schedules: [buildSchedule({times: ['03:30', '02:30']})],
      lidEvents: [buildLidEvent(Date.parse('2027-03-14T03:30-04:00'))],
    };
    expect(
      replayDate(facts, '2027-03-14').filter(slot => slot.openedAt !== null),
    ).toMatchObject([{time: '02:30'}]);
  });

  test('an opening passes over a slot that is already resolved', () => {
    expect(
      replayOpenings(['09:55'], {
        doseActions: [buildDoseAction({kind: 'skipped'})],
      }),
    ).toEqual({'08:00': 'skipped', '10:00': 'taken'});
  });

  test('an opening resolves a slot of each medication', () => {
    const opening = buildLidEvent(getInstant('08:10'));
    const schedules = ['08:00', '08:30'].map(time =>
      buildSchedule({medicationId: randomUUID(), times: [time]}),
    );
    expect(
      replayDate({schedules, lidEvents: [opening]}).map(
        slot => slot.lidEventId,
      ),
    ).toEqual([opening.id, opening.id]);
  });

  test.each([
    [2, 2, 'taken'],
    [2, 3, 'due'],
    [2, null, 'taken'],
    [null, 3, 'taken'],
  ])(
    'slot compartment %s and opened compartment %s give %s',
    (slotCompartment, compartment, status) => {
      const facts = {
        schedules: [buildSchedule({compartment: slotCompartment})],
        lidEvents: [buildLidEvent(getInstant('08:05'), {compartment})],
      };
      expect(replayStatuses(facts, getInstant('08:06'))['08:00']).toBe(status);
    },
  );

  test('at one instant, an opening replays before a save', () => {
    const facts = {
      schedules: [buildSchedule({effectiveFrom: getInstant('07:30')})],
      lidEvents: [buildLidEvent(getInstant('07:30'))],
    };
    expect(replayStatuses(facts, getInstant('07:31'))['08:00']).toBe('due');
  });

  test('at one instant, openings replay by seq', () => {
    const lidEvents = [
      buildLidEvent(getInstant('08:00'), {id: 'a', seq: 2}),
      buildLidEvent(getInstant('08:00'), {id: 'b', seq: 1}),
    ];
    expect(replayDate({lidEvents})[0].lidEventId).toBe('b');
  });
});

describe('rule 11: opening again is not the next dose', () => {
  test.each([
    ['09:34:59', 'due'],
    ['09:35:00', 'taken'],
  ])(
    'after an opening at 09:30, one at %s leaves the next slot %s',
    (time, status) => {
      expect(replayOpenings(['09:30', time])['10:00']).toBe(status);
    },
  );

  test('an unscheduled opening does not start the interval', () => {
    expect(replayOpenings(['06:58', '07:01'])['08:00']).toBe('taken');
  });

  test('the interval counts from the matched opening and not from an ignored one', () => {
    expect(replayOpenings(['09:30', '09:33', '09:36'])['10:00']).toBe('taken');
  });
});

test('rule 12: an opening of unknown time matches nothing', () => {
  const lidEvents = [buildLidEvent(getInstant('08:05'), {timeUnknown: true})];
  expect(replayStatuses({lidEvents}, getInstant('08:06'))['08:00']).toBe('due');
});
