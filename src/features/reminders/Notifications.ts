import type {Instant} from '@lidwell/core';

import type {Unsubscribe} from '../../shared/unsubscribe';

export type ReminderNotification = {
  /** Scheduling or displaying an id that the system holds replaces that notification. */
  id: string;
  kind: 'dose' | 'openApp';
  at: Instant;
  title: string;
  body: string;
  /** The slots that it names, earliest first. Empty for `openApp`. */
  slotIds: string[];
};

export type NotificationSettings = {
  /** False only on Android. `schedule` then needs `isExact: false`. */
  canScheduleExactAlarms: boolean;
  /** Android can block the reminder channel while the app's permission stays granted. */
  isChannelBlocked: boolean;
};

/** The system's local notifications. The lists hold reminders only. */
export type Notifications = {
  getSettings(): Promise<NotificationSettings>;
  /** Unordered. Includes overdue notifications and, on Android, those whose alarm was dropped. */
  listPending(): Promise<ReminderNotification[]>;
  listDisplayed(): Promise<ReminderNotification[]>;
  /** Rejects unless `notification.at` is in the future. */
  schedule(
    notification: ReminderNotification,
    options: {isExact: boolean},
  ): Promise<void>;
  display(
    notification: ReminderNotification,
    options: {isSilent: boolean},
  ): Promise<void>;
  cancelPending(ids: string[]): Promise<void>;
  cancelDisplayed(ids: string[]): Promise<void>;
  cancelAll(): Promise<void>;
  openExactAlarmSettings(): Promise<void>;
  /** Also delivers, once, a press that launched the app or came while there was no listener. */
  onReminderPress(listener: (slotId: string) => void): Unsubscribe;
};
