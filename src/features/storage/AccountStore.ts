import {Mutex} from 'async-mutex';
import EventEmitter from 'eventemitter3';

import type {Clock} from '../../shared/clock';
import type {Unsubscribe} from '../../shared/unsubscribe';
import {migrateDatabase} from './migrations';
import {
  runTransaction,
  type SqlConnection,
  type SqlDriver,
  type SqlExecutor,
} from './sql';
import {StoreTransaction} from './StoreTransaction';

export type CommitEvent = Pick<
  StoreTransaction,
  'hasQueuedChanges' | 'hasChangedRecordsOrSlots'
>;

export const getDatabaseName = (ownerId: string): string =>
  `lidwell-${ownerId}.sqlite`;

/**
 * One account's database. Reads and writes run one at a time, so a read sees only
 * committed data. Calling the store from inside an operation deadlocks.
 */
export class AccountStore {
  readonly ownerId: string;
  readonly clock: Clock;
  private readonly connection: SqlConnection;
  private readonly mutex = new Mutex();
  private readonly events = new EventEmitter<{commit: [CommitEvent]}>();

  private constructor(
    connection: SqlConnection,
    ownerId: string,
    clock: Clock,
  ) {
    this.connection = connection;
    this.ownerId = ownerId;
    this.clock = clock;
  }

  static async open(
    driver: SqlDriver,
    ownerId: string,
    clock: Clock,
  ): Promise<AccountStore> {
    const connection = await driver.openDatabase(getDatabaseName(ownerId));
    try {
      await connection.execute('PRAGMA journal_mode = WAL');
      // In WAL mode, the default can lose a committed dose on power loss.
      await connection.execute('PRAGMA synchronous = FULL');
      await migrateDatabase(connection);
    } catch (error) {
      await connection.close();
      throw error;
    }
    return new AccountStore(connection, ownerId, clock);
  }

  read<Result>(
    operation: (sql: SqlExecutor) => Promise<Result>,
  ): Promise<Result> {
    return this.mutex.runExclusive(() => operation(this.connection));
  }

  async write<Result>(
    operation: (transaction: StoreTransaction) => Promise<Result>,
  ): Promise<Result> {
    const {result, transaction} = await this.runOperation(operation, 'COMMIT');
    this.events.emit('commit', transaction);
    return result;
  }

  /** Runs `operation` and rolls it back, to preview what a write would do. */
  async dryRun<Result>(
    operation: (transaction: StoreTransaction) => Promise<Result>,
  ): Promise<Result> {
    const {result} = await this.runOperation(operation, 'ROLLBACK');
    return result;
  }

  onCommit(listener: (event: CommitEvent) => void): Unsubscribe {
    this.events.on('commit', listener);
    return () => this.events.off('commit', listener);
  }

  close(): Promise<void> {
    return this.mutex.runExclusive(() => this.connection.close());
  }

  private runOperation<Result>(
    operation: (transaction: StoreTransaction) => Promise<Result>,
    finalStatement: 'COMMIT' | 'ROLLBACK',
  ) {
    return this.mutex.runExclusive(async () => {
      const transaction = new StoreTransaction(
        this.connection,
        this.ownerId,
        this.clock.now(),
      );
      const result = await runTransaction(
        this.connection,
        () => operation(transaction),
        finalStatement,
      );
      return {result, transaction};
    });
  }
}
