import {sortBy} from 'es-toolkit';

import {
  listPendingEntries,
  listRejectedEntries,
} from '../../src/features/storage/outboxRepository';
import {listRecords} from '../../src/features/storage/recordRepository';
import {listOwnerIds} from '../../src/features/storage/slotRefresh';
import {listSlotsFrom} from '../../src/features/storage/slotRepository';
import {pullStateValue} from '../../src/features/sync/pullState';

const RECORD_TYPES = [
  'profile',
  'settings',
  'device',
  'medication',
  'timingChange',
  'schedule',
  'lidEvent',
  'doseAction',
];

/** Reads a database through the app's repositories. */
export const readStoredData = store =>
  store.read(async sql => {
    const owners = {};
    for (const ownerId of await listOwnerIds(sql)) {
      owners[ownerId] = {
        slots: await listSlotsFrom(sql, ownerId, '2000-01-01'),
      };
      for (const type of RECORD_TYPES) {
        owners[ownerId][type] = sortBy(await listRecords(sql, ownerId, type), [
          'id',
        ]);
      }
    }
    return {
      owners,
      pendingEntries: await listPendingEntries(sql, 1000),
      rejectedEntries: await listRejectedEntries(sql),
      pullState: await pullStateValue.read(sql),
    };
  });
