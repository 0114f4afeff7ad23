import {
  caregiverLinkSchema,
  inviteSchema,
  type CaregiverLink,
  type Invite,
} from '@lidwell/core';

import type {ApiClient} from './client';

export const createInvite = async (client: ApiClient): Promise<Invite> =>
  inviteSchema.parse((await client.post('/invites', {})).data);

export const createLink = async (
  client: ApiClient,
  code: string,
): Promise<CaregiverLink> =>
  caregiverLinkSchema.parse((await client.post('/links', {code})).data);

/** A 404 means that the other side has already removed the link. */
export const deleteLink = async (
  client: ApiClient,
  linkId: string,
): Promise<void> => {
  await client.delete(`/links/${linkId}`, {
    validateStatus: status => status === 204 || status === 404,
  });
};
