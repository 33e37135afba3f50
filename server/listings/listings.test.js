import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  GUEST,
  MILLION,
  done,
  outcome,
  seedMarket,
} from '../testing/seedMarket.js';
import { seedOffice } from '../testing/seedPeople.js';
import { seedComplex, seedDeals } from '../testing/seedPlaces.js';
import { startTestServer } from '../testing/testServer.js';

const AD_ITEMS = {
  totalFloors: 15,
  approvalDate: '2004-06-30',
  direction: 'south',
  bathrooms: 2,
  moveInDate: '2026-10-01',
  parking: '세대당 1대',
  maintenanceFeeKrw: 0,
};

const start = async t => {
  const market = await seedMarket(await startTestServer(t));
  const edit = (listing, fields, agent = market.agent) =>
    market.as(agent, `PUT /listings/${listing.id}`, fields);
  return { ...market, edit };
};

test('an edit changes what it names, clears what it blanks and keeps the rest', async t => {
  const { post, edit } = await start(t);
  const listing = await done(post({ ...AD_ITEMS, tenantInPlace: true }));
  assert.deepEqual([listing.status, listing.discountPct], ['active', 10]);
  const edited = await done(
    edit(listing, { priceKrw: 400 * MILLION, parking: ' ' }),
  );
  assert.deepEqual(edited, {
    ...edited,
    ...AD_ITEMS,
    parking: null,
    tenantInPlace: true,
    discountPct: 20,
  });
  assert.equal(await outcome(edit(listing, edited)), '200');
});

test('a wrong field is named, when posting and when editing', async t => {
  const { post, edit } = await start(t);
  const listing = await done(post());
  for (const [fields, name] of [
    [{ complexId: 999 }, 'complexId'],
    [{ areaM2: 9.99 }, 'areaM2'],
    [{ priceKrw: 0 }, 'priceKrw'],
    [{ priceKrw: null }, 'priceKrw'],
    [{ floor: 0 }, 'floor'],
    [{ totalFloors: 9 }, 'totalFloors'],
    [{ dealType: 'monthly' }, 'depositKrw'],
    [{ dealType: 'jeonse', depositKrw: MILLION }, 'depositKrw'],
    [{ moveInDate: '2026-02-30' }, 'moveInDate'],
  ]) {
    for (const { body } of [await post(fields), await edit(listing, fields)]) {
      assert.deepEqual(Object.keys(body.fields), [name]);
    }
  }
});

test('only a monthly listing keeps a deposit, and only a sale has a discount', async t => {
  const { post, edit } = await start(t);
  const monthly = await done(
    post({ dealType: 'monthly', priceKrw: MILLION, depositKrw: 50 * MILLION }),
  );
  assert.deepEqual(
    [monthly.depositKrw, monthly.discountPct],
    [50 * MILLION, null],
  );
  const jeonse = await done(
    edit(monthly, { dealType: 'jeonse', priceKrw: 250 * MILLION }),
  );
  assert.deepEqual([jeonse.depositKrw, jeonse.discountPct], [null, null]);
  assert.equal(
    await outcome(edit(jeonse, { dealType: 'sale' })),
    '409 confirm_price',
  );
});

test('a price more than 40% from the average needs confirming, once', async t => {
  const { post, edit } = await start(t);
  for (const [priceKrw, expected] of [
    [300 * MILLION, '201'],
    [700 * MILLION, '201'],
    [300 * MILLION - 1, '409 confirm_price'],
    [700 * MILLION + 1, '409 confirm_price'],
  ]) {
    assert.equal(await outcome(post({ priceKrw })), expected);
  }
  const slip = await done(post({ priceKrw: 45_000, confirmPrice: true }));
  assert.equal(slip.checkPrice, true);
  assert.equal(await outcome(edit(slip, { rooms: 2 })), '200');
  assert.equal(
    await outcome(edit(slip, { priceKrw: 46_000 })),
    '409 confirm_price',
  );
});

test('status only moves forward, and only by the office itself', async t => {
  const market = await start(t);
  const { as, post, edit } = market;
  const listing = await done(post());
  const { agent: rival } = await seedOffice(market);
  assert.equal(
    await outcome(edit(listing, { status: 'closed' }, rival)),
    '403 forbidden',
  );
  assert.equal(
    await outcome(as(rival, `DELETE /listings/${listing.id}`)),
    '403 forbidden',
  );
  for (const [status, expected] of [
    ['reserved', '200'],
    ['active', '409 status_order'],
    ['closed', '200'],
    ['closed', '200'],
    ['reserved', '409 status_order'],
  ]) {
    assert.equal(await outcome(edit(listing, { status })), expected);
  }
});

