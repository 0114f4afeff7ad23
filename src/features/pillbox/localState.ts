import {defineLocalValue, type LocalValue} from '../storage/localValues';
import type {EraOffsets} from './sync/eraOffsets';

/** How this phone reaches a box. A `bleId` means nothing to another phone. */
export type ConnectionTarget = {deviceId: string; bleId: string};

export const connectionTargetValue = defineLocalValue<ConnectionTarget | null>(
  'pillbox/connectionTarget',
  null,
);

/** True from an overflow of the box's log until the user dismisses the notice. */
export const hasLostOpeningsValue = defineLocalValue(
  'pillbox/hasLostOpenings',
  false,
);

/** True from pairing until a sync has set the box's clock. */
export const isClockSetPendingValue = defineLocalValue(
  'pillbox/isClockSetPending',
  false,
);

/** Outlives unpairing, because pairing again reads on from `lastSeq`. */
export const getEraOffsetsValue = (
  deviceId: string,
): LocalValue<EraOffsets | null> =>
  defineLocalValue<EraOffsets | null>(`pillbox/eraOffsets/${deviceId}`, null);
