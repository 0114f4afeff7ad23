import {v5 as uuidV5} from 'uuid';

import type {LocalDate, WallTime} from '../time/localDate';

// Stored ids derive from this value; changing it would duplicate every device and opening.
const ID_NAMESPACE = '3f0c9a52-6d1e-4b7a-8e44-5c2b91d7a6f0';

export const deriveDeviceId = (ownerId: string, serial: string): string =>
  uuidV5(`device/${ownerId}/${serial}`, ID_NAMESPACE);

export const deriveLidEventId = (
  deviceId: string,
  logId: number,
  seq: number,
): string => uuidV5(`lidEvent/${deviceId}/${logId}/${seq}`, ID_NAMESPACE);

/** Rule 1: a slot is identified by its medication, local date and wall time. */
export const formatSlotId = (
  medicationId: string,
  date: LocalDate,
  time: WallTime,
): string => `${medicationId}/${date}/${time}`;

export const parseSlotId = (
  slotId: string,
): {medicationId: string; date: LocalDate; time: WallTime} => {
  const [medicationId, date, time] = slotId.split('/');
  if (!medicationId || !date || !time) {
    throw new Error(`slotId "${slotId}" does not match medicationId/date/time`);
  }
  return {medicationId, date, time};
};
