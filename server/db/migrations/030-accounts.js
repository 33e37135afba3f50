import { sql } from 'kysely';
import { flag, ownedBy, required } from '../columns.js';
import { tableWithId, textType } from '../dialect.js';

export const up = async db => {
  const text = textType(db);

  await tableWithId(db, 'offices')
    .addColumn('name', text, required)
    .addColumn('registrationNo', text, required)
    .addColumn('phone', text, required)
    .addColumn('address', text)
    .addColumn('brokerName', text)
    .addColumn('staffCount', 'integer')
    .addColumn('foundedYear', 'integer')
    .addColumn('verified', 'integer', flag)
    .addColumn('refusal', text)
    .addColumn('refusalReason', text)
    .addColumn('countedListings', 'integer')
    .addColumn('oldestCountedUpdate', text)
    .addColumn('createdAt', text, required)
    .execute();
  // Anyone may apply under a number, but only one office is verified under it.
  await db.schema
    .createIndex('verifiedOfficesByNumber')
    .unique()
    .on('offices')
    .expression(sql`replace("registrationNo", '-', '')`)
    .where(sql.ref('verified'), '=', 1)
    .execute();
  // With the verified in it, SQLite would start every join of listings from here.
  await db.schema
    .createIndex('unverifiedOffices')
    .on('offices')
    .columns(['refusal', 'id'])
    .where(sql.ref('verified'), '=', 0)
    .execute();

  await db.schema
    .createTable('officeDongs')
    .addColumn('officeId', 'bigint', ownedBy('offices'))
    .addColumn('dongCode', text, required)
    .addPrimaryKeyConstraint('officeDongsKey', ['officeId', 'dongCode'])
    .execute();
  await db.schema
    .createIndex('officeDongsByDong')
    .on('officeDongs')
    .columns(['dongCode', 'officeId'])
    .execute();

  await db.schema
    .createTable('users')
    .addColumn('id', text, column => column.primaryKey())
    .addColumn('email', text, column => column.notNull().unique())
    .addColumn('passwordHash', text, required)
    .addColumn('displayName', text, required)
    .addColumn('officeId', 'bigint', column =>
      column.references('offices.id').onDelete('set null'),
    )
    .addColumn('createdAt', text, required)
    .execute();
  await db.schema
    .createIndex('usersByOffice')
    .on('users')
    .column('officeId')
    .execute();

  // A session with no user is the operator's.
  await db.schema
    .createTable('sessions')
    .addColumn('tokenHash', text, column => column.primaryKey())
    .addColumn('userId', text, column =>
      column.references('users.id').onDelete('cascade'),
    )
    .addColumn('expiresAt', text, required)
    .execute();
  await db.schema
    .createIndex('sessionsByUser')
    .on('sessions')
    .column('userId')
    .execute();

  await db.schema
    .createTable('submissions')
    .addColumn('userId', text, ownedBy('users'))
    .addColumn('key', text, required)
    .addColumn('answer', text, required)
    .addColumn('createdAt', text, required)
    .addPrimaryKeyConstraint('submissionsKey', ['userId', 'key'])
    .execute();
};
