import {randomUUID} from 'node:crypto';

import type {Device} from '@lidwell/core';
import {groupBy, mapValues, maxBy, uniq} from 'es-toolkit';
import {Any, IsNull, type EntityManager} from 'typeorm';

import {loadDisplayNames} from '../caregivers/displayNames';
import type {Alert} from '../database/entities/Alert';
import {LinkEntity, type Link} from '../database/entities/Link';
import {serializeRows} from '../database/serializeRows';
import type {MissedSlot} from '../slots/slotStatus';
import {listRecords} from '../sync/recordRepository';
import type {AlertQueue} from './AlertQueue';
import {composeAlert} from './alertText';

type Patient = {
  name: string;
  pillbox: Device | undefined;
  missedSlots: readonly MissedSlot[];
};

/** Maps each patient's id to the paired pillbox that synced last. */
const loadPillboxes = async (
  manager: EntityManager,
  patientIds: readonly string[],
): Promise<Record<string, Device | undefined>> => {
  const devices = await listRecords(manager, patientIds, 'device');
  const pairedDevices = devices.filter(({status}) => status !== 'unpaired');
  return mapValues(
    groupBy(pairedDevices, device => device.ownerId),
    ownerDevices => maxBy(ownerDevices, device => device.lastSeenAt ?? 0),
  );
};

/** Builds one alert per dose time, from the slots that closed after `link` was made. */
const buildAlerts = (link: Link, patient: Patient): Alert[] => {
  const alertsByDoseTime = new Map<number, Alert>();
  const slots = patient.missedSlots.filter(
    slot => slot.windowClosesAt >= link.createdAt,
  );
  for (const slot of slots) {
    const alert: Alert = alertsByDoseTime.get(slot.scheduledAt) ?? {
      id: randomUUID(),
      patientId: link.patientId,
      caregiverId: link.caregiverId,
      scheduledAt: slot.scheduledAt,
      timezone: slot.timezone,
      missedSlotIds: [],
      message: composeAlert(
        {...slot, patientName: patient.name},
        patient.pillbox,
      ),
      correction: null,
    };
    alert.missedSlotIds.push(slot.id);
    alertsByDoseTime.set(slot.scheduledAt, alert);
  }
  return [...alertsByDoseTime.values()];
};

/** Queues an alert for each caregiver and dose time that has none yet. */
export const queueMissedDoseAlerts = async (
  manager: EntityManager,
  alertQueue: AlertQueue,
  missedSlots: readonly MissedSlot[],
): Promise<void> => {
  if (missedSlots.length === 0) {
    return;
  }
  const slotsByPatientId = groupBy(missedSlots, slot => slot.ownerId);
  const links = await manager.findBy(LinkEntity, {
    patientId: Any(Object.keys(slotsByPatientId)),
    revokedAt: IsNull(),
  });
  const patientIds = uniq(links.map(link => link.patientId));
  const getDisplayName = await loadDisplayNames(manager, patientIds);
  const pillboxes = await loadPillboxes(manager, patientIds);
  const alerts = links.flatMap(link =>
    buildAlerts(link, {
      name: getDisplayName(link.patientId),
      pillbox: pillboxes[link.patientId],
      missedSlots: slotsByPatientId[link.patientId] ?? [],
    }),
  );
  const insertedRows = await manager.query<{id: string}[]>(
    `INSERT INTO alerts SELECT * FROM json_populate_recordset(NULL::alerts, $1)
     ON CONFLICT (patient_id, scheduled_at, caregiver_id) DO NOTHING RETURNING id`,
    [serializeRows(alerts)],
  );
  await alertQueue.enqueueJobs(
    manager,
    insertedRows.map(({id}) => ({alertId: id, kind: 'missed'})),
  );
};
