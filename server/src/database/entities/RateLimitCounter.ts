import type {Instant} from '@lidwell/core';
import {EntitySchema} from 'typeorm';

import {nullableInstantColumn} from '../columns';

/** rate-limiter-flexible requires these columns, in this order. */
type RateLimitCounter = {key: string; points: number; expire: Instant | null};

export const RateLimitCounterEntity = new EntitySchema<RateLimitCounter>({
  name: 'RateLimitCounter',
  tableName: 'rate_limit_counters',
  columns: {
    key: {type: 'text', primary: true},
    points: {type: 'integer'},
    expire: nullableInstantColumn,
  },
});
