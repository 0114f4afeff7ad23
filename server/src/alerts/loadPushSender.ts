import {pathToFileURL} from 'node:url';

import type {PushSender} from './PushSender';

type ModuleExports = {send?: unknown; default?: ModuleExports};

const isPushSender = (value: ModuleExports | undefined): value is PushSender =>
  typeof value?.send === 'function';

/** Imports the file at `modulePath`, which is absolute or relative to the working directory. */
export const loadPushSender = async (
  modulePath: string,
): Promise<PushSender> => {
  const moduleUrl = pathToFileURL(modulePath).href;
  const namespace = (await import(moduleUrl).catch((cause: unknown) => {
    throw new Error(
      `PUSH_SENDER "${modulePath}" failed to load: ${String(cause)}`,
      {cause},
    );
  })) as ModuleExports;
  // A default export that was compiled to CommonJS is nested one level deeper.
  const sender = [
    namespace.default,
    namespace.default?.default,
    namespace,
  ].find(isPushSender);
  if (!sender) {
    throw new Error(
      `PUSH_SENDER "${modulePath}" must export send(userId, title, body), by name or on its default export`,
    );
  }
  return sender;
};
