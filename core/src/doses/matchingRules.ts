import type {DoseAction, LidEvent} from '../records/facts';
import {MINUTE_MS} from '../time/durations';
import {getUtcEpochDay, type Instant} from '../time/localDate';
import {
  compareSlots,
  isSlotResolved,
  isWindowOpen,
  type DoseSlot,
} from './slot';
import type {SlotCalendar} from './SlotCalendar';

export const REOPEN_INTERVAL_MS = 5 * MINUTE_MS;

/** Rule 10: a missing number on either side matches every compartment. */
export const matchesCompartment = (
  slot: DoseSlot,
  opening: LidEvent,
): boolean =>
  slot.compartment === null ||
  opening.compartment === null ||
  slot.compartment === opening.compartment;

/** Rule 11: a medication takes no opening less than 5 minutes after one that it took. */
export const isReopening = (
  opening: LidEvent,
  previousOpenedAt: Instant,
): boolean => opening.openedAt - previousOpenedAt < REOPEN_INTERVAL_MS;

const listSlotsWithOpenWindow = (
  calendar: SlotCalendar,
  opening: LidEvent,
): DoseSlot[] => {
  const openingDay = getUtcEpochDay(opening.openedAt);
  const slots: DoseSlot[] = [];
  // A window lies between 18 hours before and 49 hours after its date's UTC midnight.
  for (let day = openingDay - 2; day <= openingDay + 1; day += 1) {
    for (const slot of calendar.getDaySlots(day)) {
      if (isWindowOpen(slot, opening.openedAt)) {
        slots.push(slot);
      }
    }
  }
  return slots;
};

const assignOpening = (
  calendar: SlotCalendar,
  slot: DoseSlot,
  opening: LidEvent,
): void => {
  slot.lidEventId = opening.id;
  slot.openedAt = opening.openedAt;
  slot.openingReceivedAt = opening.receivedAt;
  calendar.lastMatchedOpeningAt = opening.openedAt;
};

/** Rule 10: an opening resolves the medication's earliest unresolved slot whose window and compartment it fits. */
export const matchOpening = (
  calendar: SlotCalendar,
  opening: LidEvent,
): void => {
  if (isReopening(opening, calendar.lastMatchedOpeningAt)) {
    return;
  }
  const earliestSlot = listSlotsWithOpenWindow(calendar, opening)
    .filter(slot => !isSlotResolved(slot) && matchesCompartment(slot, opening))
    .sort(compareSlots)[0];
  if (earliestSlot) {
    assignOpening(calendar, earliestSlot, opening);
  }
};

/** Repeats the match that an earlier replay made. `storedMatches` maps slot ids to lid event ids. */
export const restoreMatch = (
  calendar: SlotCalendar,
  opening: LidEvent,
  storedMatches: ReadonlyMap<string, string | null>,
): void => {
  const matchedSlot = listSlotsWithOpenWindow(calendar, opening).find(
    slot => storedMatches.get(slot.id) === opening.id,
  );
  if (matchedSlot) {
    assignOpening(calendar, matchedSlot, opening);
  }
};

/** Rule 12: an opening of unknown time matches nothing. */
export const isMatchable = (opening: LidEvent): boolean => !opening.timeUnknown;

/**
 * Rule 14: an `unmatch` excludes its opening and the run that follows it, in
 * which each opening is less than 5 minutes after the one before.
 */
export const findUnmatchedOpeningIds = (
  sortedOpenings: readonly LidEvent[],
  medicationActions: readonly DoseAction[],
): Set<string> => {
  const excludedIds = new Set<string>();
  for (const action of medicationActions) {
    if (action.kind === 'unmatch' && action.lidEventId !== null) {
      excludedIds.add(action.lidEventId);
    }
  }
  let lastExcludedAt = -Infinity;
  for (const opening of sortedOpenings) {
    if (excludedIds.has(opening.id) || isReopening(opening, lastExcludedAt)) {
      excludedIds.add(opening.id);
      lastExcludedAt = opening.openedAt;
    }
  }
  return excludedIds;
};
