import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addDays } from '../../domain/dates.js';
import { refreshFigures } from '../figures/refreshFigures.js';
import { seedListing } from '../testing/seedListings.js';
import { seedOffice } from '../testing/seedPeople.js';
import { seedComplex, seedDeals } from '../testing/seedPlaces.js';
import { startTestServer, TODAY } from '../testing/testServer.js';
import refreshMarkets from './refresh.js';

const M = 1_000_000;
const MAPO = { code: '1144012000', fullName: '서울특별시 마포구 서교동' };
const BUSAN = { code: '2635010500', fullName: '부산광역시 해운대구 우동' };
const FALLING = Array.from({ length: 24 }, (_, at) => ({
  dealDate: addDays(TODAY, -15 * at),
  priceKrw: (500 + 5 * at) * M,
}));

// A listing at 450M, in a complex whose three sales at 500M are five months old.
const start = async t => {
  const server = await startTestServer(t);
  const complex = await seedComplex(server);
  await seedDeals(
    server,
    complex,
    [150, 151, 152].map(days => ({
      dealDate: addDays(TODAY, -days),
      priceKrw: 500 * M,
    })),
  );
  await seedListing(server, await seedOffice(server), complex);
  const refreshed = async () => {
    await refreshFigures(server);
    const { body } = await server.call(`GET /listings?complexId=${complex.id}`);
    return body.items[0];
  };
  const seedFall = async fields => {
    const other = await seedComplex(server, fields);
    await seedDeals(server, other, FALLING);
    return other;
  };
  assert.equal((await refreshed()).estimate.priceKrw, 500 * M);
  return { server, complex, refreshed, seedFall };
};

test("a fall in the next district lowers today's price, and leaves the discount alone", async t => {
  const { refreshed, seedFall } = await start(t);
  await seedFall({ dong: MAPO });
  const { discountPct, estimate } = await refreshed();
  assert.equal(discountPct, 10);
  assert.equal(estimate.verdict, 'about');
  assert.equal(estimate.cause.kind, 'market');
});

test('other provinces, other property types and rents leave a market as it is', async t => {
  const { server, complex, refreshed, seedFall } = await start(t);
  const others = [
    await seedFall({ dong: BUSAN }),
    await seedFall({ type: 'officetel' }),
  ].map(({ id }) => id);
  await seedDeals(server, complex, [{ kind: 'jeonse', priceKrw: 300 * M }]);
  assert.deepEqual(
    await refreshMarkets(server, [complex.id, ...others]),
    others,
  );
  assert.equal((await refreshed()).estimate.priceKrw, 500 * M);
});

test('a refresh cut short after the fit still reaches the listings next time', async t => {
  const { server, refreshed, seedFall } = await start(t);
  const { id } = await seedFall({ dong: MAPO });
  await refreshMarkets(server, [id]);
  assert.equal((await refreshed()).estimate.verdict, 'about');
});

test('a district that is removed stops counting', async t => {
  const { server, refreshed, seedFall } = await start(t);
  const other = await seedFall({ dong: MAPO });
  await refreshed();
  await seedDeals(server, other, FALLING.slice(0, 1));
  await server.db.deleteFrom('complexes').where('id', '=', other.id).execute();
  assert.equal((await refreshed()).estimate.priceKrw, 500 * M);
});

test('the estimate ends as days pass with no new data', async t => {
  const { server, refreshed } = await start(t);
  server.clock.moveTo(addDays(TODAY, 40));
  const { discountPct, estimate } = await refreshed();
  assert.deepEqual([discountPct, estimate], [10, null]);
});
