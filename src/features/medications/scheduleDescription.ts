import {ALL_WEEKDAYS, type LocalDate, type Schedule} from '@lidwell/core';

import {
  formatAmount,
  formatDate,
  formatWallTime,
  formatWeekday,
} from '../localisation/formatters';
import {i18n} from '../localisation/i18n';

const describeCourse = (
  {startDate, endDate}: Schedule,
  today: LocalDate,
): string[] => {
  const lines: string[] = [];
  if (startDate > today) {
    lines.push(
      i18n.t('medications:course.starts', {
        date: formatDate(startDate, 'withYear'),
      }),
    );
  }
  if (endDate !== null) {
    lines.push(
      i18n.t(
        endDate < today
          ? 'medications:course.ended'
          : 'medications:course.until',
        {date: formatDate(endDate, 'withYear')},
      ),
    );
  }
  return lines;
};

export const describeSchedule = (
  schedule: Schedule,
  today: LocalDate,
  uses24HourClock: boolean,
): string[] => {
  const times = [...schedule.times]
    .sort()
    .map(time => formatWallTime(time, uses24HourClock));
  const weekdays = ALL_WEEKDAYS.filter(weekday =>
    schedule.weekdays.includes(weekday),
  );
  return [
    i18n.t('medications:amountAtTimes', {
      amount: formatAmount(schedule),
      times: times.join(', '),
    }),
    weekdays.length === ALL_WEEKDAYS.length
      ? i18n.t('medications:everyDay')
      : weekdays.map(weekday => formatWeekday(weekday, 'short')).join(', '),
    ...describeCourse(schedule, today),
  ];
};
