import { ownedBy, required } from '../columns.js';
import { tableWithId, textType } from '../dialect.js';

export const up = async db => {
  const text = textType(db);

  // The whole result is kept, so that it reads the same after prices change.
  await tableWithId(db, 'jeonseChecks')
    .addColumn('userId', text, ownedBy('users'))
    .addColumn('resultJson', text, required)
    .addColumn('createdAt', text, required)
    .execute();
  await db.schema
    .createIndex('jeonseChecksByUser')
    .on('jeonseChecks')
    .columns(['userId', 'id'])
    .execute();
};
