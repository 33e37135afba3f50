import { required } from '../columns.js';
import { tableWithId, textType } from '../dialect.js';

export const up = db => {
  const text = textType(db);
  return tableWithId(db, 'rateEditions')
    .addColumn('name', text, required)
    .addColumn('effectiveFrom', text, required)
    .addColumn('valuesJson', text, required)
    .addColumn('note', text, required)
    .addColumn('savedAt', text, required)
    .execute();
};
