import PgBoss from 'pg-boss';
import type {Logger} from 'pino';
import type {EntityManager} from 'typeorm';

import {describeError} from '../describeError';

export const SEND_TIMEOUT_SECONDS = 30;

const POOL_SIZE = 4;
const QUEUE_NAME = 'alerts';
const JOB_OPTIONS = {
  retryLimit: 3,
  retryDelay: 15,
  retryBackoff: true,
  // A job still active after this belongs to a copy that crashed, and is retried.
  expireInSeconds: SEND_TIMEOUT_SECONDS + 10,
};

/** Holds no personal data, so that deleting an account leaves nothing of it in the queue. */
export type AlertJobData = {alertId: string; kind: 'missed' | 'correction'};
export type AlertJob = PgBoss.JobWithMetadata<AlertJobData>;

export class AlertQueue {
  private readonly boss: PgBoss;

  constructor(databaseUrl: string, logger: Logger) {
    this.boss = new PgBoss({
      connectionString: databaseUrl,
      max: POOL_SIZE,
      schedule: false,
      maintenanceIntervalSeconds: 5,
    });
    this.boss.on('error', error => {
      logger.error({error: describeError(error)}, 'alert queue failed');
    });
  }

  /** Creates or migrates the queue's own tables. */
  async start(): Promise<void> {
    await this.boss.start();
    await this.boss.createQueue(QUEUE_NAME);
  }

  stop(): Promise<void> {
    return this.boss.stop();
  }

  /** The jobs commit or roll back with the transaction of `manager`. */
  async enqueueJobs(
    manager: EntityManager,
    jobs: readonly AlertJobData[],
  ): Promise<void> {
    const db: PgBoss.Db = {
      executeSql: async (sql, parameters) => ({
        rows: await manager.query<unknown[]>(sql, parameters),
      }),
    };
    await this.boss.insert(
      jobs.map(data => ({name: QUEUE_NAME, data, ...JOB_OPTIONS})),
      {db},
    );
  }

  fetchJobs(batchSize: number): Promise<AlertJob[]> {
    return this.boss.fetch<AlertJobData>(QUEUE_NAME, {
      batchSize,
      includeMetadata: true,
    });
  }

  completeJob(job: AlertJob): Promise<void> {
    return this.boss.complete(QUEUE_NAME, job.id);
  }

  /** Schedules a retry, or drops the job after its last one. */
  failJob(job: AlertJob): Promise<void> {
    return this.boss.fail(QUEUE_NAME, job.id);
  }
}
