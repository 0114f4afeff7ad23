import {z} from 'zod';

import type {KeyValueStore} from '../../app/services';

const CREDENTIALS_KEY = 'credentials';

const credentialsSchema = z.object({
  ownerId: z.string(),
  email: z.string(),
  token: z.string().nullable(),
});

/** `token` is null once the server has rejected it. */
export type Credentials = z.output<typeof credentialsSchema>;

export const loadCredentials = async (
  keyValueStore: KeyValueStore,
): Promise<Credentials | null> => {
  const json = await keyValueStore.getItem(CREDENTIALS_KEY);
  return json === null ? null : credentialsSchema.parse(JSON.parse(json));
};

export const saveCredentials = (
  keyValueStore: KeyValueStore,
  credentials: Credentials,
): Promise<void> =>
  keyValueStore.setItem(CREDENTIALS_KEY, JSON.stringify(credentials));

export const deleteCredentials = (
  keyValueStore: KeyValueStore,
): Promise<void> => keyValueStore.removeItem(CREDENTIALS_KEY);
