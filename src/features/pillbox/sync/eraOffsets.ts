import {takeRight} from 'es-toolkit';

import type {MeasuredStatus} from './measureStatus';

// Far below the 65,536 values of `era`, so that a reused number never finds an old offset.
const MAX_ERA_COUNT = 64;

/** The clock offsets that this phone measured for one log, oldest first. */
export type EraOffsets = {
  logId: number;
  entries: {era: number; offsetMs: number}[];
};

/** Replaces the offset of the status's era. A new log discards the others, since `era` may restart with it. */
export const addMeasurement = (
  offsets: EraOffsets | null,
  {logId, era, offsetMs}: MeasuredStatus,
): EraOffsets => {
  const otherEntries =
    offsets?.logId === logId
      ? offsets.entries.filter(entry => entry.era !== era)
      : [];
  return {
    logId,
    entries: takeRight([...otherEntries, {era, offsetMs}], MAX_ERA_COUNT),
  };
};

export const findOffsetMs = (offsets: EraOffsets, era: number): number | null =>
  offsets.entries.find(entry => entry.era === era)?.offsetMs ?? null;
