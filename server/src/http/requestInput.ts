import {parseInput} from '@lidwell/core';
import express from 'express';
import type {z} from 'zod';

import {HttpError} from './HttpError';

export const parseSmallJsonBody = express.json({limit: '16kb'});

/** Throws a 400 that names each invalid field. An absent body is checked as an empty object. */
export const parseRequestInput = <T>(
  schema: z.ZodType<T>,
  input: unknown,
): T => {
  const result = parseInput(schema, input ?? {});
  if (!result.success) {
    throw new HttpError('invalid_request', result.message);
  }
  return result.data;
};
