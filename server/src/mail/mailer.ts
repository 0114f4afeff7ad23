import {SECOND_MS} from '@lidwell/core';
import {createTransport} from 'nodemailer';

export const MAX_SMTP_CONNECTIONS = 10;
const CONNECT_TIMEOUT_MS = 10 * SECOND_MS;
const SOCKET_TIMEOUT_MS = 20 * SECOND_MS;

export type Mailer = {
  /** Sends plain text only, so that text from users is never interpreted as markup. */
  sendText(to: string, subject: string, text: string): Promise<void>;
  close(): void;
};

export const createMailer = (smtpUrl: string, from: string): Mailer => {
  const transport = createTransport({
    url: smtpUrl,
    pool: true,
    maxConnections: MAX_SMTP_CONNECTIONS,
    connectionTimeout: CONNECT_TIMEOUT_MS,
    greetingTimeout: CONNECT_TIMEOUT_MS,
    socketTimeout: SOCKET_TIMEOUT_MS,
  });
  return {
    sendText: async (to, subject, text) => {
      await transport.sendMail({from, to, subject, text});
    },
    close: () => transport.close(),
  };
};

/** Whether the SMTP server permanently refused the recipient's address. */
export const isRecipientRefused = (error: unknown): boolean => {
  const {command, responseCode = 0} = error as {
    command?: string;
    responseCode?: number;
  };
  return command === 'RCPT TO' && responseCode >= 500;
};
