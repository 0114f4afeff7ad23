import {createStore, type StoreApi} from 'zustand/vanilla';

import type {
  AppLifecycle,
  Connectivity,
  DeviceLocale,
  PermissionKind,
  Permissions,
  PermissionStatus,
} from '../../src/app/services';
import type {Unsubscribe} from '../../src/shared/unsubscribe';

export type SystemSettings = Record<
  `${PermissionKind}Permission`,
  PermissionStatus
> & {
  /** The user's answer to the next permission prompt. */
  promptAnswer: 'granted' | 'blocked';
  isForeground: boolean;
  isOnline: boolean;
  timezone: string;
  uses24HourClock: boolean;
  openedSettingsPage: string | null;
};

/** A phone's operating system: permissions, app state, connectivity and locale. Change it through `settings`. */
export class VirtualSystem {
  readonly settings: StoreApi<SystemSettings>;

  constructor(initialSettings: Partial<SystemSettings> = {}) {
    this.settings = createStore<SystemSettings>(() => ({
      bluetoothPermission: 'granted',
      notificationsPermission: 'granted',
      promptAnswer: 'granted',
      isForeground: true,
      isOnline: true,
      timezone: 'America/New_York',
      uses24HourClock: true,
      openedSettingsPage: null,
      ...initialSettings,
    }));
  }

  readonly permissions: Permissions = {
    getStatus: async kind => this.settings.getState()[`${kind}Permission`],
    request: async kind => {
      if ((await this.permissions.getStatus(kind)) === 'requestable') {
        this.settings.setState({
          [`${kind}Permission`]: this.settings.getState().promptAnswer,
        });
      }
      return this.permissions.getStatus(kind);
    },
    openSettings: async page =>
      this.settings.setState({openedSettingsPage: page}),
  };

  readonly lifecycle: AppLifecycle = {
    isForeground: () => this.settings.getState().isForeground,
    subscribe: listener => this.subscribeToFlag('isForeground', listener),
  };

  readonly connectivity: Connectivity = {
    subscribe: listener => this.subscribeToFlag('isOnline', listener),
  };

  readonly locale: DeviceLocale = {
    getTimezone: () => this.settings.getState().timezone,
    uses24HourClock: () => this.settings.getState().uses24HourClock,
  };

  private subscribeToFlag(
    flag: 'isForeground' | 'isOnline',
    listener: (value: boolean) => void,
  ): Unsubscribe {
    return this.settings.subscribe((current, previous) => {
      if (current[flag] !== previous[flag]) {
        listener(current[flag]);
      }
    });
  }
}
