import {z} from 'zod';

/**
 * Maps a feed key to the last record version pulled from that feed. A followed patient's
 * key is the link's serial number, so a patient who is linked again starts from version 0.
 */
export type Cursor = Map<number, number>;

/** The key of the caller's own records. Link serial numbers start at 1. */
export const OWN_FEED_KEY = 0;

const RADIX = 36;
// Ten base-36 digits stay within the safe integer range.
const ENTRY_PATTERN = /^[0-9a-z]{1,10}\.[0-9a-z]{1,10}$/;

export const encodeCursor = (cursor: Cursor): string =>
  [...cursor]
    .map(
      ([key, version]) => `${key.toString(RADIX)}.${version.toString(RADIX)}`,
    )
    .join('_');

const decodeEntry = (entry: string) =>
  entry.split('.').map(digits => parseInt(digits, RADIX)) as [number, number];

/** An absent or empty cursor decodes to the start of every feed. */
export const cursorField = z
  .string()
  .default('')
  .transform(text => (text === '' ? [] : text.split('_')))
  .refine(
    entries => entries.every(entry => ENTRY_PATTERN.test(entry)),
    'must be the cursor of an earlier pull',
  )
  .transform((entries): Cursor => new Map(entries.map(decodeEntry)));
