import type {Device, LidEvent, Profile} from '@lidwell/core';

import {
  listMedications,
  type ScheduledMedication,
} from '../medications/medicationQueries';
import {findPairedDevice} from '../pillbox/deviceRepository';
import {getSettings, type EffectiveSettings} from '../settings/settingsQueries';
import {
  findLastDatedOpening,
  findRecord,
  hasLaterUndatedOpening,
} from '../storage/recordRepository';
import type {SqlExecutor} from '../storage/sql';

export type PatientSummary = {
  ownerId: string;
  profile: Profile;
  settings: EffectiveSettings;
  medications: ScheduledMedication[];
  device: Device | null;
  /** The last opening whose time is known. */
  lastOpening: LidEvent | null;
  hasLaterUndatedOpening: boolean;
};

/** Returns null once a followed patient has been erased from this phone. */
export const loadPatientSummary = async (
  sql: SqlExecutor,
  ownerId: string,
): Promise<PatientSummary | null> => {
  const profile = await findRecord(sql, ownerId, 'profile', ownerId);
  if (!profile) {
    return null;
  }
  const lastOpening = await findLastDatedOpening(sql, ownerId);
  return {
    ownerId,
    profile,
    settings: await getSettings(sql, ownerId),
    medications: await listMedications(sql, ownerId),
    device: await findPairedDevice(sql, ownerId),
    lastOpening,
    hasLaterUndatedOpening: await hasLaterUndatedOpening(
      sql,
      ownerId,
      lastOpening,
    ),
  };
};

export const getPatientName = ({displayName, email}: Profile): string =>
  displayName || email;
