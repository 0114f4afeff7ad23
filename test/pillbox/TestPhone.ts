import {mergeChanges, type Change} from '@lidwell/core';
import {noop, once, sortBy} from 'es-toolkit';
import initSqlJs from 'sql.js';

import {
  buildMedication,
  buildSchedule,
  buildTimingChange,
  MEDICATION_ID,
  OWNER_ID,
} from '../../core/test/builders';
import type {RadioSettings} from '../../dev/pillbox/radioSettings';
import {
  VirtualPillbox,
  type VirtualPillboxState,
} from '../../dev/pillbox/VirtualPillbox';
import {VirtualRadio, type GattOperation} from '../../dev/pillbox/VirtualRadio';
import {SqlJsDriver} from '../../dev/standIns/SqlJsDriver';
import type {VirtualClock} from '../../dev/standIns/VirtualClock';
import {VirtualSystem} from '../../dev/standIns/VirtualSystem';
import {createBlePlxLink} from '../../src/features/pillbox/blePlx/createBlePlxLink';
import {findPairedDevice} from '../../src/features/pillbox/deviceRepository';
import {PillboxController} from '../../src/features/pillbox/PillboxController';
import {AccountStore} from '../../src/features/storage/AccountStore';
import {
  findRecord,
  listRecords,
  replaceRecords,
} from '../../src/features/storage/recordRepository';
import {findSlot} from '../../src/features/storage/slotRepository';
import {
  AppProcess,
  type StatementListener,
} from '../../dev/standIns/AppProcess';

export const DISK_FULL_ERROR = new Error('database or disk is full');

const loadSqlJs = once(() => initSqlJs());
const drivers = new Set<SqlJsDriver>();

export const disposePhones = () => {
  drivers.forEach(driver => driver.dispose());
  drivers.clear();
};

afterEach(disposePhones);

/** The shipped controller, adapter and database on a virtual clock, radio and box. */
export class TestPhone {
  readonly clock: VirtualClock;
  readonly pillbox: VirtualPillbox;
  readonly radio: VirtualRadio;
  readonly system = new VirtualSystem();
  readonly loggedErrors: unknown[] = [];
  statementListener: StatementListener = noop;
  store!: AccountStore;
  controller!: PillboxController;
  private driver!: SqlJsDriver;
  private process!: AppProcess;

  constructor(
    clock: VirtualClock,
    pillbox: VirtualPillbox,
    settings: Partial<RadioSettings>,
  ) {
    this.clock = clock;
    this.pillbox = pillbox;
    this.radio = new VirtualRadio(clock, [pillbox], settings);
  }

  get state() {
    return this.controller.state.getState();
  }

  async startApp() {
    this.driver ??= new SqlJsDriver(await loadSqlJs());
    drivers.add(this.driver);
    this.process = new AppProcess();
    const clock = this.process.wrapClock(this.clock);
    const driver = this.process.wrapDriver(this.driver, (statement, phase) =>
      this.statementListener(statement, phase),
    );
    this.store = await AccountStore.open(driver, OWNER_ID, clock);
    this.controller = new PillboxController({
      store: this.store,
      link: createBlePlxLink({createManager: this.radio.createManager, clock}),
      permissions: this.system.permissions,
      lifecycle: this.process.wrapLifecycle(this.system.lifecycle),
      logError: (_operation, error) => this.loggedErrors.push(error),
    });
    await this.controller.start();
    await this.clock.flush();
  }

  get isAppRunning() {
    return this.process.isRunning;
  }

  terminateApp() {
    this.process.terminate();
    this.radio.terminateApp();
  }

  async restartApp() {
    this.terminateApp();
    await this.startApp();
  }

  async startScan() {
    const flow = this.controller.createPairingFlow();
    await flow.startScan();
    await this.clock.flush();
    return flow;
  }

  async selectPillbox(pillbox = this.pillbox) {
    const flow = await this.startScan();
    await flow.selectPillbox(this.radio.getBleId(pillbox));
    await this.clock.flush();
    return flow;
  }

