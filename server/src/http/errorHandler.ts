import type {ErrorRequestHandler} from 'express';
import {z} from 'zod';

import {describeError} from '../describeError';
import {HttpError} from './HttpError';

/** The errors that Express's router and body parser raise for a malformed request. */
const clientErrorSchema = z.object({
  status: z.int().min(400).max(499),
  message: z.string(),
  type: z.string().optional(),
  limit: z.number().optional(),
});

const toHttpError = (error: unknown): HttpError => {
  if (error instanceof HttpError) {
    return error;
  }
  const clientError = clientErrorSchema.safeParse(error).data;
  if (!clientError) {
    return new HttpError('internal_error', 'internal server error', {
      cause: error,
    });
  }
  switch (clientError.type) {
    case 'entity.too.large':
      return new HttpError(
        'payload_too_large',
        `body: must not exceed ${clientError.limit} bytes`,
      );
    case 'entity.parse.failed':
      return new HttpError(
        'invalid_request',
        'body: must be a valid JSON object',
      );
    default:
      return new HttpError('invalid_request', clientError.message);
  }
};

export const handleError: ErrorRequestHandler = (
  error,
  request,
  response,
  _next,
) => {
  const {status, headers, code, message, cause} = toHttpError(error);
  if (cause !== undefined) {
    request.log.error({error: describeError(cause)}, message);
  }
  response.status(status).set(headers).json({error: {code, message}});
};
