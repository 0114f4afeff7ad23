import type {EntityManager} from 'typeorm';

import {AccountEntity, type Account} from '../database/entities/Account';
import {selectEntities} from '../database/selectEntities';
import {HttpError} from '../http/HttpError';

/**
 * Locks and returns the caller's account. `otherAccountIds` are locked in the same
 * statement, in id order, so that two requests for the same accounts cannot deadlock.
 */
export const lockCallerAccount = async (
  manager: EntityManager,
  callerId: string,
  otherAccountIds: readonly string[] = [],
): Promise<Account> => {
  const accounts = await selectEntities(
    manager,
    AccountEntity,
    'WHERE id = ANY($1) ORDER BY id FOR NO KEY UPDATE',
    [[callerId, ...otherAccountIds]],
  );
  const caller = accounts.find(({id}) => id === callerId);
  if (!caller) {
    throw new HttpError('unauthorized', 'the account was deleted');
  }
  return caller;
};
