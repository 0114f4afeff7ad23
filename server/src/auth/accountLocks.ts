import {In, type EntityManager} from 'typeorm';

import {AccountEntity, type Account} from '../database/entities/Account';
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
  const accounts = await manager.find(AccountEntity, {
    where: {id: In([callerId, ...otherAccountIds])},
    order: {id: 'ASC'},
    lock: {mode: 'for_no_key_update'},
  });
  const caller = accounts.find(({id}) => id === callerId);
  if (!caller) {
    throw new HttpError('unauthorized', 'the account was deleted');
  }
  return caller;
};
