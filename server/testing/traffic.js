import assert from 'node:assert/strict';
import { setTimeout as sleep } from 'node:timers/promises';
import { eventually } from './commands.js';

const WRITERS = 4;
const MOST_CALLS_EACH = 5000;

// Posts listings until stopped. `stop` gives those that the server acknowledged.
export const keepPosting = ({ agent, complex }, { call }) => {
  const acknowledged = [];
  let priceKrw = 450_000_000;
  let stopped = false;

  const write = async () => {
    for (let calls = 0; !stopped && calls < MOST_CALLS_EACH; calls += 1) {
      priceKrw += 1;
      const body = {
        complexId: complex.id,
        areaM2: 84,
        rooms: 3,
        floor: 5,
        dealType: 'sale',
        priceKrw,
      };
      const reply = await call('POST /listings', {
        token: agent.token,
        body,
      }).catch(() => null);
      await (reply?.status === 201 ? acknowledged.push(reply.body) : sleep(20));
    }
  };
  const writers = Array.from({ length: WRITERS }, write);

  return {
    nextSuccess: () => {
      const before = acknowledged.length;
      return eventually(() => assert.ok(acknowledged.length > before));
    },
    stop: async () => {
      stopped = true;
      await Promise.all(writers);
      return acknowledged;
    },
  };
};

// Each acknowledged listing is stored, and no listing lacks its discount.
export const assertAllKept = async ({ db }, acknowledged) => {
  const rows = await db
    .selectFrom('listings')
    .leftJoin('listingFigures', 'listingId', 'id')
    .select(['id', 'priceKrw', 'listingId'])
    .execute();
  const prices = new Map(rows.map(row => [row.id, row.priceKrw]));
  assert.deepEqual(
    acknowledged.filter(({ id, priceKrw }) => prices.get(id) !== priceKrw),
    [],
  );
  assert.deepEqual(
    rows.filter(row => row.listingId === null),
    [],
  );
};
