import { sql } from 'kysely';
import { flag, required } from '../columns.js';
import { tableWithId, textType } from '../dialect.js';

export const up = async db => {
  const text = textType(db);

  await db.schema
    .createTable('regions')
    .addColumn('code', text, column => column.primaryKey())
    .addColumn('parentCode', text)
    .addColumn('level', text, required)
    .addColumn('name', text, required)
    .addColumn('fullName', text, required)
    .execute();
  await db.schema
    .createIndex('regionsByParent')
    .on('regions')
    .column('parentCode')
    .execute();

  // Each 리. Its 읍 or 면 is the dong in `regions`.
  await db.schema
    .createTable('villages')
    .addColumn('code', text, column => column.primaryKey())
    .addColumn('fullName', text, required)
    .execute();

  await db.schema
    .createTable('formerRegions')
    .addColumn('code', text, column => column.primaryKey())
    .addColumn('fullName', text, required)
    .addColumn('currentCode', text, required)
    .execute();

  await tableWithId(db, 'complexes')
    .addColumn('type', text, required)
    .addColumn('name', text, required)
    .addColumn('dongCode', text)
    .addColumn('regionName', text, required)
    .addColumn('lot', text, required)
    .addColumn('roadAddress', text)
    .addColumn('lat', 'double precision')
    .addColumn('lng', 'double precision')
    .addColumn('households', 'integer')
    .addColumn('completionYear', 'integer')
    .addColumn('nearestElementaryM', 'integer')
    .execute();
  await db.schema
    .createIndex('complexesByLot')
    .on('complexes')
    .columns(['dongCode', 'lot'])
    .execute();

  await tableWithId(db, 'dealRows')
    .addColumn('complexId', 'bigint', required)
    .addColumn('kind', text, required)
    .addColumn('dealDate', text, required)
    .addColumn('areaCm2', 'integer', required)
    .addColumn('floor', 'integer')
    .addColumn('priceKrw', 'bigint', required)
    .addColumn('cancelled', 'integer', flag)
    .addColumn('direct', 'integer', flag)
    .addColumn('renewal', 'integer', flag)
    .addColumn('since', 'integer', column => column.notNull().defaultTo(0))
    .addColumn('until', 'integer')
    .execute();
  await db.schema
    .createIndex('dealsByComplex')
    .on('dealRows')
    .columns(['complexId', 'kind', 'dealDate'])
    .execute();
  await db.schema
    .createIndex('retiredDeals')
    .on('dealRows')
    .column('until')
    .where('until', 'is not', null)
    .execute();

  // A load writes rows for the next edition, and publishes them all at once by
  // raising the edition's number.
  const edition = sql`coalesce((select version from versions where topic = 'edition'), 0)`;
  await db.schema
    .createView('deals')
    .as(
      db
        .selectFrom('dealRows')
        .select(['id', 'complexId', 'kind', 'dealDate', 'areaCm2', 'floor'])
        .select(['priceKrw', 'cancelled', 'direct', 'renewal'])
        .where('since', '<=', edition)
        .where(eb => eb('until', 'is', null).or('until', '>', edition)),
    )
    .execute();

  await db.schema
    .createTable('staleComplexes')
    .addColumn('complexId', 'bigint', column => column.primaryKey())
    .addColumn('version', 'bigint', required)
    .execute();
};
