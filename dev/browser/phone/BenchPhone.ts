import {Mutex} from 'async-mutex';
import {createStore, type StoreApi} from 'zustand/vanilla';

import type {SharedFile} from '../../../src/app/services';
import {AppRuntime} from '../../../src/features/session/AppRuntime';
import type {SqlDriver} from '../../../src/features/storage/sql';
import type {Clock} from '../../../src/shared/clock';
import {VirtualRadio} from '../../pillbox/VirtualRadio';
import type {BenchPush} from '../../server/benchProtocol';
import {VirtualNotificationCenter} from '../../standIns/VirtualNotificationCenter';
import {VirtualSystem} from '../../standIns/VirtualSystem';
import type {Bench, PhoneId} from '../bench/Bench';
import {BROWSER_TIMEZONE} from '../bench/benchTime';
import {persistStore} from '../bench/browserStorage';
import {createBrowserServices} from './createBrowserServices';
import {SuspendableClock} from './SuspendableClock';

type PhoneState = {
  screenWidth: number;
  fontScale: number;
  /** Phone time minus bench time. */
  clockErrorMs: number;
  receivedPushIds: string[];
};

type AppState = {
  runtime: AppRuntime | null;
  clipboardText: string | null;
  sharedFiles: SharedFile[];
};

/** One phone and the app on it. It lives in the phone's frame, so its errors are instances of the app's `Error`. */
export class BenchPhone {
  readonly id: PhoneId;
  readonly state: StoreApi<PhoneState> = createStore<PhoneState>(() => ({
    screenWidth: 390,
    fontScale: 1,
    clockErrorMs: 0,
    receivedPushIds: [],
  }));
  readonly app = createStore<AppState>(() => ({
    runtime: null,
    clipboardText: null,
    sharedFiles: [],
  }));
  readonly system = new VirtualSystem({
    bluetoothPermission: 'requestable',
    notificationsPermission: 'requestable',
    timezone: BROWSER_TIMEZONE,
  });
  readonly clock: SuspendableClock;
  readonly radio: VirtualRadio;
  readonly notificationCenter: VirtualNotificationCenter;
  readonly sqlDriver: SqlDriver;
  private readonly bench: Bench;
  private readonly processMutex = new Mutex();

  constructor(id: PhoneId, bench: Bench, sqlDriver: SqlDriver) {
    this.id = id;
    this.bench = bench;
    this.sqlDriver = sqlDriver;
    const systemClock: Clock = {
      now: () => bench.clock.now() + this.state.getState().clockErrorMs,
      startTimer: (callback, delayMs) =>
        bench.clock.startTimer(callback, delayMs),
    };
    this.clock = new SuspendableClock(systemClock, this.system.lifecycle);
    this.notificationCenter = new VirtualNotificationCenter({
      clock: systemClock,
      system: this.system,
    });
    this.radio = new VirtualRadio(bench.clock, bench.pillboxes, {
      phoneId: id,
      outOfRangeSerials: bench.layout.getState().hasSecondPillbox
        ? []
        : [bench.pillboxes[1].serial],
    });
    bench.layout.subscribe(({hasSecondPillbox}, previous) => {
      if (hasSecondPillbox !== previous.hasSecondPillbox) {
        this.radio.setInRange(bench.pillboxes[1], hasSecondPillbox);
      }
    });

    persistStore(`${id}/phone`, this.state);
    persistStore(`${id}/system`, this.system.settings);
    persistStore(`${id}/radio`, this.radio.settings);
    persistStore(`${id}/notifications`, this.notificationCenter.state);
    bench.snapshot.subscribe(() => this.receivePushes());
    this.system.connectivity.subscribe(() => this.receivePushes());
  }

  startApp(): Promise<void> {
    return this.processMutex.runExclusive(async () => {
      if (!this.app.getState().runtime) {
        const runtime = new AppRuntime(createBrowserServices(this, this.bench));
        this.app.setState({runtime});
        await this.bench.pendingWork.track(runtime.start());
        this.receivePushes();
      }
    });
  }

  stopApp(): Promise<void> {
    return this.processMutex.runExclusive(async () => {
      const {runtime} = this.app.getState();
      this.app.setState({runtime: null});
      await runtime?.stop();
      this.radio.terminateApp();
    });
  }

  async restartApp(): Promise<void> {
    await this.stopApp();
    await this.startApp();
  }

  runBackgroundSync(): Promise<void> {
    return this.clock.runWakeUp(async () =>
      this.app.getState().runtime?.runBackgroundSync(),
    );
  }

  /** Applies `change` as a user must: by leaving the app for the system settings, and coming back. */
  changeSystemSettings(change: () => void): void {
    const {settings} = this.system;
    const {isForeground} = settings.getState();
    settings.setState({isForeground: false});
    change();
    settings.setState({isForeground, openedSettingsPage: null});
  }

  /** Displays the signed-in account's new pushes. They wait while the phone is offline. */
  receivePushes(
    pushes: BenchPush[] = this.bench.snapshot.getState().pushes,
  ): void {
    if (!this.system.settings.getState().isOnline) {
      return;
    }
    const session = this.app.getState().runtime?.state.getState().session;
    for (const push of pushes) {
      const {receivedPushIds} = this.state.getState();
      if (
        push.userId === session?.store.ownerId &&
        !receivedPushIds.includes(push.id)
      ) {
        this.state.setState({receivedPushIds: [...receivedPushIds, push.id]});
        this.notificationCenter.displayPush(push);
      }
    }
  }
}
