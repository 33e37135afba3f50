import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MILLION, done, outcome, seedMarket } from '../testing/seedMarket.js';
import { seedOffice, seedUser } from '../testing/seedPeople.js';
import { CHEONGUN, seedComplex, seedDong } from '../testing/seedPlaces.js';
import { startTestServer } from '../testing/testServer.js';
import closeExpired from './daily.js';

const SINGYO = { code: '1111010200', fullName: '서울특별시 종로구 신교동' };

const start = async t => seedMarket(await startTestServer(t));

const statuses = request => [
  request.status,
  ...request.proposals.map(({ status }) => status),
];

test('accepting a proposal matches the request and declines the rest', async t => {
  const { ask, accept, close, ids, reread, rivalProposal, seeker } =
    await start(t);
  const request = await done(ask());
  const chosen = await rivalProposal(request);
  const [other] = await Promise.all(
    [1, 2, 3].map(() => rivalProposal(request)),
  );
  assert.equal(await outcome(accept(chosen, chosen.agent)), '404 not_found');

  assert.equal((await done(accept(chosen))).status, 'accepted');
  const matched = await reread(request);
  assert.deepEqual(statuses(matched), [
    'matched',
    'accepted',
    'declined',
    'declined',
  ]);
  assert.equal(matched.proposalCount, 4);
  assert.equal(matched.proposals[0].listing.discountPct, 10);
  assert.equal(
    (await ids(seeker, `GET /proposals?requestId=${request.id}`)).length,
    4,
  );
  assert.deepEqual(await ids(chosen.agent, 'GET /proposals'), [chosen.id]);
  assert.equal(await outcome(accept(chosen)), '200');
  assert.equal(await outcome(accept(other)), '409 request_not_open');
  assert.equal(await outcome(close(request)), '409 request_not_open');
});

test('a fourth open request waits until one is closed', async t => {
  const { ask, close, ids, seeker } = await start(t);
  const [first, second, third] = [
    await done(ask()),
    await done(ask()),
    await done(ask()),
  ];
  assert.equal(await outcome(ask()), '409 request_limit');
  await done(close(third));
  const fourth = await done(ask());
  assert.deepEqual(
    await ids(seeker, 'GET /requests'),
    [fourth, second, first, third].map(({ id }) => id),
  );
});

test('a request closes after 30 days, before the daily job and after it', async t => {
  const market = await start(t);
  const {
    ask,
    accept,
    ids,
    passDays,
    post,
    propose,
    reread,
    rivalProposal,
    agent,
  } = market;
  const [request] = [await done(ask()), await done(ask()), await done(ask())];
  const proposal = await rivalProposal(request);
  const listing = await done(post());
  await passDays(29);
  assert.deepEqual(statuses(await reread(request)), ['open', 'sent']);

  await passDays(1);
  const expired = await reread(request);
  assert.deepEqual(statuses(expired), ['closed', 'declined']);
  assert.equal(expired.closesOn, market.clock.today());
  assert.equal(await outcome(accept(proposal)), '409 request_not_open');
  assert.equal(
    await outcome(propose(request, listing)),
    '409 request_not_open',
  );
  const fresh = await done(ask());
  assert.deepEqual(await ids(agent, 'GET /requests'), [fresh.id]);

  await closeExpired(market);
  assert.deepEqual(await reread(request), expired);
  assert.deepEqual(
    await market.db
      .selectFrom('requests')
      .select('id')
      .where('status', '=', 'open')
      .execute(),
    [{ id: fresh.id }],
  );
});

test("agents see their own dongs' requests, and nothing of who asked", async t => {
  const market = await start(t);
  const { as, ask, accept, ids, post, propose, agent, seeker } = market;
  await seedDong(market, SINGYO);
  const near = await done(ask({ dongCodes: [CHEONGUN.code, SINGYO.code] }));
  const far = await done(ask({ dongCodes: [SINGYO.code] }));
  const own = await done(ask({}, agent));
  const listing = await done(post());
  assert.deepEqual(await ids(agent, 'GET /requests?scope=open'), [near.id]);
  assert.deepEqual(await ids(agent, 'GET /requests?scope=mine'), [own.id]);
  assert.equal(await outcome(propose(far, listing)), '404 not_found');
  assert.equal(await outcome(propose(own, listing)), '404 not_found');

  const proposal = await done(propose(near, listing));
  const open = await done(as(agent, 'GET /requests'));
  assert.equal(open.items[0].answered, true);
  await done(accept(proposal));
  const seen = JSON.stringify([
    open,
    proposal,
    await done(as(agent, 'GET /proposals')),
    await done(as(agent, `GET /proposals/${proposal.id}`)),
  ]);
  for (const secret of [seeker.email, seeker.id, seeker.displayName]) {
    assert.ok(!seen.includes(secret));
  }

  const { agent: unverified } = await seedOffice(market, { verified: false });
  assert.equal(
    await outcome(as(unverified, 'GET /requests?scope=open')),
    '403 office_not_verified',
  );
  assert.equal(
    await outcome(propose(near, listing, unverified)),
    '403 office_not_verified',
  );
  const stranger = await seedUser(market);
  assert.deepEqual(
    await ids(stranger, `GET /proposals?requestId=${near.id}`),
    [],
  );
  assert.deepEqual(await ids(stranger, 'GET /proposals?scope=sent'), []);
  const one = `GET /proposals/${proposal.id}`;
  assert.equal((await done(as(seeker, one))).status, 'accepted');
  assert.equal(await outcome(as(stranger, one)), '404 not_found');
  for (const method of ['GET', 'PUT', 'DELETE']) {
    assert.equal(
      await outcome(as(stranger, `${method} /requests/${far.id}`)),
      '404 not_found',
    );
  }
});

