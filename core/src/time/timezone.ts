import {memoize} from 'es-toolkit';
import moment from 'moment-timezone';

import {DAY_MS, HOUR_MS, MINUTE_MS} from './durations';
import {
  addDays,
  getUtcEpochDay,
  toEpochDay,
  toLocalDate,
  type EpochDay,
  type Instant,
  type LocalDate,
  type WallTime,
} from './localDate';

export const isKnownTimezone = (timezone: string): boolean =>
  moment.tz.zone(timezone)?.name !== undefined;

const getZone = (timezone: string): moment.MomentZone => {
  const zone = moment.tz.zone(timezone);
  if (!zone) {
    throw new Error(`timezone "${timezone}" is not an IANA zone name`);
  }
  return zone;
};

/** Returns the local date and time as milliseconds since a zoneless 1970-01-01 00:00. */
const toWallClockMs = (instant: Instant, timezone: string): number =>
  instant - getZone(timezone).utcOffset(instant) * MINUTE_MS;

export const getLocalDate = (instant: Instant, timezone: string): LocalDate =>
  toLocalDate(getUtcEpochDay(toWallClockMs(instant, timezone)));

const formatMinuteOfDay = memoize((minute: number): WallTime =>
  new Date(minute * MINUTE_MS).toISOString().slice(11, 16),
);

export const getWallTime = (instant: Instant, timezone: string): WallTime =>
  formatMinuteOfDay(
    Math.floor((toWallClockMs(instant, timezone) % DAY_MS) / MINUTE_MS),
  );

export const haveSameUtcOffset = (
  firstTimezone: string,
  secondTimezone: string,
  instant: Instant,
): boolean =>
  toWallClockMs(instant, firstTimezone) ===
  toWallClockMs(instant, secondTimezone);

const parseWallTimeMs = memoize(
  (time: WallTime) =>
    Number(time.slice(0, 2)) * HOUR_MS + Number(time.slice(3)) * MINUTE_MS,
);

export type WallTimeResolver = (day: EpochDay, time: WallTime) => Instant;

/**
 * Rule 2: a wall time that daylight saving skips moves forward by the gap, and
 * one that occurs twice means the first. Both are the defaults of `zone.parse`.
 */
export const getWallTimeResolver = memoize(
  (timezone: string): WallTimeResolver => {
    const zone = getZone(timezone);
    // `zone.parse` dominates slot generation, so it runs once per day unless the offset changes that day.
    const getConstantOffset = memoize((day: EpochDay) => {
      const startOffset = zone.parse(day * DAY_MS);
      return startOffset === zone.parse((day + 1) * DAY_MS)
        ? startOffset
        : null;
    });
    return (day, time) => {
      const wallClockMs = day * DAY_MS + parseWallTimeMs(time);
      return (
        wallClockMs +
        (getConstantOffset(day) ?? zone.parse(wallClockMs)) * MINUTE_MS
      );
    };
  },
);

export const resolveWallTime = (
  date: LocalDate,
  time: WallTime,
  timezone: string,
): Instant => getWallTimeResolver(timezone)(toEpochDay(date), time);

export const getStartOfDate = (date: LocalDate, timezone: string): Instant =>
  resolveWallTime(date, '00:00', timezone);

export const getNextMidnight = (now: Instant, timezone: string): Instant =>
  getStartOfDate(addDays(getLocalDate(now, timezone), 1), timezone);
