import {HOUR_MS, MINUTE_MS, SECOND_MS} from '@lidwell/core';

import {
  createPairedPhone,
  createPhone,
  NO_RESOURCES,
  PLATFORMS,
} from './fixtures';
import type {TestPhone} from './TestPhone';

test('an account with no box creates no Bluetooth manager', async () => {
  const phone = await createPhone({platform: 'ios'});

  await phone.controller.sync();
  await phone.clock.advanceBy(HOUR_MS);
  await phone.controller.stop();

  expect(phone.radio.counters.managerCount).toBe(0);
});

describe.each(PLATFORMS)('the connection on %s', platform => {
  let phone: TestPhone;

  beforeEach(async () => {
    phone = await createPairedPhone({platform});
    phone.radio.counters.connectCount = 0;
  });

  const leaveRange = async () => {
    await phone.setInRange(false);
    await phone.clock.advanceBy(MINUTE_MS);
    phone.radio.counters.connectCount = 0;
  };

  test('goes from offline through syncing to connected', async () => {
    const statuses: string[] = [];
    phone.controller.state.subscribe(state => statuses.push(state.status));

    await leaveRange();
    await phone.setInRange(true);

    expect(statuses).toEqual(['offline', 'syncing', 'connected']);
  });

  test('a box that returns after hours syncs at once', async () => {
    await leaveRange();
    await phone.openLid();
    await phone.clock.advanceBy(5 * HOUR_MS);

    await phone.setInRange(true);

    expect(await phone.listSeqs()).toEqual([1]);
  });

  test('the 15-minute timer and a pull-to-refresh make one connect', async () => {
    await leaveRange();

    await phone.clock.advanceBy(14 * MINUTE_MS);
    expect(phone.radio.counters.connectCount).toBe(1);
    const refresh = phone.controller.sync();
    await phone.clock.flush();
    await phone.setInRange(true);
    await refresh;

    expect(phone.radio.counters.connectCount).toBe(1);
  });

  test('the 15-minute timer writes nothing while connected', async () => {
    const onCommit = jest.fn();
    phone.store.onCommit(onCommit);

    await phone.clock.advanceBy(HOUR_MS);

    expect(onCommit).not.toHaveBeenCalled();
  });

  test('any number of triggers during a run cause one more run', async () => {
    await phone.setRadio({latencyMs: 100});
    const onCommit = jest.fn();
    phone.store.onCommit(onCommit);

    for (let triggerCount = 0; triggerCount < 4; triggerCount++) {
      void phone.controller.sync();
      await phone.clock.advanceBy(10);
    }
    await phone.clock.advanceBy(MINUTE_MS);

    expect(onCommit).toHaveBeenCalledTimes(2);
  });

  test('failed runs are retried after 1 s, doubling up to a minute', async () => {
    const startInstant = phone.clock.now();
    const retrySeconds: number[] = [];
    phone.radio.onOperation(({attribute, phase}) => {
      if (attribute === 'serial' && phase === 'request') {
        retrySeconds.push((phone.clock.now() - startInstant) / SECOND_MS);
      }
    });
    phone.setDiskFull(true);

    await phone.openLid();
    await phone.clock.advanceBy(4 * MINUTE_MS);

    expect(retrySeconds).toEqual([1, 3, 7, 15, 31, 63, 123, 183]);
  });

  test('a read times out after 10 s', async () => {
    await phone.setRadio({pageFault: 'hang'});
    await phone.openLid();

    await phone.clock.advanceBy(10 * SECOND_MS - 1);
    expect(phone.state.status).toBe('syncing');
    await phone.clock.advanceBy(1);
    expect(phone.state.status).toBe('offline');
  });

  test('sync resolves when the box is out of range, and leaves a standing request', async () => {
    await leaveRange();
    const onResolved = jest.fn();

    void phone.controller.sync().then(onResolved);
    await phone.clock.advanceBy(10 * SECOND_MS);

    expect(onResolved).toHaveBeenCalled();
    expect(phone.radio.pendingConnectCount).toBe(1);
  });

  test('sync resolves after 20 s while a slow run continues', async () => {
    await leaveRange();
    await phone.setRadio({latencyMs: 4 * SECOND_MS, outOfRangeSerials: []});
    const onResolved = jest.fn();

    void phone.controller.sync().then(onResolved);
    await phone.clock.advanceBy(20 * SECOND_MS);

    expect(onResolved).toHaveBeenCalled();
    expect(phone.state.status).toBe('syncing');
  });

  test('sync resolves when the database is closed', async () => {
    await phone.store.close();

    await expect(phone.controller.sync()).resolves.toBeUndefined();
  });

  describe('problems', () => {
    test.each([
      ['PoweredOff', 'bluetoothOff'],
      ['Unsupported', 'bluetoothUnsupported'],
      ['Unauthorized', 'permissionDenied'],
    ] as const)(
      'the radio state %s at start shows as %s',
      async (bluetoothState, problem) => {
        await phone.setRadio({bluetoothState});

        await phone.restartApp();

        expect(phone.state).toMatchObject({status: 'offline', problem});
      },
    );

    test.each(['PoweredOff', 'Resetting'] as const)(
      'it syncs when the radio returns from %s',
      async bluetoothState => {
        await phone.setRadio({bluetoothState});
        await phone.openLid();
        await phone.clock.advanceBy(5 * MINUTE_MS);

        await phone.setRadio({bluetoothState: 'PoweredOn'});

        expect(await phone.listSeqs()).toEqual([1]);
        expect(phone.state.problem).toBeNull();
      },
    );

    test('a revoked permission is reported without a prompt', async () => {
      phone.system.settings.setState({bluetoothPermission: 'requestable'});

      await phone.restartApp();

      expect(phone.state.problem).toBe('permissionDenied');
    });

    test('it connects on returning from the settings with the permission', async () => {
      phone.system.settings.setState({bluetoothPermission: 'blocked'});
      await phone.restartApp();
      await phone.setForeground(false);

      phone.system.settings.setState({bluetoothPermission: 'granted'});
      await phone.setForeground(true);

      expect(phone.state).toMatchObject({status: 'connected', problem: null});
    });

    test('a lost bond is reported', async () => {
      phone.pillbox.forgetBonds();
      await phone.clock.flush();

      expect(phone.state).toMatchObject({
        status: 'offline',
        problem: 'bondLost',
      });
    });

    test('closing the pairing prompt of a lost bond does not raise it again', async () => {
      phone.pillbox.forgetBonds();
      await phone.clock.flush();

      await phone.setForeground(false);
      await phone.setForeground(true);
      await phone.clock.advanceBy(10 * MINUTE_MS);

      expect(phone.radio.counters.connectCount).toBe(1);
    });

    test('an unknown protocol version is reported', async () => {
      phone.pillbox.setProtocolVersion(2);
      await phone.clock.flush();

      expect(phone.state).toMatchObject({
        status: 'offline',
        problem: 'unsupportedVersion',
      });
    });

    test('another box at the same bleId contributes no opening', async () => {
      await leaveRange();
      phone.pillbox.openLid();

      phone.pillbox.state.setState({serial: 'LW-9999'});
      await phone.setInRange(true);

      expect(await phone.listSeqs()).toEqual([]);
      expect(phone.state.problem).toBe('bondLost');
    });
  });

  describe('stop leaves no listener, timer or connection', () => {
    const failRun = async (pageFault: 'hang' | 'garbage') => {
      await phone.setRadio({pageFault});
      await phone.openLid();
    };

    test.each([
      ['connected', () => phone.openLid()],
      ['connecting', () => phone.setInRange(false)],
      ['waiting for the box', leaveRange],
      ['a read hangs', () => failRun('hang')],
      ['backing off', () => failRun('garbage')],
      [
        'Bluetooth is off',
        () => phone.setRadio({bluetoothState: 'PoweredOff'}),
      ],
      ['scanning', () => phone.startScan()],
      ['a sync call is pending', async () => void phone.controller.sync()],
    ])('while %s', async (_description, reachState) => {
      await reachState();

      await phone.controller.stop();
      await phone.clock.flush();

      expect(phone.countResources()).toEqual(NO_RESOURCES);
    });
  });
});
