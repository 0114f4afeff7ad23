import {
  calculateAdherence,
  countStatuses,
  DAY_MS,
  getSlotStatus,
  isTakenManually,
  type DateRange,
  type Instant,
} from '@lidwell/core';
import {sortBy} from 'es-toolkit';

import {listDoses, loadDoseLog} from '../../src/features/doses/doseQueries';
import type {AccountStore} from '../../src/features/storage/AccountStore';
import {listRecords} from '../../src/features/storage/recordRepository';
import type {VirtualPhone} from '../standIns/VirtualPhone';

const MAX_REMINDER_COUNT = 8;
const REMINDER_RANGE_MS = 7 * DAY_MS;
const ALL_DATES: DateRange = {fromDate: '1971-01-01', toDate: '9000-01-01'};

const formatInstant = (instant: Instant): string =>
  `${new Date(instant).toISOString().slice(0, 19)}Z`;

const listReminders = (phone: VirtualPhone, now: Instant): string[] =>
  phone.notificationCenter.state
    .getState()
    .pending.filter(
      ({at, notification}) =>
        notification.data?.kind === 'dose' &&
        at > now &&
        at <= now + REMINDER_RANGE_MS,
    )
    .slice(0, MAX_REMINDER_COUNT)
    .map(({at}) => formatInstant(at));

export const captureLook = (
  store: AccountStore,
  phone: VirtualPhone,
  range: DateRange,
) =>
  store.read(async sql => {
    const {ownerId} = store;
    const now = store.clock.now();
    const doses = await listDoses(sql, ownerId, range);
    const slots = doses.map(dose => ({
      slot: `${dose.name} ${dose.date} ${dose.time}`,
      scheduledAt: formatInstant(dose.scheduledAt),
      status: getSlotStatus(dose, now),
      openedAt: dose.openedAt === null ? null : formatInstant(dose.openedAt),
      manual: isTakenManually(dose),
    }));
    return {
      slots: sortBy(slots, ['scheduledAt', 'slot']),
      openings: (await listRecords(sql, ownerId, 'lidEvent')).length,
      unscheduled: (await loadDoseLog(sql, ownerId, ALL_DATES, 'UTC'))
        .unscheduledOpenings.length,
      adherence: calculateAdherence(countStatuses(doses, now)),
      reminders: listReminders(phone, now),
    };
  });

export type Look = Awaited<ReturnType<typeof captureLook>>;
