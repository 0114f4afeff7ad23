import {promisifyRequest, set} from 'idb-keyval';
import initSqlJs from 'sql.js';
import wasmUrl from 'sql.js/dist/sql-wasm-browser.wasm?url';

import type {
  SqlConnection,
  SqlDriver,
  SqlValue,
} from '../../../src/features/storage/sql';
import {SqlJsDriver} from '../../standIns/SqlJsDriver';
import {appFileStore} from '../bench/browserStorage';
import type {PendingWork} from '../bench/PendingWork';

/** The writes of one transaction. */
type JournalEntry = {statement: string; params?: SqlValue[]}[];
/** Stored under the keys `[phoneId, name, index]`. */
type StoredDatabase = [file?: Uint8Array, ...journal: JournalEntry[]];

/** Passes each committed transaction to `saveEntry`, and completes the commit only when that has. */
const addJournal = (
  connection: SqlConnection,
  saveEntry: (entry: JournalEntry) => Promise<void>,
): SqlConnection => {
  let transaction: JournalEntry | null = null;
  return {
    close: () => connection.close(),
    execute: async <Row>(statement: string, params?: SqlValue[]) => {
      const rows = await connection.execute<Row>(statement, params);
      const keyword = /\w+/.exec(statement)?.[0].toUpperCase();
      if (keyword === 'BEGIN') {
        transaction = [{statement}];
      } else if (keyword === 'ROLLBACK') {
        transaction = null;
      } else if (keyword === 'COMMIT') {
        const entry = [...(transaction ?? []), {statement}];
        transaction = null;
        await saveEntry(entry);
      } else if (keyword !== 'SELECT') {
        if (transaction) {
          transaction.push({statement, params});
        } else {
          await saveEntry([{statement, params}]);
        }
      }
      return rows;
    },
  };
};

/**
 * sql.js on IndexedDB. Exporting a database is slow and ends any open transaction, so a commit
 * saves only its statements, and opening the database folds that journal into the file.
 */
export const createPersistentSqlDriver = async (
  phoneId: string,
  pendingWork: PendingWork,
): Promise<SqlDriver> => {
  const driver = new SqlJsDriver(await initSqlJs({locateFile: () => wasmUrl}));
  const getKeyRange = (name: string) =>
    IDBKeyRange.bound([phoneId, name, 0], [phoneId, name, Infinity]);

  const replaceStoredDatabase = (name: string, file?: Uint8Array) =>
    appFileStore('readwrite', store => {
      store.delete(getKeyRange(name));
      if (file) {
        store.put(file, [phoneId, name, 0]);
      }
      return promisifyRequest(store.transaction);
    });

  return {
    openDatabase: async name => {
      const [file = new Uint8Array(), ...journal] = (await appFileStore(
        'readonly',
        store => promisifyRequest(store.getAll(getKeyRange(name))),
      )) as StoredDatabase;
      driver.importFile(name, file);
      const connection = await driver.openDatabase(name);
      for (const {statement, params} of journal.flat()) {
        await connection.execute(statement, params);
      }
      await replaceStoredDatabase(name, driver.exportFile(name));

      let entryCount = 0;
      return addJournal(connection, entry => {
        entryCount += 1;
        return pendingWork.track(
          set([phoneId, name, entryCount], entry, appFileStore),
        );
      });
    },
    deleteDatabase: async name => {
      await driver.deleteDatabase(name);
      await replaceStoredDatabase(name);
    },
  };
};