test('guests page through public listings, and an agent sees all of their own', async t => {
  const { as, ids, post, edit, agent, seeker, office, complex, operator } =
    await start(t);
  const [first, closed, hidden, last] = [
    await done(post()),
    await done(post()),
    await done(post()),
    await done(post()),
  ];
  await done(edit(closed, { status: 'closed' }));
  await done(as(operator, `POST /operator/listings/${hidden.id}/hide`));
  await done(edit(hidden, { hiddenByOperator: false }));

  const ofOffice = `GET /listings?officeId=${office.id}`;
  assert.deepEqual(await ids(GUEST, `GET /listings?complexId=${complex.id}`), [
    last.id,
    first.id,
  ]);
  const { next } = await done(as(GUEST, `${ofOffice}&limit=1`));
  assert.deepEqual(await ids(GUEST, `${ofOffice}&cursor=${next}`), [first.id]);
  assert.equal((await ids(agent, 'GET /listings')).length, 4);
  assert.deepEqual(await ids(GUEST, 'GET /listings'), [last.id, first.id]);
  assert.equal(
    await outcome(as({ token: 'ended' }, 'GET /listings')),
    '401 sign_in_needed',
  );
  assert.equal(
    await outcome(as(seeker, 'GET /listings?status=active')),
    '403 forbidden',
  );

  const found = query =>
    ids(operator, `GET /operator/listings?${encodeURI(query)}`);
  assert.deepEqual(await found('hidden=true'), [hidden.id]);
  assert.deepEqual(await found(`q=${closed.id}`), [closed.id]);
  assert.equal((await found('q=마을')).length, 4);
  assert.equal((await found('q=한빛 공인')).length, 4);
  assert.deepEqual(await found('q=마을&hidden=true'), [hidden.id]);
  assert.deepEqual(await found(`q=마을&limit=1&cursor=${next}`), [hidden.id]);
  assert.deepEqual(await found('q=_'), []);
  await done(as(operator, `POST /operator/listings/${hidden.id}/unhide`));
  assert.deepEqual(await ids(GUEST, ofOffice), [last.id, hidden.id, first.id]);
});

test("the form is given a complex's areas and a typed price's deviation", async t => {
  const market = await start(t);
  const { as, agent, complex } = market;
  await seedDeals(market, complex, [
    { areaM2: 59.97, kind: 'jeonse', priceKrw: 200 * MILLION },
    { areaM2: 59.9745, kind: 'jeonse', priceKrw: 200 * MILLION },
    { areaM2: 114, cancelled: 1, priceKrw: 900 * MILLION },
  ]);
  const areas = await done(as(agent, `GET /complexes/${complex.id}/areas`));
  assert.deepEqual(areas.items, [
    { areaM2: 59.97, dealCount: 2 },
    { areaM2: 84, dealCount: 3 },
  ]);
  const typed = 'GET /listings/reference?areaM2=84.5&priceKrw=550000000';
  const figures = await done(as(agent, `${typed}&complexId=${complex.id}`));
  assert.deepEqual(
    [figures.averageKrw, figures.discountPct],
    [500 * MILLION, -10],
  );
  assert.equal(
    await outcome(as(agent, `${typed}&complexId=999`)),
    '404 not_found',
  );
});

test('the listing check warns of what is wrong, and of nothing else', async t => {
  const market = await start(t);
  const { as, post, edit, passDays, agent } = market;
  const unplaced = await seedComplex(market, {
    lot: '2',
    lat: null,
    lng: null,
  });
  const complete = fields => done(post({ ...AD_ITEMS, ...fields }));
  const expired = await complete({ floor: 4 });
  await passDays(10);
  const ageing = await complete({ floor: 5 });
  await passDays(81);
  const expected = new Map([
    [expired, ['expired']],
    [ageing, ['expiresSoon']],
    [await complete({ floor: 6 }), []],
    [await complete({ floor: 7, priceKrw: 690 * MILLION }), ['farAbove']],
    [
      await complete({ floor: 8, priceKrw: 310 * MILLION }),
      ['suspiciouslyLow'],
    ],
    [await complete({ floor: 9 }), ['duplicate']],
    [await complete({ floor: 9, priceKrw: 460 * MILLION }), ['duplicate']],
    [await complete({ complexId: unplaced.id }), ['noPosition', 'fewDeals']],
    [await complete({ direction: null }), ['adItemsMissing']],
  ]);
  await done(post({ floor: 6 }, (await seedOffice(market)).agent));
  await done(edit(await complete({ floor: 6 }), { status: 'closed' }));
  const check = async () =>
    (await done(as(agent, 'GET /listings/check'))).items;
  assert.deepEqual(
    (await check())[0].warnings.map(warning => warning.items),
    [['direction'], ['address', 'brokerName']],
  );

  await done(
    as(agent, 'PUT /offices/mine', {
      address: '자하문로 1',
      brokerName: '박지수',
    }),
  );
  assert.deepEqual(
    (await check()).map(({ id, warnings }) => [
      id,
      warnings.map(({ kind }) => kind),
    ]),
    [...expected].map(([{ id }, kinds]) => [id, kinds]).reverse(),
  );
});