test("only the office's own active listing can be proposed or accepted", async t => {
  const {
    as,
    ask,
    accept,
    post,
    propose,
    reread,
    rivalProposal,
    agent,
    operator,
  } = await start(t);
  const request = await done(ask());
  const [sold, hidden] = [
    await rivalProposal(request),
    await rivalProposal(request),
  ];
  assert.equal(await outcome(propose(request, sold.listing)), '403 forbidden');
  const reserved = await done(post());
  await done(as(agent, `PUT /listings/${reserved.id}`, { status: 'reserved' }));
  assert.equal(
    await outcome(propose(request, reserved)),
    '409 listing_unavailable',
  );

  await done(
    as(sold.agent, `PUT /listings/${sold.listingId}`, { status: 'closed' }),
  );
  await done(as(operator, `POST /operator/listings/${hidden.listingId}/hide`));
  assert.equal(await outcome(accept(sold)), '409 listing_unavailable');
  assert.equal(await outcome(accept(hidden)), '409 listing_unavailable');
  const { proposals } = await reread(request);
  assert.deepEqual(
    proposals.map(({ listing }) => listing?.status),
    [undefined, 'closed'],
  );
});

test('neither withdrawing, deleting the listing nor a decline earns a second proposal', async t => {
  const { as, ask, post, propose, reread, rivalProposal, seeker } =
    await start(t);
  const request = await done(ask());
  for (const undo of [
    ({ agent, id }) => as(agent, `DELETE /proposals/${id}`),
    ({ agent, listingId }) => as(agent, `DELETE /listings/${listingId}`),
    ({ id }) => as(seeker, `PUT /proposals/${id}`, { status: 'declined' }),
  ]) {
    const proposal = await rivalProposal(request);
    await done(undo(proposal));
    const another = await done(post({}, proposal.agent));
    assert.equal(
      await outcome(propose(request, another, proposal.agent)),
      '409 already_proposed',
    );
  }
  assert.deepEqual(statuses(await reread(request)), ['open', 'declined']);
});

test('conditions can change until an office has proposed', async t => {
  const { as, ask, rivalProposal, seeker } = await start(t);
  const request = await done(ask({ memo: '남향' }));
  const edit = fields => as(seeker, `PUT /requests/${request.id}`, fields);
  assert.deepEqual(await done(edit({ rooms: 2 })), { ...request, rooms: 2 });
  const { body } = await edit({ budgetMin: 600 * MILLION });
  assert.deepEqual(Object.keys(body.fields), ['budgetMax']);
  await rivalProposal(request);
  assert.equal(await outcome(edit({ rooms: 4 })), '409 request_answered');
});

test("the office's listings come best match first, page after page", async t => {
  const market = await start(t);
  const { as, ask, post, agent } = market;
  const villa = await seedComplex(market, { dong: SINGYO, type: 'villa' });
  const request = await done(ask({ rooms: 3 }));
  const expected = [];
  for (const [fields, mismatches] of [
    [{ priceKrw: 500 * MILLION, areaM2: 85, rooms: 4 }, []],
    [{ priceKrw: 500 * MILLION + 1 }, ['budget']],
    [{ areaM2: 85.01, rooms: 2 }, ['area', 'rooms']],
    [{ complexId: villa.id, dealType: 'jeonse' }, ['dong', 'type', 'dealType']],
  ]) {
    expected.push([(await done(post(fields))).id, mismatches]);
  }
  const route = `GET /requests/${request.id}/listings?limit=2`;
  const first = await done(as(agent, route));
  const second = await done(as(agent, `${route}&cursor=${first.next}`));
  assert.deepEqual(
    [...first.items, ...second.items].map(({ id, mismatches }) => [
      id,
      mismatches,
    ]),
    expected,
  );
  assert.equal(second.next, null);
});

test('closed requests are listed last, and a matched one keeps its place', async t => {
  const { ask, accept, close, ids, rivalProposal, seeker } = await start(t);
  const open = await done(ask());
  const matched = await done(ask());
  const closed = await done(close(await done(ask())));
  await done(accept(await rivalProposal(matched)));
  assert.deepEqual(await ids(seeker, 'GET /requests'), [
    matched.id,
    open.id,
    closed.id,
  ]);
});
