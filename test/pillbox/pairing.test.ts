import {deriveDeviceId, HOUR_MS, MINUTE_MS, SECOND_MS} from '@lidwell/core';

import {getInstant, OWNER_ID} from '../../core/test/builders';
import {createPhone, PLATFORMS} from './fixtures';
import type {TestPhone} from './TestPhone';

describe.each(PLATFORMS)('pairing on %s', platform => {
  let phone: TestPhone;

  beforeEach(async () => {
    phone = await createPhone({platform});
  });

  test('selecting a box stops the scan and shows progress', async () => {
    const flow = await phone.selectUnreachablePillbox();

    expect(flow.state.getState()).toMatchObject({
      step: 'connecting',
      pillbox: {name: 'Pillbox 0001'},
    });
    expect(phone.radio.isScanning).toBe(false);
  });

  test('shows the serial, the battery and a nickname', async () => {
    const flow = await phone.selectPillbox();

    expect(flow.state.getState()).toEqual({
      step: 'naming',
      serial: 'LW-0001',
      firmware: '1.0.0',
      batteryPct: 87,
      suggestedNickname: 'Pillbox 0001',
      replacedNickname: null,
      saveStatus: 'idle',
    });
  });

  test('writes nothing before the save', async () => {
    const onCommit = jest.fn();
    phone.store.onCommit(onCommit);

    await phone.selectPillbox();

    expect(onCommit).not.toHaveBeenCalled();
  });

  test('saving stores the device and connects', async () => {
    const flow = await phone.selectPillbox();

    await flow.save('Kitchen');
    await phone.clock.flush();

    expect(flow.state.getState()).toEqual({step: 'paired'});
    expect(phone.state.status).toBe('connected');
    expect(await phone.listDevices()).toMatchObject([
      {
        id: deriveDeviceId(OWNER_ID, 'LW-0001'),
        nickname: 'Kitchen',
        status: 'offline',
        bleId: null,
      },
    ]);
  });

  test('a blank nickname takes the suggested one', async () => {
    await phone.pairPillbox(phone.pillbox, ' ');

    expect((await phone.getDevice()).nickname).toBe('Pillbox 0001');
  });

  test('sets a clock that is within the tolerance, once', async () => {
    phone.pillbox.state.setState({
      clockErrorSeconds: 30,
      isClockSet: true,
      era: 5,
    });

    await phone.pairPillbox();
    await phone.controller.sync();

    expect(phone.pillbox.state.getState()).toMatchObject({
      clockErrorSeconds: 0,
      era: 6,
    });
  });

  test('the first pairing takes no earlier opening', async () => {
    await phone.openLid(3);

    await phone.pairPillbox();
    await phone.openLid();

    expect(await phone.listSeqs()).toEqual([4]);
    expect(phone.state.hasLostOpenings).toBe(false);
  });

  test('an opening while the user types the nickname is kept', async () => {
    const flow = await phone.selectPillbox();
    await phone.openLid();
    await phone.clock.advanceBy(10 * MINUTE_MS);

    await flow.save('Kitchen');
    await phone.clock.flush();

    expect(await phone.listEvents()).toMatchObject([
      {openedAt: getInstant('05:00')},
    ]);
  });

  test('pairing again reads on from lastSeq', async () => {
    await phone.pairPillbox();
    await phone.controller.unpair();
    await phone.openLid();

    await phone.pairPillbox();

    expect(await phone.listSeqs()).toEqual([1]);
  });

  test("an abandoned pairing does not cost a known box's backlog its times", async () => {
    await phone.pairPillbox();
    await phone.controller.unpair();
    phone.pillbox.losePower();
    await phone.openLid();
    await phone.clock.advanceBy(HOUR_MS);
    (await phone.selectPillbox()).close();

    await phone.pairPillbox();

    expect(await phone.listEvents()).toMatchObject([
      {openedAt: getInstant('05:00')},
    ]);
  });

  test('pairing again repairs a lost bond', async () => {
    await phone.pairPillbox();
    phone.pillbox.forgetBonds();
    await phone.openLid();
    phone.pillbox.setPairingMode(true);

    await phone.pairPillbox();

    expect(phone.state).toMatchObject({status: 'connected', problem: null});
    expect(await phone.listSeqs()).toEqual([1]);
  });

  test('waits for a pairing prompt that the user answers after 25 s', async () => {
    const flow = await phone.startScan();
    const {settings} = phone.radio;
    phone.interceptOperation({attribute: 'status', phase: 'request'}, () =>
      settings.setState({latencyMs: 25 * SECOND_MS}),
    );
    phone.interceptOperation({attribute: 'status', phase: 'response'}, () =>
      settings.setState({latencyMs: 0}),
    );

    void flow.selectPillbox(phone.radio.getBleId(phone.pillbox));
    await phone.clock.advanceBy(25 * SECOND_MS);

    expect(flow.state.getState().step).toBe('naming');
  });

  test.each([
    [
      'a declined prompt',
      () => phone.setRadio({acceptsBondPrompt: false}),
      'bondFailed',
    ],
    [
      'a box outside pairing mode',
      () => phone.pillbox.setPairingMode(false),
      'bondFailed',
    ],
    [
      'a failed connect',
      () => phone.setRadio({failingConnectCount: 1}),
      'connectionFailed',
    ],
    [
      'a drop halfway',
      () => phone.setRadio({dropsAtNextStatusRead: true}),
      'connectionFailed',
    ],
    [
      'an unknown version',
      () => phone.pillbox.setProtocolVersion(2),
      'unsupportedVersion',
    ],
  ])(
    '%s fails with nothing saved or connected',
    async (_description, injectFault, problem) => {
      await injectFault();

      const flow = await phone.selectPillbox();

      expect(flow.state.getState()).toEqual({step: 'failed', problem});
      expect(await phone.listDevices()).toEqual([]);
      expect(phone.radio.connectionCount).toBe(0);
    },
  );

  test('a box that has left the range fails after 10 s', async () => {
    const flow = await phone.selectUnreachablePillbox();

    await phone.clock.advanceBy(10 * SECOND_MS);

    expect(flow.state.getState()).toEqual({
      step: 'failed',
      problem: 'connectionFailed',
    });
  });

  test('closing while connecting cancels the request', async () => {
    const flow = await phone.selectUnreachablePillbox();

    flow.close();
    await phone.clock.flush();

    expect(phone.radio.pendingConnectCount).toBe(0);
    expect(flow.state.getState()).toEqual({step: 'instructions'});
  });

  test('a failed save is shown and can be repeated', async () => {
    const flow = await phone.selectPillbox();
    phone.setDiskFull(true);

    await flow.save('Kitchen');
    expect(flow.state.getState()).toMatchObject({
      step: 'naming',
      saveStatus: 'failed',
    });
    phone.setDiskFull(false);
    await flow.save('Kitchen');

    expect(flow.state.getState()).toEqual({step: 'paired'});
  });
});
