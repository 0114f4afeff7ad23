import {SECOND_MS, type Instant} from '@lidwell/core';

import type {Clock} from '../../../shared/clock';
import type {Unsubscribe} from '../../../shared/unsubscribe';
import type {Advertisement, PillboxLink} from '../PillboxLink';
import {
  getPairingProblem,
  type FoundPillbox,
  type PairingProblem,
  type SignalStrength,
} from './pairingState';

const SCAN_TIMEOUT_MS = 20 * SECOND_MS;
// A box advertises many times a second, each time with a slightly different RSSI.
const MIN_UPDATE_INTERVAL_MS = 2 * SECOND_MS;
const MIN_STRONG_RSSI = -65;
const MIN_FAIR_RSSI = -80;

type ScanListeners = {
  onChange: (pillboxes: FoundPillbox[]) => void;
  onProblem: (problem: PairingProblem) => void;
};

const getSignalStrength = (rssi: number | null): SignalStrength => {
  // iOS reports 127 when it has no measurement.
  if (rssi === null || rssi > 0 || rssi < MIN_FAIR_RSSI) {
    return 'weak';
  }
  return rssi < MIN_STRONG_RSSI ? 'fair' : 'strong';
};

/** Lists each box once, in the order of discovery, so that no row moves under the user's finger. */
export const scanForPillboxes = (
  link: PillboxLink,
  clock: Clock,
  {onChange, onProblem}: ScanListeners,
): Unsubscribe => {
  const entries = new Map<
    string,
    {pillbox: FoundPillbox; updatedAt: Instant}
  >();
  const cancelTimeout = clock.startTimer(
    () => onProblem('notFound'),
    SCAN_TIMEOUT_MS,
  );

  const handleAdvertisement = ({bleId, name, rssi}: Advertisement) => {
    cancelTimeout();
    const now = clock.now();
    const previous = entries.get(bleId);
    // The name can arrive in a later packet than the first, and be absent from the next.
    const knownName = name ?? previous?.pillbox.name ?? null;
    const isUpToDate =
      previous?.pillbox.name === knownName &&
      now - previous.updatedAt < MIN_UPDATE_INTERVAL_MS;
    if (!isUpToDate) {
      const signal = getSignalStrength(rssi);
      const pillbox = {bleId, name: knownName, rssi, signal};
      entries.set(bleId, {pillbox, updatedAt: now});
      onChange([...entries.values()].map(entry => entry.pillbox));
    }
  };

  const stopScan = link.scan(handleAdvertisement, error =>
    onProblem(getPairingProblem(error.code) ?? 'scanFailed'),
  );
  return () => {
    cancelTimeout();
    stopScan();
  };
};
