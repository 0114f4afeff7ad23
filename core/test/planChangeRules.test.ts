import {findHalvedGaps} from '../src';
import {
  buildDoseAction,
  buildLidEvent,
  buildSchedule,
  buildTimingChange,
  getInstant,
} from './builders';
import {replayDate, replayTimes, TUESDAY} from './replayHelpers';

const buildEdit = (time, overrides) => [
  buildSchedule(),
  buildSchedule({effectiveFrom: getInstant(time), ...overrides}),
];

test('at one instant, saves replay by id', () => {
  const schedules = [
    buildSchedule({id: 'b', doseAmount: 2}),
    buildSchedule({id: 'a', doseAmount: 1}),
  ];
  expect(replayDate({schedules})[0].doseAmount).toBe(2);
});

describe('rule 5: saving a schedule', () => {
  test('removes an upcoming slot that it no longer names', () => {
    expect(
      replayTimes({schedules: buildEdit('06:00', {times: ['20:00']})}),
    ).toEqual(['20:00']);
  });

  test('keeps a due slot that it no longer names', () => {
    expect(
      replayTimes({schedules: buildEdit('07:30', {times: ['20:00']})}),
    ).toEqual(['08:00', '20:00']);
  });

  test('gives due and upcoming slots its dosage', () => {
    const dosage = {
      strength: '850 mg',
      doseAmount: 2,
      doseUnit: 'pill',
      compartment: 3,
    };
    expect(replayDate({schedules: buildEdit('07:30', dosage)})).toMatchObject([
      dosage,
      dosage,
    ]);
  });

  test('gives its dosage to a due slot that it no longer names', () => {
    const schedules = buildEdit('07:30', {times: ['20:00'], compartment: 3});
    expect(replayDate({schedules})[0]).toMatchObject({
      time: '08:00',
      compartment: 3,
    });
  });

  test('leaves a missed slot its amount', () => {
    expect(
      replayDate({schedules: buildEdit('12:00', {doseAmount: 2})}).map(
        slot => slot.doseAmount,
      ),
    ).toEqual([1, 2]);
  });

  test('leaves a resolved slot its amount', () => {
    const slots = replayDate({
      schedules: buildEdit('08:30', {doseAmount: 2}),
      lidEvents: [buildLidEvent(getInstant('08:00'))],
    });
    expect(slots.map(slot => slot.doseAmount)).toEqual([1, 2]);
  });

  test('1 tablet until 9 January and 2 from the 10th still shows 1 on the 9th', () => {
    const schedules = [
      buildSchedule({effectiveFrom: getInstant('05:00', 5)}),
      buildSchedule({effectiveFrom: getInstant('05:00', 10), doseAmount: 2}),
    ];
    const amounts = ['2027-01-09', '2027-01-10'].map(date =>
      replayDate({schedules}, date).map(slot => slot.doseAmount),
    );
    expect(amounts).toEqual([
      [1, 1],
      [2, 2],
    ]);
  });

  test.each([
    ['08:00', ['08:00', '20:00']],
    ['08:00:01', ['20:00']],
  ])('a first save at %s adds %j', (time, expectedTimes) => {
    expect(
      replayTimes({
        schedules: [buildSchedule({effectiveFrom: getInstant(time)})],
      }),
    ).toEqual(expectedTimes);
  });
});

describe('rule 6: moving a dose does not add one', () => {
  test('the remaining capacity goes to the latest time', () => {
    const facts = {
      schedules: buildEdit('08:20', {times: ['21:00', '09:00']}),
      lidEvents: [buildLidEvent(getInstant('08:05'))],
    };
    expect(replayTimes(facts)).toEqual(['08:00', '21:00']);
  });

  test('a slot that was marked taken uses capacity', () => {
    const facts = {
      schedules: buildEdit('08:20', {times: ['09:00', '21:00']}),
      doseActions: [buildDoseAction({kind: 'taken', note: 'Away'})],
    };
    expect(replayTimes(facts)).toEqual(['08:00', '21:00']);
  });

  test('a skipped slot uses no capacity', () => {
    const facts = {
      schedules: buildEdit('08:20', {times: ['09:00', '21:00']}),
      doseActions: [buildDoseAction({kind: 'skipped'})],
    };
    expect(replayTimes(facts)).toEqual(['08:00', '09:00', '21:00']);
  });
});

describe('rule 7: archiving', () => {
  test('removes due and upcoming slots', () => {
    expect(
      replayTimes({schedules: buildEdit('08:30', {active: false})}),
    ).toEqual([]);
  });

  test('removes a due slot at the last instant of its window', () => {
    expect(
      replayTimes({schedules: buildEdit('11:00', {active: false})}),
    ).toEqual([]);
  });

  test('keeps a missed slot', () => {
    expect(
      replayTimes({schedules: buildEdit('12:00', {active: false})}),
    ).toEqual(['08:00']);
  });
});

describe('rule 8: timing changes', () => {
  const buildZoneChange = (time, timezone) => [
    buildTimingChange({effectiveFrom: getInstant(time), timezone}),
  ];
  const listInstants = facts => replayDate(facts).map(slot => slot.scheduledAt);

  test('an upcoming slot moves and a due slot does not', () => {
    expect(
      listInstants({
        timingChanges: buildZoneChange('07:30', 'America/Chicago'),
      }),
    ).toEqual([getInstant('08:00'), getInstant('21:00')]);
  });

  test('a slot whose new time equals the instant of the change is moved', () => {
    expect(
      listInstants({timingChanges: buildZoneChange('15:00', 'Europe/London')}),
    ).toEqual([getInstant('08:00'), getInstant('15:00')]);
  });

  test('a stranded slot keeps its instant', () => {
    expect(
      listInstants({timingChanges: buildZoneChange('05:30', 'Europe/London')}),
    ).toEqual([getInstant('08:00'), getInstant('15:00')]);
  });

  test('a stranded slot is removed if its window closes just as the next one opens', () => {
    expect(
      listInstants({timingChanges: buildZoneChange('05:30', 'Europe/Moscow')}),
    ).toEqual([getInstant('12:00')]);
  });

  test('new windows apply to upcoming slots only', () => {
    const change = buildTimingChange({
      effectiveFrom: getInstant('07:30'),
      timezone: null,
      earlyWindowMin: 30,
      onTimeWindowMin: 15,
      lateWindowMin: 60,
    });
    expect(
      replayDate({timingChanges: [change]}).map(slot => slot.windowClosesAt),
    ).toEqual([getInstant('11:00'), getInstant('21:00')]);
  });

  test.each([
    ['Europe/London', []],
    ['Europe/Paris', ['20:00']],
  ])(
    'a change to %s at 08:30 halves the gap before %j',
    (timezone, expectedTimes) => {
      const replayTwoDates = facts => [
        ...replayDate(facts),
        ...replayDate(facts, TUESDAY),
      ];
      const gaps = findHalvedGaps(
        replayTwoDates({}),
        replayTwoDates({timingChanges: buildZoneChange('08:30', timezone)}),
        getInstant('08:30'),
      );
      expect(gaps.map(gap => gap.second.time)).toEqual(expectedTimes);
    },
  );
});
