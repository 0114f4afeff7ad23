import {randomUUID} from 'node:crypto';

import type {Change, Instant, SessionResponse} from '@lidwell/core';
import type {EntityManager} from 'typeorm';

import {AccountEntity, type Account} from '../database/entities/Account';
import {SignInCodeEntity} from '../database/entities/SignInCode';
import type {ServerContext} from '../ServerContext';
import {listRecords, saveRecords} from '../sync/recordRepository';
import {lockCallerAccount} from './accountLocks';
import {createSession} from './sessions';
import {consumeSignInCode} from './signInCodes';

type SignInRequest = {email: string; code: string; timezone: string};

const createInitialRecords = (
  {id, email}: Account,
  timezone: string,
  now: Instant,
): Change[] => [
  {
    type: 'profile',
    record: {
      id,
      ownerId: id,
      updatedAt: now,
      email,
      displayName: '',
      timezone,
      createdAt: now,
      pushEnabled: true,
    },
  },
  {
    type: 'timingChange',
    record: {
      id: randomUUID(),
      ownerId: id,
      updatedAt: now,
      effectiveFrom: now,
      timezone,
      earlyWindowMin: null,
      onTimeWindowMin: null,
      lateWindowMin: null,
    },
  },
];

const findOrCreateAccount = async (
  manager: EntityManager,
  {email, timezone}: SignInRequest,
  now: Instant,
): Promise<Account> => {
  const newAccountId = randomUUID();
  await manager
    .createQueryBuilder()
    .insert()
    .into(AccountEntity)
    .values({id: newAccountId, email, recordVersion: 0})
    .orIgnore()
    .execute();
  const account = await manager.findOneByOrFail(AccountEntity, {email});
  if (account.id === newAccountId) {
    await saveRecords(
      manager,
      account,
      createInitialRecords(account, timezone, now),
    );
  }
  return account;
};

/** Returns null if the code is wrong, used or expired. */
export const signIn = (
  {dataSource, now}: ServerContext,
  request: SignInRequest,
): Promise<SessionResponse | null> =>
  dataSource.transaction(async manager => {
    if (!(await consumeSignInCode(manager, request.email, request.code))) {
      return null;
    }
    const account = await findOrCreateAccount(manager, request, now());
    const [profile] = await listRecords(manager, [account.id], 'profile');
    if (!profile) {
      throw new Error(`account ${account.id} has no profile record`);
    }
    return {token: await createSession(manager, account.id), profile};
  });

/** Foreign keys cascade to the account's sessions, records, slots, invites, links and alerts. */
export const deleteAccount = async (
  {dataSource}: ServerContext,
  accountId: string,
): Promise<void> => {
  const {email} = await dataSource.transaction(async manager => {
    const account = await lockCallerAccount(manager, accountId);
    await manager.delete(AccountEntity, {id: accountId});
    return account;
  });
  // Outside the transaction, because `signIn` locks codes before the account.
  await dataSource.manager.delete(SignInCodeEntity, {email});
};
