import {
  encodeChange,
  inviteSchema,
  MAX_PUSH_CHANGES,
  pushResponseSchema,
  sessionResponseSchema,
  type Change,
  type Profile,
} from '@lidwell/core';
import axios, {type AxiosInstance} from 'axios';
import {chunk} from 'es-toolkit';

import type {MailInbox} from '../server/mailInbox';

/** An account that is signed in without a phone. */
export type ApiAccount = {profile: Profile; client: AxiosInstance};

/** Signs in through the real routes, with the code from `inbox`. */
export const signInThroughApi = async (
  {apiUrl, inbox}: {apiUrl: string; inbox: MailInbox},
  email: string,
  timezone: string,
): Promise<ApiAccount> => {
  // The API is on this computer, so an HTTP_PROXY setting must not apply.
  const client = axios.create({baseURL: apiUrl, proxy: false});
  await client.post('/auth/code', {email});
  const code = await inbox.waitForSignInCode(email);
  const response = await client.post('/auth/verify', {email, code, timezone});
  const {token, profile} = sessionResponseSchema.parse(response.data);
  client.defaults.headers.common.Authorization = `Bearer ${token}`;
  return {profile, client};
};

/** Throws if the server rejects any of `changes`. */
export const pushChanges = async (
  {client}: ApiAccount,
  changes: readonly Change[],
): Promise<void> => {
  for (const batch of chunk(changes, MAX_PUSH_CHANGES)) {
    const response = await client.post('/sync/push', {
      changes: batch.map(encodeChange),
    });
    const [rejection] = pushResponseSchema.parse(response.data).rejected;
    if (rejection) {
      throw new Error(
        `The server rejected ${rejection.type} ${rejection.id}: ${rejection.message}`,
      );
    }
  }
};

export const setDisplayName = (
  account: ApiAccount,
  displayName: string,
): Promise<void> => {
  const {profile} = account;
  const record = {...profile, displayName, updatedAt: profile.updatedAt + 1};
  return pushChanges(account, [{type: 'profile', record}]);
};

export const linkCaregiver = async (
  patient: ApiAccount,
  caregiver: ApiAccount,
): Promise<void> => {
  const response = await patient.client.post('/invites');
  await caregiver.client.post('/links', {
    code: inviteSchema.parse(response.data).code,
  });
};
