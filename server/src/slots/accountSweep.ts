import {setTimeout as sleep} from 'node:timers/promises';

import type {Instant} from '@lidwell/core';
import {chunk, difference, flatMapAsync, intersection} from 'es-toolkit';
import type {EntityManager} from 'typeorm';

import {AccountEntity, type Account} from '../database/entities/Account';
import {describeError} from '../describeError';
import type {ServerContext} from '../ServerContext';

// Leaves most of the connection pool to requests.
const MAX_CONCURRENT_BATCHES = 2;
const LOCK_RETRY_DELAY_MS = 200;

export type AccountSweep = {
  /** SQL that selects the accounts to process. It can use the alias `account` and the parameter `:now`. */
  condition: string;
  batchSize: number;
  /** Runs in a transaction that holds the row locks of `accounts`. */
  processAccounts: (
    context: ServerContext,
    manager: EntityManager,
    accounts: Account[],
  ) => Promise<void>;
};

const selectAccounts = (
  manager: EntityManager,
  {condition}: AccountSweep,
  now: Instant,
) =>
  manager
    .createQueryBuilder(AccountEntity, 'account')
    .where(`(${condition})`, {now});

const listAccountIds = async (
  {dataSource, now}: ServerContext,
  sweep: AccountSweep,
): Promise<string[]> => {
  const rows = await selectAccounts(dataSource.manager, sweep, now())
    .select('account.id', 'id')
    .getRawMany<{id: string}>();
  return rows.map(({id}) => id);
};

/** Returns the ids that it skipped because they are locked or no longer meet the condition. */
const processBatch = async (
  context: ServerContext,
  sweep: AccountSweep,
  ids: string[],
): Promise<string[]> => {
  try {
    return await context.dataSource.transaction(async manager => {
      const accounts = await selectAccounts(manager, sweep, context.now())
        .andWhere('account.id = ANY(:ids)', {ids})
        .setLock('for_no_key_update')
        .setOnLocked('skip_locked')
        .getMany();
      if (accounts.length > 0) {
        await sweep.processAccounts(context, manager, accounts);
      }
      return difference(
        ids,
        accounts.map(({id}) => id),
      );
    });
  } catch (error) {
    if (ids.length === 1) {
      context.logger.error(
        {accountId: ids[0], error: describeError(error)},
        'account sweep failed',
      );
      return [];
    }
    // Bisects the batch to isolate the failing account from the others.
    return flatMapAsync(
      chunk(ids, Math.ceil(ids.length / 2)),
      half => processBatch(context, sweep, half),
      {concurrency: 1},
    );
  }
};

/** Processes each account that meets the condition. One that fails or stays locked is left to the next sweep. */
export const runAccountSweep = async (
  context: ServerContext,
  sweep: AccountSweep,
  signal: AbortSignal,
): Promise<void> => {
  const processIds = (ids: string[]) =>
    flatMapAsync(
      chunk(ids, sweep.batchSize),
      async batch =>
        signal.aborted ? [] : processBatch(context, sweep, batch),
      {concurrency: MAX_CONCURRENT_BATCHES},
    );

  const skippedIds = await processIds(await listAccountIds(context, sweep));
  if (skippedIds.length > 0) {
    // A push holds its account's lock for milliseconds, so one retry usually succeeds.
    await sleep(LOCK_RETRY_DELAY_MS);
    await processIds(
      intersection(skippedIds, await listAccountIds(context, sweep)),
    );
  }
};
