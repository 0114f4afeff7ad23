import {
  changeSchema,
  encodeChange,
  getSlotStatus,
  MINUTE_MS,
  SECOND_MS,
} from '@lidwell/core';
import {range} from 'es-toolkit';

import {getInstant} from '../../core/test/builders';
import {listPendingEntries} from '../../src/features/storage/outboxRepository';
import {createPairedPhone, createPhoneWithBacklog, PLATFORMS} from './fixtures';

describe.each(PLATFORMS)('the sync routine on %s', platform => {
  test('an opening resolves its dose without any timer', async () => {
    const phone = await createPairedPhone({platform});
    await phone.addMedication();
    await phone.clock.advanceTo(getInstant('08:10'));

    await phone.openLid();

    const slot = await phone.getSlot('08:00');
    expect(getSlotStatus(slot, phone.clock.now())).toBe('taken');
    expect(slot.openedAt).toBe(getInstant('08:10'));
  });

  test('an opening keeps its compartment', async () => {
    const phone = await createPairedPhone({platform});

    phone.pillbox.openLid(7);
    await phone.clock.flush();

    expect(await phone.listEvents()).toMatchObject([{compartment: 7}]);
  });

  test('an opening commits after 3 GATT operations, and lastSeenAt after 1 more', async () => {
    const phone = await createPairedPhone({platform});
    const {counters} = phone.radio;
    const operationCountsAtCommit: number[] = [];
    counters.gattOperationCount = 0;
    phone.store.onCommit(() =>
      operationCountsAtCommit.push(counters.gattOperationCount),
    );

    await phone.openLid();

    expect(operationCountsAtCommit).toEqual([3, 4]);
  });

  test('a reconnection with nothing new commits once', async () => {
    const phone = await createPhoneWithBacklog(platform, 0);
    const onCommit = jest.fn();
    phone.store.onCommit(onCommit);

    await phone.setInRange(true);

    expect(onCommit).toHaveBeenCalledTimes(1);
  });

  test('1,000 openings and a clock correction take at most 60 reads and writes', async () => {
    const phone = await createPhoneWithBacklog(platform, 1000);
    phone.pillbox.losePower();
    phone.radio.counters.gattOperationCount = 0;

    await phone.setInRange(true);

    expect(await phone.listSeqs()).toEqual(range(1, 1001));
    expect(phone.radio.counters.gattOperationCount).toBeLessThanOrEqual(60);
  });

  test('the outbox holds the device after its events', async () => {
    const phone = await createPhoneWithBacklog(platform, 50);

    await phone.setInRange(true);

    const entries = await phone.store.read(sql => listPendingEntries(sql, 100));
    expect(entries.map(entry => entry.change.type)).toEqual([
      ...Array(50).fill('lidEvent'),
      'device',
    ]);
  });

  test("the queued records pass the server's schema", async () => {
    const phone = await createPairedPhone({platform});

    await phone.openLid();

    const entries = await phone.store.read(sql => listPendingEntries(sql, 100));
    const changes = entries.map(entry => entry.change);
    expect(changes).toHaveLength(2);
    expect(
      changes.map(change => changeSchema.parse(encodeChange(change))),
    ).toEqual(changes);
  });

  test('a sync moves the readings but not updatedAt', async () => {
    const phone = await createPairedPhone({platform});
    const pairedDevice = await phone.getDevice();
    await phone.clock.advanceTo(getInstant('08:10'));

    await phone.openLid();

    expect(await phone.getDevice()).toEqual({
      ...pairedDevice,
      lastSeq: 1,
      lastSeenAt: getInstant('08:10'),
    });
  });

  test('a battery notification updates the device', async () => {
    const phone = await createPairedPhone({platform});

    phone.pillbox.setBatteryLevel(19);
    await phone.clock.flush();

    expect((await phone.getDevice()).batteryPct).toBe(19);
  });

  test('resumes by itself after two failed connects and a drop between pages', async () => {
    const phone = await createPairedPhone({platform});
    await phone.setRadio({bluetoothState: 'PoweredOff'});
    await phone.openLid(100);
    phone.interceptOperation(
      {attribute: 'cursor', phase: 'request'},
      () => phone.radio.dropConnections(),
      2,
    );
    phone.radio.counters.connectCount = 0;

    await phone.setRadio({bluetoothState: 'PoweredOn', failingConnectCount: 2});
    await phone.clock.advanceBy(5 * SECOND_MS);

    expect(await phone.listSeqs()).toEqual(range(1, 101));
    expect(phone.radio.counters.connectCount).toBe(4);
  });

  test.each(['repeat', 'drop', 'garbage', 'hang'] as const)(
    'a %s fault on a page stores each opening once',
    async pageFault => {
      const phone = await createPhoneWithBacklog(platform, 50);
      await phone.setRadio({pageFault});

      await phone.setInRange(true);
      await phone.clock.advanceBy(12 * SECOND_MS);

      expect(await phone.listSeqs()).toEqual(range(1, 51));
      expect(phone.state).toMatchObject({status: 'connected', problem: null});
    },
  );

  test('a page that is cut mid-record stores nothing', async () => {
    const phone = await createPhoneWithBacklog(platform, 5);
    await phone.setRadio({pageFault: 'garbage'});

    await phone.setInRange(true);

    expect(await phone.listSeqs()).toEqual([]);
    expect((await phone.getDevice()).lastSeq).toBe(0);
  });

  describe('when the lid opens', () => {
    test('during a transfer, the same run stores it', async () => {
      const phone = await createPhoneWithBacklog(platform, 50);
      phone.interceptOperation(
        {attribute: 'page', phase: 'request'},
        () => phone.pillbox.openLid(),
        2,
      );

      await phone.setInRange(true);

      expect(await phone.listSeqs()).toEqual(range(1, 52));
    });

    test.each([1, 2, 3])(
      'during Status read %i of a connection, it is stored',
      async occurrence => {
        const phone = await createPhoneWithBacklog(platform, 1);
        phone.interceptOperation(
          {attribute: 'status', phase: 'request'},
          () => phone.pillbox.openLid(),
          occurrence,
        );

        await phone.setInRange(true);

        expect(await phone.listSeqs()).toEqual([1, 2]);
      },
    );

    test('twice around the Status read after the last page, the same run stores both', async () => {
      const phone = await createPhoneWithBacklog(platform, 1);
      for (const phase of ['request', 'response'] as const) {
        phone.interceptOperation(
          {attribute: 'status', phase},
          () => phone.pillbox.openLid(),
          3,
        );
      }

      await phone.setInRange(true);

      expect(await phone.listSeqs()).toEqual([1, 2, 3]);
    });

    test('after the box answered the last Status read, it is stored within 15 minutes', async () => {
      const phone = await createPhoneWithBacklog(platform, 1);
      phone.interceptOperation(
        {attribute: 'status', phase: 'response'},
        () => phone.pillbox.openLid(),
        3,
      );

      await phone.setInRange(true);
      await phone.clock.advanceBy(15 * MINUTE_MS);

      expect(await phone.listSeqs()).toEqual([1, 2]);
    });
  });

  describe('when the database refuses a write', () => {
    test('lastSeq does not move and the user is told', async () => {
      const phone = await createPairedPhone({platform});
      phone.setDiskFull(true);

      await phone.openLid();

      expect((await phone.getDevice()).lastSeq).toBe(0);
      expect(await phone.listSeqs()).toEqual([]);
      expect(phone.state.problem).toBe('storageFailed');
    });

    test('the opening is stored once the database recovers', async () => {
      const phone = await createPairedPhone({platform});
      phone.setDiskFull(true);
      await phone.openLid();
      await phone.clock.advanceBy(10 * MINUTE_MS);

      phone.setDiskFull(false);
      await phone.clock.advanceBy(MINUTE_MS);

      expect(await phone.listEvents()).toMatchObject([
        {openedAt: getInstant('05:00')},
      ]);
      expect(phone.state.problem).toBeNull();
    });
  });
});
