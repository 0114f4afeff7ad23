import type {Instant} from '@lidwell/core';

import {useNow} from '../patient/useNow';
import {usePullStateQuery} from '../sync/syncHooks';

/** Returns the current time and the time of the last pull, both by the server's clock. Null while loading. */
export const useServerTime = (): {
  now: Instant;
  lastPulledAt: Instant;
} | null => {
  const pullState = usePullStateQuery().data;
  const now = useNow(pullState?.serverClockOffsetMs);
  return pullState?.lastPulledAt
    ? {now, lastPulledAt: pullState.lastPulledAt}
    : null;
};
