import {
  countOutboxEntries,
  listRejectedEntries,
} from '../storage/outboxRepository';
import {useLocalQuery} from '../storage/storeHooks';
import {pullStateValue} from './pullState';

export const usePullStateQuery = () =>
  useLocalQuery(['pullState'], sql => pullStateValue.read(sql));

export const useOutboxCountQuery = () =>
  useLocalQuery(['outboxCount'], countOutboxEntries);

export const useRejectedEntriesQuery = () =>
  useLocalQuery(['rejectedEntries'], listRejectedEntries);
