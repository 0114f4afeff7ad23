import {MINUTE_MS, type Instant} from '@lidwell/core';
import {useEffect, useState} from 'react';

import type {CancelTimer} from '../../shared/clock';
import {useServices} from '../session/sessionContext';

/**
 * Returns phone time plus `offsetMs`, updated each minute and on foreground. It is never before
 * `dataLoadedAt`, because a window can open at the instant of a save.
 */
export const useNow = (dataLoadedAt: Instant = 0, offsetMs = 0): Instant => {
  const {clock, lifecycle} = useServices();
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
    const unsubscribe = lifecycle.subscribe(updateNow);
    return () => {
      cancelTimer();
      unsubscribe();
    };
  }, [clock, lifecycle, offsetMs]);

  return Math.max(phoneNow, dataLoadedAt) + offsetMs;
};
