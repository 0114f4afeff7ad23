import type {EntityManager, EntitySchema} from 'typeorm';

/** For queries on the sync path, where building the query with `find` costs more than running it. */
export const selectEntities = <Entity>(
  manager: EntityManager,
  entity: EntitySchema<Entity>,
  clauses: string,
  parameters: unknown[],
): Promise<Entity[]> => {
  const {columns, tableName} = manager.dataSource.getMetadata(entity);
  const selectList = columns
    .map(column => `${column.databaseName} AS "${column.propertyName}"`)
    .join(', ');
  return manager.query(
    `SELECT ${selectList} FROM ${tableName} ${clauses}`,
    parameters,
  );
};
