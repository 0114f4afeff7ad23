import {randomBytes} from 'node:crypto';
import {userInfo} from 'node:os';

import {Client, DatabaseError, escapeIdentifier} from 'pg';

export type Database = {url: string; drop: () => Promise<void>};

const DEFAULT_DATABASE_URL = 'postgres://localhost:5432/lidwell_dev';
const CONNECTION_TIMEOUT_MS = 10_000;
const UNKNOWN_DATABASE_ERROR_CODE = '3D000';

/** Returns `DATABASE_URL`, or the URL of the database `name` on the same server. */
const getDatabaseUrl = (name?: string): URL => {
  const setting = process.env.DATABASE_URL || DEFAULT_DATABASE_URL;
  if (!URL.canParse(setting)) {
    throw new Error(
      `DATABASE_URL must be a URL such as ${DEFAULT_DATABASE_URL}.`,
    );
  }
  const url = new URL(setting);
  // pg falls back on USER, which containers and CI runners often leave unset.
  url.username ||= process.env.PGUSER ?? userInfo().username;
  url.pathname = name ?? url.pathname;
  return url;
};

const executeStatement = async (url: URL, statement: string): Promise<void> => {
  const client = new Client({
    connectionString: url.href,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  try {
    await client.connect();
    await client.query(statement);
  } catch (cause) {
    const {message, code} = cause as NodeJS.ErrnoException;
    throw new Error(
      `Cannot use PostgreSQL at ${url.host} as ${url.username} (${message || code}): start it, or set DATABASE_URL.`,
      {cause},
    );
  } finally {
    await client.end();
  }
};

const createDatabase = (name: string): Promise<void> =>
  executeStatement(
    getDatabaseUrl('postgres'),
    `CREATE DATABASE ${escapeIdentifier(name)}`,
  );

/** Creates the database of `DATABASE_URL` if it is missing, and returns its URL. */
export const ensureDevDatabase = async (): Promise<string> => {
  const url = getDatabaseUrl();
  await executeStatement(url, 'SELECT 1').catch((error: Error) => {
    if (
      error.cause instanceof DatabaseError &&
      error.cause.code === UNKNOWN_DATABASE_ERROR_CODE
    ) {
      return createDatabase(
        decodeURIComponent(url.pathname.slice(1) || url.username),
      );
    }
    throw error;
  });
  return url.href;
};

/** Creates an empty database on the server of `DATABASE_URL`. */
export const createTemporaryDatabase = async (): Promise<Database> => {
  const name = `lidwell_test_${randomBytes(6).toString('hex')}`;
  await createDatabase(name);
  return {
    url: getDatabaseUrl(name).href,
    drop: () =>
      executeStatement(
        getDatabaseUrl('postgres'),
        `DROP DATABASE IF EXISTS ${name} WITH (FORCE)`,
      ),
  };
};
