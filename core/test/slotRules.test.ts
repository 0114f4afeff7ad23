import {
  getSlotStatus,
  isAwaitingSync,
  replayFacts,
  resolveWallTime,
} from '../src';
import {
  buildDoseAction,
  buildLidEvent,
  buildSchedule,
  buildTimingChange,
  getInstant,
} from './builders';
import {
  getSlotId,
  MONDAY,
  replayDate,
  replayStatuses,
  replayTimes,
  TUESDAY,
} from './replayHelpers';

describe('rule 1: slot dates', () => {
  test('an id holds the medication, local date and wall time', () => {
    expect(replayDate({}).map(slot => slot.id)).toEqual([
      getSlotId('08:00'),
      getSlotId('20:00'),
    ]);
  });

  test('weekday 1 is Monday', () => {
    const schedules = [buildSchedule({weekdays: [1], times: ['08:00']})];
    expect([
      replayTimes({schedules}, MONDAY),
      replayTimes({schedules}, TUESDAY),
    ]).toEqual([['08:00'], []]);
  });

  test.each([
    [MONDAY, 0],
    [TUESDAY, 2],
    ['2027-01-13', 2],
    ['2027-01-14', 0],
  ])(
    'a course from the 12th to the 13th has, on %s, %i slots',
    (date, slotCount) => {
      const schedules = [
        buildSchedule({startDate: TUESDAY, endDate: '2027-01-13'}),
      ];
      expect(replayDate({schedules}, date)).toHaveLength(slotCount);
    },
  );

  test('a later zone does not hold before the earliest one', () => {
    const timingChanges = [
      buildTimingChange({effectiveFrom: getInstant('12:00', 20)}),
      buildTimingChange({
        effectiveFrom: getInstant('12:00', 21),
        timezone: 'America/Chicago',
      }),
    ];
    const [slot] = replayFacts(
      {
        timingChanges,
        schedules: [buildSchedule({times: ['08:00']})],
        lidEvents: [],
        doseActions: [],
      },
      MONDAY,
    );
    expect(slot.scheduledAt).toBe(getInstant('08:00'));
  });

  test('the earliest zone holds before its own instant', () => {
    const timingChanges = [
      buildTimingChange({effectiveFrom: getInstant('12:00', 20)}),
    ];
    const [slot] = replayFacts(
      {
        timingChanges,
        schedules: [buildSchedule({times: ['08:00']})],
        lidEvents: [],
        doseActions: [],
      },
      MONDAY,
    );
    expect(slot.scheduledAt).toBe(getInstant('08:00'));
  });
});

describe('rule 2: daylight saving', () => {
  test.each([
    ['2027-03-14', '02:30', 'America/New_York', '2027-03-14T07:30Z'],
    ['2027-03-14', '08:00', 'America/New_York', '2027-03-14T12:00Z'],
    ['2027-11-07', '01:30', 'America/New_York', '2027-11-07T05:30Z'],
    ['2027-10-03', '02:15', 'Australia/Lord_Howe', '2027-10-02T15:45Z'],
    ['2024-09-08', '00:30', 'America/Santiago', '2024-09-08T04:30Z'],
    ['2024-09-08', '08:00', 'America/Santiago', '2024-09-08T11:00Z'],
  ])('%s %s in %s is %s', (date, time, timezone, expected) => {
    expect(resolveWallTime(date, time, timezone)).toBe(Date.parse(expected));
  });
});

describe('rule 3: windows', () => {
  test('a window never opens before the save that added the slot', () => {
    const [slot] = replayDate({
      schedules: [buildSchedule({effectiveFrom: getInstant('07:30')})],
    });
    expect(slot.windowOpensAt).toBe(getInstant('07:30'));
  });

  test('a window never opens before the timing change that widened it', () => {
    const change = buildTimingChange({
      effectiveFrom: getInstant('06:00'),
      timezone: null,
      earlyWindowMin: 240,
      onTimeWindowMin: 60,
      lateWindowMin: 180,
    });
    expect(replayDate({timingChanges: [change]})[0].windowOpensAt).toBe(
      getInstant('06:00'),
    );
  });

  test.each([
    ['Pacific/Kiritimati', '00:00', 'windowOpensAt'],
    ['Etc/GMT+12', '23:59', 'windowClosesAt'],
  ])(
    'the widest window in %s at %s matches an opening at %s',
    (timezone, time, edge) => {
      const facts = {
        timingChanges: [
          buildTimingChange({
            effectiveFrom: getInstant('00:00', 2),
            timezone,
            earlyWindowMin: 240,
            onTimeWindowMin: 240,
            lateWindowMin: 720,
          }),
        ],
        schedules: [
          buildSchedule({effectiveFrom: getInstant('00:00', 3), times: [time]}),
        ],
      };
      const openedAt = replayDate(facts)[0][edge];
      expect(
        replayDate({...facts, lidEvents: [buildLidEvent(openedAt)]})[0]
          .openedAt,
      ).toBe(openedAt);
    },
  );
});

describe('rule 4: statuses', () => {
  test.each([
    ['06:59:59', 'upcoming'],
    ['07:00', 'due'],
    ['11:00', 'due'],
    ['11:00:01', 'missed'],
  ])('at %s an unresolved 08:00 slot is %s', (time, status) => {
    expect(replayStatuses({}, getInstant(time))['08:00']).toBe(status);
  });

  test.each([
    ['06:59:59', 'missed'],
    ['07:00', 'taken'],
    ['09:00', 'taken'],
    ['09:00:01', 'late'],
    ['11:00', 'late'],
    ['11:00:01', 'missed'],
  ])('an opening at %s leaves the 08:00 slot %s', (time, status) => {
    expect(
      replayStatuses(
        {lidEvents: [buildLidEvent(getInstant(time))]},
        getInstant('12:00'),
      )['08:00'],
    ).toBe(status);
  });

  test('a mark outranks an opening', () => {
    const [slot] = replayDate({
      lidEvents: [buildLidEvent(getInstant('07:50'))],
      doseActions: [buildDoseAction({kind: 'skipped'})],
    });
    expect([slot.openedAt, getSlotStatus(slot, getInstant('12:00'))]).toEqual([
      getInstant('07:50'),
      'skipped',
    ]);
  });

  test.each([
    ['07:30', false, '06:00', false],
    ['08:30', false, '06:00', true],
    ['08:30', true, '06:00', false],
    ['12:00', true, '10:59', true],
    ['12:00', false, '11:01', false],
  ])(
    'at %s, with isConnected %s and the box last read at %s, awaiting sync is %s',
    (time, isConnected, lastSeenTime, expected) => {
      expect(
        isAwaitingSync(replayDate({})[0], getInstant(time), {
          isConnected,
          lastSeenAt: getInstant(lastSeenTime),
        }),
      ).toBe(expected);
    },
  );

  test('no slot awaits sync without a paired box', () => {
    expect(isAwaitingSync(replayDate({})[0], getInstant('12:00'), null)).toBe(
      false,
    );
  });
});
