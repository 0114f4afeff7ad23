import express, {type Express, type Request, type Response} from 'express';
import helmet from 'helmet';
import type {Logger} from 'pino';
import {pinoHttp} from 'pino-http';

import {createAuthRouter} from '../auth/authRouter';
import {createCaregiverRouter} from '../caregivers/caregiverRouter';
import type {ServerContext} from '../ServerContext';
import {createSyncRouter} from '../sync/syncRouter';
import {handleError} from './errorHandler';
import {HttpError} from './HttpError';

/** Express's `trust proxy` setting: all or none, a hop count, or a comma-separated list of subnets. */
export type TrustProxy = boolean | number | string;

/** Logs the route pattern only: URLs and headers hold tokens, ids and client addresses. */
const createRequestLogger = (logger: Logger) =>
  pinoHttp({
    logger,
    wrapSerializers: false,
    serializers: {
      req: ({id, method}: Request) => ({id, method}),
      res: ({statusCode, req}: Response) => ({
        statusCode,
        route: (req.route as {path: string} | undefined)?.path,
      }),
      // `handleError` logs the cause, without its message.
      err: () => undefined,
    },
  });

export const createApp = (
  context: ServerContext,
  trustProxy: TrustProxy,
): Express => {
  const app = express();
  app.set('trust proxy', trustProxy);
  app.set('etag', false);
  app.use(createRequestLogger(context.logger));
  app.use(helmet());
  app.use((_request, response, next) => {
    response.set('Cache-Control', 'no-store');
    next();
  });

  app.get('/health', async (_request, response) => {
    await context.dataSource.query('SELECT 1').catch((cause: unknown) => {
      throw new HttpError('database_unavailable', 'PostgreSQL is unreachable', {
        cause,
      });
    });
    response.json({status: 'ok'});
  });
  app.use(createAuthRouter(context));
  app.use(createSyncRouter(context));
  app.use(createCaregiverRouter(context));

  app.use(() => {
    throw new HttpError('not_found', 'no route matches the method and path');
  });
  app.use(handleError);
  return app;
};
