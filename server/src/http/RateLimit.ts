import {HOUR_MS, SECOND_MS} from '@lidwell/core';
import {RateLimiterPostgres, RateLimiterRes} from 'rate-limiter-flexible';
import {LessThan, type DataSource, type EntityManager} from 'typeorm';

import {RateLimitCounterEntity} from '../database/entities/RateLimitCounter';
import {hashText} from '../hashText';
import {HttpError} from './HttpError';

/** Requests allowed per hour. A subject is an e-mail address or an account, and a client is an IP address. */
type RateLimitOptions = {
  name: string;
  maxPerSubject: number;
  maxPerClient: number;
};
type Requester = {subject: string; clientAddress: string | undefined};

export class RateLimit {
  private readonly clientLimiter: RateLimiterPostgres;
  private readonly subjectLimiter: RateLimiterPostgres;

  constructor(dataSource: DataSource, options: RateLimitOptions) {
    const createLimiter = (scope: string, points: number) =>
      new RateLimiterPostgres({
        storeClient: dataSource,
        storeType: 'typeorm',
        tableName: RateLimitCounterEntity.options.tableName,
        tableCreated: true,
        clearExpiredByTimeout: false,
        keyPrefix: `${options.name}:${scope}`,
        points,
        duration: HOUR_MS / SECOND_MS,
      });
    this.clientLimiter = createLimiter('client', options.maxPerClient);
    this.subjectLimiter = createLimiter('subject', options.maxPerSubject);
  }

  /** Counts one request, and throws a 429 if it exceeds either limit. */
  async consumePoint({subject, clientAddress = ''}: Requester): Promise<void> {
    try {
      // The client is counted first, so that a blocked client cannot exhaust a subject's limit.
      await this.clientLimiter.consume(hashText(clientAddress));
      await this.subjectLimiter.consume(hashText(subject));
    } catch (rejection) {
      if (!(rejection instanceof RateLimiterRes)) {
        throw rejection;
      }
      const seconds = Math.max(
        1,
        Math.ceil(rejection.msBeforeNext / SECOND_MS),
      );
      throw new HttpError(
        'rate_limited',
        `too many requests; retry after ${seconds} seconds`,
        {
          headers: {'Retry-After': String(seconds)},
        },
      );
    }
  }

  /** Reverts `consumePoint`. Counting first and refunding later keeps parallel guesses within the limit. */
  async refundPoint({subject, clientAddress = ''}: Requester): Promise<void> {
    await this.clientLimiter.reward(hashText(clientAddress));
    await this.subjectLimiter.reward(hashText(subject));
  }
}

export const deleteExpiredRateLimits = async (
  manager: EntityManager,
): Promise<void> => {
  await manager.delete(RateLimitCounterEntity, {expire: LessThan(Date.now())});
};
