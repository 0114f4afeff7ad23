import {
  DAY_MS,
  getUtcEpochDay,
  isSlotResolved,
  SLOT_REACH_DAYS,
  toLocalDate,
  type DoseSlot,
} from '@lidwell/core';
import {keyBy, minBy} from 'es-toolkit';
import {IsNull, MoreThanOrEqual, type EntityManager} from 'typeorm';

import {loadDisplayNames} from '../caregivers/displayNames';
import {AlertEntity, type Alert} from '../database/entities/Alert';
import {listSlots} from '../slots/slotRepository';
import type {AlertQueue} from './AlertQueue';
import {composeCorrection} from './alertText';

// A change of zone can move a slot away from the `scheduledAt` of its alert, but by less than this.
const SLOT_REACH_MS = SLOT_REACH_DAYS * DAY_MS;

/** Lists the uncorrected alerts that `changedSlots` can affect, oldest first. */
const listAffectedAlerts = async (
  manager: EntityManager,
  patientId: string,
  changedSlots: readonly DoseSlot[],
): Promise<Alert[]> => {
  const earliestSlot = minBy(changedSlots, slot => slot.scheduledAt);
  if (!earliestSlot) {
    return [];
  }
  return manager.find(AlertEntity, {
    where: {
      patientId,
      scheduledAt: MoreThanOrEqual(earliestSlot.scheduledAt - SLOT_REACH_MS),
      correction: IsNull(),
    },
    order: {scheduledAt: 'ASC'},
  });
};

/** Queues the correction of each alert whose dose has no unresolved slot left. */
export const queueCorrections = async (
  manager: EntityManager,
  alertQueue: AlertQueue,
  patientId: string,
  changedSlots: readonly DoseSlot[],
): Promise<void> => {
  const alerts = await listAffectedAlerts(manager, patientId, changedSlots);
  const [oldestAlert] = alerts;
  if (!oldestAlert) {
    return;
  }
  const fromDay = getUtcEpochDay(oldestAlert.scheduledAt - SLOT_REACH_MS);
  const slots = await listSlots(manager, patientId, toLocalDate(fromDay));
  const slotsById = keyBy(slots, slot => slot.id);
  const unresolvedDoseTimes = new Set(
    slots.filter(slot => !isSlotResolved(slot)).map(slot => slot.scheduledAt),
  );
  const getDisplayName = await loadDisplayNames(manager, [patientId]);

  for (const alert of alerts) {
    const remainingSlots = alert.missedSlotIds.flatMap(
      id => slotsById[id] ?? [],
    );
    if (
      remainingSlots.every(isSlotResolved) &&
      !unresolvedDoseTimes.has(alert.scheduledAt)
    ) {
      const correction = composeCorrection(
        {...alert, patientName: getDisplayName(patientId)},
        remainingSlots,
      );
      await manager.update(AlertEntity, {id: alert.id}, {correction});
      await alertQueue.enqueueJobs(manager, [
        {alertId: alert.id, kind: 'correction'},
      ]);
    }
  }
};
