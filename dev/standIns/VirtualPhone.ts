import initSqlJs from 'sql.js';

import type {Services} from '../../src/app/services';
import {createBlePlxLink} from '../../src/features/pillbox/blePlx/createBlePlxLink';
import {createNotifeeNotifications} from '../../src/features/reminders/notifeeNotifications';
import type {Clock} from '../../src/shared/clock';
import type {VirtualPillbox} from '../pillbox/VirtualPillbox';
import {VirtualRadio} from '../pillbox/VirtualRadio';
import {AppProcess} from './AppProcess';
import {SqlJsDriver} from './SqlJsDriver';
import {VirtualNotificationCenter} from './VirtualNotificationCenter';
import {VirtualSystem} from './VirtualSystem';

type PhoneOptions = {
  clock: Clock;
  timezone: string;
  pillboxes?: VirtualPillbox[];
  phoneId?: string;
};

/** A phone without a screen, for Node. Its storage, radio and notifications outlive the app's process. */
export class VirtualPhone {
  readonly system: VirtualSystem;
  readonly radio: VirtualRadio;
  readonly notificationCenter: VirtualNotificationCenter;
  readonly sqlDriver: SqlJsDriver;
  readonly loggedErrors: {operation: string; error: unknown}[] = [];

  private readonly clock: Clock;
  private readonly keyValues = new Map<string, string>();
  private appProcess: AppProcess | null = null;

  private constructor(
    {clock, timezone, pillboxes = [], phoneId = 'phone-1'}: PhoneOptions,
    sqlDriver: SqlJsDriver,
  ) {
    this.clock = clock;
    this.sqlDriver = sqlDriver;
    this.system = new VirtualSystem({timezone});
    this.radio = new VirtualRadio(clock, pillboxes, {phoneId});
    this.notificationCenter = new VirtualNotificationCenter({
      clock,
      system: this.system,
    });
  }

  static async create(options: PhoneOptions): Promise<VirtualPhone> {
    return new VirtualPhone(options, new SqlJsDriver(await initSqlJs()));
  }

  /** Creates the services of a new app process. */
  createServices(serverUrl = ''): Services {
    const appProcess = new AppProcess();
    this.appProcess = appProcess;
    const clock = appProcess.wrapClock(this.clock);
    const logError = (operation: string, error: unknown) => {
      if (appProcess.isRunning) {
        this.loggedErrors.push({operation, error});
      }
    };
    const {permissions, lifecycle, connectivity, locale} = this.system;
    return {
      serverUrl,
      clock,
      logError,
      permissions,
      lifecycle: appProcess.wrapLifecycle(lifecycle),
      connectivity,
      locale,
      sqlDriver: appProcess.wrapDriver(this.sqlDriver),
      pillboxLink: createBlePlxLink({
        createManager: this.radio.createManager,
        clock,
      }),
      notifications: createNotifeeNotifications(this.notificationCenter, {
        platform: 'android',
        logError,
      }),
      keyValueStore: {
        getItem: async key => this.keyValues.get(key) ?? null,
        setItem: async (key, value) => void this.keyValues.set(key, value),
        removeItem: async key => void this.keyValues.delete(key),
      },
      copyToClipboard: () => {},
      shareFile: async () => {},
      DateTimePicker: () => null,
    };
  }

  /** Ends the app's process without letting it clean up. */
  terminateApp(): void {
    this.appProcess?.terminate();
    this.radio.terminateApp();
  }
}
