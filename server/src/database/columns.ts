import type {EntitySchemaColumnOptions} from 'typeorm';

/** Epoch milliseconds, the unit of the dose rules. */
export const instantColumn: EntitySchemaColumnOptions = {type: 'bigint'};

export const nullableInstantColumn: EntitySchemaColumnOptions = {
  ...instantColumn,
  nullable: true,
};

/** Deleting an account deletes every row that references it. */
export const accountIdColumn: EntitySchemaColumnOptions = {
  type: 'uuid',
  foreignKey: {target: 'Account', onDelete: 'CASCADE'},
};
