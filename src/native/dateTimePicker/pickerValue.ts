import moment from 'moment';

import type {DateTimePickerProps} from '../../app/services';

type PickerMode = DateTimePickerProps['mode'];

/** A time is picked in UTC, which skips no wall time. A date is picked in the phone's zone, so that "today" is right. */
export const getPickerTimezone = (mode: PickerMode): string | undefined =>
  mode === 'time' ? 'UTC' : undefined;

export const parsePickerValue = (mode: PickerMode, value: string): Date =>
  mode === 'time'
    ? moment.utc(value, 'HH:mm').toDate()
    : // Noon, because daylight saving skips midnight in some zones.
      moment(value, 'YYYY-MM-DD').hour(12).toDate();

export const formatPickerValue = (mode: PickerMode, date: Date): string =>
  mode === 'time'
    ? moment.utc(date).format('HH:mm')
    : moment(date).format('YYYY-MM-DD');
