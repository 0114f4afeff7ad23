import initSqlJs from 'sql.js';

import {
  buildTimingChange,
  getInstant,
  OWNER_ID,
} from '../../core/test/builders';
import {SqlJsDriver} from '../../dev/standIns/SqlJsDriver';
import {VirtualClock} from '../../dev/standIns/VirtualClock';
import {AccountStore} from '../../src/features/storage/AccountStore';

/** Opens an account in New York that has no medications. The default clock reads 05:00 on 11 January 2027. */
export const createTestStore = async (
  clock = new VirtualClock(getInstant('05:00')),
) => {
  const driver = new SqlJsDriver(await initSqlJs());
  const store = await AccountStore.open(driver, OWNER_ID, clock);
  await store.write(transaction =>
    transaction.saveChanges([
      {type: 'timingChange', record: buildTimingChange()},
    ]),
  );
  return {store, clock, driver};
};
