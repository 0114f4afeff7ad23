import {MINUTE_MS, SECOND_MS} from '@lidwell/core';
import {range} from 'es-toolkit';

import {getInstant} from '../../core/test/builders';
import {
  createPairedPhone,
  createPhone,
  createPhoneWithBacklog,
  PLATFORMS,
} from './fixtures';

describe.each(PLATFORMS)("the box's log on %s", platform => {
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
      const phone = await createPhoneWithBacklog(platform, 1030);

      await phone.setInRange(true);

      expect(await phone.listSeqs()).toEqual(range(7, 1031));
      expect(phone.state.hasLostOpenings).toBe(true);
    });

    test('a ring that is exactly full raises no notice', async () => {
      const phone = await createPhoneWithBacklog(platform, 1024);

      await phone.setInRange(true);

      expect(phone.state.hasLostOpenings).toBe(false);
    });

    test('the notice survives a restart', async () => {
      const phone = await createPhoneWithBacklog(platform, 1025);
      await phone.setInRange(true);

      await phone.restartApp();

      expect(phone.state.hasLostOpenings).toBe(true);
    });

    test('a dismissed notice does not return', async () => {
      const phone = await createPhoneWithBacklog(platform, 1025);
      await phone.setInRange(true);

      await phone.controller.dismissOverflowNotice();
      await phone.openLid();
      await phone.restartApp();

      expect(phone.state.hasLostOpenings).toBe(false);
    });

    test('a record overwritten between Status and the first page is reported', async () => {
      const phone = await createPhoneWithBacklog(platform, 1024);
      phone.interceptOperation({attribute: 'cursor'}, () =>
        phone.pillbox.openLid(),
      );

      await phone.setInRange(true);
      await phone.clock.advanceBy(2 * SECOND_MS);

      expect(await phone.listSeqs()).toEqual(range(2, 1026));
      expect(phone.state.hasLostOpenings).toBe(true);
    });
  });
});
