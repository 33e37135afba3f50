import { setTimeout as sleep } from 'node:timers/promises';
import { openSince } from '../../domain/request.js';
import { inTurn } from '../offices/turn.js';
import { endRequests } from './requestChanges.js';

const REQUESTS_PER_BATCH = 500;
const PAUSE_MS = 5;

const closeSomeExpired = async (trx, clock) => {
  const expired = await trx
    .selectFrom('requests')
    .select('id')
    .where('status', '=', 'open')
    .where('createdAt', '<', openSince(clock.today()))
    .limit(REQUESTS_PER_BATCH)
    .execute();
  const ids = expired.map(request => request.id);
  if (ids.length) {
    await endRequests(trx, ids, 'closed');
  }
  return ids.length;
};

export default async ({ db, clock }) => {
  while (await inTurn(db, trx => closeSomeExpired(trx, clock))) {
    await sleep(PAUSE_MS);
  }
};
