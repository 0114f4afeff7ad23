import {readFileSync} from 'node:fs';
import {join} from 'node:path';

import {getInstant} from '../../core/test/builders';
import {VirtualPillbox} from '../../dev/pillbox/VirtualPillbox';
import {startOfflineSession} from '../../dev/replay/offlineSession';
import {VirtualClock} from '../../dev/standIns/VirtualClock';
import {VirtualPhone} from '../../dev/standIns/VirtualPhone';
import fixture from './fixtures/release-1.0.0.json';
import {readStoredData} from './readStoredData';

// The fixtures were written by release 1.0.0, and are never regenerated.
describe('a database of release 1.0.0', () => {
  let clock, phone, pillbox, session;

  beforeEach(async () => {
    clock = new VirtualClock(fixture.savedAt);
    pillbox = new VirtualPillbox(clock, fixture.pillbox);
    phone = await VirtualPhone.create({
      clock,
      timezone: 'America/Chicago',
      pillboxes: [pillbox],
    });
    phone.radio.setInRange(pillbox, false);
    phone.sqlDriver.importFile(
      `lidwell-${fixture.ownerId}.sqlite`,
      readFileSync(join(__dirname, 'fixtures/release-1.0.0.sqlite')),
    );
    session = await startOfflineSession(phone, fixture.ownerId);
  });

  test('opens with every record, slot, link and outbox entry', async () => {
    expect(await readStoredData(session.store)).toMatchObject(fixture.data);
  });

  test('records the next dose from its paired box', async () => {
    phone.radio.setInRange(pillbox, true);
    await clock.advanceTo(getInstant('21:00'));

    pillbox.openLid(2);
    await clock.flush();

    const {slots} = (await readStoredData(session.store)).owners[
      fixture.ownerId
    ];
    expect(slots.find(slot => slot.time === '20:00').openedAt).toBe(
      getInstant('21:00'),
    );
  });
});
