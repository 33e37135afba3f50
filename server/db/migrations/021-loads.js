import { flag, ownedBy, required } from '../columns.js';
import { tableWithId, textType } from '../dialect.js';

export const up = async db => {
  const text = textType(db);
  const count = column => column.notNull().defaultTo(0);

  // `state` is loading, published, failed or removed. Only published loads count.
  await tableWithId(db, 'loads')
    .addColumn('file', text, required)
    .addColumn('kind', text)
    .addColumn('type', text)
    .addColumn('fingerprint', text)
    .addColumn('state', text, required)
    .addColumn('swept', 'integer', flag)
    .addColumn('rows', 'integer', count)
    .addColumn('added', 'integer', count)
    .addColumn('rejected', 'integer', count)
    .addColumn('errorCode', text)
    .addColumn('error', text)
    .addColumn('startedAt', text, required)
    .addColumn('finishedAt', text)
    .execute();

  await tableWithId(db, 'rejectedRows')
    .addColumn('loadId', 'bigint', ownedBy('loads'))
    .addColumn('line', 'integer', required)
    .addColumn('reason', text, required)
    .addColumn('text', text, required)
    .execute();
  await db.schema
    .createIndex('rejectedRowsByLoad')
    .on('rejectedRows')
    .columns(['loadId', 'id'])
    .execute();
};
