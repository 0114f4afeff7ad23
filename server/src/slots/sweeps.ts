import type {DoseSlot} from '@lidwell/core';
import type {EntityManager} from 'typeorm';

import {queueCorrections} from '../alerts/corrections';
import {queueMissedDoseAlerts} from '../alerts/missedDoseAlerts';
import type {Account} from '../database/entities/Account';
import {describeError} from '../describeError';
import type {ServerContext} from '../ServerContext';
import {runAccountSweep, type AccountSweep} from './accountSweep';
import {refreshSlots} from './slotRefresh';
import {advanceSlotStatuses} from './slotStatus';

const STATUS_BATCH_SIZE = 500;

const IS_STALE = 'account.stale_from IS NOT NULL';
const HAS_EXPIRED_HORIZON = 'account.horizon_expires_at <= :now';
const HAS_EXPIRED_STATUS =
  'account.id IN (SELECT owner_id FROM dose_slots WHERE status_expires_at <= :now)';

/** Marks slots missed and queues their alerts in one transaction, so a crash loses neither. */
const advanceAccounts: AccountSweep['processAccounts'] = async (
  context,
  manager,
  accounts,
) => {
  const ownerIds = accounts.map(({id}) => id);
  const missedSlots = await advanceSlotStatuses(
    manager,
    ownerIds,
    context.now(),
  );
  await queueMissedDoseAlerts(manager, context.alertQueue, missedSlots);
};

/** A failed replay rolls back to a savepoint, so the slots already stored still raise their alerts. */
const tryRefreshSlots = async (
  {logger, now}: ServerContext,
  manager: EntityManager,
  account: Account,
): Promise<DoseSlot[]> => {
  try {
    return await manager.transaction(savepointManager =>
      refreshSlots(savepointManager, account, now()),
    );
  } catch (error) {
    logger.error(
      {accountId: account.id, error: describeError(error)},
      'slot replay failed',
    );
    return [];
  }
};

const createReplaySweep = (condition: string): AccountSweep => ({
  condition,
  batchSize: 1,
  processAccounts: async (context, manager, accounts) => {
    for (const account of accounts) {
      const changedSlots = await tryRefreshSlots(context, manager, account);
      await advanceAccounts(context, manager, [account]);
      await queueCorrections(
        manager,
        context.alertQueue,
        account.id,
        changedSlots,
      );
    }
  },
});

/** Replays the accounts that received facts. */
export const sweepStaleAccounts = (
  context: ServerContext,
  signal: AbortSignal,
): Promise<void> =>
  runAccountSweep(context, createReplaySweep(IS_STALE), signal);

/** Generates each new day's slots, whether or not the patient's phone syncs. */
export const sweepExpiredHorizons = (
  context: ServerContext,
  signal: AbortSignal,
): Promise<void> =>
  runAccountSweep(context, createReplaySweep(HAS_EXPIRED_HORIZON), signal);

/** Advances slot statuses. A stale account is replayed first, because its new facts may resolve the slot. */
export const sweepExpiredStatuses = async (
  context: ServerContext,
  signal: AbortSignal,
): Promise<void> => {
  const upToDateSweep: AccountSweep = {
    condition: `${HAS_EXPIRED_STATUS} AND NOT (${IS_STALE})`,
    batchSize: STATUS_BATCH_SIZE,
    processAccounts: advanceAccounts,
  };
  const staleSweep = createReplaySweep(`${HAS_EXPIRED_STATUS} AND ${IS_STALE}`);
  await runAccountSweep(context, upToDateSweep, signal);
  await runAccountSweep(context, staleSweep, signal);
};
