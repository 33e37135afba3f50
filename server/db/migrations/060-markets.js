import { required } from '../columns.js';
import { textType } from '../dialect.js';

// One row for each property type and district. `model` and `evidence` are JSON.
export const up = async db => {
  const text = textType(db);

  await db.schema
    .createTable('markets')
    .addColumn('market', text, column => column.primaryKey())
    .addColumn('complexCount', 'integer', required)
    .addColumn('model', text, required)
    .addColumn('evidence', text, required)
    .execute();
};
