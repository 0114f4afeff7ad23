import {randomUUID} from 'node:crypto';

import {
  caregiverLinkSchema,
  sessionResponseSchema,
  type Profile,
} from '@lidwell/core';

import type {MailInbox} from '../../../dev/server/mailInbox';
import {ApiClient} from './ApiClient';

type SignInTarget = {url: string; inbox: MailInbox};

export type TestUser = {
  id: string;
  email: string;
  token: string;
  profile: Profile;
  api: ApiClient;
};

export const TIMEZONE = 'America/New_York';

export const generateEmail = () => `${randomUUID()}@example.com`;

export const requestSignInCode = async (
  {url, inbox}: SignInTarget,
  email: string,
) => {
  await new ApiClient(url).fetchJson('POST', '/auth/code', {email});
  return inbox.waitForSignInCode(email);
};

/** Signs in through the real routes, with the code from the inbox. */
export const signIn = async (
  server: SignInTarget,
  {email = generateEmail(), timezone = TIMEZONE} = {},
): Promise<TestUser> => {
  const code = await requestSignInCode(server, email);
  const {token, profile} = sessionResponseSchema.parse(
    await new ApiClient(server.url).fetchJson('POST', '/auth/verify', {
      email,
      code,
      timezone,
    }),
  );
  return {
    id: profile.id,
    email,
    token,
    profile,
    api: new ApiClient(server.url, token),
  };
};

export const setDisplayName = ({api, profile}: TestUser, displayName: string) =>
  api.pushChanges([
    {
      type: 'profile',
      record: {...profile, displayName, updatedAt: profile.updatedAt + 1},
    },
  ]);

export const linkCaregiver = async (patient: TestUser, caregiver: TestUser) => {
  const {code} = await patient.api.fetchJson('POST', '/invites');
  return caregiverLinkSchema.parse(
    await caregiver.api.fetchJson('POST', '/links', {code}),
  );
};
