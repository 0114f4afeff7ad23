import type {Dosage, DoseWindows} from '../records/mutableRecords';
import {MINUTE_MS} from '../time/durations';
import type {Instant, LocalDate, WallTime} from '../time/localDate';

export type SlotStatus =
  'upcoming' | 'due' | 'taken' | 'late' | 'missed' | 'skipped';

/**
 * One scheduled dose, as produced by the replay. Its status also depends on the
 * current time, so it is read with `getSlotStatus`.
 */
export type DoseSlot = Dosage & {
  id: string;
  ownerId: string;
  medicationId: string;
  date: LocalDate;
  time: WallTime;
  /** The zone in which `time` was resolved to `scheduledAt`. */
  timezone: string;
  scheduledAt: Instant;
  windowOpensAt: Instant;
  onTimeUntil: Instant;
  windowClosesAt: Instant;
  lidEventId: string | null;
  openedAt: Instant | null;
  openingReceivedAt: Instant | null;
  mark: 'taken' | 'skipped' | null;
  markedAt: Instant | null;
  note: string | null;
};

/** Rule 3: the window spans `early` before to `late` after the dose, and never opens before `notBefore`. */
export const setSlotWindow = (
  slot: DoseSlot,
  windows: DoseWindows,
  notBefore: Instant,
): void => {
  slot.windowOpensAt = Math.max(
    slot.scheduledAt - windows.earlyWindowMin * MINUTE_MS,
    notBefore,
  );
  slot.onTimeUntil = slot.scheduledAt + windows.onTimeWindowMin * MINUTE_MS;
  slot.windowClosesAt = slot.scheduledAt + windows.lateWindowMin * MINUTE_MS;
};

export const isWindowOpen = (slot: DoseSlot, instant: Instant): boolean =>
  slot.windowOpensAt <= instant && instant <= slot.windowClosesAt;

export const isSlotResolved = (slot: DoseSlot): boolean =>
  slot.mark !== null || slot.openedAt !== null;

export const isTakenManually = (slot: DoseSlot): boolean =>
  slot.mark === 'taken';

export const getResolvedAt = (slot: DoseSlot): Instant | null =>
  slot.markedAt ?? slot.openingReceivedAt;

/** Rule 4: a mark decides first, then an opening, then the position of `now` in the window. */
export const getSlotStatus = (slot: DoseSlot, now: Instant): SlotStatus => {
  if (slot.mark !== null) {
    return slot.mark;
  }
  if (slot.openedAt !== null) {
    return slot.openedAt <= slot.onTimeUntil ? 'taken' : 'late';
  }
  if (now < slot.windowOpensAt) {
    return 'upcoming';
  }
  return now <= slot.windowClosesAt ? 'due' : 'missed';
};

/** A pending slot is upcoming or due. */
export const isSlotPending = (slot: DoseSlot, now: Instant): boolean =>
  !isSlotResolved(slot) && now <= slot.windowClosesAt;

export type PillboxSyncState = {
  isConnected: boolean;
  lastSeenAt: Instant | null;
};

/** Rule 4: whether the box may hold an unread opening for `slot`. `pillbox` is null when none is paired. */
export const isAwaitingSync = (
  slot: DoseSlot,
  now: Instant,
  pillbox: PillboxSyncState | null,
): boolean => {
  if (pillbox === null) {
    return false;
  }
  const status = getSlotStatus(slot, now);
  if (status === 'due') {
    return now > slot.scheduledAt && !pillbox.isConnected;
  }
  return status === 'missed' && (pillbox.lastSeenAt ?? 0) < slot.windowClosesAt;
};

export const compareIds = (
  first: {id: string},
  second: {id: string},
): number => {
  if (first.id === second.id) {
    return 0;
  }
  return first.id < second.id ? -1 : 1;
};

export const compareSlots = (first: DoseSlot, second: DoseSlot): number =>
  first.scheduledAt - second.scheduledAt || compareIds(first, second);
