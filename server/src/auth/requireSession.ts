import type {NextFunction, Request, Response} from 'express';
import type {DataSource} from 'typeorm';

import type {Session} from '../database/entities/Session';
import {HttpError} from '../http/HttpError';
import {resumeSession} from './sessions';

/** Creates middleware that sets `response.locals.session` from the bearer token, or answers 401. */
export const requireSession =
  (dataSource: DataSource) =>
  async (
    request: Request,
    response: Response<unknown, {session: Session}>,
    next: NextFunction,
  ): Promise<void> => {
    const token = request.get('Authorization')?.match(/^Bearer +(\S+)$/i)?.[1];
    const session = token && (await resumeSession(dataSource.manager, token));
    if (!session) {
      throw new HttpError(
        'unauthorized',
        'Authorization: bearer token is missing, unknown or expired',
        {
          headers: {'WWW-Authenticate': 'Bearer'},
        },
      );
    }
    response.locals.session = session;
    next();
  };
