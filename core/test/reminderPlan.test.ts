import {randomUUID} from 'node:crypto';

import {
  DEFAULT_REMINDER_SETTINGS,
  getWallTime,
  planReminders,
  replayFacts,
} from '../src';
import {
  buildLidEvent,
  buildSchedule,
  buildTimingChange,
  getInstant,
} from './builders';
import {replayDate} from './replayHelpers';

const NOW = getInstant('06:00');
const MORNING_SCHEDULE = buildSchedule({times: ['08:00']});

const listReminderTimes = (facts, settings = {}) =>
  planReminders(
    replayDate({schedules: [MORNING_SCHEDULE], ...facts}),
    {...DEFAULT_REMINDER_SETTINGS, ...settings},
    NOW,
  ).doseReminders.map(({at}) => getWallTime(at, 'America/New_York'));

describe('rule 16: reminders', () => {
  test('a slot is reminded at its lead time and at most six more times', () => {
    expect(listReminderTimes({}, {leadMinutes: 5, repeatMinutes: 10})).toEqual([
      '07:55',
      '08:05',
      '08:15',
      '08:25',
      '08:35',
      '08:45',
      '08:55',
    ]);
  });

  test('a repeat interval of 0 gives one reminder', () => {
    expect(listReminderTimes({}, {repeatMinutes: 0})).toEqual(['08:00']);
  });

  test('repeats end with the window, inclusive', () => {
    const timingChanges = [
      buildTimingChange({
        effectiveFrom: getInstant('04:00'),
        earlyWindowMin: 0,
        onTimeWindowMin: 5,
        lateWindowMin: 30,
      }),
    ];
    expect(listReminderTimes({timingChanges})).toEqual([
      '08:00',
      '08:15',
      '08:30',
    ]);
  });

  test('a dose added after its only reminder is reminded at its own time', () => {
    const schedules = [
      buildSchedule({times: ['08:00'], effectiveFrom: getInstant('07:55')}),
    ];
    expect(
      listReminderTimes({schedules}, {leadMinutes: 10, repeatMinutes: 0}),
    ).toEqual(['08:00']);
  });

  test('a resolved slot is not reminded', () => {
    expect(
      listReminderTimes({lidEvents: [buildLidEvent(getInstant('07:30'))]}),
    ).toEqual([]);
  });

  test('reminders of one instant are one notification', () => {
    const slots = replayDate({
      schedules: [
        MORNING_SCHEDULE,
        buildSchedule({medicationId: randomUUID(), times: ['08:00']}),
      ],
    });
    expect(
      planReminders(slots, {leadMinutes: 0, repeatMinutes: 0}, NOW)
        .doseReminders,
    ).toMatchObject([{at: getInstant('08:00'), slots}]);
  });
});

describe('rule 17: the notification cap', () => {
  const schedules = [
    buildSchedule({times: ['08:00', '12:00', '16:00', '20:00']}),
  ];
  const slots = replayFacts(
    {
      timingChanges: [buildTimingChange()],
      schedules,
      lidEvents: [],
      doseActions: [],
    },
    '2027-01-25',
  );
  const {doseReminders, openAppNoticeAt} = planReminders(
    slots,
    DEFAULT_REMINDER_SETTINGS,
    NOW,
  );

  test('49 reminders leave one notification for the notice', () => {
    expect(doseReminders).toHaveLength(49);
  });

  test('only the soonest 21 include repeats', () => {
    expect(
      doseReminders.findLastIndex(reminder => !reminder.includesFirstReminder),
    ).toBe(20);
  });

  test('a repeat that would be the 22nd notification is omitted', () => {
    const plan = planReminders(
      slots,
      DEFAULT_REMINDER_SETTINGS,
      getInstant('08:15'),
    );
    expect(plan.doseReminders.slice(20, 22).map(({at}) => at)).toEqual([
      getInstant('20:15'),
      getInstant('08:00', 12),
    ]);
  });

  test('the notice comes last', () => {
    expect(openAppNoticeAt).toBeGreaterThan(doseReminders.at(-1).at);
  });
});
