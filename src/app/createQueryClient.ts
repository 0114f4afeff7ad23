import {MutationCache, QueryCache, QueryClient} from '@tanstack/react-query';

import {isExpectedError} from '../features/forms/errorMessages';
import type {Services} from './services';

export const createQueryClient = (
  logError: Services['logError'],
): QueryClient =>
  new QueryClient({
    defaultOptions: {
      // Queries read SQLite, so they never wait for the network. A cached status could be out of date, so none is kept.
      queries: {networkMode: 'always', retry: false, gcTime: 0},
      mutations: {networkMode: 'always', gcTime: 0},
    },
    queryCache: new QueryCache({onError: error => logError('query', error)}),
    mutationCache: new MutationCache({
      onError: error => {
        if (!isExpectedError(error)) {
          logError('command', error);
        }
      },
    }),
  });
