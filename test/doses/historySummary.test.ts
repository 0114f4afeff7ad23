import {
  buildDoseAction,
  buildLidEvent,
  getInstant,
} from '../../core/test/builders';
import {MONDAY, replayDate} from '../../core/test/replayHelpers';
import {summarizeHistory} from '../../src/features/history/historySummary';

const summarizeMonday = (openingTimes, nowTime, doseActions = []) => {
  const lidEvents = openingTimes.map(time => buildLidEvent(getInstant(time)));
  const doses = replayDate({lidEvents, doseActions}).map(slot => ({
    ...slot,
    name: 'Metformin',
    colour: null,
  }));
  return summarizeHistory(
    {doses, adjacentDoses: [], unscheduledOpenings: []},
    {fromDate: '2027-01-10', toDate: MONDAY},
    getInstant(nowTime),
  );
};

test.each([
  [['08:00', '20:00'], '23:30', 'taken'],
  [['10:00', '20:00'], '23:30', 'late'],
  [['08:00'], '23:30', 'partlyMissed'],
  [[], '23:30', 'missed'],
  [['08:00'], '12:00', 'pending'],
])(
  'openings at %j, seen at %s, make the day %s',
  (openingTimes, nowTime, outcome) => {
    expect(summarizeMonday(openingTimes, nowTime).days[1].outcomes).toEqual([
      outcome,
    ]);
  },
);

test('a day without doses has no adherence', () => {
  expect(summarizeMonday([], '23:30').days[0]).toEqual({
    date: '2027-01-10',
    adherence: null,
    outcomes: ['none'],
  });
});

test('a time of day counts missed doses and leaves out skipped ones', () => {
  expect(
    summarizeMonday([], '23:30', [buildDoseAction({kind: 'skipped'})])
      .timesOfDay,
  ).toEqual([{time: '20:00', missedCount: 1, countedCount: 1}]);
});
