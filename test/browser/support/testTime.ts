import {
  resolveWallTime,
  type Instant,
  type LocalDate,
  type WallTime,
} from '@lidwell/core';

export const TEST_TIMEZONE = 'America/New_York';
/** A Monday. Every test starts at 06:00 on this date. */
export const START_DATE: LocalDate = '2027-01-11';

export const getInstant = (time: WallTime, date = START_DATE): Instant =>
  resolveWallTime(date, time, TEST_TIMEZONE);
