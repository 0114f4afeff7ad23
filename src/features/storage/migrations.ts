import {runTransaction, type SqlExecutor} from './sql';

/** Migration N takes `PRAGMA user_version` from N to N + 1. A released migration is never edited. */
const MIGRATIONS: readonly (readonly string[])[] = [
  [
    `CREATE TABLE records (
      owner_id TEXT NOT NULL,
      type TEXT NOT NULL,
      id TEXT NOT NULL,
      index_instant INTEGER,
      body TEXT NOT NULL,
      PRIMARY KEY (owner_id, type, id)
    )`,
    'CREATE INDEX records_by_instant ON records (owner_id, type, index_instant)',
    `CREATE TABLE outbox (
      sequence INTEGER PRIMARY KEY AUTOINCREMENT,
      owner_id TEXT NOT NULL,
      type TEXT NOT NULL,
      id TEXT NOT NULL,
      rejection_message TEXT,
      UNIQUE (owner_id, type, id)
    )`,
    `CREATE TABLE slot_days (
      owner_id TEXT NOT NULL,
      date TEXT NOT NULL,
      slots TEXT NOT NULL,
      PRIMARY KEY (owner_id, date)
    )`,
    `CREATE TABLE replay_states (
      owner_id TEXT PRIMARY KEY,
      horizon_date TEXT,
      stale_from INTEGER
    )`,
    'CREATE TABLE local_values (key TEXT PRIMARY KEY, value TEXT NOT NULL)',
  ],
];

export const migrateDatabase = async (sql: SqlExecutor): Promise<void> => {
  const [row] = await sql.execute<{user_version: number}>(
    'PRAGMA user_version',
  );
  const storedVersion = row?.user_version ?? 0;
  if (storedVersion > MIGRATIONS.length) {
    throw new Error(
      `database version ${storedVersion} is newer than the supported version ${MIGRATIONS.length}`,
    );
  }
  for (const [index, statements] of MIGRATIONS.entries()) {
    if (index >= storedVersion) {
      await runTransaction(sql, async () => {
        for (const statement of statements) {
          await sql.execute(statement);
        }
        await sql.execute(`PRAGMA user_version = ${index + 1}`);
      });
    }
  }
};
