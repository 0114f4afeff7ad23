import {isKnownTimezone} from '@lidwell/core';
import moment from 'moment-timezone';

import type {DeviceLocale} from '../../app/services';
import {defineLocalValue} from '../storage/localValues';
import type {SqlExecutor} from '../storage/sql';

/** Android can report a bare offset such as "GMT+05:30", which is not an IANA name. */
export const getPhoneTimezone = (locale: DeviceLocale): string => {
  const timezone = locale.getTimezone();
  return isKnownTimezone(timezone) ? timezone : moment.tz.guess(true);
};

/** The phone zone in which the user chose "Keep home time". */
export const declinedTimezoneValue = defineLocalValue<string | null>(
  'declinedTimezone',
  null,
);

/** The choice lasts until the phone leaves that zone, so the next trip asks again. */
export const expireDeclinedTimezone = async (
  sql: SqlExecutor,
  phoneTimezone: string,
): Promise<void> => {
  const declinedTimezone = await declinedTimezoneValue.read(sql);
  if (declinedTimezone !== null && declinedTimezone !== phoneTimezone) {
    await declinedTimezoneValue.write(sql, null);
  }
};
