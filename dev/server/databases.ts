import {randomBytes} from 'node:crypto';
import {userInfo} from 'node:os';
import {Client, escapeIdentifier} from 'pg';

export type Database = {url: string; drop: () => Promise<void>};

export const DEV_DATABASE_NAME = 'lidwell_dev';

const DEFAULT_SERVER_URL = 'postgres://localhost:5432/postgres';
const CONNECTION_TIMEOUT_MS = 10_000;

const getServerUrl = (): URL => {
  const url = new URL(process.env.DATABASE_URL || DEFAULT_SERVER_URL);
  // pg falls back on USER, which containers and CI runners often leave unset.
  url.username ||= process.env.PGUSER ?? userInfo().username;
  return url;
};

const withAdminClient = async (
  operation: (client: Client) => Promise<unknown>,
): Promise<void> => {
  const url = getServerUrl();
  const client = new Client({
    connectionString: url.href,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  await client.connect().catch((cause: NodeJS.ErrnoException) => {
    throw new Error(
      `Cannot connect to PostgreSQL at ${url.host} as ${url.username} (${cause.message || cause.code}): start it, or set DATABASE_URL.`,
      {cause},
    );
  });
  try {
    await operation(client);
  } finally {
    await client.end();
  }
};

/** Creates the database `name` on the server of `DATABASE_URL`, unless it exists. */
export const ensureDatabase = async (name: string): Promise<Database> => {
  await withAdminClient(async client => {
    const {rowCount} = await client.query(
      'SELECT FROM pg_database WHERE datname = $1',
      [name],
    );
    if (rowCount === 0) {
      await client.query(`CREATE DATABASE ${escapeIdentifier(name)}`);
    }
  });
  const url = getServerUrl();
  url.pathname = `/${name}`;
  return {
    url: url.href,
    drop: () =>
      withAdminClient(client =>
        client.query(
          `DROP DATABASE IF EXISTS ${escapeIdentifier(name)} WITH (FORCE)`,
        ),
      ),
  };
};

export const createTemporaryDatabaseName = (): string =>
  `lidwell_test_${randomBytes(6).toString('hex')}`;

export const createTemporaryDatabase = (): Promise<Database> =>
  ensureDatabase(createTemporaryDatabaseName());
