import { setTimeout as sleep } from 'node:timers/promises';
import { recountListings, storedCountHolds } from './listingCount.js';
import { inTurn } from './turn.js';

const OFFICES_PER_BATCH = 500;
const PAUSE_MS = 5;

export default async ({ db, clock }) => {
  const aged = await db
    .selectFrom('offices')
    .select('id')
    .where(({ not }) => not(storedCountHolds(clock)))
    .execute();
  while (aged.length) {
    const ids = aged.splice(-OFFICES_PER_BATCH).map(office => office.id);
    await inTurn(db, trx => recountListings(trx, clock, ids));
    await sleep(PAUSE_MS);
  }
};
