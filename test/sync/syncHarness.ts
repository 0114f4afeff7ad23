import {medicationFormSchema} from '@lidwell/core';
import axios, {AxiosError} from 'axios';

import {VirtualClock} from '../../dev/standIns/VirtualClock';
import {VirtualPhone} from '../../dev/standIns/VirtualPhone';
import {
  START_TIME,
  startTestServer,
} from '../../server/test/support/testServer';
import {generateEmail, TIMEZONE} from '../../server/test/support/users';
import {createInvite} from '../../src/features/api/caregiverRequests';
import {followPatient} from '../../src/features/caregivers/caregiverCommands';
import {saveMedication} from '../../src/features/medications/medicationCommands';
import {createDefaultFormValues} from '../../src/features/medications/medicationForm';
import {listMedications} from '../../src/features/medications/medicationQueries';
import {AppRuntime} from '../../src/features/session/AppRuntime';
import {listSlots} from '../../src/features/storage/slotRepository';

const sendOverHttp = axios.getAdapter('http');

const createNetworkError = () =>
  new AxiosError('simulated network failure', AxiosError.ERR_NETWORK);

export const deliverRequest = request => sendOverHttp(request);
export const dropRequest = () => Promise.reject(createNetworkError());
export const dropResponse = request => sendOverHttp(request).then(dropRequest);

/** The shipped runtime on a virtual phone. Replace `transport` to simulate network faults. */
class TestApp {
  transport = deliverRequest;

  constructor({server, phone, clock, email}) {
    Object.assign(this, {server, phone, clock, email});
  }

  get session() {
    return this.runtime.state.getState().session;
  }

  get ownerId() {
    return this.session.store.ownerId;
  }

  async launch() {
    this.runtime = new AppRuntime({
      ...this.phone.createServices(this.server.url),
      httpAdapter: request => this.transport(request),
    });
    await this.runtime.start();
  }

  async signIn() {
    await this.runtime.requestSignInCode(this.email);
    await this.runtime.signIn(
      this.email,
      await this.server.inbox.waitForSignInCode(this.email),
    );
    await this.syncAll();
  }

  syncAll() {
    return this.runtime.runBackgroundSync();
  }

  runCommand(command, input) {
    return this.session.store.write(transaction => command(transaction, input));
  }

  saveMedication(medicationId, formValues = {}) {
    const draft = medicationFormSchema.parse({
      ...createDefaultFormValues('2027-01-01', []),
      name: 'Metformin',
      ...formValues,
    });
    return this.runCommand(saveMedication, {
      medicationId,
      draft,
      skipDroppedSlots: false,
    });
  }

  async listMedicationNames(ownerId = this.ownerId) {
    return (
      await this.session.store.read(sql => listMedications(sql, ownerId))
    ).map(({name}) => name);
  }

  listSlots(ownerId = this.ownerId) {
    return this.session.store.read(sql =>
      listSlots(sql, ownerId, {fromDate: '2027-01-01', toDate: '2028-01-01'}),
    );
  }

  listPendingNotifications() {
    return this.phone.notificationCenter.state.getState().pending;
  }

  async followPatient(patientApp) {
    return followPatient(
      this.session,
      (await createInvite(patientApp.session.client)).code,
    );
  }
}

/** Gives each test of the calling file its own server and virtual clock. */
export const setUpSyncHarness = () => {
  const apps = [];
  const harness = {
    signInOnNewPhone: async ({
      email = generateEmail(),
      clockErrorMs = 0,
      pillboxes = [],
    } = {}) => {
      const clock = {
        errorMs: clockErrorMs,
        now: () => harness.clock.now() + clock.errorMs,
        startTimer: (callback, delayMs) =>
          harness.clock.startTimer(callback, delayMs),
      };
      const phone = await VirtualPhone.create({
        clock,
        timezone: TIMEZONE,
        pillboxes,
        phoneId: `phone-${apps.length}`,
      });
      const app = new TestApp({server: harness.server, phone, clock, email});
      apps.push(app);
      await app.launch();
      await app.signIn();
      return app;
    },
  };

  beforeEach(async () => {
    harness.clock = new VirtualClock(START_TIME);
    harness.server = await startTestServer({now: () => harness.clock.now()});
  });

  afterEach(async () => {
    const stoppedApps = apps.splice(0);
    await Promise.all(stoppedApps.map(app => app.runtime.stop()));
    await harness.server.stop();
    expect(stoppedApps.flatMap(app => app.phone.loggedErrors)).toEqual([]);
  });

  return harness;
};
