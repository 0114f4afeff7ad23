import {Mutex} from 'async-mutex';
import {isEqual} from 'es-toolkit';
import EventEmitter from 'eventemitter3';
import {createStore} from 'zustand/vanilla';

import type {CancelTimer} from '../../../shared/clock';
import type {Unsubscribe} from '../../../shared/unsubscribe';
import type {ConnectionTarget} from '../localState';
import type {PillboxDependencies} from '../PillboxDependencies';
import {getErrorCode, type ConnectMode, type RadioState} from '../PillboxLink';
import {isRadioProblem} from '../radioProblems';
import {ConnectionAttempt} from './ConnectionAttempt';
import {
  getBlockingProblem,
  getRetryDelayMs,
  MAX_TRANSIENT_FAILURE_COUNT,
  type PillboxProblem,
} from './failurePolicy';

export type ConnectionPhase =
  /** There is no target, or pairing is using the link. */
  | 'idle'
  /** A direct connection request is in flight. */
  | 'connecting'
  /** A standing connection request is in flight. */
  | 'waiting'
  | 'syncing'
  | 'connected'
  /** The retry timer is running. */
  | 'backoff'
  /** A retry cannot help, so only a trigger starts another attempt. */
  | 'blocked';

type ConnectionState = {phase: ConnectionPhase; problem: PillboxProblem | null};

/** Owns the link. Each attempt holds `linkMutex`, so at most one connect is in flight. */
export class ConnectionMachine {
  readonly state = createStore<ConnectionState>(() => ({
    phase: 'idle',
    problem: null,
  }));

  private readonly dependencies: PillboxDependencies;
  private readonly linkMutex = new Mutex();
  private readonly events = new EventEmitter<'settled'>();
  private target: ConnectionTarget | null = null;
  private attempt: ConnectionAttempt | null = null;
  private failureCount = 0;
  private suspensionCount = 0;
  private cancelRetryTimer: CancelTimer | null = null;
  private unsubscribeFromRadio: Unsubscribe | null = null;

  constructor(dependencies: PillboxDependencies) {
    this.dependencies = dependencies;
  }

  /** The link is not used without a target, so an account with no box sees no permission prompt. */
  setTarget(target: ConnectionTarget | null): void {
    if (isEqual(target, this.target)) {
      return;
    }
    this.target = target;
    this.unsubscribeFromRadio?.();
    this.unsubscribeFromRadio = target
      ? this.dependencies.link.onRadioChange(this.handleRadioChange)
      : null;
    this.restartConnection();
  }

  /** Connects if there is no connection, and otherwise checks that it still works. */
  checkConnection(): void {
    this.ensureAttempt();
    this.attempt?.requestStatusCheck();
  }

  /** Resolves when the log has been read to its end, or the attempt has failed. */
  async requestSync(): Promise<void> {
    if (this.target) {
      await new Promise<void>(resolve => {
        this.events.once('settled', resolve);
        this.ensureAttempt();
        this.attempt?.requestSync();
      });
    }
  }

  /** Places the standing request now, because the timer or timeout that leads to it may not fire. */
  prepareForBackground(): void {
    const {phase} = this.state.getState();
    if (phase === 'connecting' || phase === 'backoff') {
      this.startAttempt('standing');
    }
  }

  /** Disconnects, gives `operation` exclusive use of the link, and then reconnects. */
  async runSuspended<Result>(
    operation: () => Promise<Result>,
  ): Promise<Result> {
    this.suspensionCount++;
    this.cancelAttempt();
    this.state.setState({phase: 'idle'});
    try {
      return await this.linkMutex.runExclusive(operation);
    } finally {
      this.suspensionCount--;
      this.retryConnection();
    }
  }

  async stop(): Promise<void> {
    this.setTarget(null);
    await this.linkMutex.waitForUnlock();
  }

  private restartConnection(): void {
    this.failureCount = 0;
    this.state.setState({problem: null});
    this.retryConnection();
  }

