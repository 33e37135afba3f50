import { required } from '../columns.js';

export const up = async db => {
  await db.schema
    .createTable('versions')
    .addColumn('topic', 'text', column => column.primaryKey())
    .addColumn('version', 'bigint', required)
    .execute();

  await db.schema
    .createTable('dailyRuns')
    .addColumn('date', 'text', column => column.primaryKey())
    .addColumn('finishedAt', 'text', required)
    .execute();
};
