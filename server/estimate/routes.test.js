import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { addDays } from '../../domain/dates.js';
import { refreshFigures } from '../figures/refreshFigures.js';
import { seedListing, seedTradedComplex } from '../testing/seedListings.js';
import { seedOffice, seedUser } from '../testing/seedPeople.js';
import { CHEONGUN, seedComplex, seedDeals } from '../testing/seedPlaces.js';
import { startTestServer, TODAY } from '../testing/testServer.js';

const M = 1_000_000;
const server = await startTestServer({ after });
const office = await seedOffice(server);

const read = (listing, caller) =>
  server.call(`GET /listings/${listing.id}`, { token: caller?.token });
const daysAgo = days => addDays(TODAY, -days);
const millions = deals => deals.map(deal => deal.priceKrw / M);
const change = (table, { id }, values) =>
  server.db.updateTable(table).set(values).where('id', '=', id).execute();

test('a listing comes with exactly the sales behind its average, and the last 5 of its complex', async () => {
  const complex = await seedComplex(server);
  await seedDeals(server, complex, [
    { priceKrw: 300 * M, dealDate: daysAgo(366) },
    { priceKrw: 490 * M, dealDate: daysAgo(365) },
    { priceKrw: 510 * M, dealDate: daysAgo(60), areaM2: 87 },
    { priceKrw: 520 * M, dealDate: daysAgo(50) },
    { priceKrw: 480 * M, dealDate: daysAgo(40), direct: 1 },
    { priceKrw: 530 * M, dealDate: daysAgo(30), areaM2: 87.01 },
    { priceKrw: 900 * M, dealDate: daysAgo(20), cancelled: 1 },
    { priceKrw: 250 * M, dealDate: daysAgo(10), kind: 'jeonse' },
    { priceKrw: 990 * M, dealDate: daysAgo(-1) },
  ]);
  const listing = await seedListing(server, office, complex);
  const rental = await seedListing(server, office, complex, {
    dealType: 'jeonse',
  });
  await refreshFigures(server);

  const { body } = await read(listing);
  assert.equal(body.discountPct, 10);
  assert.deepEqual(millions(body.evidence.deals).sort(), [480, 490, 510, 520]);
  assert.deepEqual(millions(body.recentDeals), [530, 480, 520, 510, 490]);
  assert.equal(body.recentDeals[1].direct, true);
  assert.equal(body.evidence.latestSaleDate, daysAgo(30));
  assert.equal(body.office.phone, office.phone);
  assert.equal(body.office.state, undefined);

  const { body: jeonse } = await read(rental);
  assert.deepEqual(millions(jeonse.recentDeals), [250, 530, 480, 520, 510]);
  assert.deepEqual(
    [jeonse.discountPct, jeonse.estimate, jeonse.evidence],
    [null, null, null],
  );
});

test("the walk ends at the same today's price as the listing's row shows", async () => {
  const complex = await seedTradedComplex(server, { completionYear: 1980 });
  await seedDeals(
    server,
    complex,
    [90, 150, 210, 270].map(days => ({
      dealDate: daysAgo(days),
      priceKrw: (500 - days / 3) * M,
    })),
  );
  const listing = await seedListing(server, office, complex);
  await refreshFigures(server);

  const { walk, ...estimate } = (await read(listing)).body.estimate;
  const list = await server.call(`GET /listings?complexId=${complex.id}`);
  assert.deepEqual(estimate, list.body.items[0].estimate);
  assert.equal(
    Object.values(walk).reduce((sum, krw) => sum + krw),
    estimate.priceKrw,
  );
});

test('a listing that is not public is its office’s to see, and nothing to others', async () => {
  const complex = await seedTradedComplex(server);
  const unverified = await seedOffice(server, { verified: false });
  const others = [
    undefined,
    { token: 'expired' },
    await seedUser(server),
    (await seedOffice(server)).agent,
  ];
  const { body: unknown } = await read({ id: 999_999 });

  for (const [owner, fields] of [
    [office, { status: 'closed' }],
    [office, { hiddenByOperator: 1 }],
    [office, { updatedAt: `${daysAgo(91)}T00:00:00.000Z` }],
    [unverified, {}],
  ]) {
    const listing = await seedListing(server, owner, complex, fields);
    for (const caller of others) {
      const { status, body } = await read(listing, caller);
      assert.deepEqual([status, body], [404, unknown]);
    }
    const { body, headers } = await read(listing, owner.agent);
    assert.equal(body.available, false);
    assert.equal(headers['cache-control'], 'no-store');
  }
  const reserved = await seedListing(server, office, complex, {
    status: 'reserved',
  });
  assert.equal((await read(reserved)).body.available, true);
});

test('a seeker keeps a proposed home once it closes, but not once it is hidden or its office revoked', async () => {
  const proposer = await seedOffice(server);
  const seeker = await seedUser(server);
  const listing = await seedListing(
    server,
    proposer,
    await seedTradedComplex(server),
  );
  const { body: request } = await server.call('POST /requests', {
    token: seeker.token,
    body: {
      dongCodes: [CHEONGUN.code],
      type: 'apartment',
      dealType: 'sale',
      budgetMin: 400 * M,
      budgetMax: 500 * M,
      areaMin: 59,
      areaMax: 85,
    },
  });
  await server.call('POST /proposals', {
    token: proposer.agent.token,
    body: { requestId: request.id, listingId: listing.id },
  });

  await change('listings', listing, { status: 'closed' });
  assert.equal((await read(listing, seeker)).body.status, 'closed');
  assert.equal((await read(listing, await seedUser(server))).status, 404);
  await change('listings', listing, { hiddenByOperator: 1 });
  assert.equal((await read(listing, seeker)).status, 404);
  await change('listings', listing, { hiddenByOperator: 0 });
  await change('offices', proposer, { verified: 0 });
  assert.equal((await read(listing, seeker)).status, 404);
});
