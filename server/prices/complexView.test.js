import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { addDays } from '../../domain/dates.js';
import { seedListing } from '../testing/seedListings.js';
import { seedOffice } from '../testing/seedPeople.js';
import { seedComplex, seedDeals } from '../testing/seedPlaces.js';
import { startTestServer, TODAY } from '../testing/testServer.js';

const server = await startTestServer({ after });

const complexWith = async deals => {
  const complex = await seedComplex(server, { households: 640 });
  await seedDeals(server, complex, deals);
  const read = async (path, query) =>
    (await server.call(`GET /complexes/${complex.id}${path}`, { query })).body;
  return { complex, read };
};

test('gives each area type its market price, ratio, gap and rooms', async () => {
  const { complex, read } = await complexWith([
    { areaM2: 84.92, priceKrw: 490e6 },
    { areaM2: 84.97, priceKrw: 510e6 },
    { priceKrw: 900e6, cancelled: 1 },
    { kind: 'jeonse', priceKrw: 350e6 },
    { kind: 'jeonse', priceKrw: 200e6, renewal: 1 },
    { areaM2: 59.9, kind: 'jeonse', priceKrw: 250e6, renewal: 1 },
    { areaM2: 114, priceKrw: 700e6, dealDate: '2025-08-20' },
  ]);
  await seedListing(server, await seedOffice(server), complex, { rooms: 4 });

  const view = await read('');
  const [small, middle, large] = view.areaTypes;
  assert.equal(view.households, 640);
  assert.deepEqual(middle, {
    areaType: 84,
    areaM2: 84.97,
    priceKrw: 500e6,
    saleCount: 2,
    jeonseKrw: 350e6,
    jeonseCount: 1,
    renewalsOnly: false,
    jeonseRatio: 0.7,
    gapKrw: 150e6,
    rooms: 4,
    roomsEstimated: false,
  });
  assert.deepEqual(
    [small.jeonseKrw, small.renewalsOnly, small.jeonseRatio, small.gapKrw],
    [250e6, true, null, null],
  );
  assert.deepEqual(
    [large.areaType, large.priceKrw, large.rooms, large.roomsEstimated],
    [114, null, 4, true],
  );
});

test('pages deals newest first, by area type and kind', async () => {
  const { read } = await complexWith([
    ...[1, 2, 3].map(priceKrw => ({ priceKrw, dealDate: '2026-07-01' })),
    { priceKrw: 4, dealDate: '2020-01-01', kind: 'jeonse' },
    { priceKrw: 5, dealDate: TODAY, areaM2: 85 },
    { priceKrw: 6, cancelled: 1 },
  ]);
  const prices = page => page.items.map(deal => deal.priceKrw);

  const first = await read('/deals', { limit: 3 });
  const second = await read('/deals', { limit: 3, cursor: first.next });
  assert.deepEqual([...prices(first), ...prices(second)], [5, 3, 2, 1, 4]);
  assert.equal(second.next, null);
  assert.deepEqual(
    prices(await read('/deals', { areaType: 84, kind: 'sale' })),
    [3, 2, 1],
  );
});

test("a busy chart's dots are thinned, and its lines are not", async () => {
  const { read } = await complexWith(
    Array.from({ length: 400 }, (unused, index) => ({
      dealDate: addDays('2026-07-01', Math.floor(index / 20)),
      priceKrw: index % 2 ? 600e6 : 400e6,
    })),
  );
  const chart = await read('/chart', { areaType: 84 });
  assert.deepEqual(
    [chart.dealCount, chart.deals.length, chart.from, chart.incompleteFrom],
    [400, 200, '2025-08-21', '2026-07-22'],
  );
  assert.deepEqual(chart.lines, [
    { kind: 'sale', points: [{ date: '2026-07-11', priceKrw: 500e6 }] },
    { kind: 'jeonse', points: [] },
  ]);
});

test('an unknown complex is not found', async () => {
  for (const path of ['', '/deals', '/chart?areaType=84']) {
    assert.equal((await server.call(`GET /complexes/999${path}`)).status, 404);
  }
});
