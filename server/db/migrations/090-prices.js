import { ownedBy, required } from '../columns.js';
import { bytesType, tableWithId, textType } from '../dialect.js';

export const up = async db => {
  const text = textType(db);

  await db.schema
    .createTable('regionSummaries')
    .addColumn('code', text, required)
    .addColumn('type', text, required)
    .addColumn('parentCode', text)
    .addColumn('summary', text, required)
    .addPrimaryKeyConstraint('regionSummariesKey', ['code', 'type'])
    .execute();
  await db.schema
    .createIndex('regionSummariesByParent')
    .on('regionSummaries')
    .column('parentCode')
    .execute();

  await db.schema
    .createTable('districtFigures')
    .addColumn('code', text, column => column.primaryKey())
    .addColumn('version', 'bigint', required)
    .addColumn('basis', text, required)
    .addColumn('finderRows', bytesType(db), required)
    .execute();

  await tableWithId(db, 'savedFilters')
    .addColumn('userId', text, ownedBy('users'))
    .addColumn('name', text, required)
    .addColumn('criteria', text, required)
    .addColumn('dongCode', text)
    .addColumn('type', text)
    .addColumn('createdAt', text, required)
    .execute();
  await db.schema
    .createIndex('savedFiltersByUser')
    .on('savedFilters')
    .columns(['userId', 'id'])
    .execute();
};
