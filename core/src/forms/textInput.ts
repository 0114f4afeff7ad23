import {z} from 'zod';

import {createIssue} from '../records/issues';

const MAX_NUMBER_LENGTH = 20;
const DECIMAL_PATTERN = /^[+-]?(\d+[.,]?\d*|[.,]\d+)$/;
// "1,000" and "1.000" mean one in some locales and a thousand in others.
const THOUSANDS_PATTERN = /^[+-]?[1-9]\d{0,2}[.,]\d{3}$/;

const numberText = z
  .string()
  .trim()
  .min(1, {abort: true})
  .max(MAX_NUMBER_LENGTH, {abort: true});

/** Parses a number typed with either a decimal point or a decimal comma. */
export const decimalText = numberText
  .refine(text => DECIMAL_PATTERN.test(text), createIssue('notANumber'))
  .refine(text => !THOUSANDS_PATTERN.test(text), createIssue('ambiguousNumber'))
  .transform(text => Number(text.replace(',', '.')));

export const integerText = numberText
  .refine(text => /^[+-]?\d+$/.test(text), createIssue('notAWholeNumber'))
  .transform(Number);

/** Parses blank text as null, and any other text with `schema`. */
export const allowBlank = <Output>(schema: z.ZodType<Output, string>) =>
  z
    .string()
    .transform(text => (text.trim() === '' ? null : text))
    .pipe(schema.nullable());

/** Codes tolerate spaces, hyphens and letter case. */
export const normalizeCode = (text: string): string =>
  text.replace(/[\s\u2010-\u2015-]/g, '').toUpperCase();
