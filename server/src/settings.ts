import {parseInput} from '@lidwell/core';
import {pickBy} from 'es-toolkit';
import {z} from 'zod';

const REQUIRED_NAMES = ['DATABASE_URL', 'SMTP_URL', 'MAIL_FROM', 'PORT'];

const integerText = z
  .string()
  .regex(/^\d+$/, 'must be a non-negative integer')
  .transform(Number);

const settingsSchema = z.object({
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must be a postgres:// URL'),
  SMTP_URL: z
    .string()
    .regex(/^smtps?:\/\//, 'must be an smtp:// or smtps:// URL'),
  MAIL_FROM: z.string().includes('@', 'must contain an e-mail address'),
  PORT: integerText.pipe(z.int().max(65_535)),
  HOST: z.string().optional(),
  TRUST_PROXY: z.union([integerText, z.stringbool(), z.string()]).optional(),
  PUSH_SENDER: z.string().optional(),
  LOG_LEVEL: z.enum(['info', 'warn', 'error', 'silent']).default('info'),
});

export type ServerSettings = z.output<typeof settingsSchema>;

/** Throws an error that names each missing or invalid variable. A blank variable counts as missing. */
export const parseSettings = (
  environment: Record<string, string | undefined>,
): ServerSettings => {
  const variables = pickBy(environment, value => Boolean(value?.trim()));
  const missingNames = REQUIRED_NAMES.filter(name => !(name in variables));
  if (missingNames.length > 0) {
    throw new Error(`Missing settings: ${missingNames.join(', ')}`);
  }
  const result = parseInput(settingsSchema, variables);
  if (!result.success) {
    throw new Error(`Invalid settings: ${result.message}`);
  }
  return result.data;
};
