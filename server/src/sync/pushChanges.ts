import {
  changeSchema,
  discardFutureReading,
  mergeChanges,
  parseInput,
  type Change,
  type Instant,
  type ParseResult,
  type PushResponse,
} from '@lidwell/core';
import {z} from 'zod';

import {lockCallerAccount} from '../auth/accountLocks';
import type {ServerContext} from '../ServerContext';
import {markSlotsStale} from '../slots/slotRefresh';
import {listStoredChanges, saveRecords} from './recordRepository';

const labelField = z.string().max(200).nullable().catch(null);

/** Extracts whatever identifies an invalid change, and never fails. */
const changeLabelSchema = z
  .object({
    type: labelField,
    record: z.object({id: labelField}).catch({id: null}),
  })
  .catch({type: null, record: {id: null}});

const parseOwnChange = (
  input: unknown,
  ownerId: string,
): ParseResult<Change> => {
  const result = parseInput(changeSchema, input);
  return result.success && result.data.record.ownerId !== ownerId
    ? {
        success: false,
        message: 'record.ownerId: must be the id of the signed-in account',
      }
    : result;
};

const overwriteProfileEmail = (change: Change, email: string): Change =>
  change.type === 'profile'
    ? {type: 'profile', record: {...change.record, email}}
    : change;

const getRecordKey = ({type, record}: Change) => `${type}/${record.id}`;

/**
 * `mergedChanges` holds the winning version of every pushed record.
 * `alteredChanges` holds the old and new versions of those that the push altered.
 */
const mergePush = (
  storedChanges: readonly Change[],
  incomingChanges: readonly Change[],
  now: Instant,
) => {
  const changesByKey = new Map(
    storedChanges.map(change => [getRecordKey(change), change]),
  );
  const alteredChanges: Change[] = [];
  for (const incoming of incomingChanges) {
    const key = getRecordKey(incoming);
    const stored = changesByKey.get(key);
    const merged = stored
      ? mergeChanges(discardFutureReading(stored, incoming, now), incoming)
      : incoming;
    if (merged !== stored) {
      alteredChanges.push(...(stored ? [stored, merged] : [merged]));
    }
    // Reinserting keeps the push order, so a device's `lastSeq` is not pulled ahead of its events.
    changesByKey.delete(key);
    changesByKey.set(key, merged);
  }
  return {mergedChanges: [...changesByKey.values()], alteredChanges};
};

const storeChanges = (
  {dataSource, now}: ServerContext,
  ownerId: string,
  changes: readonly Change[],
): Promise<void> =>
  dataSource.transaction(async manager => {
    const account = await lockCallerAccount(manager, ownerId);
    const {mergedChanges, alteredChanges} = mergePush(
      await listStoredChanges(manager, ownerId, changes),
      changes.map(change => overwriteProfileEmail(change, account.email)),
      now(),
    );
    // A record whose write lost or tied also gets a new version, so that the next pull returns it.
    await saveRecords(manager, account, mergedChanges);
    await markSlotsStale(manager, account, alteredChanges, now());
  });

/** Stores the valid `inputs` in one transaction, and lists the others as rejected. */
export const pushChanges = async (
  context: ServerContext,
  ownerId: string,
  inputs: readonly unknown[],
): Promise<PushResponse> => {
  const changes: Change[] = [];
  const rejected: PushResponse['rejected'] = [];
  for (const input of inputs) {
    const result = parseOwnChange(input, ownerId);
    if (result.success) {
      changes.push(result.data);
    } else {
      const {type, record} = changeLabelSchema.parse(input);
      rejected.push({type, id: record.id, message: result.message});
    }
  }
  if (changes.length > 0) {
    await storeChanges(context, ownerId, changes);
  }
  return {rejected};
};
