import type {DoseAction} from '../records/facts';
import {parseSlotId} from '../records/ids';
import {DAY_MS} from '../time/durations';
import {toEpochDay, type Instant} from '../time/localDate';
import {reconcilePendingSlot} from './scheduleRules';
import {
  getResolvedAt,
  isSlotPending,
  isSlotResolved,
  type DoseSlot,
} from './slot';
import type {SlotCalendar} from './SlotCalendar';

const UNDO_PERIOD_MS = DAY_MS;

/** Rule 13: a mark is offered on upcoming, due and missed slots. */
export const canMarkSlot = (slot: DoseSlot): boolean => !isSlotResolved(slot);

/** Rule 14: Undo is offered for 24 hours, inclusive, after the slot was resolved. */
export const canUndoSlot = (slot: DoseSlot, now: Instant): boolean => {
  const resolvedAt = getResolvedAt(slot);
  return resolvedAt !== null && now - resolvedAt <= UNDO_PERIOD_MS;
};

const findSlot = (
  calendar: SlotCalendar,
  slotId: string,
): DoseSlot | undefined =>
  calendar
    .getDaySlots(toEpochDay(parseSlotId(slotId).date))
    .find(slot => slot.id === slotId);

const recreateSlot = (calendar: SlotCalendar, slotId: string): DoseSlot => {
  const {date, time} = parseSlotId(slotId);
  const slot = calendar.createSlot(toEpochDay(date), time);
  calendar.addSlot(slot);
  return slot;
};

/** Rule 13: a mark always applies, and recreates a slot that another phone's edit removed. */
const applyMark = (
  calendar: SlotCalendar,
  action: DoseAction,
  mark: 'taken' | 'skipped',
): void => {
  const slot =
    findSlot(calendar, action.slotId) ?? recreateSlot(calendar, action.slotId);
  slot.mark = mark;
  slot.markedAt = action.at;
  slot.note = action.note;
};

/** Rule 14: `unmark` clears the mark, and the schedule in force then applies to the slot. */
const applyUnmark = (calendar: SlotCalendar, action: DoseAction): void => {
  const slot = findSlot(calendar, action.slotId);
  if (!slot || slot.mark === null) {
    return;
  }
  slot.mark = null;
  slot.markedAt = null;
  slot.note = null;
  if (isSlotPending(slot, action.at)) {
    reconcilePendingSlot(calendar, slot, action.at);
  }
};

/** An `unmatch` has no effect here: it applies to the whole replay, through `findUnmatchedOpeningIds`. */
export const applyDoseAction = (
  calendar: SlotCalendar,
  action: DoseAction,
): void => {
  if (!calendar.includesDay(toEpochDay(parseSlotId(action.slotId).date))) {
    return;
  }
  if (action.kind === 'taken' || action.kind === 'skipped') {
    applyMark(calendar, action, action.kind);
  } else if (action.kind === 'unmark') {
    applyUnmark(calendar, action);
  }
};
