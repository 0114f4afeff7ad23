import {sessionResponseSchema, type SessionResponse} from '@lidwell/core';

import {formatAuthorization, type ApiClient} from './client';

export const requestCode = async (
  client: ApiClient,
  email: string,
): Promise<void> => {
  await client.post('/auth/code', {email});
};

export const verifyCode = async (
  client: ApiClient,
  body: {email: string; code: string; timezone: string},
): Promise<SessionResponse> =>
  sessionResponseSchema.parse((await client.post('/auth/verify', body)).data);

export const revokeToken = async (
  client: ApiClient,
  token: string,
): Promise<void> => {
  await client.post(
    '/auth/sign-out',
    {},
    {headers: {Authorization: formatAuthorization(token)}},
  );
};

export const deleteServerAccount = async (client: ApiClient): Promise<void> => {
  await client.delete('/account');
};
