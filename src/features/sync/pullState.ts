import type {CaregiverLink, Instant} from '@lidwell/core';

import {defineLocalValue} from '../storage/localValues';
import type {SqlExecutor} from '../storage/sql';

export type PullState = {
  cursor: string | null;
  /** Whether a pull has run to its end since this sign-in. */
  isRestored: boolean;
  links: CaregiverLink[];
  /** The server's time at the end of the last complete pull. */
  lastPulledAt: Instant | null;
  /** Server time minus phone time. */
  serverClockOffsetMs: number;
};

export const pullStateValue = defineLocalValue<PullState>('pullState', {
  cursor: null,
  isRestored: false,
  links: [],
  lastPulledAt: null,
  serverClockOffsetMs: 0,
});

export const updatePullState = async (
  sql: SqlExecutor,
  update: Partial<PullState>,
): Promise<void> =>
  pullStateValue.write(sql, {...(await pullStateValue.read(sql)), ...update});
