import {getNextMidnight} from '@lidwell/core';

import type {Services} from '../../app/services';
import type {CancelTimer} from '../../shared/clock';
import {coalesceRuns} from '../../shared/coalesceRuns';
import type {Unsubscribe} from '../../shared/unsubscribe';
import type {ApiClient} from '../api/client';
import {PillboxController} from '../pillbox/PillboxController';
import {ReminderScheduler} from '../reminders/ReminderScheduler';
import {
  expireDeclinedTimezone,
  getPhoneTimezone,
} from '../settings/phoneTimezone';
import {updateProfile} from '../settings/settingsCommands';
import {getSettings} from '../settings/settingsQueries';
import type {AccountStore} from '../storage/AccountStore';
import {defineLocalValue} from '../storage/localValues';
import {pullStateValue, updatePullState} from '../sync/pullState';
import {ServerSync} from '../sync/ServerSync';

export const isOnboardedValue = defineLocalValue('isOnboarded', false);

/** Everything that runs for a signed-in account, with or without a screen. */
export class AccountSession {
  readonly store: AccountStore;
  readonly client: ApiClient;
  readonly pillbox: PillboxController;
  readonly reminders: ReminderScheduler;
  readonly serverSync: ServerSync;

  private readonly services: Services;
  private subscriptions: Unsubscribe[] = [];
  private cancelMidnightTimer: CancelTimer | null = null;
  private status: 'restoring' | 'tracking' | 'stopped' = 'restoring';

  private readonly handleCommit = coalesceRuns(() =>
    this.updateTracking().catch((error: unknown) =>
      this.services.logError('update dose tracking', error),
    ),
  );

  constructor(services: Services, store: AccountStore, client: ApiClient) {
    this.services = services;
    this.store = store;
    this.client = client;
    this.pillbox = new PillboxController({
      ...services,
      store,
      link: services.pillboxLink,
    });
    this.reminders = new ReminderScheduler({...services, store});
    this.serverSync = new ServerSync({...services, store, client});
  }

  /** Starts all local work. The caller starts `serverSync`, which needs a valid token. */
  async start(): Promise<void> {
    await this.refreshForCurrentTime();
    this.subscriptions = [
      this.store.onCommit(() => void this.handleCommit()),
      this.services.lifecycle.subscribe(isForeground => {
        if (isForeground) {
          void this.refreshForCurrentTime();
        }
      }),
    ];
    await this.handleCommit();
  }

  /** Leaves scheduled reminders with the system. */
  async stop(): Promise<void> {
    await this.stopBackgroundWork();
    await this.store.close();
  }

  /** Stops for a sign-out: cancels reminders, and makes the next sign-in wait for a pull instead of showing stale doses. */
  async end(): Promise<void> {
    await this.stopBackgroundWork();
    try {
      await Promise.all([
        this.reminders.cancelAll(),
        this.store.write(({sql}) => updatePullState(sql, {isRestored: false})),
      ]);
    } finally {
      await this.store.close();
    }
  }

  /** Brings slots, the box, the server and reminders up to date. Never rejects. */
  async syncAll(): Promise<void> {
    await this.refreshForCurrentTime();
    // In parallel, so that a box out of range cannot use up a background wake-up.
    await Promise.all([
      this.status === 'tracking' && this.pillbox.sync(),
      this.serverSync.sync(),
    ]);
    // Waits for the upload of what the box held.
    await this.serverSync.sync();
    await this.handleCommit();
    if (this.status === 'tracking') {
      await this.reminders.reconcile();
    }
  }

  async completeOnboarding(): Promise<void> {
    const pushEnabled =
      (await this.services.permissions.getStatus('notifications')) ===
      'granted';
    await this.store.write(async transaction => {
      await updateProfile(transaction, {pushEnabled});
      await isOnboardedValue.write(transaction.sql, true);
    });
  }

  private async stopBackgroundWork(): Promise<void> {
    this.status = 'stopped';
    this.subscriptions.forEach(unsubscribe => unsubscribe());
    await this.handleCommit();
    await Promise.all([
      this.serverSync.stop(),
      this.pillbox.stop(),
      this.reminders.stop(),
    ]);
  }

  private async refreshForCurrentTime(): Promise<void> {
    try {
      await this.store.write(async transaction => {
        await transaction.refreshAllSlots();
        await expireDeclinedTimezone(
          transaction.sql,
          getPhoneTimezone(this.services.locale),
        );
      });
    } catch (error) {
      this.services.logError('extend slot horizon', error);
    }
  }

  /** The box and reminders start only once the account's records are on this phone. */
  private async updateTracking(): Promise<void> {
    if (this.status === 'restoring') {
      const {isRestored} = await this.store.read(sql =>
        pullStateValue.read(sql),
      );
      if (isRestored && this.status === 'restoring') {
        this.status = 'tracking';
        // Screens must not wait for up to 50 notifications to be scheduled.
        void this.reminders.start();
        await this.pillbox.start();
      }
    }
    this.cancelMidnightTimer?.();
    if (this.status === 'tracking') {
      await this.scheduleMidnightRefresh();
    }
  }

  private async scheduleMidnightRefresh(): Promise<void> {
    const {clock, ownerId} = this.store;
    const {timezone} = await this.store.read(sql => getSettings(sql, ownerId));
    const now = clock.now();
    this.cancelMidnightTimer = clock.startTimer(
      () => void this.refreshForCurrentTime(),
      getNextMidnight(now, timezone) - now,
    );
  }
}
