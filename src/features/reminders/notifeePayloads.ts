import type {Instant} from '@lidwell/core';
import type {
  AlarmType,
  AndroidChannel,
  AndroidImportance,
  AndroidStyle,
  Notification,
  TimestampTrigger,
  TriggerType,
} from '@notifee/react-native';
import {escape, unescape} from 'es-toolkit';

import {i18n} from '../localisation/i18n';
import type {ReminderNotification} from './Notifications';

export type NotifeePlatform = 'android' | 'ios';

// Importing Notifee's enums would load its native module. The compiler checks these values.
const TIMESTAMP_TRIGGER: TriggerType.TIMESTAMP = 0;
const EXACT_ALARM: AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE = 3;
const INEXACT_ALARM: AlarmType.SET_AND_ALLOW_WHILE_IDLE = 1;
const HIGH_IMPORTANCE: AndroidImportance.HIGH = 4;
const BIG_TEXT_STYLE: AndroidStyle.BIGTEXT = 1;

// Android fixes a channel's sound and importance at creation. Changing either needs a new id.
export const CHANNEL_ID = 'dose-reminders';

export const buildChannel = (): AndroidChannel => ({
  id: CHANNEL_ID,
  name: i18n.t('reminders:channelName'),
  description: i18n.t('reminders:channelDescription'),
  importance: HIGH_IMPORTANCE,
  sound: 'default',
});

export const buildTrigger = (
  at: Instant,
  isExact: boolean,
): TimestampTrigger => ({
  type: TIMESTAMP_TRIGGER,
  timestamp: at,
  alarmManager: {type: isExact ? EXACT_ALARM : INEXACT_ALARM},
});

export const encodeNotification = (
  {id, kind, at, title, body, slotIds}: ReminderNotification,
  {platform, isSilent}: {platform: NotifeePlatform; isSilent: boolean},
): Notification => {
  // Android parses the body as HTML, and a medication's name may contain `<` or `&`.
  const encodedBody = platform === 'android' ? escape(body) : body;
  return {
    id,
    title,
    body: encodedBody,
    data: {kind, at: String(at), slotIds: JSON.stringify(slotIds)},
    android: {
      channelId: CHANNEL_ID,
      smallIcon: 'ic_notification',
      pressAction: {id: 'default'},
      style: {type: BIG_TEXT_STYLE, text: encodedBody},
      showTimestamp: true,
      // Replacing a displayed notification makes no second sound.
      onlyAlertOnce: true,
      // Android 7 has no channels and reads these two from the notification.
      importance: HIGH_IMPORTANCE,
      sound: 'default',
    },
    ios: isSilent
      ? {
          interruptionLevel: 'passive',
          foregroundPresentationOptions: {banner: false, list: true},
        }
      : {interruptionLevel: 'timeSensitive', sound: 'default'},
  };
};

/** Returns null for a notification that is not a reminder. */
export const decodeNotification = (
  {id, title = '', body = '', data = {}}: Notification,
  platform: NotifeePlatform,
): ReminderNotification | null => {
  const {kind, at, slotIds} = data;
  const isReminder = kind === 'dose' || kind === 'openApp';
  if (!isReminder || id === undefined || typeof slotIds !== 'string') {
    return null;
  }
  return {
    id,
    kind,
    at: Number(at),
    title,
    body: platform === 'android' ? unescape(body) : body,
    slotIds: JSON.parse(slotIds) as string[],
  };
};
