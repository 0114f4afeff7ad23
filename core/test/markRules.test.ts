import {randomUUID} from 'node:crypto';

import {canMarkSlot, canUndoSlot} from '../src';
import {
  buildDoseAction,
  buildLidEvent,
  buildSchedule,
  getInstant,
} from './builders';
import {
  getSlotId,
  replayDate,
  replayStatuses,
  replayTimes,
} from './replayHelpers';

const buildEveningAction = (kind, time) =>
  buildDoseAction({kind, at: getInstant(time), slotId: getSlotId('20:00')});

describe('rule 13: marks', () => {
  test('a mark is offered only on an unresolved slot', () => {
    expect(
      replayDate({lidEvents: [buildLidEvent(getInstant('08:00'))]}).map(
        canMarkSlot,
      ),
    ).toEqual([false, true]);
  });

  test('a mark resolves a missed slot', () => {
    const doseActions = [
      buildDoseAction({kind: 'taken', note: 'Away', at: getInstant('15:00')}),
    ];
    expect(replayDate({doseActions})[0]).toMatchObject({
      mark: 'taken',
      markedAt: getInstant('15:00'),
      note: 'Away',
    });
  });

  test('a mark recreates a slot that another phone removed', () => {
    const schedules = [
      buildSchedule(),
      buildSchedule({effectiveFrom: getInstant('12:00'), times: ['08:00']}),
    ];
    expect(
      replayStatuses(
        {schedules, doseActions: [buildEveningAction('taken', '20:05')]},
        getInstant('21:00'),
      )['20:00'],
    ).toBe('taken');
  });
});

describe('rule 14: undo', () => {
  const buildUndoneSkip = (edit, undoTime = '14:00') => ({
    schedules: [
      buildSchedule(),
      buildSchedule({effectiveFrom: getInstant('13:00'), ...edit}),
    ],
    doseActions: [
      buildEveningAction('skipped', '12:00'),
      buildEveningAction('unmark', undoTime),
    ],
  });

  test.each([
    ['08:00', true],
    ['08:00:01', false],
  ])(
    'for a mark at 08:00, undo at %s the next day is offered: %s',
    (time, expected) => {
      expect(
        canUndoSlot(
          replayDate({doseActions: [buildDoseAction()]})[0],
          getInstant(time, 12),
        ),
      ).toBe(expected);
    },
  );

  test('the period of an opening starts when it was received', () => {
    const [slot] = replayDate({
      lidEvents: [
        buildLidEvent(getInstant('08:00'), {
          receivedAt: getInstant('12:00', 14),
        }),
      ],
    });
    expect(canUndoSlot(slot, getInstant('11:00', 15))).toBe(true);
  });

  test('the period of a slot with a mark and an opening starts at the mark', () => {
    const [slot] = replayDate({
      lidEvents: [
        buildLidEvent(getInstant('07:50'), {receivedAt: getInstant('12:00')}),
      ],
      doseActions: [buildDoseAction({at: getInstant('08:00')})],
    });
    expect(canUndoSlot(slot, getInstant('09:00', 12))).toBe(false);
  });

  test('unmark removes an upcoming slot that the schedule no longer names', () => {
    expect(replayTimes(buildUndoneSkip({times: ['08:00']}))).toEqual(['08:00']);
  });

  test('unmark removes a due slot of an archived medication', () => {
    expect(replayTimes(buildUndoneSkip({active: false}, '20:00'))).toEqual([
      '08:00',
    ]);
  });

  test('unmark gives a pending slot the dosage in force', () => {
    expect(replayDate(buildUndoneSkip({doseAmount: 2}))[1].doseAmount).toBe(2);
  });

  test('unmark leaves a missed slot its dosage', () => {
    expect(
      replayDate(buildUndoneSkip({doseAmount: 2}, '23:30'))[1].doseAmount,
    ).toBe(1);
  });

  test('unmark does not match an opening made while the slot was marked', () => {
    const facts = {
      ...buildUndoneSkip({}, '20:30'),
      lidEvents: [buildLidEvent(getInstant('20:00'))],
    };
    expect(replayStatuses(facts, getInstant('21:00'))['20:00']).toBe('due');
  });

  test('unmatch excludes the opening and the run that follows it', () => {
    const lidEvents = ['07:10', '07:14', '07:18', '07:23'].map(time =>
      buildLidEvent(getInstant(time)),
    );
    const doseActions = [
      buildDoseAction({kind: 'unmatch', lidEventId: lidEvents[0].id}),
    ];
    expect(replayDate({lidEvents, doseActions})[0].openedAt).toBe(
      getInstant('07:23'),
    );
  });

  test('unmatch leaves the opening to other medications', () => {
    const opening = buildLidEvent(getInstant('07:50'));
    const schedules = [
      buildSchedule({times: ['08:00']}),
      buildSchedule({medicationId: randomUUID(), times: ['08:30']}),
    ];
    const doseActions = [
      buildDoseAction({kind: 'unmatch', lidEventId: opening.id}),
    ];
    expect(
      replayDate({schedules, lidEvents: [opening], doseActions}).map(
        slot => slot.lidEventId,
      ),
    ).toEqual([null, opening.id]);
  });
});
