import {HOUR_MS} from '@lidwell/core';

import {getInstant} from '../../core/test/builders';
import {createPairedPhone} from './fixtures';
import type {TestPhone} from './TestPhone';

const HOUR_SECONDS = 3600;

let phone: TestPhone;

beforeEach(async () => {
  phone = await createPairedPhone();
  await phone.setInRange(false);
});

const openLidAt = async (time: string) => {
  await phone.clock.advanceTo(getInstant(time));
  await phone.openLid();
};

const reconnectAt = async (time: string) => {
  await phone.clock.advanceTo(getInstant(time));
  await phone.setInRange(true);
};

const listOpeningTimes = async () =>
  (await phone.listEvents()).map(event =>
    event.timeUnknown ? 'unknown' : event.openedAt,
  );

const getClockErrorSeconds = () =>
  phone.pillbox.state.getState().clockErrorSeconds;

describe('drift', () => {
  test.each([
    [120, '08:07:00'],
    [-120, '08:03:00'],
    [121, '08:05:00'],
    [-121, '08:05:00'],
    [90_000, '08:05:00'],
  ])(
    'a clock error of %i s dates an opening of 08:05 at %s',
    async (errorSeconds, expectedTime) => {
      phone.pillbox.shiftClock(errorSeconds);
      await openLidAt('08:05');

      await reconnectAt('12:00');

      expect(await listOpeningTimes()).toEqual([getInstant(expectedTime)]);
    },
  );

  test.each([
    [120, 120],
    [121, 0],
  ])(
    'a sync leaves a clock error of %i s at %i s',
    async (errorSeconds, expectedSeconds) => {
      phone.pillbox.shiftClock(errorSeconds);

      await reconnectAt('12:00');

      expect(getClockErrorSeconds()).toBe(expectedSeconds);
    },
  );

  test('a corrected opening keeps the time that the box stamped', async () => {
    phone.pillbox.shiftClock(HOUR_SECONDS);
    await openLidAt('08:05');

    await reconnectAt('12:00');

    expect(await phone.listEvents()).toMatchObject([
      {boxTime: getInstant('09:05')},
    ]);
  });

  test('an opening is never dated after it was received', async () => {
    phone.pillbox.shiftClock(120);
    await reconnectAt('06:00');

    await openLidAt('08:05');

    expect(await listOpeningTimes()).toEqual([getInstant('08:05')]);
  });

  test('an opening between the last page and setting the clock takes the old offset', async () => {
    phone.pillbox.shiftClock(-2 * HOUR_SECONDS);
    await openLidAt('08:05');
    phone.interceptOperation({attribute: 'clock', phase: 'request'}, () =>
      phone.pillbox.openLid(),
    );

    await reconnectAt('12:00');

    expect(await listOpeningTimes()).toEqual([
      getInstant('08:05'),
      getInstant('12:00'),
    ]);
  });

  test("the old offset survives the app's death right after setting the clock", async () => {
    phone.pillbox.shiftClock(-2 * HOUR_SECONDS);
    phone.interceptOperation({attribute: 'clock', phase: 'request'}, () =>
      phone.pillbox.openLid(),
    );
    phone.interceptOperation({attribute: 'clock', phase: 'response'}, () =>
      phone.terminateApp(),
    );
    await reconnectAt('12:00');

    await phone.startApp();

    expect(await listOpeningTimes()).toEqual([getInstant('12:00')]);
  });
});

test("the backlog waits while the phone's clock shows its factory date", async () => {
  await openLidAt('08:05');
  phone.clock.jumpTo(Date.UTC(2010, 0));
  await phone.setInRange(true);

  phone.clock.jumpTo(getInstant('12:00'));
  await phone.clock.flush();

  expect(await listOpeningTimes()).toEqual([getInstant('08:05')]);
});

