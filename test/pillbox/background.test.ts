import {HOUR_MS, isAwaitingSync, MINUTE_MS} from '@lidwell/core';

import {getInstant} from '../../core/test/builders';
import {createPairedPhone, PLATFORMS} from './fixtures';

describe('a connection that iOS restored', () => {
  const restoreApp = async () => {
    const phone = await createPairedPhone({platform: 'ios'});
    await phone.setForeground(false);
    phone.terminateApp();
    await phone.openLid();
    phone.radio.counters.connectCount = 0;
    await phone.startApp();
    return phone;
  };

  test('is read without connecting again', async () => {
    const phone = await restoreApp();

    expect(await phone.listSeqs()).toEqual([1]);
    expect(phone.radio.counters.connectCount).toBe(0);
  });

  test('notifies later openings', async () => {
    const phone = await restoreApp();

    await phone.openLid();

    expect(await phone.listSeqs()).toEqual([1, 2]);
  });
});

describe.each(PLATFORMS)(
  'in the background on %s, with no timer firing',
  platform => {
    const createBackgroundPhone = async () => {
      const phone = await createPairedPhone({platform});
      await phone.setForeground(false);
      return phone;
    };

    test('a drop leaves a standing request', async () => {
      const phone = await createBackgroundPhone();

      await phone.setInRange(false);

      expect(phone.countResources()).toMatchObject({
        pendingConnectCount: 1,
        timerCount: 0,
      });
    });

    test('a failed run is retried', async () => {
      const phone = await createBackgroundPhone();
      await phone.setRadio({pageFault: 'drop'});

      await phone.openLid();

      expect(await phone.listSeqs()).toEqual([1]);
    });

    test('a run that keeps failing is retried only 3 times', async () => {
      const phone = await createBackgroundPhone();
      phone.setDiskFull(true);
      phone.radio.counters.connectCount = 0;

      await phone.openLid();

      expect(phone.radio.counters.connectCount).toBe(3);
    });

    test('a retry that was pending in the foreground still happens', async () => {
      const phone = await createPairedPhone({platform});
      await phone.setRadio({pageFault: 'garbage'});
      await phone.openLid();

      await phone.setForeground(false);

      expect(await phone.listSeqs()).toEqual([1]);
    });

    test('sync replaces a read that has hung since the last wake-up', async () => {
      const phone = await createBackgroundPhone();
      await phone.setRadio({pageFault: 'hang'});
      await phone.openLid();
      phone.clock.jumpTo(phone.clock.now() + 15 * MINUTE_MS);

      await phone.controller.sync();

      expect(await phone.listSeqs()).toEqual([1]);
    });

    test('sync keeps a connection that has been idle for hours', async () => {
      const phone = await createBackgroundPhone();
      phone.clock.jumpTo(phone.clock.now() + 3 * HOUR_MS);
      phone.radio.counters.connectCount = 0;

      await phone.controller.sync();

      expect(phone.radio.counters.connectCount).toBe(0);
      expect((await phone.getDevice()).lastSeenAt).toBe(phone.clock.now());
    });
  },
);

describe("the closing of a slot's window", () => {
  const createPhoneWithDose = async () => {
    const phone = await createPairedPhone();
    await phone.addMedication();
    return phone;
  };

  test('confirms a missed dose within a second', async () => {
    const phone = await createPhoneWithDose();

    await phone.clock.advanceTo(getInstant('11:00:01'));

    const {lastSeenAt} = await phone.getDevice();
    const slot = await phone.getSlot('08:00');
    expect(lastSeenAt).toBeGreaterThan(slot.windowClosesAt);
    expect(
      isAwaitingSync(slot, phone.clock.now(), {isConnected: true, lastSeenAt}),
    ).toBe(false);
  });

  test('triggers a run for each later slot too', async () => {
    const phone = await createPhoneWithDose();

    await phone.clock.advanceTo(getInstant('23:30'));

    expect((await phone.getDevice()).lastSeenAt).toBe(getInstant('23:00:01'));
  });

  test('triggers no run for a resolved slot', async () => {
    const phone = await createPhoneWithDose();
    await phone.clock.advanceTo(getInstant('08:10'));
    await phone.openLid();

    await phone.clock.advanceTo(getInstant('12:00'));

    expect((await phone.getDevice()).lastSeenAt).toBe(getInstant('08:10'));
  });

  test('triggers a run when a commit precedes its overdue timer', async () => {
    const phone = await createPhoneWithDose();
    phone.clock.jumpTo(getInstant('11:05'));

    await phone.controller.rename('Bedside');
    await phone.clock.flush();

    expect((await phone.getDevice()).lastSeenAt).toBe(getInstant('11:05'));
  });

  test('leaves lastSeenAt alone while the box is out of range', async () => {
    const phone = await createPhoneWithDose();
    await phone.setInRange(false);

    await phone.clock.advanceTo(getInstant('12:00'));

    expect((await phone.getDevice()).lastSeenAt).toBe(getInstant('05:00'));
  });
});
