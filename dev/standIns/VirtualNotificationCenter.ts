import {MINUTE_MS, type Instant} from '@lidwell/core';
import type {
  AlarmType,
  AndroidChannel,
  Event,
  EventType,
  Notification,
  TimestampTrigger,
} from '@notifee/react-native';
import {partition, sortBy, unescape} from 'es-toolkit';
import {v4 as uuidV4} from 'uuid';
import {createStore, type StoreApi} from 'zustand/vanilla';

import type {NotifeeApi} from '../../src/features/reminders/notifeeNotifications';
import type {CancelTimer, Clock} from '../../src/shared/clock';
import type {VirtualSystem} from './VirtualSystem';

const MAX_PENDING_COUNT = 50;
const INEXACT_ALARM_DELAY_MS = 10 * MINUTE_MS;

const PRESS_EVENT: EventType.PRESS = 1;
const DELIVERED_EVENT: EventType.DELIVERED = 3;
const INEXACT_ALARM: AlarmType.SET_AND_ALLOW_WHILE_IDLE = 1;

/** `title` and `body` are as the user reads them. `notification` is as Notifee received it. */
export type VirtualNotification = {
  id: string;
  at: Instant;
  title: string;
  body: string;
  notification: Notification;
};

export type PendingNotification = VirtualNotification & {
  /** With `none`, Notifee lists the notification but never delivers it. */
  alarm: 'exact' | 'inexact' | 'none';
};

export type NotificationCenterState = {
  /** Soonest first. */
  pending: PendingNotification[];
  /** Oldest first. */
  displayed: VirtualNotification[];
  channelIds: string[];
  isExactAlarmAllowed: boolean;
  isChannelBlocked: boolean;
};

const renderNotification = (
  notification: Notification,
  at: Instant,
): VirtualNotification => ({
  id: notification.id ?? uuidV4(),
  at,
  title: notification.title ?? '',
  // Android parses the body as HTML.
  body: unescape((notification.body ?? '').replace(/<[^>]*>/g, '')),
  notification,
});

const getDeliveryInstant = ({at, alarm}: PendingNotification): Instant =>
  ({exact: at, inexact: at + INEXACT_ALARM_DELAY_MS, none: Infinity})[alarm];

/** Without `ids`, removes every entry. */
const removeEntries = <Entry extends {id: string}>(
  entries: Entry[],
  ids?: string[],
) => (ids ? entries.filter(({id}) => !ids.includes(id)) : []);

/** Notifee on Android, with its caps and refusals. It outlives the app's process. */
export class VirtualNotificationCenter implements NotifeeApi {
  readonly state: StoreApi<NotificationCenterState> =
    createStore<NotificationCenterState>(() => ({
      pending: [],
      displayed: [],
      channelIds: [],
      isExactAlarmAllowed: true,
      isChannelBlocked: false,
    }));
  private readonly clock: Clock;
  private readonly system: VirtualSystem;
  private readonly foregroundObservers = new Set<(event: Event) => void>();
  private backgroundObserver: ((event: Event) => Promise<void>) | null = null;
  private initialNotification: VirtualNotification | null = null;
  private cancelTimer: CancelTimer | null = null;

  constructor({clock, system}: {clock: Clock; system: VirtualSystem}) {
    this.clock = clock;
    this.system = system;
  }

  pressNotification(id: string): void {
    const entry = this.state.getState().displayed.find(item => item.id === id);
    if (!entry) {
      throw new Error(`notification "${id}" is not displayed`);
    }
    this.dismissNotification(id);
    this.initialNotification = entry;
    this.emitEvent(PRESS_EVENT, entry);
    this.system.settings.setState({isForeground: true});
  }

  dismissNotification(id: string): void {
    void this.cancelDisplayedNotifications([id]);
  }

  /** Displays a message of the server's `PushSender`. */
  displayPush({title, body}: {title: string; body: string}): void {
    const notification = {id: uuidV4(), title, body};
    this.displayEntry({...notification, at: this.clock.now(), notification});
  }

  /** As on Android, revoking the permission drops every exact alarm. */
  setExactAlarmAllowed(isExactAlarmAllowed: boolean): void {
    this.state.setState({isExactAlarmAllowed});
    if (!isExactAlarmAllowed) {
      this.dropAlarms(entry => entry.alarm === 'exact');
    }
  }

  /** Without `predicate`, does what a force-stop does. */
  dropAlarms(predicate = (_entry: PendingNotification) => true): void {
    this.updatePending(pending =>
      pending.map(entry =>
        predicate(entry) ? {...entry, alarm: 'none'} : entry,
      ),
    );
  }

