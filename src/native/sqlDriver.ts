import {DocumentDirectoryPath, mkdir} from 'react-native-fs';
import {open} from 'react-native-nitro-sqlite';

import type {SqlDriver, SqlValue} from '../features/storage/sql';

/** Relative to `DocumentDirectoryPath`, which is nitro-sqlite's root on both platforms. */
const DATABASE_DIRECTORY = 'databases';

const openFile = async (name: string) => {
  // Keeps health data out of iCloud backups. Android's manifest does the same there.
  await mkdir(`${DocumentDirectoryPath}/${DATABASE_DIRECTORY}`, {
    NSURLIsExcludedFromBackupKey: true,
  });
  return open({name, location: DATABASE_DIRECTORY});
};

export const sqlDriver: SqlDriver = {
  openDatabase: async name => {
    const database = await openFile(name);
    return {
      execute: async <Row>(statement: string, params?: SqlValue[]) => {
        const {rows} = await database.executeAsync(statement, params);
        return rows._array as Row[];
      },
      close: () => Promise.resolve().then(() => database.close()),
    };
  },
  // Only a connection can delete its file.
  deleteDatabase: async name => (await openFile(name)).delete(),
};
