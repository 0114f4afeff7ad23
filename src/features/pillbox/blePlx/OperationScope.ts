import type {Subscription} from 'react-native-ble-plx';

import type {Clock} from '../../../shared/clock';
import {PillboxError} from '../PillboxLink';
import {toPillboxError} from './errorMapping';

type CloseHandler = (reason: PillboxError) => void;

/**
 * Owns the native calls and subscriptions of one scan or connection. Closing it
 * rejects the pending calls at once, because the native side may never settle them.
 */
export class OperationScope {
  private readonly clock: Clock;
  private readonly closeHandlers = new Set<CloseHandler>();
  private closeReason: PillboxError | null = null;

  constructor(clock: Clock) {
    this.clock = clock;
  }

  /** Calls `handler` when the scope closes, or at once if it is closed. */
  onClose(handler: CloseHandler): void {
    if (this.closeReason) {
      handler(this.closeReason);
    } else {
      this.closeHandlers.add(handler);
    }
  }

  addSubscription(subscription: Subscription): void {
    this.onClose(() => subscription.remove());
  }

  /** A timeout closes the scope, since an unanswered GATT request blocks all later ones. */
  async runOperation<Result>(
    name: string,
    timeoutMs: number | null,
    operation: () => Promise<Result>,
  ): Promise<Result> {
    if (this.closeReason) {
      throw this.closeReason;
    }
    const cancelTimer =
      timeoutMs === null ? null : this.startTimeout(name, timeoutMs);
    try {
      return await new Promise<Result>((resolve, reject) => {
        this.closeHandlers.add(reject);
        void operation()
          .then(resolve, error => reject(toPillboxError(name, error)))
          .finally(() => this.closeHandlers.delete(reject));
      });
    } finally {
      cancelTimer?.();
    }
  }

  /** Only the first call has an effect: ble-plx reports one link loss several times. */
  close(reason: PillboxError): void {
    if (!this.closeReason) {
      this.closeReason = reason;
      this.closeHandlers.forEach(handler => handler(reason));
      this.closeHandlers.clear();
    }
  }

  private startTimeout(name: string, timeoutMs: number) {
    return this.clock.startTimer(() => {
      this.close(
        new PillboxError('timeout', `${name} timed out after ${timeoutMs} ms`),
      );
    }, timeoutMs);
  }
}
