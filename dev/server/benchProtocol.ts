import type {MailMessage} from './mailInbox';
import type {PushMessage} from './RecordingPushSender';

export const API_PATH = '/api';
export const CONTROL_PATH = '/control';

export type BenchIdentity = {
  /** Changes with each reset. */
  benchId: string;
  /** Bench time minus real time. Null, which means real time, until a browser opens the bench. */
  clockOffsetMs: number | null;
};

export type BenchPush = PushMessage & {id: string};

/** What the bench page knows of the server's side. Lists are oldest first. */
export type BenchSnapshot = BenchIdentity & {
  mail: (MailMessage & {signInCode?: string})[];
  pushes: BenchPush[];
};
