export type RefusalReason =
  | 'invalidClock'
  | 'medicationHasHistory'
  | 'medicationNotFound'
  | 'slotNotFound'
  | 'slotAlreadyResolved'
  | 'undoUnavailable';

/** A rule forbids the command. Unlike other errors, it is expected and is explained to the user. */
export class CommandRefusedError extends Error {
  readonly reason: RefusalReason;

  constructor(reason: RefusalReason) {
    super(`command refused: ${reason}`);
    this.name = 'CommandRefusedError';
    this.reason = reason;
  }
}
