import {MINUTE_MS} from '@lidwell/core';
import {noop, omit} from 'es-toolkit';

import {getInstant} from '../../core/test/builders';
import {listPendingEntries} from '../../src/features/storage/outboxRepository';
import {createPairedPhone, PLATFORMS} from './fixtures';
import {disposePhones, type TestPhone} from './TestPhone';

type Platform = (typeof PLATFORMS)[number];
type PointObserver = (phone: TestPhone, onPoint: () => void) => void;

const LOG_CAPACITY = 90;
const WRITE_STATEMENT = /^\s*(BEGIN|INSERT|REPLACE|UPDATE|DELETE|COMMIT)/;

/** The pending sync has every step: a new log, an overflow, two eras, three pages and a clock write. */
const createPhoneBeforeSync = async (platform: Platform) => {
  const phone = await createPairedPhone({
    platform,
    pillboxState: {logCapacity: LOG_CAPACITY},
  });
  await phone.addMedication();
  await phone.openLid();
  await phone.setRadio({bluetoothState: 'PoweredOff'});
  phone.pillbox.eraseLog();
  await phone.clock.advanceTo(getInstant('08:05'));
  await phone.openLid(50);
  phone.pillbox.losePower();
  await phone.clock.advanceTo(getInstant('20:10'));
  await phone.openLid(50);
  await phone.clock.advanceTo(getInstant('21:05'));
  return phone;
};

/** Leaves out the instants of reception, which a retry delays. */
const readOutcome = async (phone: TestPhone) => {
  const {lastSeenAt, ...device} = await phone.getDevice();
  const events = await phone.listEvents();
  const slots = [await phone.getSlot('08:00'), await phone.getSlot('20:00')];
  const outbox = await phone.store.read(sql => listPendingEntries(sql, 1000));
  return {
    device,
    isReadToEnd: lastSeenAt! >= getInstant('21:05'),
    events: events.map(event => omit(event, ['receivedAt', 'updatedAt'])),
    slots: slots.map(slot => omit(slot, ['openingReceivedAt'])),
    outboxIds: outbox
      .filter(
        ({change}) => change.type === 'lidEvent' || change.type === 'device',
      )
      .map(({change}) => change.record.id),
    controllerState: phone.state,
    pillboxState: phone.pillbox.state.getState(),
  };
};

const runSync = async (
  platform: Platform,
  observePoints: PointObserver,
  onPoint: (phone: TestPhone, pointIndex: number) => void,
) => {
  const phone = await createPhoneBeforeSync(platform);
  let pointCount = 0;
  observePoints(phone, () => onPoint(phone, pointCount++));

  await phone.setRadio({bluetoothState: 'PoweredOn'});
  if (!phone.isAppRunning) {
    await phone.startApp();
  }
  await phone.clock.advanceBy(MINUTE_MS);

  const outcome = await readOutcome(phone);
  disposePhones();
  return {outcome, pointCount};
};

const createWriteObserver =
  (phases: string[]): PointObserver =>
  (phone, onPoint) => {
    phone.statementListener = (statement, phase) => {
      if (WRITE_STATEMENT.test(statement) && phases.includes(phase)) {
        onPoint();
      }
    };
  };

// An operation has two interruption points: before it takes effect, and after.
const OBSERVERS = {
  'GATT operation': (phone, onPoint) => phone.radio.onOperation(onPoint),
  'database write': createWriteObserver(['before', 'after']),
  'start of a database write': createWriteObserver(['before']),
} satisfies Record<string, PointObserver>;

const INTERRUPTIONS = {
  'a drop': (phone: TestPhone) => phone.radio.dropConnections(),
  "the app's death": (phone: TestPhone) => phone.terminateApp(),
  'an I/O error': () => {
    throw new Error('disk I/O error');
  },
};

describe.each(PLATFORMS)('a sync on %s', platform => {
  test('stores and dates the whole backlog when it is not interrupted', async () => {
    const {outcome} = await runSync(platform, noop, noop);

    expect(outcome.events).toHaveLength(1 + LOG_CAPACITY);
    expect(outcome).toMatchObject({
      isReadToEnd: true,
      slots: [{openedAt: getInstant('08:05')}, {openedAt: getInstant('20:10')}],
      controllerState: {status: 'connected', hasLostOpenings: true},
      pillboxState: {clockErrorSeconds: 0},
    });
  });

  test.each([
    ['a drop', 'GATT operation'],
    ["the app's death", 'GATT operation'],
    ['a drop', 'database write'],
    ["the app's death", 'database write'],
    ['an I/O error', 'start of a database write'],
  ] as const)(
    'ends the same after %s at any %s',
    async (interruption, observer) => {
      const uninterrupted = await runSync(platform, OBSERVERS[observer], noop);
      expect(uninterrupted.pointCount).toBeGreaterThan(20);

      for (let cutIndex = 0; cutIndex < uninterrupted.pointCount; cutIndex++) {
        const {outcome} = await runSync(
          platform,
          OBSERVERS[observer],
          (phone, pointIndex) => {
            if (pointIndex === cutIndex) {
              INTERRUPTIONS[interruption](phone);
            }
          },
        );

        expect({cutIndex, outcome}).toEqual({
          cutIndex,
          outcome: uninterrupted.outcome,
        });
      }
    },
  );
});
