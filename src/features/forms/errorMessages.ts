import {isAxiosError} from 'axios';

import {i18n} from '../localisation/i18n';
import {CommandRefusedError} from '../storage/CommandRefusedError';

export const isExpectedError = (error: unknown): boolean =>
  isAxiosError(error) || error instanceof CommandRefusedError;

/** Puts a failed command in the user's words. `messagesByStatus` explains the HTTP statuses of one route. */
export const getErrorMessage = (
  error: unknown,
  messagesByStatus: Partial<Record<number, string>> = {},
): string => {
  if (error instanceof CommandRefusedError) {
    return i18n.t(`common:errors.${error.reason}`);
  }
  if (!isAxiosError(error)) {
    return i18n.t('common:errors.unexpected');
  }
  if (!error.response) {
    return i18n.t('common:errors.cannotConnect');
  }
  if (error.response.status === 429) {
    const retryAfterSeconds =
      Number(error.response.headers['retry-after']) || 60;
    return i18n.t('common:errors.rateLimited', {
      count: Math.ceil(retryAfterSeconds / 60),
    });
  }
  return (
    messagesByStatus[error.response.status] ?? i18n.t('common:errors.server')
  );
};
