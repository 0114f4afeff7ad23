import type {Change} from '../records/changes';
import type {DoseAction} from '../records/facts';
import {parseSlotId} from '../records/ids';
import {DAY_MS} from '../time/durations';
import {getUtcMidnight, type Instant} from '../time/localDate';

export const getSlotMidnight = (action: DoseAction): Instant =>
  getUtcMidnight(parseSlotId(action.slotId).date);

/** The instant by which a store indexes a record for `SlotSource`, or null if it is not a fact. */
export const getIndexInstant = (change: Change): Instant | null => {
  switch (change.type) {
    case 'timingChange':
    case 'schedule':
      return change.record.effectiveFrom;
    case 'lidEvent':
      return change.record.openedAt;
    case 'doseAction':
      // An action can precede its slot's date, as in skipping tomorrow's dose.
      return Math.max(change.record.at, getSlotMidnight(change.record));
    default:
      return null;
  }
};

/** The earliest instant whose slots `changes` can alter, or Infinity. Include replaced versions too. */
export const getEarliestAffectedInstant = (
  changes: readonly Change[],
): Instant => {
  let earliest = Infinity;
  for (const change of changes) {
    // An `unmatch` affects its opening, which is at most a day before its slot's UTC midnight.
    const affectedFrom =
      change.type === 'doseAction'
        ? Math.min(change.record.at, getSlotMidnight(change.record) - DAY_MS)
        : getIndexInstant(change);
    earliest = Math.min(earliest, affectedFrom ?? Infinity);
  }
  return earliest;
};
