import {
  discardFutureReading,
  mergeChanges,
  type CaregiverLink,
  type Change,
  type Instant,
  type PullResponse,
} from '@lidwell/core';
import {clamp, groupBy, isEqual, keyBy} from 'es-toolkit';

import type {ApiClient} from '../api/client';
import {pullChanges} from '../api/syncRequests';
import type {AccountStore} from '../storage/AccountStore';
import {deleteOwnerData, listRecordsByIds} from '../storage/recordRepository';
import {listOwnerIds} from '../storage/slotRefresh';
import type {StoreTransaction} from '../storage/StoreTransaction';
import {pullStateValue, updatePullState} from './pullState';

type FetchedPage = PullResponse & {serverClockOffsetMs: number};

/** Merges pulled records of one owner and type. A newer local version stays, and is still in the outbox. */
const mergeRecordGroup = async (
  transaction: StoreTransaction,
  pulledChanges: readonly Change[],
  serverTime: Instant,
): Promise<void> => {
  const [firstChange] = pulledChanges;
  if (!firstChange) {
    return;
  }
  const {type} = firstChange;
  const {ownerId} = firstChange.record;
  const localRecords = await listRecordsByIds(
    transaction.sql,
    ownerId,
    type,
    pulledChanges.map(change => change.record.id),
  );
  const localRecordsById = keyBy(localRecords, record => record.id);

  const newVersions: Change[] = [];
  const replacedVersions: Change[] = [];
  for (const pulledChange of pulledChanges) {
    const localRecord = localRecordsById[pulledChange.record.id];
    if (!localRecord) {
      newVersions.push(pulledChange);
      continue;
    }
    const localChange = {type, record: localRecord} as Change;
    const mergedChange = mergeChanges(
      pulledChange,
      discardFutureReading(localChange, pulledChange, serverTime),
    );
    if (!isEqual(mergedChange, localChange)) {
      newVersions.push(mergedChange);
      replacedVersions.push(localChange);
    }
  }
  await transaction.storeChanges(ownerId, newVersions, replacedVersions);
};

/** Erases each patient that the account no longer follows, and drops each stored link that is not in `activeLinks`. */
export const removeEndedLinks = async (
  {sql, ownerId}: StoreTransaction,
  activeLinks: readonly CaregiverLink[],
): Promise<void> => {
  for (const storedOwnerId of await listOwnerIds(sql)) {
    if (
      storedOwnerId !== ownerId &&
      !activeLinks.some(link => link.patientId === storedOwnerId)
    ) {
      await deleteOwnerData(sql, storedOwnerId);
    }
  }
  const state = await pullStateValue.read(sql);
  const links = state.links.filter(link =>
    activeLinks.some(activeLink => activeLink.id === link.id),
  );
  await pullStateValue.write(sql, {...state, links});
};

const applyPage = async (
  transaction: StoreTransaction,
  page: FetchedPage,
): Promise<void> => {
  const {sql} = transaction;
  const {cursor, links, serverTime, serverClockOffsetMs} = page;
  for (const changes of Object.values(
    groupBy(page.changes, ({type, record}) => `${record.ownerId}/${type}`),
  )) {
    await mergeRecordGroup(transaction, changes, serverTime);
  }
  await removeEndedLinks(transaction, links);
  if (page.more) {
    // Replaying half a history would show false misses, so slots and new links wait for the last page.
    await updatePullState(sql, {cursor});
  } else {
    await pullStateValue.write(sql, {
      cursor,
      links,
      isRestored: true,
      lastPulledAt: serverTime,
      serverClockOffsetMs,
    });
    await transaction.refreshAllSlots();
  }
};

/** The smallest offset that puts `serverTime` within the request, so that latency never counts as skew. */
const estimateClockOffset = (
  serverTime: Instant,
  sentAt: Instant,
  receivedAt: Instant,
): number => serverTime - clamp(serverTime, sentAt, receivedAt);

/** Downloads every change after the stored cursor. Each page commits with its cursor. */
export const pullPages = async (
  store: AccountStore,
  client: ApiClient,
  signal: AbortSignal,
  onPage: (changeCount: number) => void,
): Promise<void> => {
  const fetchPage = async (cursor: string | null): Promise<FetchedPage> => {
    const sentAt = store.clock.now();
    const page = await pullChanges(client, cursor, signal);
    onPage(page.changes.length);
    return {
      ...page,
      serverClockOffsetMs: estimateClockOffset(
        page.serverTime,
        sentAt,
        store.clock.now(),
      ),
    };
  };
  const storePage = (page: FetchedPage) =>
    store.write(transaction => applyPage(transaction, page));

  const {cursor} = await store.read(sql => pullStateValue.read(sql));
  let page = await fetchPage(cursor);
  while (page.more) {
    // The next page downloads while this one is stored.
    [page] = await Promise.all([fetchPage(page.cursor), storePage(page)]);
  }
  await storePage(page);
};
