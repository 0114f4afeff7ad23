import {mapKeys, memoize, snakeCase} from 'es-toolkit';

const getColumnName = memoize(snakeCase);

/**
 * Serializes entities for `json_populate_recordset`. A bulk insert then takes one
 * parameter, where TypeORM's takes one per value and PostgreSQL allows 65,535.
 */
export const serializeRows = (
  rows: readonly Record<string, unknown>[],
): string =>
  JSON.stringify(
    rows.map(row => mapKeys(row, (_value, key) => getColumnName(key))),
  );
