import {SECOND_MS} from '@lidwell/core';
import {keyBy, withTimeout} from 'es-toolkit';
import type {DataSource} from 'typeorm';

import type {Alert, AlertMessage} from '../database/entities/Alert';
import {describeError} from '../describeError';
import type {ServerContext} from '../ServerContext';
import {SEND_TIMEOUT_SECONDS, type AlertJob} from './AlertQueue';
import type {PushSender} from './PushSender';

type DeliverableAlert = Pick<
  Alert,
  'id' | 'caregiverId' | 'message' | 'correction'
>;

/** Omits the alerts whose caregiver is no longer linked to the patient. */
const loadDeliverableAlerts = async (
  dataSource: DataSource,
  jobs: readonly AlertJob[],
): Promise<Record<string, DeliverableAlert>> => {
  const alerts = await dataSource.query<DeliverableAlert[]>(
    `SELECT alerts.id, caregiver_id AS "caregiverId", message, correction
     FROM alerts JOIN caregiver_links USING (patient_id, caregiver_id)
     WHERE alerts.id = ANY($1) AND revoked_at IS NULL`,
    [jobs.map(job => job.data.alertId)],
  );
  return keyBy(alerts, alert => alert.id);
};

/** An alert that is already corrected is not sent: as a retry it would arrive after its correction. */
const selectMessage = (
  job: AlertJob,
  alert: DeliverableAlert,
): AlertMessage | null => {
  if (job.data.kind === 'correction') {
    return alert.correction;
  }
  return alert.correction === null ? alert.message : null;
};

/** Sends queued alerts concurrently, so that one slow send does not delay the others. */
export class AlertDispatcher {
  private readonly context: ServerContext;
  private readonly sender: PushSender;
  private readonly maxConcurrency: number;
  private readonly activeDeliveries = new Set<Promise<void>>();

  constructor(
    context: ServerContext,
    sender: PushSender,
    maxConcurrency: number,
  ) {
    this.context = context;
    this.sender = sender;
    this.maxConcurrency = maxConcurrency;
  }

  /** Starts a delivery for every job that is ready, without waiting for the last ones to finish. */
  async dispatchJobs(signal: AbortSignal): Promise<void> {
    const {alertQueue, dataSource} = this.context;
    while (!signal.aborted) {
      // Waiting for half of the capacity keeps the fetches in batches.
      if (this.activeDeliveries.size > this.maxConcurrency / 2) {
        await Promise.race(this.activeDeliveries);
        continue;
      }
      const jobs = await alertQueue.fetchJobs(
        this.maxConcurrency - this.activeDeliveries.size,
      );
      if (jobs.length === 0) {
        return;
      }
      const alertsById = await loadDeliverableAlerts(dataSource, jobs);
      for (const job of jobs) {
        this.startDelivery(job, alertsById[job.data.alertId]);
      }
    }
  }

  async waitUntilIdle(): Promise<void> {
    await Promise.all(this.activeDeliveries);
  }

  private startDelivery(
    job: AlertJob,
    alert: DeliverableAlert | undefined,
  ): void {
    const delivery = this.processJob(job, alert)
      .catch((error: unknown) => {
        // The job stays active, and is retried when it expires.
        this.context.logger.error(
          {...job.data, error: describeError(error)},
          'alert queue failed',
        );
      })
      .finally(() => this.activeDeliveries.delete(delivery));
    this.activeDeliveries.add(delivery);
  }

  private async processJob(
    job: AlertJob,
    alert: DeliverableAlert | undefined,
  ): Promise<void> {
    const {alertQueue} = this.context;
    const message = alert && selectMessage(job, alert);
    if (!message) {
      return alertQueue.completeJob(job);
    }
    try {
      await withTimeout(
        () => this.sender.send(alert.caregiverId, message.title, message.body),
        SEND_TIMEOUT_SECONDS * SECOND_MS,
      );
    } catch (error) {
      this.logSendFailure(job, error);
      return alertQueue.failJob(job);
    }
    return alertQueue.completeJob(job);
  }

  private logSendFailure(
    {data, retryCount, retryLimit}: AlertJob,
    error: unknown,
  ): void {
    const details = {...data, retryCount, error: describeError(error)};
    if (retryCount < retryLimit) {
      this.context.logger.warn(details, 'alert send failed');
    } else {
      this.context.logger.error(details, 'alert dropped');
    }
  }
}
