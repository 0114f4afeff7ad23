import {
  MINUTE_MS,
  pullResponseSchema,
  pushResponseSchema,
  type PullResponse,
  type PushResponse,
  type WireChange,
} from '@lidwell/core';

import type {ApiClient} from './client';

// The timeout covers the whole transfer, and a full page is slow on a weak mobile signal.
const PAGE_TIMEOUT_MS = MINUTE_MS;

export const pushChanges = async (
  client: ApiClient,
  changes: WireChange[],
  signal: AbortSignal,
): Promise<PushResponse> =>
  pushResponseSchema.parse(
    (
      await client.post(
        '/sync/push',
        {changes},
        {signal, timeout: PAGE_TIMEOUT_MS},
      )
    ).data,
  );

export const pullChanges = async (
  client: ApiClient,
  cursor: string | null,
  signal: AbortSignal,
): Promise<PullResponse> =>
  pullResponseSchema.parse(
    (
      await client.get('/sync/pull', {
        params: {since: cursor},
        signal,
        timeout: PAGE_TIMEOUT_MS,
      })
    ).data,
  );