  async selectUnreachablePillbox(pillbox = this.pillbox) {
    const flow = await this.startScan();
    this.radio.setInRange(pillbox, false);
    void flow.selectPillbox(this.radio.getBleId(pillbox));
    await this.clock.flush();
    return flow;
  }

  async pairPillbox(pillbox = this.pillbox, nickname = 'Kitchen') {
    const flow = await this.selectPillbox(pillbox);
    await flow.save(nickname);
    flow.close();
    await this.clock.flush();
  }

  addPillbox(state: Partial<VirtualPillboxState> = {}) {
    const pillbox = new VirtualPillbox(this.clock, {
      serial: 'LW-0002',
      ...state,
    });
    this.radio.addPillbox(pillbox);
    return pillbox;
  }

  async openLid(openingCount = 1) {
    for (let index = 0; index < openingCount; index++) {
      this.pillbox.openLid();
    }
    await this.clock.flush();
  }

  async setInRange(isInRange: boolean) {
    this.radio.setInRange(this.pillbox, isInRange);
    await this.clock.flush();
  }

  async setRadio(settings: Partial<RadioSettings>) {
    this.radio.settings.setState(settings);
    await this.clock.flush();
  }

  async setForeground(isForeground: boolean) {
    this.system.settings.setState({isForeground});
    await this.clock.flush();
  }

  /** Calls `action` once, at the `occurrence`th (from 1) operation that matches `filter`. */
  interceptOperation(
    filter: Partial<GattOperation>,
    action: () => void,
    occurrence = 1,
  ) {
    let matchCount = 0;
    const unsubscribe = this.radio.onOperation(operation => {
      const {attribute = operation.attribute, phase = operation.phase} = filter;
      const isMatch =
        attribute === operation.attribute && phase === operation.phase;
      if (isMatch && ++matchCount === occurrence) {
        unsubscribe();
        action();
      }
    });
    return unsubscribe;
  }

  /** Makes every commit fail, as a full disk does. */
  setDiskFull(isFull: boolean) {
    this.statementListener = (statement, phase) => {
      if (isFull && statement === 'COMMIT' && phase === 'before') {
        throw DISK_FULL_ERROR;
      }
    };
  }

  /** Merges `changes` into the database as a pull from the server does. */
  async receiveChanges(changes: Change[]) {
    await this.store.write(async ({sql}) => {
      for (const change of changes) {
        const {type} = change;
        const record = await findRecord(sql, OWNER_ID, type, change.record.id);
        await replaceRecords(sql, [
          record ? mergeChanges(change, {type, record} as Change) : change,
        ]);
      }
    });
    await this.clock.flush();
  }

  /** Adds a medication with doses at 08:00 and 20:00. */
  async addMedication() {
    await this.store.write(transaction =>
      transaction.saveChanges([
        {type: 'timingChange', record: buildTimingChange()},
        {type: 'medication', record: buildMedication()},
        {type: 'schedule', record: buildSchedule()},
      ]),
    );
    await this.clock.flush();
  }

  async getSlot(time: string) {
    const slotId = `${MEDICATION_ID}/2027-01-11/${time}`;
    return (await this.store.read(sql => findSlot(sql, OWNER_ID, slotId)))!;
  }

  async getDevice() {
    return (await this.store.read(sql => findPairedDevice(sql, OWNER_ID)))!;
  }

  listDevices() {
    return this.store.read(sql => listRecords(sql, OWNER_ID, 'device'));
  }

  async listEvents() {
    const events = await this.store.read(sql =>
      listRecords(sql, OWNER_ID, 'lidEvent'),
    );
    return sortBy(events, ['logId', 'seq']);
  }

  async listSeqs() {
    return (await this.listEvents()).map(event => event.seq);
  }

  countResources() {
    return {
      timerCount: this.clock.pendingTimerCount,
      radioListenerCount: this.radio.listenerCount,
      lifecycleListenerCount: this.process.lifecycleListenerCount,
      connectionCount: this.radio.connectionCount,
      pendingConnectCount: this.radio.pendingConnectCount,
    };
  }
}
