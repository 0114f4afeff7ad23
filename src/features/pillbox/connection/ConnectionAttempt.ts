import {deriveDeviceId, MINUTE_MS, type Instant} from '@lidwell/core';
import {noop} from 'es-toolkit';

import type {ConnectionTarget} from '../localState';
import type {PillboxDependencies} from '../PillboxDependencies';
import {
  PillboxError,
  type ConnectMode,
  type LogStatus,
  type PillboxInfo,
} from '../PillboxLink';
import {PERMISSION_PROBLEMS} from '../radioProblems';
import type {LogCursor} from '../sync/logCursor';
import {syncPillbox} from '../sync/syncPillbox';

// Longer than every timeout of the link.
const STALL_THRESHOLD_MS = MINUTE_MS;

type AttemptOptions = {
  target: ConnectionTarget;
  mode: ConnectMode;
  onSyncStart: () => void;
  /** The log has been read to its end, and no further run is requested. */
  onIdle: () => void;
};

/** The life of one connection: connects, checks the serial, and then runs the sync routine on each trigger. */
export class ConnectionAttempt {
  private readonly dependencies: PillboxDependencies;
  private readonly options: AttemptOptions;
  private readonly abortController = new AbortController();
  private isSyncRequested = true;
  private isStatusCheckRequested = false;
  private syncedCursor: LogCursor | null = null;
  private notifiedStatus: LogStatus | null = null;
  private notifiedBatteryPct: number | null = null;
  private disconnectReason: PillboxError | null = null;
  private busySince: Instant | null = null;
  private resumeLoop: () => void = noop;

  constructor(dependencies: PillboxDependencies, options: AttemptOptions) {
    this.dependencies = dependencies;
    this.options = options;
  }

  /** Rejects with the reason that the connection ended, after releasing the link. */
  async run(): Promise<never> {
    const unsubscribe = this.subscribeToLink();
    try {
      return await this.processTriggers(await this.openConnection());
    } finally {
      unsubscribe();
      await this.dependencies.link.disconnect();
    }
  }

  cancel(): void {
    this.abortController.abort();
  }

  requestSync(): void {
    this.isSyncRequested = true;
    this.resumeLoop();
  }

  /** Detects a dead connection or a lost notification, and writes nothing otherwise. */
  requestStatusCheck(): void {
    this.isStatusCheckRequested = true;
    this.resumeLoop();
  }

  /** Goes by the clock, because the link's timeouts do not fire while the app is suspended. */
  isStalled(): boolean {
    const now = this.dependencies.store.clock.now();
    return this.busySince !== null && now - this.busySince > STALL_THRESHOLD_MS;
  }

  private subscribeToLink() {
    return this.dependencies.link.subscribe({
      status: status => {
        this.notifiedStatus = status;
        this.resumeLoop();
      },
      battery: batteryPct => {
        this.notifiedBatteryPct = batteryPct;
        this.resumeLoop();
      },
      disconnect: reason => {
        this.disconnectReason = reason;
        this.resumeLoop();
      },
    });
  }

  private async openConnection(): Promise<PillboxInfo> {
    const {link, permissions, store} = this.dependencies;
    const {target, mode, onSyncStart} = this.options;
    const permission = await permissions.getStatus('bluetooth');
    const problem = PERMISSION_PROBLEMS[permission];
    if (problem) {
      throw new PillboxError(problem, `Bluetooth permission is ${permission}`);
    }

    this.busySince = mode === 'direct' ? store.clock.now() : null;
    const {signal} = this.abortController;
    await link.connect(target.bleId, {mode, signal});
    this.busySince = store.clock.now();
    onSyncStart();

    const info = await link.readInfo();
    if (deriveDeviceId(store.ownerId, info.serial) !== target.deviceId) {
      throw new PillboxError(
        'serialMismatch',
        `serial "${info.serial}" does not belong to device ${target.deviceId}`,
      );
    }
    await link.startNotifications();
    return info;
  }

  private async processTriggers(initialInfo: PillboxInfo): Promise<never> {
    const {link, store} = this.dependencies;
    const {target, onSyncStart, onIdle} = this.options;
    const syncContext = {store, link, deviceId: target.deviceId};
    let info = initialInfo;

    while (!this.disconnectReason) {
      this.busySince = store.clock.now();
      const batteryPct = this.notifiedBatteryPct ?? info.batteryPct;
      const needsSync =
        this.isSyncRequested ||
        this.hasUnreadRecords(this.notifiedStatus) ||
        batteryPct !== info.batteryPct;

      if (needsSync) {
        this.isSyncRequested = false;
        this.isStatusCheckRequested = false;
        this.notifiedStatus = null;
        info = {...info, batteryPct};
        onSyncStart();
        this.syncedCursor = await syncPillbox(syncContext, info);
      } else if (this.isStatusCheckRequested) {
        this.isStatusCheckRequested = false;
        const status = await link.readStatus();
        this.isSyncRequested ||= this.hasUnreadRecords(status);
      } else {
        this.busySince = null;
        await new Promise<void>(resolve => {
          this.resumeLoop = resolve;
          onIdle();
        });
      }
    }
    throw this.disconnectReason;
  }

  private hasUnreadRecords(status: LogStatus | null): boolean {
    return (
      status !== null &&
      (status.logId !== this.syncedCursor?.logId ||
        status.newestSeq > this.syncedCursor.lastSeq)
    );
  }
}
