import {deriveDeviceId, HOUR_MS, SECOND_MS, type Device} from '@lidwell/core';
import {range} from 'es-toolkit';

import {buildDevice, getInstant, OWNER_ID} from '../../core/test/builders';
import {createPairedPhone} from './fixtures';
import {TestPhone} from './TestPhone';

let phone: TestPhone;

beforeEach(async () => {
  phone = await createPairedPhone();
  await phone.clock.advanceTo(getInstant('06:00'));
});

const receiveDeviceEdit = async (edit: Partial<Device>) => {
  const record = {
    ...(await phone.getDevice()),
    updatedAt: phone.clock.now(),
    ...edit,
  };
  await phone.receiveChanges([{type: 'device', record}]);
};

describe('on this phone', () => {
  test('a rename is stored as an edit', async () => {
    await phone.controller.rename('  Bedside ');

    expect(await phone.getDevice()).toMatchObject({
      nickname: 'Bedside',
      updatedAt: getInstant('06:00'),
    });
  });

  test('a rename sorts after an edit from a clock that runs ahead', async () => {
    await receiveDeviceEdit({updatedAt: getInstant('09:00')});

    await phone.controller.rename('Bedside');

    expect((await phone.getDevice()).updatedAt).toBeGreaterThan(
      getInstant('09:00'),
    );
  });

  test('unpairing disconnects and stays disconnected', async () => {
    await phone.controller.unpair();
    await phone.clock.advanceBy(HOUR_MS);

    expect(phone.state.status).toBe('unpaired');
    expect(phone.countResources()).toMatchObject({
      connectionCount: 0,
      pendingConnectCount: 0,
      radioListenerCount: 0,
    });
  });

  test('unpairing keeps past openings', async () => {
    await phone.openLid();

    await phone.controller.unpair();

    expect(await phone.listSeqs()).toEqual([1]);
  });
});

describe('from another phone', () => {
  const startSlowTransfer = async () => {
    await phone.setRadio({latencyMs: SECOND_MS});
    await phone.openLid(100);
    await phone.clock.advanceBy(4 * SECOND_MS);
  };

  test('a rename between two pages survives the run', async () => {
    await startSlowTransfer();

    await receiveDeviceEdit({nickname: 'Bedside'});
    await phone.clock.advanceBy(10 * SECOND_MS);

    expect(await phone.getDevice()).toMatchObject({
      nickname: 'Bedside',
      lastSeq: 100,
    });
  });

  test('an older lastSeq between two pages loses nothing', async () => {
    await startSlowTransfer();

    await receiveDeviceEdit({lastSeq: 0});
    await phone.clock.advanceBy(10 * SECOND_MS);

    expect(await phone.listSeqs()).toEqual(range(1, 101));
    expect(phone.state.hasLostOpenings).toBe(false);
  });

  test('an unpair between two pages ends the run', async () => {
    await startSlowTransfer();

    await receiveDeviceEdit({status: 'unpaired'});
    await phone.clock.advanceBy(10 * SECOND_MS);

    expect(await phone.listDevices()).toMatchObject([
      {status: 'unpaired', lastSeq: 42},
    ]);
    expect(phone.radio.connectionCount).toBe(0);
  });

  test('pairing a different box disconnects this one', async () => {
    const serial = 'LW-0002';
    const record = buildDevice({
      id: deriveDeviceId(OWNER_ID, serial),
      serial,
      updatedAt: phone.clock.now(),
    });

    await phone.receiveChanges([{type: 'device', record}]);

    expect(phone.state.status).toBe('needsConnection');
    expect(phone.radio.connectionCount).toBe(0);
  });
});

describe("a new phone with the account's box", () => {
  let newPhone: TestPhone;

  beforeEach(async () => {
    await phone.openLid(2);
    await phone.setInRange(false);
    newPhone = new TestPhone(phone.clock, phone.pillbox, {
      platform: 'ios',
      phoneId: 'phone-2',
    });
    await newPhone.startApp();
    await newPhone.receiveChanges([
      {type: 'device', record: await phone.getDevice()},
    ]);
    phone.pillbox.setPairingMode(true);
  });

  test('needs a connection and raises no permission prompt', () => {
    expect(newPhone.state.status).toBe('needsConnection');
    expect(newPhone.radio.counters.managerCount).toBe(0);
  });

  test("suggests the box's nickname", async () => {
    const flow = await newPhone.selectPillbox();

    expect(flow.state.getState()).toMatchObject({
      suggestedNickname: 'Kitchen',
      replacedNickname: null,
    });
  });

  test("reads on from the device's lastSeq", async () => {
    await phone.openLid();

    await newPhone.pairPillbox();

    expect(await newPhone.listSeqs()).toEqual([3]);
  });

  test('dates the backlog before it sets the clock', async () => {
    phone.pillbox.losePower();
    await phone.openLid();
    await phone.clock.advanceBy(HOUR_MS);

    await newPhone.pairPillbox();

    expect(await newPhone.listEvents()).toMatchObject([
      {openedAt: getInstant('06:00'), timeUnknown: false},
    ]);
  });

  test('gives an opening the same id as the first phone does', async () => {
    await newPhone.pairPillbox();
    await phone.setInRange(true);

    await phone.openLid();

    const [event] = await newPhone.listEvents();
    expect((await phone.listEvents()).at(-1)).toEqual(event);
  });
});
