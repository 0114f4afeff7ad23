import {randomUUID} from 'node:crypto';

import type {CaregiverLink, Instant} from '@lidwell/core';
import {IsNull, type EntityManager} from 'typeorm';

import {LinkEntity, type Link} from '../database/entities/Link';
import {selectEntities} from '../database/selectEntities';
import {HttpError} from '../http/HttpError';
import {loadDisplayNames} from './displayNames';

/** Keeps a pull's URL, whose cursor has an entry per patient, within the 8 KB that common proxies allow. */
export const MAX_FOLLOWED_PATIENTS = 500;

/** Lists the links in which `accountId` is the patient or the caregiver. */
export const listActiveLinks = (
  manager: EntityManager,
  accountId: string,
): Promise<Link[]> =>
  selectEntities(
    manager,
    LinkEntity,
    'WHERE (patient_id = $1 OR caregiver_id = $1) AND revoked_at IS NULL ORDER BY serial_number',
    [accountId],
  );

export const addLinkNames = async (
  manager: EntityManager,
  links: readonly Link[],
): Promise<CaregiverLink[]> => {
  if (links.length === 0) {
    return [];
  }
  const getDisplayName = await loadDisplayNames(
    manager,
    links.flatMap(link => [link.patientId, link.caregiverId]),
  );
  return links.map(({id, patientId, caregiverId, createdAt}) => ({
    id,
    patientId,
    caregiverId,
    patientName: getDisplayName(patientId),
    caregiverName: getDisplayName(caregiverId),
    createdAt,
  }));
};

/** The caller holds the row locks of both accounts. */
export const findOrCreateLink = async (
  manager: EntityManager,
  {patientId, caregiverId}: Pick<Link, 'patientId' | 'caregiverId'>,
  now: Instant,
): Promise<Link> => {
  const links = await manager.findBy(LinkEntity, {
    caregiverId,
    revokedAt: IsNull(),
  });
  const existingLink = links.find(link => link.patientId === patientId);
  if (existingLink) {
    return existingLink;
  }
  if (links.length >= MAX_FOLLOWED_PATIENTS) {
    throw new HttpError(
      'too_many_patients',
      `an account can follow at most ${MAX_FOLLOWED_PATIENTS} patients`,
    );
  }
  const id = randomUUID();
  await manager.insert(LinkEntity, {
    id,
    patientId,
    caregiverId,
    createdAt: now,
  });
  return manager.findOneByOrFail(LinkEntity, {id});
};

/** Returns false unless `callerId` is a side of the link. Revoking twice succeeds, so a retry is safe. */
export const revokeLink = async (
  manager: EntityManager,
  id: string,
  callerId: string,
  now: Instant,
): Promise<boolean> => {
  const isCallerLinked = await manager.existsBy(LinkEntity, [
    {id, patientId: callerId},
    {id, caregiverId: callerId},
  ]);
  if (isCallerLinked) {
    await manager.update(
      LinkEntity,
      {id, revokedAt: IsNull()},
      {revokedAt: now},
    );
  }
  return isCallerLinked;
};
