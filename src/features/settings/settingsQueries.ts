import {
  DEFAULT_REMINDER_SETTINGS,
  getLatestTiming,
  type Profile,
  type ReminderSettings,
  type Timing,
} from '@lidwell/core';

import {findRecord, listRecords} from '../storage/recordRepository';
import type {SqlExecutor} from '../storage/sql';

export type EffectiveSettings = Timing & ReminderSettings;

/** The zone and windows come from the latest facts, which outrank the Profile and Settings records. */
export const getSettings = async (
  sql: SqlExecutor,
  ownerId: string,
): Promise<EffectiveSettings> => {
  const timing = getLatestTiming(
    await listRecords(sql, ownerId, 'timingChange'),
  );
  if (!timing) {
    throw new Error(`owner ${ownerId} has no timingChange with a timezone`);
  }
  const {leadMinutes, repeatMinutes} =
    (await findRecord(sql, ownerId, 'settings', ownerId)) ??
    DEFAULT_REMINDER_SETTINGS;
  return {...timing, leadMinutes, repeatMinutes};
};

export const getProfile = async (
  sql: SqlExecutor,
  ownerId: string,
): Promise<Profile> => {
  const profile = await findRecord(sql, ownerId, 'profile', ownerId);
  if (!profile) {
    throw new Error(`owner ${ownerId} has no profile`);
  }
  return profile;
};
