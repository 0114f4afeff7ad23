import {
  emailField,
  sessionResponseSchema,
  signInCodeField,
  timezoneField,
} from '@lidwell/core';
import {Router} from 'express';
import {z} from 'zod';

import {HttpError} from '../http/HttpError';
import {RateLimit} from '../http/RateLimit';
import {parseRequestInput, parseSmallJsonBody} from '../http/requestInput';
import {isRecipientRefused} from '../mail/mailer';
import type {ServerContext} from '../ServerContext';
import {deleteAccount, signIn} from './accounts';
import {requireSession} from './requireSession';
import {deleteSession} from './sessions';
import {createSignInCode, sendSignInCode} from './signInCodes';

const codeRequestSchema = z.object({email: emailField});
const verifyRequestSchema = z.object({
  email: emailField,
  code: signInCodeField,
  timezone: timezoneField,
});

export const createAuthRouter = (context: ServerContext): Router => {
  const {dataSource, mailer} = context;
  const codeRequestLimit = new RateLimit(dataSource, {
    name: 'codeRequest',
    maxPerSubject: 10,
    maxPerClient: 300,
  });
  const codeGuessLimit = new RateLimit(dataSource, {
    name: 'codeGuess',
    maxPerSubject: 15,
    maxPerClient: 300,
  });
  const router = Router();

  router.post('/auth/code', parseSmallJsonBody, async (request, response) => {
    const {email} = parseRequestInput(codeRequestSchema, request.body);
    const requester = {subject: email, clientAddress: request.ip};
    await codeRequestLimit.consumePoint(requester);
    const code = await createSignInCode(dataSource.manager, email);
    try {
      await sendSignInCode(mailer, email, code);
    } catch (cause) {
      if (isRecipientRefused(cause)) {
        throw new HttpError(
          'invalid_request',
          'email: refused by the SMTP server',
          {cause},
        );
      }
      // Retrying during an SMTP outage must not lock the user out afterwards.
      await codeRequestLimit.refundPoint(requester);
      throw new HttpError(
        'mail_unavailable',
        'the SMTP server did not accept the message',
        {cause},
      );
    }
    response.sendStatus(204);
  });

  router.post('/auth/verify', parseSmallJsonBody, async (request, response) => {
    const body = parseRequestInput(verifyRequestSchema, request.body);
    const requester = {subject: body.email, clientAddress: request.ip};
    await codeGuessLimit.consumePoint(requester);
    const session = await signIn(context, body);
    if (!session) {
      throw new HttpError('invalid_code', 'code: is wrong, used or expired');
    }
    await codeGuessLimit.refundPoint(requester);
    response.json(z.encode(sessionResponseSchema, session));
  });

  router.post(
    '/auth/sign-out',
    requireSession(dataSource),
    async (_request, response) => {
      await deleteSession(dataSource.manager, response.locals.session);
      response.sendStatus(204);
    },
  );

  router.delete(
    '/account',
    requireSession(dataSource),
    async (_request, response) => {
      await deleteAccount(context, response.locals.session.accountId);
      response.sendStatus(204);
    },
  );

  return router;
};
