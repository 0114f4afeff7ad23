import type {DoseSlot, Instant, ReminderSettings} from '@lidwell/core';

import {getSettings} from '../settings/settingsQueries';
import type {AccountStore} from '../storage/AccountStore';
import {findLastDatedOpening, listRecords} from '../storage/recordRepository';
import {listPendingSlots} from '../storage/slotRepository';

/** Everything that decides which reminders exist and what they say. */
export type ReminderInputs = {
  now: Instant;
  /** The upcoming and due slots, earliest first. */
  pendingSlots: DoseSlot[];
  medicationNames: Map<string, string>;
  lastOpenedAt: Instant | null;
  settings: ReminderSettings & {timezone: string};
  uses24HourClock: boolean;
};

export const readReminderInputs = (
  store: AccountStore,
  uses24HourClock: boolean,
): Promise<ReminderInputs> =>
  store.read(async sql => {
    const {ownerId} = store;
    const now = store.clock.now();
    const medications = await listRecords(sql, ownerId, 'medication');
    const lastOpening = await findLastDatedOpening(sql, ownerId);
    return {
      now,
      pendingSlots: await listPendingSlots(sql, ownerId, now),
      medicationNames: new Map(medications.map(({id, name}) => [id, name])),
      lastOpenedAt: lastOpening?.openedAt ?? null,
      settings: await getSettings(sql, ownerId),
      uses24HourClock,
    };
  });
