import type {AxiosAdapter} from 'axios';
import type {ComponentType} from 'react';

import type {PillboxLink} from '../features/pillbox/PillboxLink';
import type {Notifications} from '../features/reminders/Notifications';
import type {SqlDriver} from '../features/storage/sql';
import type {Clock} from '../shared/clock';
import type {Unsubscribe} from '../shared/unsubscribe';

export type PermissionKind = 'bluetooth' | 'notifications';

/** `requestable` can still show the system prompt; `blocked` needs the system settings. */
export type PermissionStatus =
  'granted' | 'requestable' | 'blocked' | 'unavailable';

export type Permissions = {
  /** Never shows a prompt. */
  getStatus(kind: PermissionKind): Promise<PermissionStatus>;
  request(kind: PermissionKind): Promise<PermissionStatus>;
  openSettings(
    page: 'application' | 'notifications' | 'location',
  ): Promise<void>;
};

export type KeyValueStore = {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
};

export type AppLifecycle = {
  isForeground(): boolean;
  subscribe(listener: (isForeground: boolean) => void): Unsubscribe;
};

export type Connectivity = {
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
};

export type DeviceLocale = {
  getTimezone(): string;
  uses24HourClock(): boolean;
};

export type SharedFile = {name: string; mimeType: string; content: string};

/** The picker is open while it is mounted. Values have no zone: `YYYY-MM-DD` or `HH:mm`. */
export type DateTimePickerProps = {
  mode: 'date' | 'time';
  title: string;
  value: string;
  onConfirm: (value: string) => void;
  onCancel: () => void;
};

/** Everything that the app needs from its platform. An entry point provides it. */
export type Services = {
  serverUrl: string;
  /** Defaults to the platform's HTTP transport. */
  httpAdapter?: AxiosAdapter;
  clock: Clock;
  pillboxLink: PillboxLink;
  sqlDriver: SqlDriver;
  notifications: Notifications;
  permissions: Permissions;
  keyValueStore: KeyValueStore;
  lifecycle: AppLifecycle;
  connectivity: Connectivity;
  locale: DeviceLocale;
  copyToClipboard: (text: string) => void;
  shareFile: (file: SharedFile) => Promise<void>;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  /** Receives unexpected failures that no screen can show. */
  logError: (operation: string, error: unknown) => void;
};
