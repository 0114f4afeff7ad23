import {AccountEntity} from '../database/entities/Account';
import type {ServerContext} from '../ServerContext';
import type {PushSender} from './PushSender';

const FOOTER =
  'You get this message because you follow this person in Lidwell. Open the app for details.';

/** The fallback of a server without a `PushSender`. */
export const createEmailAlertSender = ({
  dataSource,
  mailer,
}: ServerContext): PushSender => ({
  send: async (userId, title, body) => {
    const {email} = await dataSource.manager.findOneByOrFail(AccountEntity, {
      id: userId,
    });
    await mailer.sendText(email, title, `${title}.\n\n${body}\n\n${FOOTER}`);
  },
});
