import {
  getLocalDate,
  type DoseSlot,
  type Instant,
  type LocalDate,
  type ReminderSettings,
} from '@lidwell/core';

import {listMedications} from '../medications/medicationQueries';
import {getSettings} from '../settings/settingsQueries';
import type {AccountStore} from '../storage/AccountStore';
import {findLastDatedOpening} from '../storage/recordRepository';
import {listPendingSlots} from '../storage/slotRepository';

/** Everything that decides which reminders exist and what they say. */
export type ReminderInputs = {
  now: Instant;
  /** The upcoming and due slots, earliest first. */
  pendingSlots: DoseSlot[];
  medicationNames: Map<string, string>;
  lastOpenedAt: Instant | null;
  /** The earliest start date after today, which may lie beyond the slot horizon. */
  nextStartDate: LocalDate | null;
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
    const medications = await listMedications(sql, ownerId);
    const settings = await getSettings(sql, ownerId);
    const today = getLocalDate(now, settings.timezone);
    const futureStartDates = medications
      .filter(({active, schedule}) => active && schedule.startDate > today)
      .map(({schedule}) => schedule.startDate);
    const lastOpening = await findLastDatedOpening(sql, ownerId);
    return {
      now,
      pendingSlots: await listPendingSlots(sql, ownerId, now),
      medicationNames: new Map(medications.map(({id, name}) => [id, name])),
      lastOpenedAt: lastOpening?.openedAt ?? null,
      nextStartDate: futureStartDates.sort()[0] ?? null,
      settings,
      uses24HourClock,
    };
  });