  private ensureAttempt(): void {
    const isWaiting = this.state.getState().phase === 'waiting';
    if (!this.attempt || isWaiting || this.attempt.isStalled()) {
      this.startAttempt('direct');
    }
  }

  private startAttempt(mode: ConnectMode): void {
    this.cancelAttempt();
    if (!this.target || this.suspensionCount > 0) {
      this.settleRequests({phase: 'idle'});
      return;
    }
    // A cancelled attempt can still call back while it unwinds.
    const runIfCurrent = (callback: () => void) => {
      if (this.attempt === attempt) {
        callback();
      }
    };
    const attempt: ConnectionAttempt = new ConnectionAttempt(
      this.dependencies,
      {
        target: this.target,
        mode,
        onSyncStart: () => runIfCurrent(() => this.handleSyncStart()),
        onIdle: () => runIfCurrent(() => this.handleSyncSuccess()),
      },
    );
    this.attempt = attempt;
    this.state.setState({phase: mode === 'direct' ? 'connecting' : 'waiting'});
    this.linkMutex
      .runExclusive(() => attempt.run())
      .catch(error => runIfCurrent(() => this.handleFailure(error)));
  }

  private cancelAttempt(): void {
    this.cancelRetryTimer?.();
    this.attempt?.cancel();
    this.attempt = null;
  }

  private settleRequests(state: Partial<ConnectionState>): void {
    this.state.setState(state);
    this.events.emit('settled');
  }

  private clearRadioProblem(): void {
    if (isRadioProblem(this.state.getState().problem)) {
      this.state.setState({problem: null});
    }
  }

  private readonly handleRadioChange = (radioState: RadioState): void => {
    if (radioState === 'ready') {
      this.restartConnection();
    } else {
      this.cancelAttempt();
      this.settleRequests({phase: 'blocked', problem: radioState});
    }
  };

  private handleSyncStart(): void {
    this.clearRadioProblem();
    this.state.setState({phase: 'syncing'});
  }

  private handleSyncSuccess(): void {
    this.failureCount = 0;
    this.settleRequests({phase: 'connected', problem: null});
  }

  private handleFailure(error: unknown): void {
    this.attempt = null;
    const problem = getBlockingProblem(getErrorCode(error));
    if (problem) {
      this.settleRequests({phase: 'blocked', problem});
      return;
    }
    this.clearRadioProblem();
    const {phase} = this.state.getState();
    if (phase === 'connecting') {
      this.startAttempt('standing');
      this.events.emit('settled');
    } else if (phase === 'connected') {
      this.retryConnection();
    } else {
      this.failureCount++;
      if (phase === 'syncing') {
        this.reportFailedRun(error);
      }
      this.scheduleRetry();
    }
  }

  private reportFailedRun(error: unknown): void {
    // The link throws only `PillboxError`, so any other error of a run is the database's.
    if (getErrorCode(error) === null) {
      this.dependencies.logError('store pillbox openings', error);
      this.state.setState({problem: 'storageFailed'});
    } else if (getErrorCode(error) === 'invalidPhoneClock') {
      this.state.setState({problem: 'invalidPhoneClock'});
    } else if (this.failureCount > MAX_TRANSIENT_FAILURE_COUNT) {
      this.dependencies.logError('sync pillbox', error);
      this.state.setState({problem: 'syncFailed'});
    }
  }

  private scheduleRetry(): void {
    const {lifecycle, store} = this.dependencies;
    const delayMs = getRetryDelayMs(
      this.failureCount,
      lifecycle.isForeground(),
    );
    if (delayMs === 0) {
      this.retryConnection();
      return;
    }
    this.cancelRetryTimer = store.clock.startTimer(
      () => this.retryConnection(),
      delayMs,
    );
    this.settleRequests({phase: 'backoff'});
  }

  // In the background, the app could be suspended between a direct request's timeout and the standing request.
  private retryConnection(): void {
    const isForeground = this.dependencies.lifecycle.isForeground();
    this.startAttempt(isForeground ? 'direct' : 'standing');
  }
}
