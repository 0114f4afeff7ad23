import {randomBytes} from 'node:crypto';

import {DAY_MS, HOUR_MS} from '@lidwell/core';
import {LessThan, type EntityManager} from 'typeorm';

import {SessionEntity, type Session} from '../database/entities/Session';
import {selectEntities} from '../database/selectEntities';
import {hashText} from '../hashText';

const TOKEN_BYTE_COUNT = 32;
const IDLE_TIMEOUT_MS = 180 * DAY_MS;
// Avoids a write on every request.
const RENEWAL_INTERVAL_MS = HOUR_MS;

/** Returns the bearer token. Only its hash is stored. */
export const createSession = async (
  manager: EntityManager,
  accountId: string,
): Promise<string> => {
  const token = randomBytes(TOKEN_BYTE_COUNT).toString('base64url');
  await manager.insert(SessionEntity, {
    tokenHash: hashText(token),
    accountId,
    lastUsedAt: Date.now(),
  });
  return token;
};

/** Restarts the session's idle timeout. Returns null if `token` is unknown or expired. */
export const resumeSession = async (
  manager: EntityManager,
  token: string,
): Promise<Session | null> => {
  const tokenHash = hashText(token);
  const [session] = await selectEntities(
    manager,
    SessionEntity,
    'WHERE token_hash = $1',
    [tokenHash],
  );
  const now = Date.now();
  if (!session || now - session.lastUsedAt > IDLE_TIMEOUT_MS) {
    return null;
  }
  if (now - session.lastUsedAt > RENEWAL_INTERVAL_MS) {
    await manager.update(SessionEntity, {tokenHash}, {lastUsedAt: now});
  }
  return session;
};

export const deleteSession = async (
  manager: EntityManager,
  {tokenHash}: Session,
): Promise<void> => {
  await manager.delete(SessionEntity, {tokenHash});
};

export const deleteExpiredSessions = async (
  manager: EntityManager,
): Promise<void> => {
  await manager.delete(SessionEntity, {
    lastUsedAt: LessThan(Date.now() - IDLE_TIMEOUT_MS),
  });
};
