import {MINUTE_MS, SECOND_MS} from '@lidwell/core';
import {isAxiosError} from 'axios';
import {createStore} from 'zustand/vanilla';

import type {Services} from '../../app/services';
import type {CancelTimer} from '../../shared/clock';
import {coalesceRuns} from '../../shared/coalesceRuns';
import type {Unsubscribe} from '../../shared/unsubscribe';
import type {ApiClient} from '../api/client';
import type {AccountStore} from '../storage/AccountStore';
import {requeueRejectedEntries} from '../storage/outboxRepository';
import {pullPages} from './pullPages';
import {pushOutbox} from './pushOutbox';

const INITIAL_RETRY_DELAY_MS = 2 * SECOND_MS;
const MAX_RETRY_DELAY_MS = 5 * MINUTE_MS;
// A phone that stays open must still learn of doses that another phone recorded.
const POLL_INTERVAL_MS = 5 * MINUTE_MS;

type ServerSyncState = {
  isRunning: boolean;
  hasFailed: boolean;
  pulledChangeCount: number;
};

type Dependencies = Pick<
  Services,
  'lifecycle' | 'connectivity' | 'logError'
> & {store: AccountStore; client: ApiClient};

/** Pushes the outbox and pulls changes after each local change, on foreground and on reconnect. */
export class ServerSync {
  readonly state = createStore<ServerSyncState>(() => ({
    isRunning: false,
    hasFailed: false,
    pulledChangeCount: 0,
  }));

  /** Never rejects: a failure sets `hasFailed` and schedules a retry. Does nothing while stopped. */
  readonly sync = coalesceRuns(() => this.runOnce());

  private readonly dependencies: Dependencies;
  private abortController: AbortController | null = null;
  private subscriptions: Unsubscribe[] = [];
  private cancelNextRun: CancelTimer | null = null;
  private retryDelayMs = INITIAL_RETRY_DELAY_MS;

  constructor(dependencies: Dependencies) {
    this.dependencies = dependencies;
  }

  start(): void {
    const {store, lifecycle, connectivity} = this.dependencies;
    const syncIf = (condition: boolean) => {
      if (condition) {
        void this.sync();
      }
    };
    this.abortController = new AbortController();
    this.subscriptions = [
      store.onCommit(event => syncIf(event.hasQueuedChanges)),
      lifecycle.subscribe(syncIf),
      connectivity.subscribe(syncIf),
    ];
    void this.sync();
  }

  async stop(): Promise<void> {
    this.subscriptions.forEach(unsubscribe => unsubscribe());
    this.subscriptions = [];
    this.abortController?.abort();
    this.abortController = null;
    // Queues behind the aborted run, so this waits for it to end.
    await this.sync();
  }

  async retryRejectedChanges(): Promise<void> {
    await this.dependencies.store.write(({sql}) => requeueRejectedEntries(sql));
    await this.sync();
  }

  private async runOnce(): Promise<void> {
    this.cancelNextRun?.();
    const signal = this.abortController?.signal;
    if (!signal) {
      return;
    }
    const {store, client, logError} = this.dependencies;
    this.state.setState({isRunning: true, pulledChangeCount: 0});
    try {
      await pushOutbox(store, client, signal);
      await pullPages(store, client, signal, changeCount =>
        this.state.setState(state => ({
          pulledChangeCount: state.pulledChangeCount + changeCount,
        })),
      );
      this.state.setState({isRunning: false, hasFailed: false});
      this.retryDelayMs = INITIAL_RETRY_DELAY_MS;
      this.scheduleNextRun(POLL_INTERVAL_MS);
    } catch (error) {
      if (!isAxiosError(error)) {
        logError('server sync', error);
      }
      this.state.setState({isRunning: false, hasFailed: true});
      this.scheduleNextRun(this.retryDelayMs);
      this.retryDelayMs = Math.min(this.retryDelayMs * 2, MAX_RETRY_DELAY_MS);
    }
  }

  private scheduleNextRun(delayMs: number): void {
    this.cancelNextRun = this.dependencies.store.clock.startTimer(
      () => void this.sync(),
      delayMs,
    );
  }
}
