import {isSlotPending, isSlotResolved, MINUTE_MS} from '@lidwell/core';
import fc from 'fast-check';

import {MEDICATION_ID, OWNER_ID} from '../../core/test/builders';
import {listSlots} from '../../src/features/storage/slotRepository';
import {createMetforminFixture, LISINOPRIL} from './createReminderFixture';

const MAX_LEAD_MS = 30 * MINUTE_MS;

const compartment = fc.constantFrom(null, 1, 2);
const defineStep = (kind, fields = {}) =>
  fc.record({kind: fc.constant(kind), fields: fc.record(fields)});

const step = fc.oneof(
  {
    weight: 4,
    arbitrary: defineStep('advanceClock', {
      minutes: fc.integer({min: 1, max: 200}),
    }),
  },
  {weight: 2, arbitrary: defineStep('openLid', {compartment})},
  defineStep('saveMedication', {
    id: fc.constantFrom(MEDICATION_ID, LISINOPRIL.id),
    times: fc.subarray(['06:00', '08:00', '08:30', '12:00', '20:00'], {
      minLength: 1,
    }),
    active: fc.constantFrom(true, true, false),
    compartment,
  }),
  defineStep('saveDoseAction', {
    kind: fc.constantFrom('taken', 'skipped', 'unmark'),
    slotIndex: fc.nat(4),
  }),
  defineStep('saveSettings', {
    leadMinutes: fc.nat(30),
    repeatMinutes: fc.constantFrom(0, 10, 15, 30),
  }),
  defineStep('setExactAlarms', {isAllowed: fc.boolean()}),
  defineStep('forceStopApp'),
);

const readSlots = ({store}) =>
  store.read(sql =>
    listSlots(sql, OWNER_ID, {fromDate: '2027-01-01', toDate: '2027-12-31'}),
  );

const STEP_HANDLERS = {
  advanceClock: ({clock}, {minutes}) => clock.advanceBy(minutes * MINUTE_MS),
  openLid: (fixture, fields) => fixture.saveOpening(fields),
  saveMedication: (fixture, fields) => fixture.saveMedication(fields),
  saveSettings: (fixture, fields) => fixture.saveReminderSettings(fields),
  saveDoseAction: async (fixture, {kind, slotIndex}) => {
    const slot = (await readSlots(fixture))[slotIndex];
    if (slot) {
      await fixture.saveDoseAction(kind, slot.id);
    }
  },
  setExactAlarms: async (fixture, {isAllowed}) => {
    fixture.center.setExactAlarmAllowed(isAllowed);
    await fixture.returnToForeground();
  },
  forceStopApp: async fixture => {
    await fixture.scheduler.stop();
    fixture.center.dropAlarms();
    fixture.clock.clearTimers();
    fixture.scheduler = await fixture.startScheduler();
  },
};

/** Plays random stories, and calls `assertInvariant` after each step. */
const assertAfterEveryStep = assertInvariant =>
  fc.assert(
    fc.asyncProperty(
      fc.array(step, {minLength: 10, maxLength: 30}),
      async steps => {
        const fixture = await createMetforminFixture();
        for (const {kind, fields} of steps) {
          await STEP_HANDLERS[kind](fixture, fields);
          assertInvariant({
            now: fixture.clock.now(),
            slots: await readSlots(fixture),
            pending: await fixture.notifications.listPending(),
            displayed: await fixture.notifications.listDisplayed(),
          });
        }
        expect(fixture.logError).not.toHaveBeenCalled();
        fixture.driver.dispose();
      },
    ),
    {seed: 20270111, numRuns: 40},
  );

test('no resolved slot has a reminder pending or displayed', () =>
  assertAfterEveryStep(({slots, pending, displayed}) => {
    const remindedSlotIds = [...pending, ...displayed].flatMap(
      ({slotIds}) => slotIds,
    );

    expect(
      slots.filter(
        slot => isSlotResolved(slot) && remindedSlotIds.includes(slot.id),
      ),
    ).toEqual([]);
  }));

test('each of the next ten unresolved slots has a reminder pending', () =>
  assertAfterEveryStep(({now, slots, pending}) => {
    const nextSlotIds = slots
      .filter(
        slot =>
          isSlotPending(slot, now) && slot.scheduledAt > now + MAX_LEAD_MS,
      )
      .slice(0, 10)
      .map(({id}) => id);

    expect(pending.flatMap(({slotIds}) => slotIds)).toEqual(
      expect.arrayContaining(nextSlotIds),
    );
  }));
