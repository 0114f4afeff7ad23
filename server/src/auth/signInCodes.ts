import {randomUUID} from 'node:crypto';

import {MINUTE_MS} from '@lidwell/core';
import {In, LessThan, MoreThan, type EntityManager} from 'typeorm';

import {SignInCodeEntity} from '../database/entities/SignInCode';
import {hashText} from '../hashText';
import type {Mailer} from '../mail/mailer';
import {generateCode} from './generateCode';

const CODE_LIFETIME_MINUTES = 10;
const MAX_FAILED_ATTEMPTS = 5;

/** Earlier codes stay valid: mail can arrive out of order, and anyone can request a code for any address. */
export const createSignInCode = async (
  manager: EntityManager,
  email: string,
): Promise<string> => {
  const code = generateCode('0123456789');
  await manager.insert(SignInCodeEntity, {
    id: randomUUID(),
    email,
    codeHash: hashText(code),
    expiresAt: Date.now() + CODE_LIFETIME_MINUTES * MINUTE_MS,
    failedAttemptCount: 0,
  });
  return code;
};

export const sendSignInCode = (
  mailer: Mailer,
  email: string,
  code: string,
): Promise<void> =>
  mailer.sendText(
    email,
    'Your Lidwell sign-in code',
    [
      `Your Lidwell sign-in code is ${code}`,
      `Enter it in the app within ${CODE_LIFETIME_MINUTES} minutes. It works once.`,
      'If you did not ask for a code, you can ignore this message.',
    ].join('\n\n'),
  );

/**
 * Returns whether `code` was valid. A wrong code counts against every valid code of
 * `email`, so the caller must commit the transaction in both cases.
 */
export const consumeSignInCode = async (
  manager: EntityManager,
  email: string,
  code: string,
): Promise<boolean> => {
  const validCodes = await manager.find(SignInCodeEntity, {
    where: {
      email,
      expiresAt: MoreThan(Date.now()),
      failedAttemptCount: LessThan(MAX_FAILED_ATTEMPTS),
    },
    order: {id: 'ASC'},
    lock: {mode: 'pessimistic_write'},
  });
  const match = validCodes.find(({codeHash}) => codeHash === hashText(code));
  if (match) {
    await manager.delete(SignInCodeEntity, {id: match.id});
    return true;
  }
  await manager.increment(
    SignInCodeEntity,
    {id: In(validCodes.map(({id}) => id))},
    'failedAttemptCount',
    1,
  );
  return false;
};

export const deleteExpiredSignInCodes = async (
  manager: EntityManager,
): Promise<void> => {
  await manager.delete(SignInCodeEntity, {expiresAt: LessThan(Date.now())});
};
