import type {Database, SqlJsStatic} from 'sql.js';

import type {
  SqlConnection,
  SqlDriver,
  SqlValue,
} from '../../src/features/storage/sql';

const executeStatement = <Row>(
  database: Database,
  source: string,
  params: SqlValue[],
): Row[] => {
  const statement = database.prepare(source, params);
  try {
    const columns = statement.getColumnNames();
    const rows: Row[] = [];
    while (statement.step()) {
      const values = statement.get();
      const row: Record<string, unknown> = {};
      columns.forEach((column, index) => (row[column] = values[index]));
      rows.push(row as Row);
    }
    return rows;
  } finally {
    statement.free();
  }
};

/** Real SQLite, in memory. A database outlives its connections, as a file would. */
export class SqlJsDriver implements SqlDriver {
  private readonly sqlJs: SqlJsStatic;
  private readonly databases = new Map<string, Database>();
  private readonly connections = new Map<string, SqlConnection>();

  constructor(sqlJs: SqlJsStatic) {
    this.sqlJs = sqlJs;
  }

  async openDatabase(name: string): Promise<SqlConnection> {
    if (this.connections.has(name)) {
      throw new Error(`database "${name}" is already open`);
    }
    const database = this.databases.get(name) ?? new this.sqlJs.Database();
    const connection: SqlConnection = {
      execute: async (statement, params = []) => {
        if (this.connections.get(name) !== connection) {
          throw new Error(`database "${name}" is closed`);
        }
        return executeStatement(database, statement, params);
      },
      close: async () => {
        if (this.connections.get(name) === connection) {
          this.connections.delete(name);
        }
      },
    };
    this.databases.set(name, database);
    this.connections.set(name, connection);
    return connection;
  }

  async deleteDatabase(name: string): Promise<void> {
    this.databases.get(name)?.close();
    this.databases.delete(name);
  }

  /** Returns the database file. Throws inside a write transaction. */
  exportFile(name: string): Uint8Array | undefined {
    return this.databases.get(name)?.export();
  }

  importFile(name: string, file: Uint8Array): void {
    this.databases.get(name)?.close();
    this.databases.set(name, new this.sqlJs.Database(file));
  }

  /** Frees the WebAssembly memory of every database. */
  dispose(): void {
    this.databases.forEach(database => database.close());
    this.databases.clear();
    this.connections.clear();
  }
}
