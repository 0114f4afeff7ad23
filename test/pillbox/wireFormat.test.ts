import {SECOND_MS} from '@lidwell/core';

import {VirtualPillbox} from '../../dev/pillbox/VirtualPillbox';
import {encodePage, encodeStatus} from '../../dev/pillbox/wireFormat';
import {VirtualClock} from '../../dev/standIns/VirtualClock';

const createExamplePillbox = () => {
  const clock = new VirtualClock(Date.parse('2027-01-06T08:10:00Z'));
  const pillbox = new VirtualPillbox(clock, {era: 2, logId: 0x12345678});
  pillbox.setClock(clock.now() / SECOND_MS);
  for (let seq = 1; seq <= 41; seq++) {
    pillbox.openLid(2);
  }
  clock.jumpTo(Date.parse('2027-01-06T08:10:16Z'));
  return {clock, pillbox};
};

describe('the virtual box', () => {
  test("encodes the protocol's example Status", () => {
    const {pillbox} = createExamplePillbox();

    expect(encodeStatus(pillbox).toString('hex')).toBe(
      '01010300e8f63d6b785634120100000029000000',
    );
  });

  test("encodes the protocol's example record", () => {
    const {pillbox} = createExamplePillbox();

    expect(encodePage(pillbox, 40).toString('hex')).toBe(
      '29000000d8f63d6b03000201',
    );
  });

  test('is restored from its state as JSON', () => {
    const {clock, pillbox} = createExamplePillbox();

    const restoredPillbox = new VirtualPillbox(
      clock,
      JSON.parse(JSON.stringify(pillbox.state.getState())),
    );

    expect(encodeStatus(restoredPillbox)).toEqual(encodeStatus(pillbox));
    expect(encodePage(restoredPillbox, 0)).toEqual(encodePage(pillbox, 0));
  });
});
