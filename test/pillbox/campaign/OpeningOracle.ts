import type {Instant, LidEvent} from '@lidwell/core';

import type {
  VirtualPillbox,
  VirtualPillboxState,
} from '../../../dev/pillbox/VirtualPillbox';
import type {Clock} from '../../../src/shared/clock';

const CLOCK_TOLERANCE_SECONDS = 120;

export type TrueOpening = {
  logId: number;
  seq: number;
  era: number;
  isClockSet: boolean;
  openedAt: Instant;
  /**
   * `dated`: the clock's error could be measured. `datedOrUnknown`: it may not have been, but the
   * record shows that. `unverifiable`: the clock was wrong in a way that no phone could observe.
   */
  expectation: 'dated' | 'datedOrUnknown' | 'unverifiable';
};

export const getOpeningKey = ({logId, seq}: {logId: number; seq: number}) =>
  `${logId}/${seq}`;

/** Records what really happened at the box, and what a correct app can know of it. */
export class OpeningOracle {
  readonly openings: TrueOpening[] = [];
  hasOverwrittenRecords = false;
  private readonly pillbox: VirtualPillbox;
  private readonly inaccurateEras = new Set<number>();
  private readonly driftedEras = new Set<number>();

  constructor(pillbox: VirtualPillbox, clock: Clock) {
    this.pillbox = pillbox;
    pillbox.state.subscribe((current, previous) => {
      if (Math.abs(current.clockErrorSeconds) > CLOCK_TOLERANCE_SECONDS) {
        this.inaccurateEras.add(current.era);
      }
      if (current.nextSeq > previous.nextSeq) {
        this.addOpening(previous, clock.now());
      }
    });
  }

  /** A clock that drifts after an unread opening no longer shows the error that it had then. */
  shiftClock(seconds: number, storedEvents: LidEvent[]) {
    this.pillbox.shiftClock(seconds);
    this.driftedEras.add(this.pillbox.state.getState().era);
    for (const opening of this.listUnreadInaccurateOpenings(storedEvents)) {
      opening.expectation = 'unverifiable';
    }
  }

  /** A power loss ends the era, so its error cannot be measured afterwards. */
  losePower(storedEvents: LidEvent[]) {
    for (const opening of this.listUnreadInaccurateOpenings(storedEvents)) {
      const isErrorHidden =
        opening.isClockSet || this.driftedEras.has(opening.era);
      opening.expectation = isErrorHidden ? 'unverifiable' : 'datedOrUnknown';
    }
    this.pillbox.losePower();
  }

  listCurrentLogOpenings() {
    const {logId} = this.pillbox.state.getState();
    return this.openings.filter(opening => opening.logId === logId);
  }

  listRetainedOpenings() {
    return this.listCurrentLogOpenings().slice(
      -this.pillbox.state.getState().logCapacity,
    );
  }

  private addOpening(
    {logId, nextSeq, era, isClockSet, logCapacity}: VirtualPillboxState,
    openedAt: Instant,
  ) {
    this.openings.push({
      logId,
      seq: nextSeq,
      era,
      isClockSet,
      openedAt,
      expectation: 'dated',
    });
    this.hasOverwrittenRecords ||= nextSeq > logCapacity;
  }

  private listUnreadInaccurateOpenings(storedEvents: LidEvent[]) {
    const {era} = this.pillbox.state.getState();
    const storedKeys = new Set(storedEvents.map(getOpeningKey));
    return this.openings.filter(
      opening =>
        opening.era === era &&
        this.inaccurateEras.has(era) &&
        !storedKeys.has(getOpeningKey(opening)),
    );
  }
}
