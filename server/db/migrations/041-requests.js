import { ownedBy, required } from '../columns.js';
import { tableWithId, textType } from '../dialect.js';

export const up = async db => {
  const text = textType(db);
  const index = (name, table, columns) =>
    db.schema.createIndex(name).on(table).columns(columns).execute();

  await tableWithId(db, 'requests')
    .addColumn('userId', text, ownedBy('users'))
    .addColumn('type', text, required)
    .addColumn('dealType', text, required)
    .addColumn('budgetMin', 'bigint', required)
    .addColumn('budgetMax', 'bigint', required)
    .addColumn('areaMinCm2', 'integer', required)
    .addColumn('areaMaxCm2', 'integer', required)
    .addColumn('rooms', 'integer')
    .addColumn('memo', text, required)
    .addColumn('status', text, required)
    .addColumn('createdAt', text, required)
    .execute();
  await index('requestsByUser', 'requests', ['userId', 'id']);
  await index('requestsByStatus', 'requests', ['status', 'id']);

  await db.schema
    .createTable('requestDongs')
    .addColumn('requestId', 'bigint', ownedBy('requests'))
    .addColumn('dongCode', text, required)
    .addPrimaryKeyConstraint('requestDongsKey', ['requestId', 'dongCode'])
    .execute();
  await index('requestDongsByDong', 'requestDongs', ['dongCode', 'requestId']);

  await tableWithId(db, 'proposals')
    .addColumn('requestId', 'bigint', ownedBy('requests'))
    .addColumn('officeId', 'bigint', ownedBy('offices'))
    .addColumn('listingId', 'bigint', column =>
      column.references('listings.id').onDelete('set null'),
    )
    .addColumn('message', text, required)
    .addColumn('status', text, required)
    .addColumn('createdAt', text, required)
    .execute();
  await index('proposalsByRequest', 'proposals', ['requestId', 'id']);
  await index('proposalsByOffice', 'proposals', ['officeId', 'id']);
  await index('proposalsByListing', 'proposals', ['listingId']);

  // Outlives the proposal, so that removing one does not earn a second.
  await db.schema
    .createTable('requestAnswers')
    .addColumn('requestId', 'bigint', ownedBy('requests'))
    .addColumn('officeId', 'bigint', ownedBy('offices'))
    .addPrimaryKeyConstraint('requestAnswersKey', ['requestId', 'officeId'])
    .execute();
  await index('requestAnswersByOffice', 'requestAnswers', ['officeId']);
};
