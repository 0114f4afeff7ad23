import {SECOND_MS} from '@lidwell/core';
import {useFocusEffect} from '@react-navigation/native';
import {useCallback} from 'react';

import type {CancelTimer} from '../../shared/clock';
import {useServices, useSession} from '../session/sessionContext';

const POLL_INTERVAL_MS = 30 * SECOND_MS;

/** Syncs with the server while the screen is in view. */
export const usePollWhileFocused = (): void => {
  const {clock, lifecycle} = useServices();
  const {serverSync} = useSession();
  useFocusEffect(
    useCallback(() => {
      let cancelTimer: CancelTimer;
      const pollServer = () => {
        if (lifecycle.isForeground()) {
          void serverSync.sync();
        }
        cancelTimer = clock.startTimer(pollServer, POLL_INTERVAL_MS);
      };
      pollServer();
      return () => cancelTimer();
    }, [clock, lifecycle, serverSync]),
  );
};
