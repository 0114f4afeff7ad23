import {createTemporaryDatabase} from '../../dev/server/databases';
import {createDataSource} from '../src/database/dataSource';

let database;
let dataSource;

beforeEach(async () => {
  database = await createTemporaryDatabase();
  dataSource = await createDataSource(database.url).initialize();
  await dataSource.runMigrations();
});
afterEach(async () => {
  await dataSource.destroy();
  await database.drop();
});

test('the entities match the migrated schema', async () => {
  const {upQueries} = await dataSource.driver.createSchemaBuilder().log();
  expect(upQueries.map(({query}) => query)).toEqual([]);
});

test('reverting every migration removes every table', async () => {
  for (let count = 0; count < dataSource.migrations.length; count += 1) {
    await dataSource.undoLastMigration();
  }
  expect(
    await dataSource.query(
      "SELECT tablename FROM pg_tables WHERE schemaname = 'public'",
    ),
  ).toEqual([{tablename: 'migrations'}]);
});
