import {MINUTE_MS, SECOND_MS} from '@lidwell/core';

import {createPhone, PLATFORMS} from './fixtures';
import type {TestPhone} from './TestPhone';

const LISTED_STATE = {step: 'scanning', pillboxes: [{name: 'Pillbox 0001'}]};

describe.each(PLATFORMS)('the pairing scan on %s', platform => {
  let phone: TestPhone;

  beforeEach(async () => {
    phone = await createPhone({platform});
  });

  test('a new flow shows the instructions and touches no radio', () => {
    const flow = phone.controller.createPairingFlow();

    expect(flow.state.getState()).toEqual({step: 'instructions'});
    expect(phone.radio.counters.managerCount).toBe(0);
  });

  test('lists each box with its name and signal', async () => {
    phone.addPillbox({rssi: -90});

    const flow = await phone.startScan();

    expect(flow.state.getState()).toMatchObject({
      pillboxes: [
        {name: 'Pillbox 0001', rssi: -55, signal: 'strong'},
        {name: 'Pillbox 0002', rssi: -90, signal: 'weak'},
      ],
    });
  });

  test('keeps the order when the signals change', async () => {
    phone.addPillbox({rssi: -70});
    const flow = await phone.startScan();
    await phone.clock.advanceBy(2 * SECOND_MS);

    phone.pillbox.state.setState({rssi: -95});
    await phone.clock.flush();

    expect(flow.state.getState()).toMatchObject({
      pillboxes: [
        {name: 'Pillbox 0001', signal: 'weak'},
        {name: 'Pillbox 0002', signal: 'fair'},
      ],
    });
  });

  test('updates a row at most every 2 s', async () => {
    const flow = await phone.startScan();
    const onChange = jest.fn();
    flow.state.subscribe(onChange);

    phone.pillbox.state.setState({rssi: -95});
    await phone.clock.flush();

    expect(onChange).not.toHaveBeenCalled();
  });

  test('stops after 20 s with nothing found', async () => {
    await phone.setInRange(false);
    const flow = await phone.startScan();

    await phone.clock.advanceBy(20 * SECOND_MS - 1);
    expect(flow.state.getState()).toEqual({step: 'scanning', pillboxes: []});
    await phone.clock.advanceBy(1);

    expect(flow.state.getState()).toEqual({
      step: 'failed',
      problem: 'notFound',
    });
    expect(phone.radio.isScanning).toBe(false);
  });

  test('a retry finds a box that has come into range', async () => {
    await phone.setInRange(false);
    const flow = await phone.startScan();
    await phone.clock.advanceBy(20 * SECOND_MS);
    await phone.setInRange(true);

    await flow.startScan();
    await phone.clock.flush();

    expect(flow.state.getState()).toMatchObject(LISTED_STATE);
  });

  test('a list with a box does not time out', async () => {
    const flow = await phone.startScan();

    await phone.clock.advanceBy(MINUTE_MS);

    expect(flow.state.getState()).toMatchObject(LISTED_STATE);
  });

  test.each([
    ['PoweredOff', 'bluetoothOff'],
    ['Unsupported', 'bluetoothUnsupported'],
    ['Unauthorized', 'permissionDenied'],
  ] as const)(
    'the radio state %s shows as %s',
    async (bluetoothState, problem) => {
      await phone.setRadio({bluetoothState});

      const flow = await phone.startScan();
      await phone.clock.advanceBy(MINUTE_MS);

      expect(flow.state.getState()).toEqual({step: 'failed', problem});
    },
  );

  test('a radio that never reports its state fails the scan', async () => {
    await phone.setRadio({bluetoothState: 'Unknown'});

    const flow = await phone.startScan();
    await phone.clock.advanceBy(5 * SECOND_MS);

    expect(flow.state.getState()).toEqual({
      step: 'failed',
      problem: 'scanFailed',
    });
  });

  test('reports Bluetooth turning off during the scan', async () => {
    const flow = await phone.startScan();

    await phone.setRadio({bluetoothState: 'PoweredOff'});

    expect(flow.state.getState()).toEqual({
      step: 'failed',
      problem: 'bluetoothOff',
    });
  });

  test('resumes by itself when Bluetooth turns on', async () => {
    await phone.setRadio({bluetoothState: 'PoweredOff'});
    const flow = await phone.startScan();

    await phone.setRadio({bluetoothState: 'PoweredOn'});

    expect(flow.state.getState()).toMatchObject(LISTED_STATE);
  });

  test('asks for a permission that has not been requested', async () => {
    phone.system.settings.setState({bluetoothPermission: 'requestable'});

    const flow = await phone.startScan();

    expect(flow.state.getState()).toMatchObject(LISTED_STATE);
  });

  test('reports a refused permission', async () => {
    phone.system.settings.setState({
      bluetoothPermission: 'requestable',
      promptAnswer: 'blocked',
    });

    const flow = await phone.startScan();

    expect(flow.state.getState()).toEqual({
      step: 'failed',
      problem: 'permissionDenied',
    });
  });

  test('resumes on returning from the settings with the permission', async () => {
    phone.system.settings.setState({bluetoothPermission: 'blocked'});
    const flow = await phone.startScan();
    await phone.setForeground(false);

    phone.system.settings.setState({bluetoothPermission: 'granted'});
    await phone.setForeground(true);

    expect(flow.state.getState()).toMatchObject(LISTED_STATE);
  });

  test('scans only while the app is in the foreground', async () => {
    await phone.startScan();

    await phone.setForeground(false);
    expect(phone.radio.isScanning).toBe(false);
    await phone.setForeground(true);
    expect(phone.radio.isScanning).toBe(true);
  });

  test('closing releases everything, also after a second start', async () => {
    const initialResources = phone.countResources();
    const flow = await phone.startScan();
    await flow.startScan();
    await phone.clock.flush();

    flow.close();
    await phone.clock.flush();

    expect(phone.radio.isScanning).toBe(false);
    expect(phone.countResources()).toEqual(initialResources);
  });

  test('closing during the permission prompt starts no scan', async () => {
    const flow = phone.controller.createPairingFlow();

    const pendingStart = flow.startScan();
    flow.close();
    await pendingStart;

    expect(phone.radio.counters.managerCount).toBe(0);
  });
});

describe('the pairing scan on Android', () => {
  test('reports that location is off', async () => {
    const phone = await createPhone({isLocationEnabled: false});

    const flow = await phone.startScan();

    expect(flow.state.getState()).toEqual({
      step: 'failed',
      problem: 'locationOff',
    });
  });

  test('reports the refusal of a sixth scan within 30 s', async () => {
    const phone = await createPhone();
    for (let scanCount = 0; scanCount < 5; scanCount++) {
      await phone.startScan();
    }

    const flow = await phone.startScan();

    expect(flow.state.getState()).toEqual({
      step: 'failed',
      problem: 'scanFailed',
    });
  });
});
