import {MINUTE_MS, type WallTime} from '@lidwell/core';

/** Returns a number from 0 up to, but not including, 1. */
type Random = () => number;

export type DoseOutcome = {
  kind: 'opened' | 'missed' | 'taken' | 'skipped';
  /** From the scheduled time to the opening or the mark. */
  delayMs: number;
  note: string | null;
};

const MARK_REASONS = ['Out with family', 'Took it from my travel case'];
const SKIP_NOTES = ['Fasting for a blood test', 'Upset stomach', null];

/** A 32-bit linear congruential generator. */
export const createSeededRandom = (seed: number): Random => {
  let state = seed;
  return () => {
    state = (Math.imul(state, 1_664_525) + 1_013_904_223) >>> 0;
    return state / 2 ** 32;
  };
};

/** Draws what a fairly adherent patient does about the dose at `time`, given the default windows. */
export const drawOutcome = (random: Random, time: WallTime): DoseOutcome => {
  const drawDelayMs = (minMinutes: number, maxMinutes: number) =>
    Math.round(minMinutes + random() * (maxMinutes - minMinutes)) * MINUTE_MS;
  const drawNote = (notes: (string | null)[]) =>
    notes[Math.floor(random() * notes.length)] ?? null;

  // Evening doses are missed more often, which gives History a pattern to show.
  if (random() < (time >= '18:00' ? 0.13 : 0.04)) {
    return {kind: 'missed', delayMs: 0, note: null};
  }
  if (random() < 0.02) {
    return {
      kind: 'skipped',
      delayMs: drawDelayMs(0, 20),
      note: drawNote(SKIP_NOTES),
    };
  }
  if (random() < 0.03) {
    return {
      kind: 'taken',
      delayMs: drawDelayMs(5, 50),
      note: drawNote(MARK_REASONS),
    };
  }
  const delayMs = random() < 0.08 ? drawDelayMs(65, 150) : drawDelayMs(-10, 25);
  return {kind: 'opened', delayMs, note: null};
};
