import type {CaregiverLink} from '@lidwell/core';

import {createLink, deleteLink} from '../api/caregiverRequests';
import type {AccountSession} from '../session/AccountSession';

export const followPatient = async (
  session: AccountSession,
  inviteCode: string,
): Promise<CaregiverLink> => {
  const link = await createLink(session.client, inviteCode);
  await session.serverSync.sync();
  return link;
};

/** Ends a link from either side. The pull that follows erases a followed patient's records. */
export const endLink = async (
  session: AccountSession,
  linkId: string,
): Promise<void> => {
  await deleteLink(session.client, linkId);
  await session.serverSync.sync();
};
