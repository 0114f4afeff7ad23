import {buildSchedule, OWNER_ID} from '../../core/test/builders';
import {AccountStore} from '../../src/features/storage/AccountStore';
import {createTestStore} from '../support/createTestStore';
import {readStoredData} from './readStoredData';

test('a failed write leaves no record, slot or outbox entry', async () => {
  const {store} = await createTestStore();
  const dataBefore = await readStoredData(store);

  const failedWrite = store.write(async transaction => {
    await transaction.saveChanges([
      {type: 'schedule', record: buildSchedule()},
    ]);
    throw new Error('disk full');
  });

  await expect(failedWrite).rejects.toThrow('disk full');
  expect(await readStoredData(store)).toEqual(dataBefore);
});

test('a database from a newer release is refused', async () => {
  const {store, driver, clock} = await createTestStore();
  await store.write(({sql}) => sql.execute('PRAGMA user_version = 999'));
  await store.close();

  await expect(AccountStore.open(driver, OWNER_ID, clock)).rejects.toThrow(
    'database version 999 is newer',
  );
});
