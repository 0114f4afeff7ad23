import {randomUUID} from 'node:crypto';

import type {Instant} from '@lidwell/core';
import EventEmitter from 'eventemitter3';
import {pino} from 'pino';

import {startServer} from '../../server/src/startServer';
import type {Unsubscribe} from '../../src/shared/unsubscribe';
import {BenchDatabase} from './BenchDatabase';
import type {BenchPush, BenchSnapshot} from './benchProtocol';
import {findSignInCode, startMailInbox, type MailInbox} from './mailInbox';
import {RecordingPushSender, type PushMessage} from './RecordingPushSender';

export type BackendOptions = {
  databaseUrl: string;
  /** Defaults to a free port. */
  apiPort?: number;
  /** Defaults to loopback. */
  apiHost?: string;
  logPush?: (message: PushMessage) => void;
};

export type BenchBackend = {
  apiUrl: string;
  inbox: MailInbox;
  now: () => Instant;
  getSnapshot: () => BenchSnapshot;
  onChange: (listener: () => void) => Unsubscribe;
  /** Ignores an instant in the past, unless the clock has never been set. */
  advanceClock: (instant: Instant) => Promise<void>;
  sweep: () => Promise<void>;
  /** Erases all accounts and messages, and restarts the clock at `startInstant`. */
  reset: (startInstant: Instant) => Promise<void>;
  stop: () => Promise<void>;
};

/** Starts the real server with the bench's clock, inbox and push sender handed in. */
export const startBenchBackend = async ({
  databaseUrl,
  apiPort = 0,
  apiHost = '127.0.0.1',
  logPush,
}: BackendOptions): Promise<BenchBackend> => {
  const events = new EventEmitter<'change'>();
  const database = new BenchDatabase(databaseUrl);
  const now = () => Date.now() + (database.identity.clockOffsetMs ?? 0);

  let pushes: BenchPush[] = [];
  const pushSender = new RecordingPushSender(message => {
    pushes = [...pushes, {...message, id: randomUUID()}];
    logPush?.(message);
    events.emit('change');
  });

  const inbox = await startMailInbox();
  inbox.onMessage(() => events.emit('change'));
  const closeDependencies = () => Promise.all([inbox.stop(), database.close()]);

  const server = await database
    .open()
    .then(() =>
      startServer({
        databaseUrl,
        smtpUrl: inbox.smtpUrl,
        mailFrom: 'Lidwell <lidwell@example.com>',
        port: apiPort,
        host: apiHost,
        pushSender,
        now,
        logger: pino({level: 'error'}),
      }),
    )
    .catch(async (error: unknown) => {
      await closeDependencies();
      throw error;
    });

  return {
    apiUrl: server.url,
    inbox,
    now,
    sweep: server.sweep,
    getSnapshot: () => ({
      ...database.identity,
      mail: inbox
        .listMessages()
        .map(message => ({...message, signInCode: findSignInCode(message)})),
      pushes,
    }),
    onChange: listener => {
      events.on('change', listener);
      return () => events.off('change', listener);
    },
    advanceClock: async instant => {
      if (database.identity.clockOffsetMs === null || instant > now()) {
        await database.updateIdentity({clockOffsetMs: instant - Date.now()});
        events.emit('change');
      }
    },
    reset: async startInstant => {
      await database.deleteServerData();
      await database.updateIdentity({
        benchId: randomUUID(),
        clockOffsetMs: startInstant - Date.now(),
      });
      inbox.clear();
      pushes = [];
      events.emit('change');
    },
    stop: async () => {
      await server.stop();
      await closeDependencies();
    },
  };
};
