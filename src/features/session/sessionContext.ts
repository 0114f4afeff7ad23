import {createContext} from 'react';

import {useRequiredContext} from '../../shared/useRequiredContext';
import type {AccountSession} from './AccountSession';
import type {AppRuntime} from './AppRuntime';

export const RuntimeContext = createContext<AppRuntime | null>(null);
export const SessionContext = createContext<AccountSession | null>(null);

export const useRuntime = () =>
  useRequiredContext(RuntimeContext, 'RuntimeContext');
export const useServices = () => useRuntime().services;
export const useSession = () =>
  useRequiredContext(SessionContext, 'SessionContext');
