import {MINUTE_MS, SECOND_MS} from '@lidwell/core';
import {differenceBy, keyBy} from 'es-toolkit';
import fc from 'fast-check';

import {PillboxError} from '../../../src/features/pillbox/PillboxLink';
import {createPairedPhone, NO_RESOURCES, PLATFORMS} from '../fixtures';
import {DISK_FULL_ERROR, disposePhones} from '../TestPhone';
import {actionLists, type CampaignContext} from './actions';
import {getOpeningKey, OpeningOracle} from './OpeningOracle';

const RUN_COUNT = Number(process.env.PILLBOX_CAMPAIGN_RUNS ?? 300);
const SEED = Number(process.env.PILLBOX_CAMPAIGN_SEED ?? 1);
// Small enough to overflow often, and larger than one page.
const LOG_CAPACITY = 64;

const campaignRuns = fc.record({
  platform: fc.constantFrom(...PLATFORMS),
  latencyMs: fc.constantFrom(0, 300),
  actions: actionLists,
});

/** Removes every fault and waits for the longest backoff. Nothing asks the app to sync. */
const recoverFromFaults = async ({
  phone,
  cancelPendingFaults,
}: CampaignContext) => {
  cancelPendingFaults.forEach(cancelFault => cancelFault());
  phone.setDiskFull(false);
  await phone.setRadio({
    bluetoothState: 'PoweredOn',
    outOfRangeSerials: [],
    failingConnectCount: 0,
    pageFault: null,
  });
  await phone.clock.advanceBy(2 * MINUTE_MS);
};

// A `lastSeenAt` after an unread opening would confirm a dose as missed although it was taken.
const expectNoUnreadOpeningBeforeLastSeen = async ({
  phone,
  oracle,
}: CampaignContext) => {
  const {lastSeenAt, logId, lastSeq} = await phone.getDevice();
  const unreadOpenings = oracle
    .listRetainedOpenings()
    .filter(opening => opening.logId !== logId || opening.seq > lastSeq);
  expect(
    unreadOpenings.filter(opening => opening.openedAt < lastSeenAt!),
  ).toEqual([]);
};

const expectEachOpeningOnce = async ({phone, oracle}: CampaignContext) => {
  const events = await phone.listEvents();
  expect(
    differenceBy(oracle.listRetainedOpenings(), events, getOpeningKey),
  ).toEqual([]);
  expect(differenceBy(events, oracle.openings, getOpeningKey)).toEqual([]);
  expect(new Set(events.map(getOpeningKey)).size).toBe(events.length);
};

const expectCorrectOverflowNotice = async ({
  phone,
  oracle,
}: CampaignContext) => {
  const lostOpenings = differenceBy(
    oracle.listCurrentLogOpenings(),
    await phone.listEvents(),
    getOpeningKey,
  );
  if (lostOpenings.length > 0) {
    expect(phone.state.hasLostOpenings).toBe(true);
  } else if (!oracle.hasOverwrittenRecords) {
    expect(phone.state.hasLostOpenings).toBe(false);
  }
};

const expectCorrectTimes = async ({phone, oracle}: CampaignContext) => {
  // With latency, openings and clock readings fall between whole seconds, and the box rounds each down.
  const hasLatency = phone.radio.settings.getState().latencyMs > 0;
  const toleranceMs = (hasLatency ? 122 : 120) * SECOND_MS;
  const openingsByKey = keyBy(oracle.openings, getOpeningKey);
  const misdatedEvents = (await phone.listEvents()).filter(event => {
    const {expectation, openedAt} = openingsByKey[getOpeningKey(event)]!;
    return event.timeUnknown
      ? expectation === 'dated'
      : expectation !== 'unverifiable' &&
          Math.abs(event.openedAt - openedAt) > toleranceMs;
  });
  expect(misdatedEvents).toEqual([]);
};

const expectCleanStop = async ({phone}: CampaignContext) => {
  const unexpectedErrors = phone.loggedErrors.filter(
    error => error !== DISK_FULL_ERROR && !(error instanceof PillboxError),
  );
  expect(unexpectedErrors).toEqual([]);
  await phone.controller.stop();
  expect(phone.countResources()).toEqual(NO_RESOURCES);
};

test(
  `${RUN_COUNT} random fault sequences lose, double and misdate no opening`,
  async () => {
    const property = fc.asyncProperty(
      campaignRuns,
      async ({platform, latencyMs, actions}) => {
        const phone = await createPairedPhone({
          platform,
          pillboxState: {logCapacity: LOG_CAPACITY},
        });
        await phone.setRadio({latencyMs});
        const oracle = new OpeningOracle(phone.pillbox, phone.clock);
        const context = {phone, oracle, cancelPendingFaults: []};

        for (const action of actions) {
          await action.apply(context);
          await phone.clock.flush();
          while (!phone.isAppRunning) {
            await phone.startApp();
          }
          await expectNoUnreadOpeningBeforeLastSeen(context);
        }
        await recoverFromFaults(context);

        expect(phone.state).toMatchObject({status: 'connected', problem: null});
        expect(phone.radio.counters.overlappingConnectCount).toBe(0);
        await expectEachOpeningOnce(context);
        await expectCorrectOverflowNotice(context);
        await expectCorrectTimes(context);
        await expectCleanStop(context);
      },
    );

    await fc.assert(property.afterEach(disposePhones), {
      seed: SEED,
      numRuns: RUN_COUNT,
      includeErrorInReport: true,
    });
  },
  MINUTE_MS + RUN_COUNT * SECOND_MS,
);
