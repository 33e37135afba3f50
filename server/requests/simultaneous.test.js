import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  APPLICATION,
  done,
  outcome,
  seedMarket,
} from '../testing/seedMarket.js';
import { seedOffice, seedUser } from '../testing/seedPeople.js';
import { startTestServer } from '../testing/testServer.js';

const start = async t => seedMarket(await startTestServer(t));

const twenty = make =>
  Promise.all(Array.from({ length: 20 }, (_, index) => make(index)));

const tally = async calls => {
  const counts = {};
  for (const result of await Promise.all((await calls).map(outcome))) {
    counts[result] = (counts[result] ?? 0) + 1;
  }
  return counts;
};

// Starts the calls in either order, and says which of them succeeded.
const race = async (round, calls) => {
  const inOrder = list => (round % 2 ? list.toReversed() : list);
  const answers = inOrder(
    await Promise.all(inOrder(calls).map(call => call())),
  );
  assert.ok(answers.every(({ status }) => status < 500));
  return answers.map(({ status }) => status < 300);
};

test('twenty requests at once leave three open', async t => {
  const { ask } = await start(t);
  assert.deepEqual(await tally(twenty(() => ask())), {
    201: 3,
    '409 request_limit': 17,
  });
});

test("twenty of an office's proposals at once leave one", async t => {
  const { ask, post, propose } = await start(t);
  const request = await done(ask());
  const listings = await twenty(() => done(post()));
  assert.deepEqual(
    await tally(twenty(index => propose(request, listings[index]))),
    {
      201: 1,
      '409 already_proposed': 19,
    },
  );
});

test('accepting twenty proposals at once accepts one', async t => {
  const { as, ask, accept, rivalProposal, seeker } = await start(t);
  const request = await done(ask());
  const proposals = await twenty(() => rivalProposal(request));
  assert.deepEqual(await tally(twenty(index => accept(proposals[index]))), {
    200: 1,
    '409 request_not_open': 19,
  });
  const { items } = await done(as(seeker, 'GET /proposals'));
  assert.deepEqual(items.map(({ status }) => status).sort(), [
    'accepted',
    ...Array(19).fill('declined'),
  ]);
});

test('twenty applications at once make one office, and one number is verified once', async t => {
  const market = await start(t);
  const { as, decide, seeker } = market;
  const apply = user => as(user, 'POST /offices/apply', APPLICATION);
  assert.deepEqual(await tally(twenty(() => apply(seeker))), {
    201: 1,
    '409 already_applied': 19,
  });
  const offices = await twenty(async () => done(apply(await seedUser(market))));
  assert.deepEqual(
    await tally(twenty(index => decide(offices[index].id, 'verify'))),
    {
      200: 1,
      '409 registration_taken': 19,
    },
  );
});

test('a submit repeated twenty times makes one record', async t => {
  const { as, ask, post, propose, agent, seeker } = await start(t);
  const key = { 'idempotency-key': 'one tap' };
  const once = async submit => {
    const records = await twenty(() => done(submit()));
    assert.equal(new Set(records.map(({ id }) => id)).size, 1);
    return records[0];
  };
  const listing = await once(() => post({}, agent, key));
  const request = await once(() => ask({}, seeker, key));
  await once(() => propose(request, listing, agent, key));
  await once(() => as(seeker, 'POST /offices/apply', APPLICATION, key));
});

// What races an acceptance; then, where the acceptance won and where it lost,
// whether that call succeeds and how the request and its proposal end.
const RIVALS = {
  closing: {
    call: ({ as }, { seeker, request }) =>
      as(seeker, `PUT /requests/${request.id}`, { status: 'closed' }),
    won: [false, 'matched', 'accepted'],
    lost: [true, 'closed', 'declined'],
  },
  withdrawing: {
    call: ({ as }, { proposal }) =>
      as(proposal.agent, `DELETE /proposals/${proposal.id}`),
    won: [false, 'matched', 'accepted'],
    lost: [true, 'open'],
  },
  'deleting the request': {
    call: ({ as }, { seeker, request }) =>
      as(seeker, `DELETE /requests/${request.id}`),
    won: [true],
    lost: [true],
  },
  'deleting the listing': {
    call: ({ as }, { proposal }) =>
      as(proposal.agent, `DELETE /listings/${proposal.listingId}`),
    won: [true, 'matched', 'accepted'],
    lost: [true, 'open'],
  },
  'revoking the office': {
    call: ({ decide }, { proposal }) => decide(proposal.officeId, 'revoke'),
    won: [true, 'matched', 'accepted'],
    lost: [true, 'open'],
  },
  "deleting the agent's account": {
    call: ({ as }, { proposal }) => as(proposal.agent, 'DELETE /account'),
    won: [true, 'closed'],
    lost: [true, 'open'],
  },
};

for (const [name, rival] of Object.entries(RIVALS)) {
  test(`accepting while ${name} ends as if one came first`, async t => {
    const market = await start(t);
    const { as, ask, accept, rivalProposal } = market;
    await twenty(async round => {
      const seeker = await seedUser(market);
      const request = await done(ask({}, seeker));
      const proposal = await rivalProposal(request);
      const [accepted, succeeded] = await race(round, [
        () => accept(proposal, seeker),
        () => rival.call(market, { seeker, request, proposal }),
      ]);
      const { items } = await done(as(seeker, 'GET /requests'));
      const records = items.flatMap(item => [item, ...item.proposals]);
      assert.deepEqual(
        [succeeded, ...records.map(({ status }) => status)],
        accepted ? rival.won : rival.lost,
      );
    });
  });
}

test('agents who answered each other can all post and leave at once', async t => {
  const market = await start(t);
  const { db, as, ask, post, propose } = market;
  const agents = await twenty(async () => (await seedOffice(market)).agent);
  const requests = await twenty(index => done(ask({}, agents[index])));
  await twenty(async index => {
    const listing = await done(post({}, agents[index]));
    await done(propose(requests.at(index - 1), listing, agents[index]));
  });
  await twenty(index =>
    race(index, [
      () => post({}, agents[index]),
      () => as(agents[index], 'DELETE /account'),
      () => ask({}, agents[index]),
    ]),
  );
  for (const table of ['listings', 'requests', 'proposals', 'requestAnswers']) {
    assert.deepEqual(await db.selectFrom(table).selectAll().execute(), []);
  }
});
