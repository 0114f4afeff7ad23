import {
  addDays,
  compareOpenings,
  DAY_MS,
  findUnmatchedOpeningIds,
  isMatchable,
  isReopening,
  matchesCompartment,
  parseSlotId,
  type LidEvent,
} from '@lidwell/core';

import {listFactsBetween} from '../storage/recordRepository';
import type {SqlExecutor} from '../storage/sql';
import {listDoses, type Dose} from './doseQueries';

/** An opening within a dose's window that did not resolve it, and the rule that prevented it. */
export type IgnoredOpening = {opening: LidEvent} & (
  | {reason: 'undone' | 'otherCompartment' | 'reopened' | 'notOpenForMatching'}
  | {reason: 'otherDose'; otherDose: Dose}
);

export type DoseDetail = {
  dose: Dose;
  /** The doses of other medications at the same instant. */
  simultaneousDoses: Dose[];
  matchedOpening: LidEvent | null;
  ignoredOpenings: IgnoredOpening[];
};

const explainIgnoredOpening = (
  opening: LidEvent,
  dose: Dose,
  medicationDoses: readonly Dose[],
  unmatchedIds: ReadonlySet<string>,
): IgnoredOpening => {
  const otherDose = medicationDoses.find(
    candidate => candidate.lidEventId === opening.id,
  );
  if (otherDose) {
    return {opening, reason: 'otherDose', otherDose};
  }
  if (!matchesCompartment(dose, opening)) {
    return {opening, reason: 'otherCompartment'};
  }
  if (unmatchedIds.has(opening.id)) {
    return {opening, reason: 'undone'};
  }
  if (
    medicationDoses.some(
      ({openedAt}) =>
        openedAt !== null &&
        openedAt <= opening.openedAt &&
        isReopening(opening, openedAt),
    )
  ) {
    return {opening, reason: 'reopened'};
  }
  // At the time, the dose was marked or had another compartment.
  return {opening, reason: 'notOpenForMatching'};
};

/** Returns null if the slot does not exist, as after an edit removed it. */
export const loadDoseDetail = async (
  sql: SqlExecutor,
  ownerId: string,
  slotId: string,
): Promise<DoseDetail | null> => {
  const {medicationId, date} = parseSlotId(slotId);
  const nearbyDoses = await listDoses(sql, ownerId, {
    fromDate: addDays(date, -1),
    toDate: addDays(date, 1),
  });
  const dose = nearbyDoses.find(candidate => candidate.id === slotId);
  if (!dose) {
    return null;
  }

  // An undone run of openings can start before the window does.
  const since = dose.windowOpensAt - DAY_MS;
  const openings = (
    await listFactsBetween(
      sql,
      ownerId,
      'lidEvent',
      since,
      dose.windowClosesAt + 1,
    )
  )
    .filter(isMatchable)
    .sort(compareOpenings);
  const actions = (
    await listFactsBetween(sql, ownerId, 'doseAction', since)
  ).filter(action => parseSlotId(action.slotId).medicationId === medicationId);
  const unmatchedIds = findUnmatchedOpeningIds(openings, actions);
  const medicationDoses = nearbyDoses.filter(
    candidate => candidate.medicationId === medicationId,
  );
  const unresolvedUntil = dose.openedAt ?? dose.markedAt ?? Infinity;

  return {
    dose,
    simultaneousDoses: nearbyDoses.filter(
      candidate =>
        candidate.scheduledAt === dose.scheduledAt &&
        candidate.medicationId !== medicationId,
    ),
    matchedOpening:
      openings.find(opening => opening.id === dose.lidEventId) ?? null,
    ignoredOpenings: openings
      .filter(
        opening =>
          opening.openedAt >= dose.windowOpensAt &&
          opening.openedAt < unresolvedUntil,
      )
      .map(opening =>
        explainIgnoredOpening(opening, dose, medicationDoses, unmatchedIds),
      ),
  };
};
