import type {Services} from '../app/services';

export const logError: Services['logError'] = (operation, error) => {
  // Logs the stack alone: an HTTP error's properties hold the token and the request body.
  const description = error instanceof Error ? error.stack : String(error);
  console.error(`${operation} failed: ${description}`);
};
