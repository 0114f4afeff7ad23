import type {Change, DoseWindows, Profile, SettingsDraft} from '@lidwell/core';
import {isEqual, pick} from 'es-toolkit';

import {findRecord, listRecords} from '../storage/recordRepository';
import {
  getEditTimestamp,
  listEffectiveInstants,
  type StoreTransaction,
} from '../storage/StoreTransaction';
import {getProfile, getSettings} from './settingsQueries';

const WINDOW_FIELDS = [
  'earlyWindowMin',
  'onTimeWindowMin',
  'lateWindowMin',
] as const;
const EMPTY_TIMING = {
  timezone: null,
  earlyWindowMin: null,
  onTimeWindowMin: null,
  lateWindowMin: null,
};

const appendTimingChange = async (
  transaction: StoreTransaction,
  timing: DoseWindows | {timezone: string},
): Promise<void> => {
  const existingChanges = await listRecords(
    transaction.sql,
    transaction.ownerId,
    'timingChange',
  );
  const instants = listEffectiveInstants(
    await transaction.createTimestamp(),
    existingChanges,
  );
  await transaction.saveChanges(
    instants.map((effectiveFrom): Change => ({
      type: 'timingChange',
      record: {
        ...transaction.createRecordFields(effectiveFrom),
        ...EMPTY_TIMING,
        ...timing,
        effectiveFrom,
      },
    })),
  );
};

export const updateProfile = async (
  transaction: StoreTransaction,
  fields: Partial<Pick<Profile, 'displayName' | 'pushEnabled' | 'timezone'>>,
): Promise<void> => {
  const profile = await getProfile(transaction.sql, transaction.ownerId);
  const updatedAt = getEditTimestamp(
    await transaction.createTimestamp(),
    profile,
  );
  await transaction.saveChanges([
    {type: 'profile', record: {...profile, ...fields, updatedAt}},
  ]);
};

export const saveTimezone = async (
  transaction: StoreTransaction,
  timezone: string,
): Promise<void> => {
  await appendTimingChange(transaction, {timezone});
  await updateProfile(transaction, {timezone});
};

export const saveSettings = async (
  transaction: StoreTransaction,
  draft: SettingsDraft,
): Promise<void> => {
  const {sql, ownerId} = transaction;
  const windows = pick(draft, WINDOW_FIELDS);
  if (!isEqual(windows, pick(await getSettings(sql, ownerId), WINDOW_FIELDS))) {
    await appendTimingChange(transaction, windows);
  }
  const updatedAt = getEditTimestamp(
    await transaction.createTimestamp(),
    await findRecord(sql, ownerId, 'settings', ownerId),
  );
  await transaction.saveChanges([
    {type: 'settings', record: {...draft, id: ownerId, ownerId, updatedAt}},
  ]);
};
