import type {
  DoseAction,
  LidEvent,
  Schedule,
  TimingChange,
} from '../records/facts';
import {DAY_MS} from '../time/durations';
import {
  addDays,
  getUtcEpochDay,
  getUtcMidnight,
  toLocalDate,
  type Instant,
  type LocalDate,
} from '../time/localDate';
import {getLocalDate} from '../time/timezone';
import {getSlotMidnight} from './changeScope';
import {REOPEN_INTERVAL_MS} from './matchingRules';
import {replayEachMedication} from './replay';
import type {DoseSlot} from './slot';
import {SLOT_REACH_DAYS} from './SlotCalendar';
import {findFirstTimezoneChange, getLatestTiming} from './timing';

/** Slots are stored through this many days after today. */
export const HORIZON_DAYS = 14;

// More slots than one medication has in a routine replay.
const LONG_REPLAY_SLOT_COUNT = 250;

export type SlotDiff = {
  /** Every slot of the replayed dates, changed or not. */
  replayedSlots: DoseSlot[];
  upsertedSlots: DoseSlot[];
  deletedSlots: DoseSlot[];
  horizonDate: LocalDate;
};

/** One patient's stored facts and slots. `since` is an inclusive bound on `getIndexInstant`. */
export type SlotSource = {
  loadTimingChanges(): Promise<TimingChange[]>;
  loadSchedules(): Promise<Schedule[]>;
  loadLidEvents(since: Instant): Promise<LidEvent[]>;
  loadDoseActions(since: Instant): Promise<DoseAction[]>;
  loadSlots(fromDate: LocalDate): Promise<DoseSlot[]>;
  /** Returns the `horizonDate` of the last stored diff, or null if there is none. */
  loadHorizonDate(): Promise<LocalDate | null>;
  /** Lets other work run between the medications of a long replay. */
  yieldToEventLoop(): Promise<unknown>;
};

/** The first date with a slot that facts from `rematchFrom` on can alter. A mark can name a much older slot. */
const findFirstAffectedDate = async (
  source: SlotSource,
  rematchFrom: Instant,
): Promise<LocalDate> => {
  let earliest = rematchFrom - SLOT_REACH_DAYS * DAY_MS;
  for (const action of await source.loadDoseActions(rematchFrom)) {
    earliest = Math.min(earliest, getSlotMidnight(action));
  }
  return toLocalDate(getUtcEpochDay(Math.max(earliest, 0)));
};

/** Loads the openings and actions of slots dated `fromDate` or later, without splitting a run of openings. */
const loadRecentFacts = async (source: SlotSource, fromDate: LocalDate) => {
  let since = getUtcMidnight(fromDate) - DAY_MS;
  let lidEvents = await source.loadLidEvents(since);
  let stepMs = REOPEN_INTERVAL_MS;
  while (
    lidEvents.some(opening => opening.openedAt - since < REOPEN_INTERVAL_MS)
  ) {
    since -= stepMs;
    stepMs *= 2;
    lidEvents = await source.loadLidEvents(since);
  }
  return {lidEvents, doseActions: await source.loadDoseActions(since)};
};

const areSlotsEqual = (first: DoseSlot, second: DoseSlot): boolean => {
  let field: keyof DoseSlot;
  for (field in first) {
    if (first[field] !== second[field]) {
      return false;
    }
  }
  return true;
};

const diffSlots = (
  storedSlots: readonly DoseSlot[],
  replayedSlots: readonly DoseSlot[],
) => {
  const remainingSlots = new Map(storedSlots.map(slot => [slot.id, slot]));
  const upsertedSlots: DoseSlot[] = [];
  for (const slot of replayedSlots) {
    const storedSlot = remainingSlots.get(slot.id);
    if (!storedSlot || !areSlotsEqual(slot, storedSlot)) {
      upsertedSlots.push(slot);
    }
    remainingSlots.delete(slot.id);
  }
  return {upsertedSlots, deletedSlots: [...remainingSlots.values()]};
};

/**
 * Computes the writes that bring stored slots up to date, after facts changed from
 * `affectedFrom` (Infinity if none did) or `now` moved the horizon. The cost is
 * proportional to the time from `affectedFrom` to the horizon. Returns null if
 * there is nothing to replay.
 */
export const computeSlotDiff = async (
  source: SlotSource,
  affectedFrom: Instant,
  now: Instant,
): Promise<SlotDiff | null> => {
  const timingChanges = await source.loadTimingChanges();
  const timing = getLatestTiming(timingChanges);
  const firstTimezoneChange = findFirstTimezoneChange(timingChanges);
  if (!timing || !firstTimezoneChange) {
    return null;
  }
  const horizonDate = addDays(getLocalDate(now, timing.timezone), HORIZON_DAYS);
  const storedHorizonDate = await source.loadHorizonDate();
  if (affectedFrom === Infinity && storedHorizonDate === horizonDate) {
    return null;
  }

  // The earliest zone holds for all time before it, so a change at or before it invalidates every slot.
  const isFullReplay =
    storedHorizonDate === null ||
    affectedFrom <= firstTimezoneChange.effectiveFrom;
  const rematchFrom = isFullReplay
    ? 0
    : Math.min(
        affectedFrom,
        getUtcMidnight(storedHorizonDate),
        getUtcMidnight(horizonDate),
      );
  const fromDate = await findFirstAffectedDate(source, rematchFrom);
  const storedSlots = await source.loadSlots(fromDate);
  const storedMatches = new Map(
    storedSlots.map(slot => [slot.id, slot.lidEventId]),
  );
  const facts = {
    timingChanges,
    schedules: await source.loadSchedules(),
    ...(await loadRecentFacts(source, fromDate)),
  };
  const slotsByMedication: DoseSlot[][] = [];
  for (const slots of replayEachMedication(facts, horizonDate, {
    fromDate,
    rematchFrom,
    storedMatches,
  })) {
    slotsByMedication.push(slots);
    if (slots.length > LONG_REPLAY_SLOT_COUNT) {
      await source.yieldToEventLoop();
    }
  }
  const replayedSlots = slotsByMedication.flat();
  return {...diffSlots(storedSlots, replayedSlots), replayedSlots, horizonDate};
};
