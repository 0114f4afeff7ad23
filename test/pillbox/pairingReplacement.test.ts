import {deriveDeviceId} from '@lidwell/core';

import {OWNER_ID} from '../../core/test/builders';
import {createPairedPhone, PLATFORMS} from './fixtures';
import type {TestPhone} from './TestPhone';

describe.each(PLATFORMS)('pairing a second box on %s', platform => {
  let phone: TestPhone;

  beforeEach(async () => {
    phone = await createPairedPhone({platform});
  });

  test('names the box that will be replaced', async () => {
    const flow = await phone.selectPillbox(phone.addPillbox());

    expect(flow.state.getState()).toMatchObject({
      replacedNickname: 'Kitchen',
    });
  });

  test('another box unpairs the first', async () => {
    await phone.pairPillbox(phone.addPillbox(), 'Travel');

    const devices = await phone.listDevices();
    expect(
      Object.fromEntries(
        devices.map(device => [device.nickname, device.status]),
      ),
    ).toEqual({
      Kitchen: 'unpaired',
      Travel: 'offline',
    });
  });

  test('only the new box contributes openings', async () => {
    const newPillbox = phone.addPillbox();
    await phone.pairPillbox(newPillbox);

    newPillbox.openLid();
    await phone.openLid();

    expect(await phone.listEvents()).toMatchObject([
      {deviceId: deriveDeviceId(OWNER_ID, 'LW-0002')},
    ]);
    expect(phone.radio.counters.overlappingConnectCount).toBe(0);
  });

  test.each([
    ['scanning', () => phone.startScan()],
    ['waiting for a nickname', () => phone.selectPillbox(phone.addPillbox())],
    [
      'failed',
      () => phone.selectPillbox(phone.addPillbox({isPairingMode: false})),
    ],
    [
      'closed while connecting',
      async () =>
        (await phone.selectUnreachablePillbox(phone.addPillbox())).close(),
    ],
  ])(
    'the first box still syncs when the flow is %s',
    async (_description, reachState) => {
      await reachState();

      await phone.openLid();

      expect(await phone.listSeqs()).toEqual([1]);
    },
  );
});
