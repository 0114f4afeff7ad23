import type notifeeModule from '@notifee/react-native';
import type {
  AndroidNotificationSetting,
  Event,
  EventType,
  Notification,
  NotificationSettings,
  TimestampTrigger,
} from '@notifee/react-native';
import {compact} from 'es-toolkit';

import type {Services} from '../../app/services';
import type {Notifications} from './Notifications';
import {
  buildChannel,
  buildTrigger,
  CHANNEL_ID,
  decodeNotification,
  encodeNotification,
  type NotifeePlatform,
} from './notifeePayloads';
import {ReminderPressQueue} from './ReminderPressQueue';

type NotificationEntry = {notification: Notification};

/** The part of Notifee that the adapter uses. */
export type NotifeeApi = Pick<
  typeof notifeeModule,
  | 'cancelAllNotifications'
  | 'cancelDisplayedNotifications'
  | 'cancelTriggerNotifications'
  | 'createChannel'
  | 'displayNotification'
  | 'isChannelBlocked'
  | 'onBackgroundEvent'
  | 'onForegroundEvent'
  | 'openAlarmPermissionSettings'
> & {
  createTriggerNotification(
    notification: Notification,
    trigger: TimestampTrigger,
  ): Promise<string>;
  getDisplayedNotifications(): Promise<NotificationEntry[]>;
  getInitialNotification(): Promise<NotificationEntry | null>;
  getNotificationSettings(): Promise<Pick<NotificationSettings, 'android'>>;
  getTriggerNotifications(): Promise<NotificationEntry[]>;
};

export type NotifeeOptions = {
  platform: NotifeePlatform;
  logError: Services['logError'];
  /** Android calls it when it displays a reminder with the app in the background, and waits for it. */
  onBackgroundDelivery?: () => Promise<void>;
};

// Importing Notifee's enums would load its native module. The compiler checks these values.
const PRESS_EVENT: EventType.PRESS = 1;
const DELIVERED_EVENT: EventType.DELIVERED = 3;
const SETTING_DISABLED: AndroidNotificationSetting.DISABLED = 0;

/** Call it once a process, as the entry file loads: Notifee takes a single background handler. */
export const createNotifeeNotifications = (
  notifee: NotifeeApi,
  {platform, logError, onBackgroundDelivery}: NotifeeOptions,
): Notifications => {
  const presses = new ReminderPressQueue();
  let hasCreatedChannel = false;

  const ensureChannel = async () => {
    if (!hasCreatedChannel) {
      await notifee.createChannel(buildChannel());
      hasCreatedChannel = true;
    }
  };

  const decodeEntries = (entries: NotificationEntry[]) =>
    compact(
      entries.map(entry => decodeNotification(entry.notification, platform)),
    );

  const recordPress = (notification: Notification | undefined) => {
    const reminder = notification && decodeNotification(notification, platform);
    const slotId = reminder?.slotIds[0];
    if (reminder && slotId) {
      presses.addPress(reminder.id, slotId);
    }
  };

  const handleEvent = ({type, detail}: Event) => {
    if (type === PRESS_EVENT) {
      recordPress(detail.notification);
    }
  };

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(async event => {
    handleEvent(event);
    if (event.type === DELIVERED_EVENT) {
      await onBackgroundDelivery?.();
    }
  });

  return {
    getSettings: async () => {
      const [{android}, isChannelBlocked] = await Promise.all([
        notifee.getNotificationSettings(),
        notifee.isChannelBlocked(CHANNEL_ID),
      ]);
      return {
        canScheduleExactAlarms: android.alarm !== SETTING_DISABLED,
        isChannelBlocked,
      };
    },
    listPending: async () =>
      decodeEntries(await notifee.getTriggerNotifications()),
    listDisplayed: async () =>
      decodeEntries(await notifee.getDisplayedNotifications()),
    schedule: async (notification, {isExact}) => {
      await ensureChannel();
      await notifee.createTriggerNotification(
        encodeNotification(notification, {platform, isSilent: false}),
        buildTrigger(notification.at, isExact),
      );
    },
    display: async (notification, {isSilent}) => {
      await ensureChannel();
      await notifee.displayNotification(
        encodeNotification(notification, {platform, isSilent}),
      );
    },
    cancelPending: ids => notifee.cancelTriggerNotifications(ids),
    cancelDisplayed: ids => notifee.cancelDisplayedNotifications(ids),
    cancelAll: () => notifee.cancelAllNotifications(),
    openExactAlarmSettings: () => notifee.openAlarmPermissionSettings(),
    onReminderPress: listener => {
      // Read here, not at creation: Android has no launch intent until an activity exists.
      notifee.getInitialNotification().then(
        entry => recordPress(entry?.notification),
        (error: unknown) => logError('read initial notification', error),
      );
      return presses.addListener(listener);
    },
  };
};
