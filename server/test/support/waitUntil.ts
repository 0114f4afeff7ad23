import {setTimeout as sleep} from 'node:timers/promises';

const POLL_INTERVAL_MS = 50;
const TIMEOUT_MS = 60_000;

export const waitUntil = async (
  condition: () => boolean | Promise<boolean>,
) => {
  const deadline = Date.now() + TIMEOUT_MS;
  while (!(await condition())) {
    if (Date.now() > deadline) {
      throw new Error(
        `condition not met within ${TIMEOUT_MS} ms: ${condition}`,
      );
    }
    await sleep(POLL_INTERVAL_MS);
  }
};
