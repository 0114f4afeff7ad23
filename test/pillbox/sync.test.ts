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
import {createPairedPhone, createPhone, PLATFORMS} from './TestPhone';

describe.each(PLATFORMS)('the sync routine on %s', platform => {
  const createPhoneWithBacklog = async (openingCount: number) => {
    const phone = await createPairedPhone({platform});
    await phone.setInRange(false);
    await phone.openLid(openingCount);
    return phone;
  };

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
    const phone = await createPhoneWithBacklog(0);
    const onCommit = jest.fn();
    phone.store.onCommit(onCommit);

    await phone.setInRange(true);

    expect(onCommit).toHaveBeenCalledTimes(1);
  });

  test('1,000 openings and a clock correction take at most 60 reads and writes', async () => {
    const phone = await createPhoneWithBacklog(1000);
    phone.pillbox.losePower();
    phone.radio.counters.gattOperationCount = 0;

    await phone.setInRange(true);

    expect(await phone.listSeqs()).toEqual(range(1, 1001));
    expect(phone.radio.counters.gattOperationCount).toBeLessThanOrEqual(60);
  });

  test('the outbox holds the device after its events', async () => {
    const phone = await createPhoneWithBacklog(50);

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
      const phone = await createPhoneWithBacklog(50);
      await phone.setRadio({pageFault});

      await phone.setInRange(true);
      await phone.clock.advanceBy(12 * SECOND_MS);

      expect(await phone.listSeqs()).toEqual(range(1, 51));
      expect(phone.state).toMatchObject({status: 'connected', problem: null});
    },
  );

  test('a page that is cut mid-record stores nothing', async () => {
    const phone = await createPhoneWithBacklog(5);
    await phone.setRadio({pageFault: 'garbage'});

    await phone.setInRange(true);

    expect(await phone.listSeqs()).toEqual([]);
    expect((await phone.getDevice()).lastSeq).toBe(0);
  });

  test('an erased log adds its seq 1 to 3 and keeps the old ones', async () => {
    const phone = await createPairedPhone({platform});
    await phone.openLid(500);
    const oldEvents = await phone.listEvents();
    await phone.setInRange(false);
    phone.pillbox.eraseLog();
    await phone.openLid(3);

    await phone.setInRange(true);

    const {logId} = phone.pillbox.state.getState();
    const events = await phone.listEvents();
    expect(events.slice(0, 500)).toEqual(oldEvents);
    expect(events.slice(500)).toMatchObject(
      [1, 2, 3].map(seq => ({logId, seq})),
    );
    expect(await phone.getDevice()).toMatchObject({logId, lastSeq: 3});
  });

  test.each([2 ** 16, 2 ** 31])('seq passes %i', async boundary => {
    const phone = await createPhone({
      platform,
      pillboxState: {nextSeq: boundary - 2},
    });
    await phone.openLid();
    await phone.pairPillbox();

    await phone.openLid(3);

    expect(await phone.listSeqs()).toEqual([
      boundary - 1,
      boundary,
      boundary + 1,
    ]);
  });

  test('a box whose seq goes back within one log does not count as synced', async () => {
    const phone = await createPairedPhone({platform});
    await phone.openLid(5);
    await phone.setInRange(false);
    phone.pillbox.state.setState({records: [], nextSeq: 1});
    await phone.clock.advanceTo(getInstant('06:00'));

    await phone.setInRange(true);
    await phone.clock.advanceBy(MINUTE_MS);

    expect(phone.state.problem).toBe('syncFailed');
    expect((await phone.getDevice()).lastSeenAt).toBe(getInstant('05:00'));
  });

  describe('when the ring overflows', () => {
    test('stores what the box still holds and tells the user', async () => {
      const phone = await createPhoneWithBacklog(1030);

      await phone.setInRange(true);

      expect(await phone.listSeqs()).toEqual(range(7, 1031));
      expect(phone.state.hasLostOpenings).toBe(true);
    });

    test('a ring that is exactly full raises no notice', async () => {
      const phone = await createPhoneWithBacklog(1024);

      await phone.setInRange(true);

      expect(phone.state.hasLostOpenings).toBe(false);
    });

    test('the notice survives a restart', async () => {
      const phone = await createPhoneWithBacklog(1025);
      await phone.setInRange(true);

      await phone.restartApp();

      expect(phone.state.hasLostOpenings).toBe(true);
    });

    test('a dismissed notice does not return', async () => {
      const phone = await createPhoneWithBacklog(1025);
      await phone.setInRange(true);

      await phone.controller.dismissOverflowNotice();
      await phone.openLid();
      await phone.restartApp();

      expect(phone.state.hasLostOpenings).toBe(false);
    });

    test('a record overwritten between Status and the first page is reported', async () => {
      const phone = await createPhoneWithBacklog(1024);
      phone.interceptOperation({attribute: 'cursor'}, () =>
        phone.pillbox.openLid(),
      );

      await phone.setInRange(true);
      await phone.clock.advanceBy(2 * SECOND_MS);

      expect(await phone.listSeqs()).toEqual(range(2, 1026));
      expect(phone.state.hasLostOpenings).toBe(true);
    });
  });

  describe('when the lid opens', () => {
    test('during a transfer, the same run stores it', async () => {
      const phone = await createPhoneWithBacklog(50);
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
        const phone = await createPhoneWithBacklog(1);
        phone.interceptOperation(
          {attribute: 'status', phase: 'request'},
          () => phone.pillbox.openLid(),
          occurrence,
        );

        await phone.setInRange(true);

        expect(await phone.listSeqs()).toEqual([1, 2]);
      },
    );

    test('after the box answered the last Status read, it is stored within 15 minutes', async () => {
      const phone = await createPhoneWithBacklog(1);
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
