import type {Instant} from '@lidwell/core';
import {createContext} from 'react';

import {useRequiredContext} from '../../shared/useRequiredContext';
import {declinedTimezoneValue} from '../settings/phoneTimezone';
import type {SqlExecutor} from '../storage/sql';
import {useLocalQuery} from '../storage/storeHooks';
import {isPhoneClockWrong} from '../sync/phoneClock';
import {pullStateValue} from '../sync/pullState';
import {isOnboardedValue} from './AccountSession';
import {useSession} from './sessionContext';

const loadAccountState = async (
  sql: SqlExecutor,
  ownerId: string,
  now: Instant,
) => {
  const pullState = await pullStateValue.read(sql);
  return {
    isRestored: pullState.isRestored,
    isOnboarded: await isOnboardedValue.read(sql),
    declinedTimezone: await declinedTimezoneValue.read(sql),
    isPhoneClockWrong: isPhoneClockWrong(pullState, now),
    patientLinks: pullState.links.filter(link => link.caregiverId === ownerId),
    caregiverLinks: pullState.links.filter(link => link.patientId === ownerId),
  };
};

export type AccountState = Awaited<ReturnType<typeof loadAccountState>>;

export const AccountStateContext = createContext<AccountState | null>(null);

export const useAccountStateQuery = () => {
  const {ownerId, clock} = useSession().store;
  return useLocalQuery(
    ['accountState'],
    sql => loadAccountState(sql, ownerId, clock.now()),
    {throwOnError: true},
  );
};

export const useAccountState = () =>
  useRequiredContext(AccountStateContext, 'AccountStateContext');
