import { required } from '../columns.js';

export const up = async db => {
  // A deleted listing leaves its row behind, emptied: that is how other
  // processes learn to take it off their maps.
  await db.schema
    .createTable('listingFigures')
    .addColumn('listingId', 'bigint', column => column.primaryKey())
    .addColumn('complexId', 'bigint', required)
    .addColumn('version', 'bigint', required)
    .addColumn('comparableCount', 'integer', required)
    .addColumn('comparableSumKrw', 'bigint', required)
    .addColumn('estimate', 'text')
    // Under the average or under today's price: the map reads only these.
    .addColumn('cheap', 'integer', required)
    .execute();
  await db.schema
    .createIndex('listingFiguresByVersion')
    .on('listingFigures')
    .columns(['version', 'listingId', 'cheap'])
    .execute();

  // Its one row holds the date of the last complete refresh.
  await db.schema
    .createTable('figuresDate')
    .addColumn('id', 'integer', column => column.primaryKey())
    .addColumn('date', 'text', required)
    .execute();
};