describe('suspension', () => {
  const suspendForAnHour = () =>
    phone.clock.jumpTo(phone.clock.now() + HOUR_MS);

  test('a Status read that spans a suspension is not taken for drift', async () => {
    await reconnectAt('06:00');
    await phone.clock.advanceTo(getInstant('08:05'));
    phone.interceptOperation(
      {attribute: 'status', phase: 'response'},
      suspendForAnHour,
    );

    await phone.openLid();

    expect(await listOpeningTimes()).toEqual([getInstant('08:05')]);
  });

  test('a clock write that arrives an hour late misdates nothing', async () => {
    phone.pillbox.losePower();
    phone.interceptOperation(
      {attribute: 'clock', phase: 'request'},
      suspendForAnHour,
    );
    await reconnectAt('06:00');
    await phone.setInRange(false);
    await openLidAt('09:05');
    phone.pillbox.losePower();

    await reconnectAt('12:00');

    expect(await listOpeningTimes()).toEqual([getInstant('09:05')]);
  });
});

describe('power loss', () => {
  test('misdates neither the opening before it nor the one after', async () => {
    await openLidAt('08:05');
    phone.pillbox.losePower();
    await openLidAt('20:10');

    await reconnectAt('21:00');

    expect(await listOpeningTimes()).toEqual([
      getInstant('08:05'),
      getInstant('20:10'),
    ]);
  });

  test('an era that wraps from 65,535 to 0 misdates nothing', async () => {
    phone.pillbox.state.setState({era: 65_535});
    await openLidAt('08:05');
    phone.pillbox.losePower();
    await openLidAt('20:10');

    await reconnectAt('21:00');

    expect(await listOpeningTimes()).toEqual([
      getInstant('08:05'),
      getInstant('20:10'),
    ]);
  });

  test('an opening between two power losses is listed when it was received', async () => {
    phone.pillbox.losePower();
    await openLidAt('08:05');
    phone.pillbox.losePower();

    await reconnectAt('08:30');

    expect(await phone.listEvents()).toMatchObject([
      {timeUnknown: true, openedAt: getInstant('08:30')},
    ]);
  });

  test('a timestamp from the future has an unknown time', async () => {
    phone.pillbox.shiftClock(12 * HOUR_SECONDS);
    await openLidAt('08:05');
    phone.pillbox.losePower();

    await reconnectAt('08:30');

    expect(await listOpeningTimes()).toEqual(['unknown']);
  });

  test('a timestamp from the future stays unknown when it is read again later', async () => {
    phone.pillbox.shiftClock(12 * HOUR_SECONDS);
    await openLidAt('08:05');
    phone.pillbox.losePower();
    await reconnectAt('08:30');
    await phone.receiveChanges([
      {type: 'device', record: {...(await phone.getDevice()), lastSeq: 0}},
    ]);
    await phone.clock.advanceTo(getInstant('21:00'));

    await phone.controller.sync();

    expect((await phone.getDevice()).lastSeq).toBe(1);
    expect(await listOpeningTimes()).toEqual(['unknown']);
  });

  test('an opening stamped minutes before the last sync keeps its time', async () => {
    await reconnectAt('07:55');
    await phone.setInRange(false);
    phone.pillbox.shiftClock(-1200);
    await openLidAt('08:05');
    phone.pillbox.losePower();

    await reconnectAt('12:00');

    expect(await listOpeningTimes()).toEqual([getInstant('07:45')]);
  });

  test('an evening opening stamped in the morning does not take a dose that the box confirmed as missed', async () => {
    await phone.addMedication();
    await reconnectAt('12:00');
    await phone.setInRange(false);
    phone.pillbox.shiftClock(-12 * HOUR_SECONDS);
    await openLidAt('20:05');
    phone.pillbox.losePower();

    await reconnectAt('21:00');

    expect(await listOpeningTimes()).toEqual(['unknown']);
    expect((await phone.getSlot('08:00')).openedAt).toBeNull();
  });
});
