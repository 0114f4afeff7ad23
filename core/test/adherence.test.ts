import {calculateAdherence, getRecentDateRange} from '../src';
import {getInstant} from './builders';

const NO_SLOTS = {
  upcoming: 0,
  due: 0,
  taken: 0,
  late: 0,
  missed: 0,
  skipped: 0,
};

describe('rule 15: adherence', () => {
  test.each([
    [{taken: 10, late: 2, missed: 2, skipped: 1}, 86],
    [{taken: 1, missed: 7}, 13],
    [{taken: 23, missed: 17}, 58],
    [{taken: 1, missed: 2}, 33],
    [{taken: 1, due: 3, upcoming: 3}, 100],
    [{skipped: 2, due: 1}, null],
  ])('%j gives %s', (counts, expected) => {
    expect(calculateAdherence({...NO_SLOTS, ...counts})).toBe(expected);
  });

  test("7 days are today and the six before it, in the patient's zone", () => {
    expect(
      getRecentDateRange(7, getInstant('23:00'), 'America/New_York'),
    ).toEqual({fromDate: '2027-01-05', toDate: '2027-01-11'});
  });
});
