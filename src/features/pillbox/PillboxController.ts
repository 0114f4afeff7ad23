import {MINUTE_MS, SECOND_MS, type Instant} from '@lidwell/core';
import {isEqual} from 'es-toolkit';
import {createStore, type StoreApi} from 'zustand/vanilla';

import type {CancelTimer} from '../../shared/clock';
import {coalesceRuns} from '../../shared/coalesceRuns';
import type {Unsubscribe} from '../../shared/unsubscribe';
import {ConnectionMachine} from './connection/ConnectionMachine';
import type {PillboxProblem} from './connection/failurePolicy';
import {
  listPairedDevices,
  renamePairedDevice,
  unpairDevices,
} from './deviceRepository';
import {connectionTargetValue, hasLostOpeningsValue} from './localState';
import {PairingFlow} from './pairing/PairingFlow';
import type {PillboxDependencies} from './PillboxDependencies';
import {
  loadPillboxSnapshot,
  UNPAIRED_SNAPSHOT,
  type PillboxSnapshot,
} from './pillboxSnapshot';
import {waitWithTimeout} from './waitWithTimeout';

const SYNC_TIMEOUT_MS = 20 * SECOND_MS;
const CONNECTION_CHECK_INTERVAL_MS = 15 * MINUTE_MS;

export type {PillboxProblem};

export type PillboxStatus =
  | 'unpaired'
  /** The account has a box, but this phone has not been paired with it. */
  | 'needsConnection'
  | 'offline'
  | 'syncing'
  | 'connected';

export type PillboxState = {
  status: PillboxStatus;
  problem: PillboxProblem | null;
  hasLostOpenings: boolean;
};

/** Keeps one account's box in sync. It follows the database, so an edit from another phone acts like a local one. */
export class PillboxController {
  readonly state: StoreApi<PillboxState> = createStore<PillboxState>(() => ({
    status: 'unpaired',
    problem: null,
    hasLostOpenings: false,
  }));

  private readonly dependencies: PillboxDependencies;
  private readonly machine: ConnectionMachine;
  private snapshot = UNPAIRED_SNAPSHOT;
  private isRunning = false;
  private subscriptions: Unsubscribe[] = [];
  private activePairingFlow: PairingFlow | null = null;
  private cancelWindowTimer: CancelTimer | null = null;
  private cancelCheckTimer: CancelTimer | null = null;

  constructor(dependencies: PillboxDependencies) {
    this.dependencies = dependencies;
    this.machine = new ConnectionMachine(dependencies);
    this.machine.state.subscribe(() => this.publishState());
  }

  /** Resolves once `state` reflects the database. It does not wait for the radio. */
  async start(): Promise<void> {
    if (!this.isRunning) {
      this.isRunning = true;
      const {store, lifecycle} = this.dependencies;
      this.subscriptions = [
        store.onCommit(() => void this.refreshSnapshot()),
        lifecycle.subscribe(this.handleLifecycleChange),
      ];
      this.scheduleConnectionCheck();
    }
    await this.refreshSnapshot();
  }

  async stop(): Promise<void> {
    this.isRunning = false;
    this.subscriptions.splice(0).forEach(unsubscribe => unsubscribe());
    this.cancelWindowTimer?.();
    this.cancelCheckTimer?.();
    this.activePairingFlow?.close();
    await this.machine.stop();
  }

  /**
   * Connects if needed, and resolves when the box has been read to its end, the
   * attempt has failed, or 20 s have passed. Never rejects.
   */
  sync(): Promise<void> {
    return waitWithTimeout(
      this.refreshSnapshot().then(() => this.machine.requestSync()),
      this.dependencies.store.clock,
      SYNC_TIMEOUT_MS,
    );
  }

  rename(nickname: string): Promise<void> {
    return this.dependencies.store.write(transaction =>
      renamePairedDevice(transaction, nickname),
    );
  }

  async unpair(): Promise<void> {
    await this.dependencies.store.write(async transaction => {
      const {sql, ownerId} = transaction;
      await unpairDevices(transaction, await listPairedDevices(sql, ownerId));
      await connectionTargetValue.write(sql, null);
    });
    await this.refreshSnapshot();
  }

  async dismissOverflowNotice(): Promise<void> {
    await this.dependencies.store.write(({sql}) =>
      hasLostOpeningsValue.write(sql, false),
    );
    await this.refreshSnapshot();
  }

  /** The flow has no side effects until its `startScan`, which closes any other flow. */
  createPairingFlow(): PairingFlow {
    const flow: PairingFlow = new PairingFlow(this.dependencies, {
      onStart: () => {
        if (this.activePairingFlow !== flow) {
          this.activePairingFlow?.close();
          this.activePairingFlow = flow;
        }
      },
      runWithLink: operation => this.machine.runSuspended(operation),
      onSaved: async () => {
        await this.refreshSnapshot();
        void this.machine.requestSync();
      },
    });
    return flow;
  }

  private readonly refreshSnapshot = coalesceRuns(async () => {
    const {store, logError} = this.dependencies;
    if (!this.isRunning) {
      return;
    }
    try {
      const snapshot = await store.read(sql =>
        loadPillboxSnapshot(sql, store.ownerId, store.clock.now()),
      );
      if (this.isRunning) {
        this.applySnapshot(snapshot);
      }
    } catch (error) {
      logError('load pillbox state', error);
    }
  });

  private applySnapshot(snapshot: PillboxSnapshot): void {
    const {nextWindowClosesAt} = this.snapshot;
    const hasWindowClosed =
      nextWindowClosesAt !== null && nextWindowClosesAt < snapshot.loadedAt;
    this.snapshot = snapshot;
    this.machine.setTarget(snapshot.target);
    if (hasWindowClosed) {
      void this.machine.requestSync();
    }
    this.scheduleWindowCheck(snapshot.nextWindowClosesAt);
    this.publishState();
  }

  private scheduleWindowCheck(windowClosesAt: Instant | null): void {
    this.cancelWindowTimer?.();
    if (windowClosesAt !== null) {
      const {clock} = this.dependencies.store;
      // The box counts whole seconds, so an opening in the closing second is still inside the window.
      this.cancelWindowTimer = clock.startTimer(
        () => void this.refreshSnapshot(),
        windowClosesAt + SECOND_MS - clock.now(),
      );
    }
  }

  private scheduleConnectionCheck(): void {
    const {store, lifecycle} = this.dependencies;
    this.cancelCheckTimer?.();
    if (lifecycle.isForeground()) {
      this.cancelCheckTimer = store.clock.startTimer(() => {
        this.machine.checkConnection();
        this.scheduleConnectionCheck();
      }, CONNECTION_CHECK_INTERVAL_MS);
    }
  }

  private readonly handleLifecycleChange = (isForeground: boolean): void => {
    this.scheduleConnectionCheck();
    if (!isForeground) {
      this.machine.prepareForBackground();
    } else if (this.state.getState().problem !== 'bondLost') {
      // Closing a pairing prompt returns to the foreground, and a retry would raise the prompt again.
      void this.sync();
    }
  };

  private getStatus(): PillboxStatus {
    if (!this.snapshot.target) {
      return this.snapshot.isPaired ? 'needsConnection' : 'unpaired';
    }
    const {phase} = this.machine.state.getState();
    return phase === 'syncing' || phase === 'connected' ? phase : 'offline';
  }

  private publishState(): void {
    const state: PillboxState = {
      status: this.getStatus(),
      problem: this.machine.state.getState().problem,
      hasLostOpenings: this.snapshot.hasLostOpenings,
    };
    if (!isEqual(state, this.state.getState())) {
      this.state.setState(state);
    }
  }
}
