import { required } from '../columns.js';
import { tableWithId, textType } from '../dialect.js';

export const up = db => {
  const text = textType(db);
  return tableWithId(db, 'loadJobs')
    .addColumn('task', text, required)
    .addColumn('state', text, required)
    .addColumn('filesJson', text, required)
    .addColumn('progressJson', text)
    .addColumn('reportJson', text)
    .addColumn('error', text)
    .addColumn('startedAt', text, required)
    .addColumn('aliveAtMs', 'bigint', required)
    .execute();
};
