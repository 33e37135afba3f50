// What each load said, kept so that the store can be worked out again without
// any one of them. Only the loader reads these tables.
import { flag, required } from '../columns.js';
import { bytesType, tableWithId, textType } from '../dialect.js';

const DEGREES = 'double precision';

export const up = async db => {
  const text = textType(db);
  const index = (table, by, columns) =>
    db.schema
      .createIndex(`${table}By${by}`)
      .on(table)
      .columns(columns)
      .execute();
  const tableOfLoads = async (name, addColumns) => {
    await addColumns(
      tableWithId(db, name).addColumn('loadId', 'bigint', required),
    ).execute();
    await index(name, 'Load', ['loadId']);
  };
  const tableWithGivenId = name =>
    db.schema
      .createTable(name)
      .addColumn('id', 'integer', column => column.primaryKey());

  // One way in which deal files describe a complex.
  await tableWithGivenId('spellings')
    .addColumn('regionName', text, required)
    .addColumn('type', text, required)
    .addColumn('lot', text, required)
    .addColumn('name', text, required)
    .addColumn('road', text, required)
    .addColumn('builtYear', text, required)
    .addColumn('complexId', 'bigint')
    .addColumn('placedLat', DEGREES)
    .addColumn('placedLng', DEGREES)
    .execute();
  await index('spellings', 'Region', ['regionName', 'type']);

  // The deals that one load lists under one spelling, packed.
  await tableOfLoads('sightings', table =>
    table
      .addColumn('spellingId', 'integer', required)
      .addColumn('kind', text, required)
      .addColumn('firstDay', 'integer', required)
      .addColumn('lastDay', 'integer', required)
      .addColumn('deals', bytesType(db), required),
  );
  await index('sightings', 'Spelling', ['spellingId', 'lastDay', 'loadId']);

  await tableOfLoads('loadedMonths', table =>
    table
      .addColumn('province', text, required)
      .addColumn('firstDate', text, required)
      .addColumn('lastDate', text, required),
  );

  await tableOfLoads('legalDongs', table =>
    table
      .addColumn('code', text, required)
      .addColumn('fullName', text, required)
      .addColumn('abolished', 'integer', flag),
  );

  // `address` is the end of a lot or road address, and `regionKey` its start.
  await tableOfLoads('addressFacts', table =>
    table
      .addColumn('source', text, required)
      .addColumn('regionKey', text, required)
      .addColumn('address', text, required)
      .addColumn('lat', DEGREES)
      .addColumn('lng', DEGREES)
      .addColumn('type', text)
      .addColumn('names', text)
      .addColumn('households', 'integer')
      .addColumn('completionYear', 'integer'),
  );
  await index('addressFacts', 'Address', ['address']);

  await tableOfLoads('schools', table =>
    table
      .addColumn('authority', text, required)
      .addColumn('asOf', text, required)
      .addColumn('lat', DEGREES, required)
      .addColumn('lng', DEGREES, required),
  );

  await tableOfLoads('backdropFeatures', table =>
    table
      .addColumn('layer', text, required)
      .addColumn('json', text, required)
      .addColumn('credit', text),
  );

  // What the running load will change when it is published.
  await tableWithGivenId('stagedComplexes')
    .addColumn('type', text)
    .addColumn('name', text)
    .addColumn('dongCode', text)
    .addColumn('regionName', text)
    .addColumn('lot', text)
    .addColumn('roadAddress', text)
    .addColumn('lat', DEGREES)
    .addColumn('lng', DEGREES)
    .addColumn('households', 'integer')
    .addColumn('completionYear', 'integer')
    .addColumn('nearestElementaryM', 'integer')
    .execute();
  await tableWithGivenId('stagedSpellings')
    .addColumn('complexId', 'bigint')
    .execute();
  await tableWithGivenId('stagedStaleComplexes').execute();
};
