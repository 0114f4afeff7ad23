import {chunk} from 'es-toolkit';

export type SqlValue = string | number | null;

export type SqlExecutor = {
  /** Runs exactly one statement. */
  execute<Row = Record<string, SqlValue>>(
    statement: string,
    params?: SqlValue[],
  ): Promise<Row[]>;
};

export type SqlConnection = SqlExecutor & {close(): Promise<void>};

export type SqlDriver = {
  /** Rejects if the database is already open. */
  openDatabase(name: string): Promise<SqlConnection>;
  /** The database must be closed. */
  deleteDatabase(name: string): Promise<void>;
};

// Keeps a statement under SQLite's limit of 32,766 parameters.
const ROWS_PER_STATEMENT = 500;

/** Inserts `rows`, replacing any row that has the same unique key. */
export const replaceRows = async (
  sql: SqlExecutor,
  table: string,
  columns: readonly string[],
  rows: readonly SqlValue[][],
): Promise<void> => {
  const rowPlaceholder = `(${columns.map(() => '?').join(',')})`;
  for (const batch of chunk(rows, ROWS_PER_STATEMENT)) {
    const placeholders = batch.map(() => rowPlaceholder).join(',');
    await sql.execute(
      `REPLACE INTO ${table} (${columns.join(',')}) VALUES ${placeholders}`,
      batch.flat(),
    );
  }
};

const rollBackAfterFailure = async (sql: SqlExecutor): Promise<void> => {
  try {
    await sql.execute('ROLLBACK');
  } catch {
    // SQLite rolls back by itself on a full disk or an I/O error, and ROLLBACK then fails.
  }
};

export const runTransaction = async <Result>(
  sql: SqlExecutor,
  operation: () => Promise<Result>,
  finalStatement: 'COMMIT' | 'ROLLBACK' = 'COMMIT',
): Promise<Result> => {
  await sql.execute('BEGIN IMMEDIATE');
  try {
    const result = await operation();
    await sql.execute(finalStatement);
    return result;
  } catch (error) {
    await rollBackAfterFailure(sql);
    throw error;
  }
};