  async createChannel({id}: AndroidChannel) {
    this.state.setState(({channelIds}) => ({
      channelIds: [...new Set([...channelIds, id])],
    }));
    return id;
  }

  async createTriggerNotification(
    notification: Notification,
    {timestamp, alarmManager}: TimestampTrigger,
  ) {
    this.assertChannelExists(notification);
    if (timestamp <= this.clock.now()) {
      throw new Error("'trigger.timestamp' date must be in the future.");
    }
    const {pending, isExactAlarmAllowed} = this.state.getState();
    const entry = renderNotification(notification, timestamp);
    const otherEntries = removeEntries(pending, [entry.id]);
    if (otherEntries.length >= MAX_PENDING_COUNT) {
      throw new Error(`more than ${MAX_PENDING_COUNT} pending notifications`);
    }
    const isInexact =
      typeof alarmManager !== 'object' || alarmManager.type === INEXACT_ALARM;
    const exactAlarm = isExactAlarmAllowed ? 'exact' : 'none';
    const alarm = isInexact ? 'inexact' : exactAlarm;
    this.updatePending(() => [...otherEntries, {...entry, alarm}]);
    return entry.id;
  }

  async displayNotification(notification: Notification) {
    this.assertChannelExists(notification);
    const entry = renderNotification(notification, this.clock.now());
    this.displayEntry(entry);
    return entry.id;
  }

  async getTriggerNotifications() {
    // Restarts the timer, which is lost when the app's timers are cleared or `state` is restored.
    this.updatePending(pending => pending);
    return this.state.getState().pending;
  }

  async getDisplayedNotifications() {
    return this.state.getState().displayed;
  }

  async getInitialNotification() {
    const entry = this.initialNotification;
    this.initialNotification = null;
    return entry;
  }

  async getNotificationSettings() {
    return {
      android: {alarm: this.state.getState().isExactAlarmAllowed ? 1 : 0},
    };
  }

  async isChannelBlocked() {
    return this.state.getState().isChannelBlocked;
  }

  async cancelTriggerNotifications(ids?: string[]) {
    this.updatePending(pending => removeEntries(pending, ids));
  }

  async cancelDisplayedNotifications(ids?: string[]) {
    this.state.setState(({displayed}) => ({
      displayed: removeEntries(displayed, ids),
    }));
  }

  async cancelAllNotifications(ids?: string[]) {
    await this.cancelTriggerNotifications(ids);
    await this.cancelDisplayedNotifications(ids);
  }

  async openAlarmPermissionSettings() {
    this.system.settings.setState({openedSettingsPage: 'alarms'});
  }

  onForegroundEvent(observer: (event: Event) => void): () => void {
    this.foregroundObservers.add(observer);
    return () => this.foregroundObservers.delete(observer);
  }

  onBackgroundEvent(observer: (event: Event) => Promise<void>): void {
    this.backgroundObserver = observer;
  }

  private assertChannelExists({android}: Notification): void {
    const channelId = android?.channelId ?? '';
    if (!this.state.getState().channelIds.includes(channelId)) {
      throw new Error(`channel "${channelId}" does not exist`);
    }
  }

  /** Applies `update`, delivers what is due, and starts a timer for the next delivery. */
  private updatePending(
    update: (pending: PendingNotification[]) => PendingNotification[],
  ): void {
    const now = this.clock.now();
    const [dueEntries, pending] = partition(
      sortBy(update(this.state.getState().pending), ['at']),
      entry => getDeliveryInstant(entry) <= now,
    );
    this.state.setState({pending});
    const delayMs = Math.min(...pending.map(getDeliveryInstant)) - now;
    this.cancelTimer?.();
    this.cancelTimer = Number.isFinite(delayMs)
      ? this.clock.startTimer(() => this.updatePending(all => all), delayMs)
      : null;
    dueEntries.forEach(({alarm, ...entry}) => this.displayEntry(entry));
  }

  private displayEntry(entry: VirtualNotification): void {
    const {displayed, isChannelBlocked} = this.state.getState();
    const {notificationsPermission} = this.system.settings.getState();
    if (notificationsPermission === 'granted' && !isChannelBlocked) {
      this.state.setState({
        displayed: [...removeEntries(displayed, [entry.id]), entry],
      });
      this.emitEvent(DELIVERED_EVENT, entry);
    }
  }

  private emitEvent(type: EventType, {notification}: VirtualNotification) {
    const event = {type, detail: {notification}};
    if (this.system.lifecycle.isForeground()) {
      this.foregroundObservers.forEach(observer => observer(event));
    } else {
      void this.backgroundObserver?.(event);
    }
  }
}
