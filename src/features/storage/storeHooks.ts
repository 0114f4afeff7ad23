import {
  useQuery,
  useQueryClient,
  type QueryKey,
  type UseQueryOptions,
} from '@tanstack/react-query';
import {useEffect} from 'react';

import {useCommand, type CommandOptions} from '../forms/useCommand';
import {useSession} from '../session/sessionContext';
import type {AccountStore} from './AccountStore';
import type {SqlExecutor} from './sql';
import type {StoreTransaction} from './StoreTransaction';

type StoreQueryOptions<Data> = Pick<
  UseQueryOptions<Data>,
  'enabled' | 'throwOnError' | 'placeholderData'
>;

const getStoreQueryKey = (store: AccountStore) => ['store', store.ownerId];

/** Refetches every store query after each commit. Mount it once per session. */
export const useStoreInvalidation = (): void => {
  const {store} = useSession();
  const queryClient = useQueryClient();
  useEffect(
    () =>
      store.onCommit(
        () =>
          void queryClient.invalidateQueries({
            queryKey: getStoreQueryKey(store),
          }),
      ),
    [store, queryClient],
  );
};

export const useStoreQuery = <Data>(
  key: QueryKey,
  load: (store: AccountStore) => Promise<Data>,
  options?: StoreQueryOptions<Data>,
) => {
  const {store} = useSession();
  return useQuery<Data>({
    ...options,
    queryKey: [...getStoreQueryKey(store), ...key],
    queryFn: () => load(store),
  });
};

export const useLocalQuery = <Data>(
  key: QueryKey,
  read: (sql: SqlExecutor) => Promise<Data>,
  options?: StoreQueryOptions<Data>,
) => useStoreQuery(key, store => store.read(read), options);

export const useStoreCommand = <Input = void>(
  write: (transaction: StoreTransaction, input: Input) => Promise<void>,
  options?: CommandOptions<void, Input>,
) => {
  const {store} = useSession();
  return useCommand(
    (input: Input) => store.write(transaction => write(transaction, input)),
    options,
  );
};
