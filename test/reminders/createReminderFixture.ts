import {DEFAULT_REMINDER_SETTINGS, DEFAULT_WINDOWS} from '@lidwell/core';

import {
  buildDoseAction,
  buildLidEvent,
  buildMedication,
  buildSchedule,
  MEDICATION_ID,
} from '../../core/test/builders';
import {VirtualNotificationCenter} from '../../dev/standIns/VirtualNotificationCenter';
import {VirtualSystem} from '../../dev/standIns/VirtualSystem';
import {createNotifeeNotifications} from '../../src/features/reminders/notifeeNotifications';
import {ReminderScheduler} from '../../src/features/reminders/ReminderScheduler';
import {saveSettings} from '../../src/features/settings/settingsCommands';
import {createTestStore} from '../support/createTestStore';

const MORNING_SLOT_ID = `${MEDICATION_ID}/2027-01-11/08:00`;
export const LISINOPRIL = {
  id: '00000000-0000-4000-8000-0000000000a2',
  name: 'Lisinopril',
  strength: null,
};

/** A started scheduler on the real store and adapter, at 05:00, with no medication. */
export const createReminderFixture = async (systemSettings = {}) => {
  const {store, clock, driver} = await createTestStore();
  const system = new VirtualSystem(systemSettings);
  const center = new VirtualNotificationCenter({clock, system});
  const logError = jest.fn();
  const notifications = createNotifeeNotifications(center, {
    platform: 'android',
    logError,
  });
  const startScheduler = async () => {
    const {permissions, lifecycle, locale} = system;
    const scheduler = new ReminderScheduler({
      store,
      notifications,
      permissions,
      lifecycle,
      locale,
      logError,
    });
    await scheduler.start();
    return scheduler;
  };
  const writeAndFlush = async operation => {
    await store.write(operation);
    await clock.flush();
  };
  const saveChanges = buildChanges =>
    writeAndFlush(async transaction =>
      transaction.saveChanges(
        buildChanges(await transaction.createTimestamp()),
      ),
    );

  return {
    store,
    clock,
    driver,
    system,
    center,
    notifications,
    logError,
    scheduler: await startScheduler(),
    startScheduler,
    getPending: () => center.state.getState().pending,
    getDisplayed: () => center.state.getState().displayed,
    saveMedication: ({
      id = MEDICATION_ID,
      name = 'Metformin',
      ...schedule
    } = {}) =>
      saveChanges(effectiveFrom => [
        {type: 'medication', record: buildMedication({id, name})},
        {
          type: 'schedule',
          record: buildSchedule({...schedule, medicationId: id, effectiveFrom}),
        },
      ]),
    saveReminderSettings: settings =>
      writeAndFlush(transaction =>
        saveSettings(transaction, {
          ...DEFAULT_WINDOWS,
          ...DEFAULT_REMINDER_SETTINGS,
          ...settings,
        }),
      ),
    saveOpening: (overrides = {}) =>
      saveChanges(at => [
        {type: 'lidEvent', record: buildLidEvent(at, overrides)},
      ]),
    saveDoseAction: (kind, slotId = MORNING_SLOT_ID) =>
      saveChanges(at => [
        {type: 'doseAction', record: buildDoseAction({at, kind, slotId})},
      ]),
    returnToForeground: async () => {
      system.settings.setState({isForeground: false});
      system.settings.setState({isForeground: true});
      await clock.flush();
    },
  };
};

/** The same, with Metformin 500 mg at 08:00 and 20:00. */
export const createMetforminFixture = async (systemSettings = {}) => {
  const fixture = await createReminderFixture(systemSettings);
  await fixture.saveMedication();
  return fixture;
};
