import {SECOND_MS, type Instant} from '@lidwell/core';
import {v4 as uuidV4} from 'uuid';

import {createApiClient} from '../../src/features/api/client';
import {AccountSession} from '../../src/features/session/AccountSession';
import {AccountStore} from '../../src/features/storage/AccountStore';
import {updatePullState} from '../../src/features/sync/pullState';
import type {VirtualPhone} from '../standIns/VirtualPhone';

/** Stores what a first sign-in and its first pull would have, and returns the account's id. */
export const createLocalAccount = async (
  phone: VirtualPhone,
  timezone: string,
): Promise<string> => {
  const ownerId = uuidV4();
  const {sqlDriver, clock} = phone.createServices();
  const store = await AccountStore.open(sqlDriver, ownerId, clock);
  await store.write(async transaction => {
    const createdAt: Instant = transaction.now - SECOND_MS;
    const fields = transaction.createRecordFields(createdAt);
    await transaction.saveChanges([
      {
        type: 'profile',
        record: {
          ...fields,
          id: ownerId,
          email: 'patient@example.com',
          displayName: 'Patient',
          timezone,
          createdAt,
          pushEnabled: true,
        },
      },
      {
        type: 'timingChange',
        record: {
          ...fields,
          effectiveFrom: createdAt,
          timezone,
          earlyWindowMin: null,
          onTimeWindowMin: null,
          lateWindowMin: null,
        },
      },
    ]);
    await updatePullState(transaction.sql, {isRestored: true});
  });
  await store.close();
  return ownerId;
};

/** Starts the app for `ownerId` without its server sync. */
export const startOfflineSession = async (
  phone: VirtualPhone,
  ownerId: string,
): Promise<AccountSession> => {
  const services = phone.createServices();
  const store = await AccountStore.open(
    services.sqlDriver,
    ownerId,
    services.clock,
  );
  const client = createApiClient({
    ...services,
    getToken: () => null,
    onUnauthorized: () => {},
  });
  const session = new AccountSession(services, store, client);
  await session.start();
  return session;
};
