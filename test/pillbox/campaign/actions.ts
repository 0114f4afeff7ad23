import {SECOND_MS} from '@lidwell/core';
import fc from 'fast-check';

import type {TestPhone} from '../TestPhone';
import type {OpeningOracle} from './OpeningOracle';

export type CampaignContext = {
  phone: TestPhone;
  oracle: OpeningOracle;
  /** Cancels the faults that wait for a later GATT operation. */
  cancelPendingFaults: (() => void)[];
};

/** `toString` makes a counterexample readable. */
const defineAction = <Value>(
  name: string,
  weight: number,
  values: fc.Arbitrary<Value>,
  applyAction: (context: CampaignContext, value: Value) => unknown,
) => ({
  weight,
  arbitrary: values.map(value => ({
    apply: (context: CampaignContext) => applyAction(context, value),
    toString: () => `${name}(${value ?? ''})`,
  })),
});

const noValue = fc.constant(null);
const mostlyTrue = fc.constantFrom(true, true, true, false);
const durationSeconds = fc.oneof(
  fc.integer({min: 1, max: 15}),
  fc.integer({min: 16, max: 3600}),
);
const driftSeconds = fc.oneof(
  fc.integer({min: -130, max: 130}),
  fc.integer({min: -100_000, max: 100_000}),
);

const defineMidSyncAction = (
  name: string,
  phase: 'request' | undefined,
  applyAction: (phone: TestPhone) => void,
) =>
  defineAction(
    name,
    2,
    fc.integer({min: 1, max: 20}),
    ({phone, cancelPendingFaults}, occurrence) =>
      cancelPendingFaults.push(
        phone.interceptOperation({phase}, () => applyAction(phone), occurrence),
      ),
  );

const BOX_ACTIONS = [
  defineAction(
    'openLid',
    12,
    fc.integer({min: 1, max: 28}),
    ({phone}, compartment) => phone.pillbox.openLid(compartment),
  ),
  defineAction(
    'openLidRepeatedly',
    2,
    fc.integer({min: 2, max: 70}),
    ({phone}, openingCount) => phone.openLid(openingCount),
  ),
  defineAction(
    'driftOutOfRange',
    2,
    driftSeconds,
    async ({phone, oracle}, seconds) => {
      const storedEvents = await phone.listEvents();
      phone.radio.setInRange(phone.pillbox, false);
      oracle.shiftClock(seconds, storedEvents);
    },
  ),
  defineAction('losePower', 2, noValue, async ({phone, oracle}) =>
    oracle.losePower(await phone.listEvents()),
  ),
  defineAction('eraseLog', 1, noValue, ({phone}) => phone.pillbox.eraseLog()),
  defineAction('setBatteryLevel', 1, fc.nat(100), ({phone}, level) =>
    phone.pillbox.setBatteryLevel(level),
  ),
  defineMidSyncAction('openLidAtOperation', 'request', phone =>
    phone.pillbox.openLid(),
  ),
];

const RADIO_ACTIONS = [
  defineAction('setInRange', 10, mostlyTrue, ({phone}, isInRange) =>
    phone.setInRange(isInRange),
  ),
  defineAction('setBluetoothOn', 3, mostlyTrue, ({phone}, isOn) =>
    phone.setRadio({bluetoothState: isOn ? 'PoweredOn' : 'PoweredOff'}),
  ),
  defineAction(
    'failConnects',
    1,
    fc.integer({min: 1, max: 4}),
    ({phone}, failingConnectCount) => phone.setRadio({failingConnectCount}),
  ),
  defineAction(
    'setPageFault',
    4,
    fc.constantFrom('repeat', 'drop', 'garbage', 'hang'),
    ({phone}, pageFault) => phone.setRadio({pageFault}),
  ),
  defineMidSyncAction('dropAtOperation', undefined, phone =>
    phone.radio.dropConnections(),
  ),
];

const APP_ACTIONS = [
  defineAction('wait', 12, durationSeconds, ({phone}, seconds) =>
    phone.clock.advanceBy(seconds * SECOND_MS),
  ),
  defineAction('suspend', 2, durationSeconds, ({phone}, seconds) =>
    phone.clock.jumpTo(phone.clock.now() + seconds * SECOND_MS),
  ),
  defineAction('sync', 3, noValue, ({phone}) => void phone.controller.sync()),
  defineAction('setForeground', 2, fc.boolean(), ({phone}, isForeground) =>
    phone.setForeground(isForeground),
  ),
  defineAction('setDiskWritable', 3, mostlyTrue, ({phone}, isWritable) =>
    phone.setDiskFull(!isWritable),
  ),
  defineAction('terminateApp', 1, noValue, ({phone}) => phone.terminateApp()),
  defineMidSyncAction('terminateAppAtOperation', undefined, phone =>
    phone.terminateApp(),
  ),
];

export const actionLists = fc.array(
  fc.oneof(...BOX_ACTIONS, ...RADIO_ACTIONS, ...APP_ACTIONS),
  {
    maxLength: 60,
    size: 'max',
  },
);
