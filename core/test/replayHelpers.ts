import {compareSlots, getSlotStatus, replayFacts, type Facts} from '../src';
import {buildSchedule, buildTimingChange, MEDICATION_ID} from './builders';

export const MONDAY = '2027-01-11';
export const TUESDAY = '2027-01-12';

export const getSlotId = (time: string, date = MONDAY) =>
  `${MEDICATION_ID}/${date}/${time}`;

/** Replays `facts` for an account in New York. Without `schedules`, one medication is due at 08:00 and 20:00. */
export const replayDate = (facts: Partial<Facts>, date = MONDAY) =>
  replayFacts(
    {
      schedules: [buildSchedule()],
      lidEvents: [],
      doseActions: [],
      ...facts,
      timingChanges: [buildTimingChange(), ...(facts.timingChanges ?? [])],
    },
    date,
  )
    .filter(slot => slot.date === date)
    .sort(compareSlots);

/** Maps each wall time of Monday to its status at `now`. */
export const replayStatuses = (facts: Partial<Facts>, now: number) =>
  Object.fromEntries(
    replayDate(facts).map(slot => [slot.time, getSlotStatus(slot, now)]),
  );

export const replayTimes = (facts: Partial<Facts>, date = MONDAY) =>
  replayDate(facts, date).map(slot => slot.time);
