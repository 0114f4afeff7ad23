import {
  getUtcMidnight,
  getWallTime,
  MINUTE_MS,
  toEpochDay,
  type Dosage,
  type Instant,
  type LocalDate,
  type WallTime,
} from '@lidwell/core';
import moment from 'moment';

import {i18n} from './i18n';

export const formatWallTime = (
  time: WallTime,
  uses24HourClock: boolean,
): string =>
  // A no-break space keeps "AM" on the line of its digits.
  uses24HourClock ? time : moment.utc(time, 'HH:mm').format('h:mm\u00a0A');

export const formatTime = (
  instant: Instant,
  timezone: string,
  uses24HourClock: boolean,
): string => formatWallTime(getWallTime(instant, timezone), uses24HourClock);

export const formatDate = (
  date: LocalDate,
  style: 'long' | 'short' | 'dayMonth' | 'withYear' | 'weekday',
): string =>
  moment.utc(getUtcMidnight(date)).format(i18n.t(`common:dateFormat.${style}`));

/** Formats `date` for the middle of a sentence: "today", "tomorrow", "yesterday" or "Mon 11 Jan". */
export const formatRelativeDate = (
  date: LocalDate,
  today: LocalDate,
): string => {
  switch (toEpochDay(date) - toEpochDay(today)) {
    case -1:
      return i18n.t('common:yesterday');
    case 0:
      return i18n.t('common:today');
    case 1:
      return i18n.t('common:tomorrow');
    default:
      return formatDate(date, 'short');
  }
};

export const formatAge = (ageMs: number): string =>
  ageMs < MINUTE_MS
    ? i18n.t('common:justNow')
    : moment.duration(-ageMs).humanize(true);

export const formatWeekday = (
  isoWeekday: number,
  style: 'long' | 'short',
): string =>
  style === 'long'
    ? moment.weekdays(isoWeekday % 7)
    : moment.weekdaysShort(isoWeekday % 7);

export const formatAmount = ({doseAmount, doseUnit}: Dosage): string =>
  i18n.t(`doses:amount.${doseUnit}`, {count: doseAmount});

/** A no-break space keeps "500 mg" on one line. */
export const formatMedicationName = ({
  name,
  strength,
}: {
  name: string;
  strength: string | null;
}): string =>
  strength ? `${name} ${strength.replace(/(\d) /g, '$1\u00a0')}` : name;

export const formatPercentage = (percentage: number | null): string =>
  percentage === null ? '—' : `${percentage}%`;

/** Formats "America/New_York" as "New York". */
export const formatTimezone = (timezone: string): string =>
  timezone.slice(timezone.lastIndexOf('/') + 1).replaceAll('_', ' ');
