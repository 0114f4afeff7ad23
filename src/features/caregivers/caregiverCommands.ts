import type {CaregiverLink} from '@lidwell/core';

import {createLink, deleteLink} from '../api/caregiverRequests';
import type {AccountSession} from '../session/AccountSession';
import {removeEndedLinks} from '../sync/pullPages';
import {pullStateValue} from '../sync/pullState';

export const followPatient = async (
  session: AccountSession,
  inviteCode: string,
): Promise<CaregiverLink> => {
  const link = await createLink(session.client, inviteCode);
  await session.serverSync.sync();
  return link;
};

/** Ends a link from either side. It also ends on this phone at once, because the next pull may fail. */
export const endLink = async (
  session: AccountSession,
  linkId: string,
): Promise<void> => {
  await deleteLink(session.client, linkId);
  // Waits for any pull in flight, whose answer still lists the link.
  await session.serverSync.sync();
  await session.store.write(async transaction => {
    const {links} = await pullStateValue.read(transaction.sql);
    await removeEndedLinks(
      transaction,
      links.filter(link => link.id !== linkId),
    );
  });
};
