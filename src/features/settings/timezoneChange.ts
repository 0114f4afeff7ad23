import {
  addDays,
  findHalvedGaps,
  getLocalDate,
  HORIZON_DAYS,
  type DoseGap,
} from '@lidwell/core';
import {uniqBy} from 'es-toolkit';

import {skipUnresolvedSlots} from '../doses/doseCommands';
import {listDoses, listPendingDoses, type Dose} from '../doses/doseQueries';
import type {AccountStore} from '../storage/AccountStore';
import type {StoreTransaction} from '../storage/StoreTransaction';
import {saveTimezone} from './settingsCommands';

export type TimezonePreview = {
  /** The next dose of each medication. */
  nextDoses: Dose[];
  halvedGaps: DoseGap<Dose>[];
};

export const previewTimezoneChange = (
  store: AccountStore,
  timezone: string,
): Promise<TimezonePreview> =>
  store.dryRun(async transaction => {
    const {sql, ownerId, now} = transaction;
    const today = getLocalDate(now, timezone);
    const range = {
      fromDate: addDays(today, -HORIZON_DAYS),
      toDate: addDays(today, HORIZON_DAYS),
    };
    const dosesBefore = await listDoses(sql, ownerId, range);
    await saveTimezone(transaction, timezone);
    return {
      nextDoses: uniqBy(
        await listPendingDoses(sql, ownerId, now),
        dose => dose.medicationId,
      ),
      halvedGaps: findHalvedGaps(
        dosesBefore,
        await listDoses(sql, ownerId, range),
        now,
      ),
    };
  });

/** Skips after the change, so that the other doses end up as the preview showed them. */
export const changeTimezone = async (
  transaction: StoreTransaction,
  {
    timezone,
    slotIdsToSkip,
  }: {timezone: string; slotIdsToSkip: readonly string[]},
): Promise<void> => {
  await saveTimezone(transaction, timezone);
  await skipUnresolvedSlots(transaction, slotIdsToSkip);
};
