import type {PermissionStatus as SystemStatus} from 'react-native-permissions';

import type {PermissionStatus} from '../app/services';

/** Returns the status of a feature that needs every one of `statuses` to be granted. */
export const combineStatuses = (
  statuses: readonly SystemStatus[],
): PermissionStatus => {
  if (statuses.includes('unavailable')) {
    return 'unavailable';
  }
  if (statuses.includes('blocked')) {
    return 'blocked';
  }
  return statuses.includes('denied') ? 'requestable' : 'granted';
};
