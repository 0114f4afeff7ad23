import {MINUTE_MS, SECOND_MS} from '@lidwell/core';
import {DataSource} from 'typeorm';

import {AccountEntity} from './entities/Account';
import {AlertEntity} from './entities/Alert';
import {InviteEntity} from './entities/Invite';
import {LinkEntity} from './entities/Link';
import {RateLimitCounterEntity} from './entities/RateLimitCounter';
import {SessionEntity} from './entities/Session';
import {SignInCodeEntity} from './entities/SignInCode';
import {StoredRecordEntity} from './entities/StoredRecord';
import {StoredSlotEntity} from './entities/StoredSlot';
import {CreateSchema1799366400000} from './migrations/1799366400000-CreateSchema';
import {PostgresNamingStrategy} from './PostgresNamingStrategy';

const POOL_SIZE = 10;
// Arbitrary, but every release must use the same value.
const MIGRATION_LOCK_KEY = 4_815_202_701;

export const createDataSource = (databaseUrl: string): DataSource =>
  new DataSource({
    type: 'postgres',
    url: databaseUrl,
    applicationName: 'lidwell',
    poolSize: POOL_SIZE,
    connectTimeoutMS: 30 * SECOND_MS,
    // Releases the row locks of a copy whose host vanished in mid-transaction.
    extra: {idle_in_transaction_session_timeout: MINUTE_MS},
    // Every bigint column holds an instant or a version, which are safe integers.
    parseInt8: true,
    installExtensions: false,
    namingStrategy: new PostgresNamingStrategy(),
    entities: [
      AccountEntity,
      AlertEntity,
      InviteEntity,
      LinkEntity,
      RateLimitCounterEntity,
      SessionEntity,
      SignInCodeEntity,
      StoredRecordEntity,
      StoredSlotEntity,
    ],
    migrations: [CreateSchema1799366400000],
  });

/** Holds an advisory lock during `migrate`, so that copies that start together migrate one at a time. */
export const runWithMigrationLock = async (
  dataSource: DataSource,
  migrate: () => Promise<void>,
): Promise<void> => {
  await dataSource.transaction(async manager => {
    // This transaction only holds the lock, and is idle for as long as `migrate` takes.
    await manager.query('SET LOCAL idle_in_transaction_session_timeout = 0');
    await manager.query('SELECT pg_advisory_xact_lock($1)', [
      MIGRATION_LOCK_KEY,
    ]);
    await migrate();
  });
};
