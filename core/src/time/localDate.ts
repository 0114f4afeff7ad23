import {memoize} from 'es-toolkit';

import {DAY_MS} from './durations';

/** Milliseconds since the Unix epoch. */
export type Instant = number;
/** A calendar date without a zone, as `YYYY-MM-DD`. */
export type LocalDate = string;
/** A time of day without a zone, as `HH:mm`. */
export type WallTime = string;
/** A calendar date as the number of days since 1970-01-01. */
export type EpochDay = number;

export const toEpochDay = (date: LocalDate): EpochDay =>
  Date.parse(date) / DAY_MS;

export const toLocalDate = memoize((day: EpochDay): LocalDate =>
  new Date(day * DAY_MS).toISOString().slice(0, 10),
);

export const getUtcEpochDay = (instant: Instant): EpochDay =>
  Math.floor(instant / DAY_MS);

export const getUtcMidnight = (date: LocalDate): Instant => Date.parse(date);

export const addDays = (date: LocalDate, dayCount: number): LocalDate =>
  toLocalDate(toEpochDay(date) + dayCount);

/** Returns 1 for Monday through 7 for Sunday. Epoch day 0 was a Thursday. */
export const getIsoWeekday = (day: EpochDay): number => ((day + 3) % 7) + 1;

/** Both ends are inclusive. */
export type DateRange = {fromDate: LocalDate; toDate: LocalDate};
