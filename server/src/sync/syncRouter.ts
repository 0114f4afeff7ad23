import {idField, MAX_PUSH_CHANGES, pullResponseSchema} from '@lidwell/core';
import express, {Router} from 'express';
import {z} from 'zod';

import {requireSession} from '../auth/requireSession';
import {HttpError} from '../http/HttpError';
import {parseRequestInput} from '../http/requestInput';
import type {ServerContext} from '../ServerContext';
import {cursorField} from './cursor';
import {pullChanges} from './pullChanges';
import {pushChanges} from './pushChanges';

const pushRequestSchema = z.object({changes: z.array(z.unknown())});
const pullQuerySchema = z.object({
  since: cursorField,
  patientId: idField.optional(),
});
// Changes are stored in wire format and need no encoding.
const pullMetadataSchema = pullResponseSchema.omit({changes: true});

export const createSyncRouter = (context: ServerContext): Router => {
  const {dataSource, now} = context;
  const router = Router();

  router.post(
    '/sync/push',
    requireSession(dataSource),
    express.json({limit: '2mb'}),
    async (request, response) => {
      const {accountId} = response.locals.session;
      const {changes} = parseRequestInput(pushRequestSchema, request.body);
      if (changes.length > MAX_PUSH_CHANGES) {
        throw new HttpError(
          'payload_too_large',
          `changes: must not exceed ${MAX_PUSH_CHANGES} items, got ${changes.length}`,
        );
      }
      response.json(await pushChanges(context, accountId, changes));
    },
  );

  router.get(
    '/sync/pull',
    requireSession(dataSource),
    async (request, response) => {
      const {accountId} = response.locals.session;
      const query = parseRequestInput(pullQuerySchema, request.query);
      const {changes, ...metadata} = await pullChanges(
        context,
        accountId,
        query,
      );
      response.json({
        changes,
        ...z.encode(pullMetadataSchema, {...metadata, serverTime: now()}),
      });
    },
  );

  return router;
};
