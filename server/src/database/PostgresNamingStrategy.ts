import {snakeCase} from 'es-toolkit';
import {DefaultNamingStrategy, type Table} from 'typeorm';

/** Uses snake_case columns and PostgreSQL's default constraint names, so migrations can be plain SQL. */
export class PostgresNamingStrategy extends DefaultNamingStrategy {
  override columnName(propertyName: string): string {
    return snakeCase(propertyName);
  }

  override primaryKeyName(table: Table | string): string {
    return `${this.getTableName(table)}_pkey`;
  }

  override foreignKeyName(table: Table | string, columns: string[]): string {
    return `${this.getTableName(table)}_${columns.join('_')}_fkey`;
  }

  override uniqueConstraintName(
    table: Table | string,
    columns: string[],
  ): string {
    return `${this.getTableName(table)}_${columns.join('_')}_key`;
  }
}
