import {groupBy, windowed} from 'es-toolkit';

import type {TimingChange} from '../records/facts';
import type {Instant} from '../time/localDate';
import {resolveWallTime} from '../time/timezone';
import {
  compareIds,
  getSlotStatus,
  isSlotPending,
  setSlotWindow,
  type DoseSlot,
} from './slot';
import type {SlotCalendar} from './SlotCalendar';
import {mergeTiming} from './timing';

/**
 * Rule 8: each upcoming slot takes the new windows and moves to its wall time in
 * the new zone. If that time is past, the slot is stranded: it keeps its instant,
 * and is removed unless its window closes before the first moved window opens.
 */
export const applyTimingChange = (
  calendar: SlotCalendar,
  change: TimingChange,
): void => {
  const changedAt = change.effectiveFrom;
  const timing = mergeTiming(calendar.timing, change);
  calendar.timing = timing;

  const upcomingSlots = calendar
    .listPendingSlots(changedAt)
    .filter(slot => getSlotStatus(slot, changedAt) === 'upcoming');
  const movedSlots: DoseSlot[] = [];
  const strandedSlots: DoseSlot[] = [];
  for (const slot of upcomingSlots) {
    const scheduledAt = resolveWallTime(slot.date, slot.time, timing.timezone);
    if (scheduledAt < changedAt) {
      strandedSlots.push(slot);
    } else {
      slot.scheduledAt = scheduledAt;
      slot.timezone = timing.timezone;
      movedSlots.push(slot);
    }
    setSlotWindow(slot, timing, changedAt);
  }

  const firstMovedWindowOpensAt = Math.min(
    ...movedSlots.map(slot => slot.windowOpensAt),
  );
  for (const slot of strandedSlots) {
    if (slot.windowClosesAt >= firstMovedWindowOpensAt) {
      calendar.removeSlot(slot);
    }
  }
};

/** Two consecutive doses of one medication. */
export type DoseGap<Slot extends DoseSlot> = {
  first: Slot;
  second: Slot;
  durationMs: number;
};

const listDoseGaps = <Slot extends DoseSlot>(
  slots: readonly Slot[],
): DoseGap<Slot>[] => {
  // Within one medication, id order is wall-clock order, which a zone change preserves.
  const orderedSlots = slots
    .filter(slot => slot.mark !== 'skipped')
    .sort(compareIds);
  return Object.values(groupBy(orderedSlots, slot => slot.medicationId))
    .flatMap(medicationSlots => windowed(medicationSlots, 2) as [Slot, Slot][])
    .map(([first, second]) => ({
      first,
      second,
      durationMs: second.scheduledAt - first.scheduledAt,
    }));
};

/** Rule 8: finds the pending doses that a zone change puts at most half as long after the dose before. */
export const findHalvedGaps = <Slot extends DoseSlot>(
  slotsBefore: readonly Slot[],
  slotsAfter: readonly Slot[],
  now: Instant,
): DoseGap<Slot>[] => {
  const previousDurations = new Map(
    listDoseGaps(slotsBefore).map(gap => [gap.second.id, gap.durationMs]),
  );
  return listDoseGaps(slotsAfter).filter(gap => {
    const previousDurationMs = previousDurations.get(gap.second.id);
    return (
      previousDurationMs !== undefined &&
      gap.durationMs <= previousDurationMs / 2 &&
      isSlotPending(gap.second, now)
    );
  });
};
