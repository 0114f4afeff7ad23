import type {TimingChange} from '../records/facts';
import {DEFAULT_WINDOWS, type DoseWindows} from '../records/mutableRecords';
import type {Instant} from '../time/localDate';
import {compareIds} from './slot';

/** The zone and windows in force at some instant. */
export type Timing = DoseWindows & {timezone: string};

export const sortByEffectiveFrom = <
  Fact extends {id: string; effectiveFrom: Instant},
>(
  facts: readonly Fact[],
): Fact[] =>
  [...facts].sort(
    (first, second) =>
      first.effectiveFrom - second.effectiveFrom || compareIds(first, second),
  );

export const mergeTiming = (timing: Timing, change: TimingChange): Timing => ({
  timezone: change.timezone ?? timing.timezone,
  earlyWindowMin: change.earlyWindowMin ?? timing.earlyWindowMin,
  onTimeWindowMin: change.onTimeWindowMin ?? timing.onTimeWindowMin,
  lateWindowMin: change.lateWindowMin ?? timing.lateWindowMin,
});

export const findFirstTimezoneChange = (
  changes: readonly TimingChange[],
): TimingChange | undefined =>
  sortByEffectiveFrom(changes).find(change => change.timezone !== null);

/** The earliest zone also holds for all time before it. Returns null if no change names a zone. */
export const getInitialTiming = (
  changes: readonly TimingChange[],
): Timing | null => {
  const timezone = findFirstTimezoneChange(changes)?.timezone;
  return timezone ? {...DEFAULT_WINDOWS, timezone} : null;
};

/** Returns null if no change names a zone. */
export const getTimingAt = (
  changes: readonly TimingChange[],
  instant: Instant,
): Timing | null => {
  const initialTiming = getInitialTiming(changes);
  if (initialTiming === null) {
    return null;
  }
  return sortByEffectiveFrom(changes)
    .filter(change => change.effectiveFrom <= instant)
    .reduce(mergeTiming, initialTiming);
};

export const getLatestTiming = (
  changes: readonly TimingChange[],
): Timing | null => getTimingAt(changes, Infinity);
