// Stored figures, in the order in which they were written. A follower keeps its
// place as the { version, listingId } of the last row that it read.

export const selectChanges = (db, direction) =>
  db
    .selectFrom('listingFigures')
    .select(['version', 'listingId'])
    .orderBy('version', direction)
    .orderBy('listingId', direction);

export const selectChangesAfter = (db, { version, listingId }) =>
  selectChanges(db, 'asc').where(({ eb, refTuple, tuple }) =>
    eb(refTuple('version', 'listingId'), '>', tuple(version, listingId)),
  );
