import assert from 'node:assert/strict';
import { test } from 'node:test';
import { withLoadLock } from '../loader/loadLock.js';
import { seedListing } from '../testing/seedListings.js';
import { seedOffice } from '../testing/seedPeople.js';
import { seedComplex, seedDeals } from '../testing/seedPlaces.js';
import { startTestServer } from '../testing/testServer.js';
import { presentListing, selectListings } from './listingQuery.js';
import { figuresAreDue, refreshFigures } from './refreshFigures.js';
import { LISTINGS_PER_BATCH, listingsChanged } from './storeFigures.js';

const M = 1_000_000;

const start = async t => {
  const server = await startTestServer(t);
  const office = await seedOffice(server);
  const complex = await seedComplex(server);
  await seedDeals(server, complex, [
    { priceKrw: 480 * M, dealDate: '2025-08-21' },
    { priceKrw: 500 * M },
    { priceKrw: 520 * M },
    { priceKrw: 900 * M, cancelled: 1 },
    { priceKrw: 300 * M, kind: 'jeonse' },
  ]);
  await refreshFigures(server);
  const listing = await seedListing(server, office, complex);
  const read = async () =>
    (await selectListings(server.db).orderBy('listings.id').execute()).map(
      presentListing,
    );
  return { server, office, complex, listing, read };
};

test('a sale listing has its discount at once, a jeonse listing none', async t => {
  const { server, office, complex, read } = await start(t);
  await seedListing(server, office, complex, { dealType: 'jeonse' });
  const [sale, jeonse] = await read();
  assert.deepEqual(
    [sale.discountPct, sale.averageKrw, sale.comparableCount, sale.bargain],
    [10, 500 * M, 3, true],
  );
  assert.deepEqual([jeonse.discountPct, jeonse.estimate], [null, null]);
});

test('new deals leave a refresh due until one has run', async t => {
  const { server, complex, read } = await start(t);
  assert.equal(await figuresAreDue(server), false);
  await seedDeals(server, complex, [{ priceKrw: 900 * M }]);
  assert.equal(await figuresAreDue(server), true);
  await refreshFigures(server);
  assert.equal((await read())[0].discountPct, 25);
  assert.equal(await figuresAreDue(server), false);
});

test('a sale leaves the average the day after its anniversary', async t => {
  const { server, read } = await start(t);
  server.clock.moveTo('2026-08-22');
  assert.equal(await figuresAreDue(server), true);
  await refreshFigures(server);
  assert.equal((await read())[0].discountPct, null);
});

test('the daily refresh does not write figures that are the same', async t => {
  const { server, office, complex } = await start(t);
  const { id } = await seedListing(server, office, complex, {
    dealType: 'jeonse',
  });
  const stored = server.db
    .selectFrom('listingFigures')
    .selectAll()
    .where('listingId', '=', id);
  const before = await stored.executeTakeFirstOrThrow();
  server.clock.moveTo('2026-08-22');
  await refreshFigures(server);
  assert.deepEqual(await stored.executeTakeFirst(), before);
});

test('edits and a second load during a long refresh all end up right', async t => {
  const { server, complex, listing, read } = await start(t);
  const { db, clock } = server;
  const { id, ...copy } = listing;
  await db
    .insertInto('listings')
    .values(Array(LISTINGS_PER_BATCH * 2).fill(copy))
    .execute();
  await seedDeals(server, complex, [{ priceKrw: 900 * M }]);

  const edit = async () => {
    for (let price = 320; price >= 300; price -= 1) {
      await db.transaction().execute(async trx => {
        await trx
          .updateTable('listings')
          .set({ priceKrw: price * M })
          .where('id', '=', id)
          .execute();
        await listingsChanged(trx, clock, [id]);
      });
    }
  };
  const refresh = () =>
    withLoadLock(server, locked => refreshFigures({ db: locked, clock }));
  const loadMore = async () => {
    await seedDeals(server, complex, [{ priceKrw: 100 * M }]);
    await refresh();
  };
  await Promise.all([refresh(), edit(), loadMore()]);

  const [edited, ...others] = await read();
  assert.equal(edited.discountPct, 40);
  assert.deepEqual([...new Set(others.map(row => row.discountPct))], [10]);
});
