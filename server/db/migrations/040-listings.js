import { sql } from 'kysely';
import { flag, ownedBy, required } from '../columns.js';
import { tableWithId, textType } from '../dialect.js';

export const up = async db => {
  const text = textType(db);

  await tableWithId(db, 'listings')
    .addColumn('officeId', 'bigint', ownedBy('offices'))
    .addColumn('complexId', 'bigint', column =>
      column.notNull().references('complexes.id'),
    )
    .addColumn('areaCm2', 'integer', required)
    .addColumn('rooms', 'integer', required)
    .addColumn('floor', 'integer', required)
    .addColumn('dealType', text, required)
    .addColumn('priceKrw', 'bigint', required)
    .addColumn('depositKrw', 'bigint')
    .addColumn('status', text, required)
    .addColumn('hiddenByOperator', 'integer', flag)
    .addColumn('tenantInPlace', 'integer')
    .addColumn('totalFloors', 'integer')
    .addColumn('approvalDate', text)
    .addColumn('direction', text)
    .addColumn('bathrooms', 'integer')
    .addColumn('moveInDate', text)
    .addColumn('parking', text)
    .addColumn('maintenanceFeeKrw', 'bigint')
    .addColumn('createdAt', text, required)
    .addColumn('updatedAt', text, required)
    .execute();
  await db.schema
    .createIndex('listingsByComplex')
    .on('listings')
    .columns(['complexId', 'id'])
    .execute();
  // An office's listings are counted, checked for duplicates and matched with a
  // request from this index alone.
  await db.schema
    .createIndex('listingsByOffice')
    .on('listings')
    .columns(['officeId', 'id', 'status', 'hiddenByOperator', 'updatedAt'])
    .columns(['complexId', 'dealType', 'areaCm2', 'floor', 'rooms', 'priceKrw'])
    .execute();
  await db.schema
    .createIndex('hiddenListings')
    .on('listings')
    .column('id')
    .where(sql.ref('hiddenByOperator'), '=', 1)
    .execute();
};
