import { ownedBy, required } from '../columns.js';
import { tableWithId, textType } from '../dialect.js';

export const up = async db => {
  const text = textType(db);

  await db.schema
    .createTable('signInAttempts')
    .addColumn('key', text, column => column.primaryKey())
    .addColumn('attempts', 'integer', required)
    .addColumn('expiresAt', text, required)
    .execute();

  await db.schema
    .createTable('passwordResets')
    .addColumn('userId', text, column => ownedBy('users')(column).primaryKey())
    .addColumn('codeHash', text, required)
    .addColumn('expiresAt', text, required)
    .execute();

  await db.schema
    .createTable('operator')
    .addColumn('id', 'integer', column => column.primaryKey())
    .addColumn('passwordHash', text, required)
    .execute();

  await tableWithId(db, 'operatorLog')
    .addColumn('action', text, required)
    .addColumn('details', text, required)
    .addColumn('createdAt', text, required)
    .execute();
};
