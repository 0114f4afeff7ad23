/** Delivers a notification to every phone of the account `userId`. A rejected promise is retried. */
export type PushSender = {
  send(userId: string, title: string, body: string): Promise<void>;
};
