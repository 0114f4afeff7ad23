import {
  HOUR_MS,
  type CaregiverLink,
  type Instant,
  type Invite,
} from '@lidwell/core';
import {IsNull, LessThan, MoreThan, type EntityManager} from 'typeorm';

import {lockCallerAccount} from '../auth/accountLocks';
import {generateCode} from '../auth/generateCode';
import {InviteEntity} from '../database/entities/Invite';
import {HttpError} from '../http/HttpError';
import type {ServerContext} from '../ServerContext';
import {addLinkNames, findOrCreateLink} from './links';

const INVITE_LIFETIME_MS = 48 * HOUR_MS;
// Omits the look-alikes 0/O/Q, 1/I/L, 2/Z, 5/S, 8/B and U/V.
const INVITE_ALPHABET = 'ACDEFGHJKMNPRTWXY34679';

export const createInvite = (
  {dataSource, now}: ServerContext,
  patientId: string,
): Promise<Invite> =>
  dataSource.transaction(async manager => {
    await lockCallerAccount(manager, patientId);
    let invite: Invite | undefined;
    // Repeats only if the random code is already in use.
    while (!invite) {
      [invite] = await manager.query<Invite[]>(
        `INSERT INTO invites (code, patient_id, expires_at) VALUES ($1, $2, $3)
         ON CONFLICT (code) DO NOTHING RETURNING code, expires_at AS "expiresAt"`,
        [generateCode(INVITE_ALPHABET), patientId, now() + INVITE_LIFETIME_MS],
      );
    }
    return invite;
  });

/** Links `caregiverId` to the invite's patient. Returns undefined if `code` is unknown, used or expired. */
export const redeemInvite = (
  {dataSource, now}: ServerContext,
  caregiverId: string,
  code: string,
): Promise<CaregiverLink | undefined> =>
  dataSource.transaction(async manager => {
    const criteria = {code, usedBy: IsNull(), expiresAt: MoreThan(now())};
    const invite = await manager.findOneBy(InviteEntity, criteria);
    if (!invite) {
      return undefined;
    }
    const {patientId} = invite;
    if (patientId === caregiverId) {
      throw new HttpError(
        'own_invite',
        'code: belongs to the signed-in account',
      );
    }
    await lockCallerAccount(manager, caregiverId, [patientId]);
    // Another request may have used the invite while this one waited for the locks.
    const {affected} = await manager.update(InviteEntity, criteria, {
      usedBy: caregiverId,
    });
    if (affected === 0) {
      return undefined;
    }
    const link = await findOrCreateLink(
      manager,
      {patientId, caregiverId},
      now(),
    );
    const [namedLink] = await addLinkNames(manager, [link]);
    return namedLink;
  });

export const deleteExpiredInvites = async (
  manager: EntityManager,
  now: Instant,
): Promise<void> => {
  await manager.delete(InviteEntity, {expiresAt: LessThan(now)});
};
