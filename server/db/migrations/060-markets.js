import { required } from '../columns.js';
import { textType } from '../dialect.js';

// One row for each property type and district. `model` is JSON; the other
// columns tell a refresh whether it is still current.
export const up = async db => {
  const text = textType(db);

  await db.schema
    .createTable('markets')
    .addColumn('market', text, column => column.primaryKey())
    .addColumn('model', text, required)
    .addColumn('complexCount', 'integer', required)
    .addColumn('evidenceHash', text, required)
    .addColumn('staleVersion', 'bigint', required)
    .execute();
};
