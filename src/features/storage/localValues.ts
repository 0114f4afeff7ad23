import type {SqlExecutor} from './sql';

/** A JSON value that belongs to this phone and is never uploaded. */
export type LocalValue<Value> = {
  read(sql: SqlExecutor): Promise<Value>;
  write(sql: SqlExecutor, value: Value): Promise<void>;
};

export const defineLocalValue = <Value>(
  key: string,
  defaultValue: Value,
): LocalValue<Value> => ({
  read: async sql => {
    const [row] = await sql.execute<{value: string}>(
      'SELECT value FROM local_values WHERE key = ?',
      [key],
    );
    return row ? (JSON.parse(row.value) as Value) : defaultValue;
  },
  write: async (sql, value) => {
    await sql.execute('REPLACE INTO local_values (key, value) VALUES (?, ?)', [
      key,
      JSON.stringify(value),
    ]);
  },
});
