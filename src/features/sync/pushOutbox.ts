import {changeSchema, type PushResponse, type WireChange} from '@lidwell/core';
import {z} from 'zod';

import type {ApiClient} from '../api/client';
import {pushChanges} from '../api/syncRequests';
import type {AccountStore} from '../storage/AccountStore';
import {
  deleteEntries,
  listPendingEntries,
  markEntryRejected,
  type OutboxEntry,
} from '../storage/outboxRepository';
import type {SqlExecutor} from '../storage/sql';

const PUSH_BATCH_SIZE = 500;

type Rejection = PushResponse['rejected'][number];

/** A record that fails the shared schema is rejected locally, so that it cannot block the outbox. */
const encodeEntries = (entries: readonly OutboxEntry[]) => {
  const changes: WireChange[] = [];
  const rejected: Rejection[] = [];
  for (const {change} of entries) {
    const result = z.safeEncode(changeSchema, change);
    if (result.success) {
      changes.push(result.data);
    } else {
      rejected.push({
        type: change.type,
        id: change.record.id,
        message: z.prettifyError(result.error),
      });
    }
  }
  return {changes, rejected};
};

const acknowledgeEntries = async (
  sql: SqlExecutor,
  entries: readonly OutboxEntry[],
  rejections: readonly Rejection[],
): Promise<void> => {
  const acceptedSequences: number[] = [];
  for (const {sequence, change} of entries) {
    const rejection = rejections.find(
      ({type, id}) => type === change.type && id === change.record.id,
    );
    if (rejection) {
      await markEntryRejected(sql, sequence, rejection.message);
    } else {
      acceptedSequences.push(sequence);
    }
  }
  await deleteEntries(sql, acceptedSequences);
};

/** Uploads the outbox in order until it holds only rejected records. */
export const pushOutbox = async (
  store: AccountStore,
  client: ApiClient,
  signal: AbortSignal,
): Promise<void> => {
  const readBatch = () =>
    store.read(sql => listPendingEntries(sql, PUSH_BATCH_SIZE));
  for (
    let entries = await readBatch();
    entries.length > 0;
    entries = await readBatch()
  ) {
    const {changes, rejected} = encodeEntries(entries);
    const response = await pushChanges(client, changes, signal);
    await store.write(({sql}) =>
      acknowledgeEntries(sql, entries, [...rejected, ...response.rejected]),
    );
  }
};
