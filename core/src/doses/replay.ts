import {groupBy} from 'es-toolkit';

import type {Change} from '../records/changes';
import type {
  DoseAction,
  LidEvent,
  Schedule,
  TimingChange,
} from '../records/facts';
import {parseSlotId} from '../records/ids';
import {
  getUtcEpochDay,
  toEpochDay,
  type Instant,
  type LocalDate,
} from '../time/localDate';
import {applyDoseAction} from './markRules';
import {
  findUnmatchedOpeningIds,
  isMatchable,
  matchOpening,
  restoreMatch,
} from './matchingRules';
import {applySchedule} from './scheduleRules';
import {compareIds, type DoseSlot} from './slot';
import {SLOT_REACH_DAYS, SlotCalendar} from './SlotCalendar';
import {getInitialTiming, sortByEffectiveFrom} from './timing';
import {applyTimingChange} from './timingRules';

/** One patient's facts, in any order. */
export type Facts = {
  timingChanges: readonly TimingChange[];
  schedules: readonly Schedule[];
  lidEvents: readonly LidEvent[];
  doseActions: readonly DoseAction[];
};

/** Limits a replay to slots dated `fromDate` or later. Openings before `rematchFrom` keep their stored match. */
export type ReplayCheckpoint = {
  fromDate: LocalDate;
  rematchFrom: Instant;
  /** Maps slot ids to lid event ids. */
  storedMatches: ReadonlyMap<string, string | null>;
};

type UserFact = Extract<
  Change,
  {type: 'timingChange' | 'schedule' | 'doseAction'}
>;

const getFactInstant = (fact: UserFact): Instant =>
  fact.type === 'doseAction' ? fact.record.at : fact.record.effectiveFrom;

const sortUserFacts = (facts: Facts): UserFact[] =>
  [
    ...facts.timingChanges.map((record): UserFact => ({
      type: 'timingChange',
      record,
    })),
    ...facts.schedules.map((record): UserFact => ({type: 'schedule', record})),
    ...facts.doseActions.map((record): UserFact => ({
      type: 'doseAction',
      record,
    })),
  ].sort(
    (first, second) =>
      getFactInstant(first) - getFactInstant(second) ||
      compareIds(first.record, second.record),
  );

export const compareOpenings = (first: LidEvent, second: LidEvent): number =>
  first.openedAt - second.openedAt ||
  first.seq - second.seq ||
  compareIds(first, second);

const applyUserFact = (calendar: SlotCalendar, fact: UserFact): void => {
  calendar.advanceTo(getFactInstant(fact));
  if (fact.type === 'schedule') {
    applySchedule(calendar, fact.record);
  } else if (fact.type === 'timingChange') {
    applyTimingChange(calendar, fact.record);
  } else {
    applyDoseAction(calendar, fact.record);
  }
};

const applyOpening = (
  calendar: SlotCalendar,
  opening: LidEvent,
  checkpoint?: ReplayCheckpoint,
): void => {
  if (checkpoint && opening.openedAt < checkpoint.rematchFrom) {
    restoreMatch(calendar, opening, checkpoint.storedMatches);
  } else {
    matchOpening(calendar, opening);
  }
};

/** `facts` holds one medication's schedules and actions, and the matchable openings in replay order. */
const replayMedication = (
  facts: Facts,
  horizonDate: LocalDate,
  checkpoint?: ReplayCheckpoint,
): DoseSlot[] => {
  const initialTiming = getInitialTiming(facts.timingChanges);
  const [firstSchedule] = sortByEffectiveFrom(facts.schedules);
  if (!initialTiming || !firstSchedule) {
    return [];
  }
  const horizonDay = toEpochDay(horizonDate);
  const firstDay = Math.max(
    getUtcEpochDay(firstSchedule.effectiveFrom) - SLOT_REACH_DAYS,
    checkpoint ? toEpochDay(checkpoint.fromDate) : -Infinity,
  );
  // Before its first save a medication has no slots, like an archived one.
  const initialSchedule = {...firstSchedule, active: false};
  const calendar = new SlotCalendar(
    initialSchedule,
    initialTiming,
    firstDay,
    horizonDay + SLOT_REACH_DAYS,
  );

  const userFacts = sortUserFacts(facts);
  let nextFactIndex = 0;
  const applyUserFactsBefore = (instant: Instant) => {
    let fact = userFacts[nextFactIndex];
    while (fact && getFactInstant(fact) < instant) {
      applyUserFact(calendar, fact);
      nextFactIndex += 1;
      fact = userFacts[nextFactIndex];
    }
  };

  const unmatchedIds = findUnmatchedOpeningIds(
    facts.lidEvents,
    facts.doseActions,
  );
  for (const opening of facts.lidEvents) {
    // At one instant, openings replay before the other facts.
    applyUserFactsBefore(opening.openedAt);
    if (!unmatchedIds.has(opening.id)) {
      applyOpening(calendar, opening, checkpoint);
    }
  }
  applyUserFactsBefore(Infinity);
  return calendar.listSlotsThrough(horizonDay);
};

/** Like `replayFacts`, but computes one medication's slots at each step. */
export function* replayEachMedication(
  facts: Facts,
  horizonDate: LocalDate,
  checkpoint?: ReplayCheckpoint,
): Generator<DoseSlot[]> {
  const lidEvents = facts.lidEvents.filter(isMatchable).sort(compareOpenings);
  const schedulesByMedication = groupBy(
    facts.schedules,
    schedule => schedule.medicationId,
  );
  const actionsByMedication = groupBy(
    facts.doseActions,
    action => parseSlotId(action.slotId).medicationId,
  );
  for (const [medicationId, schedules] of Object.entries(
    schedulesByMedication,
  )) {
    const doseActions = actionsByMedication[medicationId] ?? [];
    yield replayMedication(
      {timingChanges: facts.timingChanges, schedules, lidEvents, doseActions},
      horizonDate,
      checkpoint,
    );
  }
}

/**
 * Computes the slots that an always-connected phone would have shown, through
 * `horizonDate`, by applying the facts in the order in which they happened.
 */
export const replayFacts = (facts: Facts, horizonDate: LocalDate): DoseSlot[] =>
  Array.from(replayEachMedication(facts, horizonDate)).flat();
