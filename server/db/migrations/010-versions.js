import { required } from '../columns.js';

export const up = db =>
  db.schema
    .createTable('versions')
    .addColumn('topic', 'text', column => column.primaryKey())
    .addColumn('version', 'bigint', required)
    .execute();
