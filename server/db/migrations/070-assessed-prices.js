import { required } from '../columns.js';
import { tableWithId, textType } from '../dialect.js';

export const up = async db => {
  const text = textType(db);

  // A building's units are packed into `units`. One building can have several
  // rows, from several years or files, or from far apart in one file.
  await tableWithId(db, 'assessedBuildings')
    .addColumn('loadId', 'bigint', required)
    .addColumn('regionCode', text, required)
    .addColumn('lot', text, required)
    .addColumn('year', 'integer', required)
    .addColumn('regionName', text, required)
    .addColumn('name', text, required)
    .addColumn('roadAddress', text, required)
    .addColumn('unitCount', 'integer', required)
    .addColumn('units', text, required)
    .execute();
  await db.schema
    .createIndex('assessedBuildingsByLot')
    .on('assessedBuildings')
    .columns(['regionCode', 'lot', 'id'])
    .execute();
  await db.schema
    .createIndex('assessedBuildingsByLoad')
    .on('assessedBuildings')
    .column('loadId')
    .execute();

  // One row: how many distinct units the published loads hold.
  await db.schema
    .createTable('assessedTotal')
    .addColumn('units', 'bigint', column => column.primaryKey())
    .execute();
};
