import {emailField, timezoneField} from '@lidwell/core';
import express, {type ErrorRequestHandler, type Express} from 'express';
import {z} from 'zod';

import {createDemoSeeder} from '../demo/demoSeeder';
import type {BenchBackend} from './benchBackend';

const instantSchema = z.object({instant: z.int().positive()});
const emailSchema = z.object({email: emailField});
const timezoneSchema = z.object({timezone: timezoneField});

const handleError: ErrorRequestHandler = (
  error: Error,
  _request,
  response,
  _next,
) => {
  response
    .status(error instanceof z.ZodError ? 400 : 500)
    .type('text')
    .send(error.message);
};

/** The routes behind the bench's controls. They need no sign-in, so only the loopback page server mounts them. */
export const createControlApp = (backend: BenchBackend): Express => {
  const seedDemoAccounts = createDemoSeeder(backend);
  const app = express().use(express.json());

  app.get('/events', (_request, response) => {
    const sendSnapshot = () =>
      response.write(`data: ${JSON.stringify(backend.getSnapshot())}\n\n`);
    response.type('text/event-stream');
    response.on('close', backend.onChange(sendSnapshot));
    sendSnapshot();
  });

  app.post('/open', async (request, response) => {
    if (backend.getSnapshot().clockOffsetMs === null) {
      await backend.advanceClock(instantSchema.parse(request.body).instant);
    }
    response.json(backend.getSnapshot());
  });

  app.post('/clock', async (request, response) => {
    await backend.advanceClock(instantSchema.parse(request.body).instant);
    response.json({});
  });

  app.post('/sweep', async (_request, response) => {
    await backend.sweep();
    response.json(backend.getSnapshot().pushes);
  });

  app.post('/reset', async (request, response) => {
    await backend.reset(instantSchema.parse(request.body).instant);
    response.json({});
  });

  app.post('/demo-accounts', async (request, response) => {
    await seedDemoAccounts(timezoneSchema.parse(request.body).timezone);
    response.json({});
  });

  app.post('/sign-in-code', async (request, response) => {
    const {email} = emailSchema.parse(request.body);
    response.json(await backend.inbox.waitForSignInCode(email));
  });

  return app.use(handleError);
};
