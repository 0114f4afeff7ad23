import {MINUTE_MS} from '@lidwell/core';
import {keepPreviousData, type QueryKey} from '@tanstack/react-query';

import type {AccountStore} from '../storage/AccountStore';
import {useStoreQuery} from '../storage/storeHooks';
import {usePatient} from './patientContext';

/** What a change would do depends on when it is made, so a preview runs again each minute. */
export const usePreviewQuery = <Data>(
  key: QueryKey,
  loadPreview: (store: AccountStore) => Promise<Data>,
) =>
  useStoreQuery(
    ['preview', ...key, Math.floor(usePatient().now / MINUTE_MS)],
    loadPreview,
    {placeholderData: keepPreviousData},
  );
