import {randomUUID} from 'node:crypto';

import {createDataSource} from '../../server/src/database/dataSource';
import type {BenchIdentity} from './benchProtocol';

/** Keeps the bench's clock in the same database as the records that it dated. */
export class BenchDatabase {
  identity: BenchIdentity = {benchId: randomUUID(), clockOffsetMs: null};
  private readonly dataSource: ReturnType<typeof createDataSource>;

  constructor(databaseUrl: string) {
    this.dataSource = createDataSource(databaseUrl);
  }

  async open(): Promise<void> {
    await this.dataSource.initialize();
    await this.dataSource.query(
      'CREATE TABLE IF NOT EXISTS dev_bench (id int PRIMARY KEY, identity jsonb NOT NULL)',
    );
    const [row] = await this.dataSource.query<{identity: BenchIdentity}[]>(
      'SELECT identity FROM dev_bench',
    );
    this.identity = row?.identity ?? this.identity;
  }

  async updateIdentity(changes: Partial<BenchIdentity>): Promise<void> {
    this.identity = {...this.identity, ...changes};
    await this.dataSource.query(
      'INSERT INTO dev_bench VALUES (1, $1) ON CONFLICT (id) DO UPDATE SET identity = $1',
      [this.identity],
    );
  }

  /** Empties the server's own tables only, since `DATABASE_URL` may name a database that holds others. */
  async deleteServerData(): Promise<void> {
    for (const {target} of this.dataSource.entityMetadatas) {
      await this.dataSource.manager.deleteAll(target);
    }
  }

  async close(): Promise<void> {
    if (this.dataSource.isInitialized) {
      await this.dataSource.destroy();
    }
  }
}
