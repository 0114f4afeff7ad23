import {
  caregiverLinkSchema,
  idField,
  inviteCodeField,
  inviteSchema,
} from '@lidwell/core';
import {Router} from 'express';
import {z} from 'zod';

import {requireSession} from '../auth/requireSession';
import {HttpError} from '../http/HttpError';
import {RateLimit} from '../http/RateLimit';
import {parseRequestInput, parseSmallJsonBody} from '../http/requestInput';
import type {ServerContext} from '../ServerContext';
import {createInvite, redeemInvite} from './invites';
import {revokeLink} from './links';

const linkRequestSchema = z.object({code: inviteCodeField});

export const createCaregiverRouter = (context: ServerContext): Router => {
  const {dataSource, now} = context;
  const inviteGuessLimit = new RateLimit(dataSource, {
    name: 'inviteGuess',
    maxPerSubject: 10,
    maxPerClient: 100,
  });
  const inviteCreationLimit = new RateLimit(dataSource, {
    name: 'inviteCreation',
    maxPerSubject: 100,
    maxPerClient: 1000,
  });
  const router = Router();

  router.post(
    '/invites',
    requireSession(dataSource),
    async (request, response) => {
      const {accountId} = response.locals.session;
      await inviteCreationLimit.consumePoint({
        subject: accountId,
        clientAddress: request.ip,
      });
      const invite = await createInvite(context, accountId);
      response.json(z.encode(inviteSchema, invite));
    },
  );

  router.post(
    '/links',
    requireSession(dataSource),
    parseSmallJsonBody,
    async (request, response) => {
      const {accountId} = response.locals.session;
      const {code} = parseRequestInput(linkRequestSchema, request.body);
      const requester = {subject: accountId, clientAddress: request.ip};
      await inviteGuessLimit.consumePoint(requester);
      const link = await redeemInvite(context, accountId, code);
      if (!link) {
        throw new HttpError('not_found', 'code: is unknown, used or expired');
      }
      await inviteGuessLimit.refundPoint(requester);
      response.json(z.encode(caregiverLinkSchema, link));
    },
  );

  router.delete(
    '/links/:id',
    requireSession(dataSource),
    async (request, response) => {
      const {accountId} = response.locals.session;
      const linkId = idField.safeParse(request.params.id).data;
      const isRevoked =
        linkId !== undefined &&
        (await revokeLink(dataSource.manager, linkId, accountId, now()));
      if (!isRevoked) {
        throw new HttpError(
          'not_found',
          'id: is not a link of the signed-in account',
        );
      }
      response.sendStatus(204);
    },
  );

  return router;
};
