import {MINUTE_MS, type Instant} from '@lidwell/core';
import {isEqual} from 'es-toolkit';
import {createStore, type StoreApi} from 'zustand/vanilla';

import type {Services} from '../../app/services';
import type {CancelTimer} from '../../shared/clock';
import {coalesceRuns} from '../../shared/coalesceRuns';
import type {Unsubscribe} from '../../shared/unsubscribe';
import type {AccountStore} from '../storage/AccountStore';
import type {ReminderNotification} from './Notifications';
import {diffReminders, type ReminderDiff} from './reminderDiff';
import {readReminderInputs} from './reminderInputs';

const RETRY_DELAY_MS = MINUTE_MS;

export type ReminderState = {
  isPermissionGranted: boolean;
  needsExactAlarmPermission: boolean;
  hasSchedulingFailed: boolean;
};

export type ReminderSchedulerOptions = {store: AccountStore} & Pick<
  Services,
  'notifications' | 'permissions' | 'lifecycle' | 'locale' | 'logError'
>;

/** iOS stores a trigger as a wall time of `phoneTimezone`. Android arms an alarm as exact or inexact. */
type AlarmConditions = {phoneTimezone: string; isExact: boolean};

/** Keeps the system's notifications equal to the account's reminder plan. */
export class ReminderScheduler {
  readonly state: StoreApi<ReminderState> = createStore<ReminderState>(() => ({
    isPermissionGranted: true,
    needsExactAlarmPermission: false,
    hasSchedulingFailed: false,
  }));
  private readonly options: ReminderSchedulerOptions;
  // Empty in a new process, which therefore re-arms everything: a force-stop drops
  // Android's alarms, yet Notifee still lists them.
  private readonly armedIds = new Set<string>();
  private alarmConditions: AlarmConditions | null = null;
  private subscriptions: Unsubscribe[] = [];
  private cancelTimer: CancelTimer | null = null;
  private isStopped = false;

  constructor(options: ReminderSchedulerOptions) {
    this.options = options;
  }

  /** Never rejects: a failure is logged, reported in `state` and retried. */
  readonly reconcile = coalesceRuns(async () => {
    if (this.isStopped) {
      return;
    }
    try {
      await this.reconcileOnce();
    } catch (error) {
      this.options.logError('reconcile reminders', error);
      this.finishRun({hasFailed: true, expiresAt: Infinity});
    }
  });

  start(): Promise<void> {
    const {store, lifecycle} = this.options;
    this.isStopped = false;
    this.subscriptions.push(
      store.onCommit(event => {
        if (event.hasChangedRecordsOrSlots) {
          void this.reconcile();
        }
      }),
      lifecycle.subscribe(isForeground => {
        if (isForeground) {
          void this.reconcile();
        }
      }),
    );
    return this.reconcile();
  }

  /** Removes listeners and timers. Scheduled notifications stay with the system. */
  async stop(): Promise<void> {
    this.isStopped = true;
    this.subscriptions.forEach(unsubscribe => unsubscribe());
    this.subscriptions = [];
    // Does nothing once stopped, but settles only after the run in progress.
    await this.reconcile();
    this.cancelTimer?.();
  }

  /** Removes every pending and displayed notification. Call it after `stop`. */
  async cancelAll(): Promise<void> {
    this.armedIds.clear();
    await this.options.notifications.cancelAll();
  }

  private async reconcileOnce(): Promise<void> {
    const {store, notifications, permissions, locale} = this.options;
    const [inputs, permissionStatus, settings, pending] = await Promise.all([
      readReminderInputs(store, locale.uses24HourClock()),
      permissions.getStatus('notifications'),
      notifications.getSettings(),
      notifications.listPending(),
    ]);
    // Read after `pending`, so that a reminder delivered in between is in at least one list.
    const displayed = await notifications.listDisplayed();

    const isExact = settings.canScheduleExactAlarms;
    const isPermissionGranted =
      permissionStatus === 'granted' && !settings.isChannelBlocked;
    this.updateState({
      isPermissionGranted,
      needsExactAlarmPermission: isPermissionGranted && !isExact,
    });
    this.setAlarmConditions({phoneTimezone: locale.getTimezone(), isExact});

    const diff = diffReminders(
      isPermissionGranted ? inputs : {...inputs, pendingSlots: []},
      {pending, displayed, armedIds: this.armedIds},
    );
    const errors = await this.applyDiff(diff, isExact);
    if (errors.length > 0) {
      this.options.logError('update notifications', errors[0]);
    }
    this.finishRun({hasFailed: errors.length > 0, expiresAt: diff.expiresAt});
  }

  private setAlarmConditions(conditions: AlarmConditions): void {
    if (!isEqual(conditions, this.alarmConditions)) {
      this.alarmConditions = conditions;
      this.armedIds.clear();
    }
  }

  /** Attempts every operation, and returns the errors of those that failed. */
  private async applyDiff(
    diff: ReminderDiff,
    isExact: boolean,
  ): Promise<unknown[]> {
    const {notifications} = this.options;
    const errors: unknown[] = [];
    const recordError = (error: unknown) => errors.push(error);

    // Cancel first: it is what the user waits for, and it frees capacity under the system's cap.
    if (diff.pendingIdsToCancel.length > 0) {
      diff.pendingIdsToCancel.forEach(id => this.armedIds.delete(id));
      await notifications
        .cancelPending(diff.pendingIdsToCancel)
        .catch(recordError);
    }
    if (diff.displayedIdsToCancel.length > 0) {
      await notifications
        .cancelDisplayed(diff.displayedIdsToCancel)
        .catch(recordError);
    }
    for (const reminder of diff.toUpdate) {
      await notifications
        .display(reminder, {isSilent: true})
        .catch(recordError);
    }
    for (const reminder of diff.toDisplay) {
      await this.displayOverdueReminder(reminder).catch(recordError);
    }
    for (const reminder of diff.toSchedule) {
      await this.scheduleReminder(reminder, isExact).catch(recordError);
    }
    return errors;
  }

  private async scheduleReminder(
    reminder: ReminderNotification,
    isExact: boolean,
  ): Promise<void> {
    const {store, notifications} = this.options;
    // Its instant can pass while earlier operations run.
    if (reminder.at <= store.clock.now()) {
      await this.displayOverdueReminder(reminder);
    } else {
      await notifications.schedule(reminder, {isExact});
      this.armedIds.add(reminder.id);
    }
  }

  private async displayOverdueReminder(
    reminder: ReminderNotification,
  ): Promise<void> {
    const {notifications} = this.options;
    await notifications.display(reminder, {isSilent: false});
    await notifications.cancelPending([reminder.id]);
  }

  private finishRun(result: {hasFailed: boolean; expiresAt: Instant}): void {
    const {clock} = this.options.store;
    this.updateState({hasSchedulingFailed: result.hasFailed});
    const delayMs = Math.min(
      Math.max(result.expiresAt - clock.now(), 0),
      result.hasFailed ? RETRY_DELAY_MS : Infinity,
    );
    this.cancelTimer?.();
    this.cancelTimer = Number.isFinite(delayMs)
      ? clock.startTimer(() => void this.reconcile(), delayMs)
      : null;
  }

  /** Notifies subscribers only of a real change, since most runs change nothing. */
  private updateState(update: Partial<ReminderState>): void {
    this.state.setState(state => {
      const nextState = {...state, ...update};
      return isEqual(nextState, state) ? state : nextState;
    });
  }
}
