export type PushMessage = {userId: string; title: string; body: string};

/** A `PushSender` that records each alert in place of delivering it. */
export class RecordingPushSender {
  readonly messages: PushMessage[] = [];
  private readonly log?: (message: PushMessage) => void;

  constructor(log?: (message: PushMessage) => void) {
    this.log = log;
  }

  send(userId: string, title: string, body: string): Promise<void> {
    const message = {userId, title, body};
    this.messages.push(message);
    this.log?.(message);
    return Promise.resolve();
  }
}
