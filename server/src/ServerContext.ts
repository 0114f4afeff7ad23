import type {Instant} from '@lidwell/core';
import type {Logger} from 'pino';
import type {DataSource} from 'typeorm';

import type {AlertQueue} from './alerts/AlertQueue';
import type {Mailer} from './mail/mailer';

export type ServerContext = {
  dataSource: DataSource;
  alertQueue: AlertQueue;
  mailer: Mailer;
  logger: Logger;
  /** The clock of doses, invites and records. Codes, tokens and rate limits use `Date.now`. */
  now: () => Instant;
};
