import {EventEmitter, once} from 'node:events';
import type {AddressInfo} from 'node:net';
import {simpleParser} from 'mailparser';
import {SMTPServer} from 'smtp-server';

export type MailMessage = {
  to: string;
  subject: string;
  text: string;
  receivedAt: string;
};

export type MailInbox = {
  smtpUrl: string;
  /** Oldest first. */
  listMessages: () => MailMessage[];
  /** Resolves with the newest code for `email` that no earlier call has returned. */
  waitForSignInCode: (email: string) => Promise<string>;
  onMessage: (listener: () => void) => void;
  clear: () => void;
  stop: () => Promise<void>;
};

const SIGN_IN_CODE_TIMEOUT_MS = 10_000;

export const findSignInCode = ({text}: MailMessage): string | undefined =>
  /\b\d{6}\b/.exec(text)?.[0];

/** Starts a real SMTP server on a free loopback port and keeps what it receives in memory. */
export const startMailInbox = async (): Promise<MailInbox> => {
  let messages: MailMessage[] = [];
  const returnedMessages = new WeakSet<MailMessage>();
  const events = new EventEmitter().setMaxListeners(0);

  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    // Pooled clients keep their connections open, which would delay stop() by 30 s.
    closeTimeout: 1,
    onData: (stream, session, callback) => {
      simpleParser(stream).then(({subject = '', text = ''}) => {
        const receivedAt = new Date().toISOString();
        for (const {address} of session.envelope.rcptTo) {
          messages.push({to: address, subject, text, receivedAt});
        }
        events.emit('message');
        callback();
      }, callback);
    },
  });
  // A client that drops its connection is reported as an 'error' event, which would end the process.
  smtpServer.on('error', () => undefined);
  await once(smtpServer.listen(0, '127.0.0.1'), 'listening');
  const {port} = smtpServer.server.address() as AddressInfo;

  const takeSignInCode = (email: string): string | undefined => {
    for (const message of [...messages].reverse()) {
      const code = findSignInCode(message);
      if (code && message.to === email && !returnedMessages.has(message)) {
        returnedMessages.add(message);
        return code;
      }
    }
    return undefined;
  };

  const waitForSignInCode = async (email: string): Promise<string> => {
    const signal = AbortSignal.timeout(SIGN_IN_CODE_TIMEOUT_MS);
    for (;;) {
      const code = takeSignInCode(email.trim().toLowerCase());
      if (code) {
        return code;
      }
      await once(events, 'message', {signal}).catch(() => {
        throw new Error(
          `No sign-in code for ${email} within ${SIGN_IN_CODE_TIMEOUT_MS} ms`,
        );
      });
    }
  };

  return {
    smtpUrl: `smtp://127.0.0.1:${port}`,
    listMessages: () => [...messages],
    waitForSignInCode,
    onMessage: listener => void events.on('message', listener),
    clear: () => {
      messages = [];
    },
    stop: () => new Promise(resolve => smtpServer.close(resolve)),
  };
};
