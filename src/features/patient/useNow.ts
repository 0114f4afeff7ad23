import {MINUTE_MS, type Instant} from '@lidwell/core';
import {useEffect, useState} from 'react';

import type {CancelTimer} from '../../shared/clock';
import {useServices, useSession} from '../session/sessionContext';

/** Returns phone time plus `offsetMs`, updated whenever a status can change: each minute, on foreground and on commit. */
export const useNow = (offsetMs = 0): Instant => {
  const {clock, lifecycle} = useServices();
  const {store} = useSession();
  const [phoneNow, setPhoneNow] = useState(() => clock.now());

  useEffect(() => {
    let cancelTimer: CancelTimer;
    const scheduleUpdate = () => {
      // A window includes its last instant, so a dose turns missed 1 ms after the minute.
      cancelTimer = clock.startTimer(
        updateNow,
        MINUTE_MS - ((clock.now() + offsetMs - 1) % MINUTE_MS),
      );
    };
    const updateNow = () => {
      cancelTimer();
      setPhoneNow(clock.now());
      scheduleUpdate();
    };
    scheduleUpdate();
    const subscriptions = [
      lifecycle.subscribe(updateNow),
      store.onCommit(updateNow),
    ];
    return () => {
      cancelTimer();
      subscriptions.forEach(unsubscribe => unsubscribe());
    };
  }, [clock, lifecycle, store, offsetMs]);

  return phoneNow + offsetMs;
};
