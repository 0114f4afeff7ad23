import {useSyncExternalStore} from 'react';

import type {Clock} from '../../../src/shared/clock';
import {formatInstant} from '../bench/benchTime';

const REFRESH_INTERVAL_MS = 100;

const subscribeToTicks = (listener: () => void) => {
  const intervalId = setInterval(listener, REFRESH_INTERVAL_MS);
  return () => clearInterval(intervalId);
};

/** Renders again only when the formatted text changes. */
export const useFormattedTime = (
  clock: Clock,
  format: string,
  timezone?: string,
): string =>
  useSyncExternalStore(subscribeToTicks, () =>
    formatInstant(clock.now(), format, timezone),
  );
