import {Client} from 'pg';

export const connectSqlClient = async (databaseUrl: string) => {
  const client = new Client({connectionString: databaseUrl});
  await client.connect();
  return {
    runSql: async (sql: string, parameters?: unknown[]) =>
      (await client.query(sql, parameters)).rows,
    close: () => client.end(),
  };
};
