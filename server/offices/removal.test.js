import assert from 'node:assert/strict';
import { test } from 'node:test';
import { GUEST, done, outcome, seedMarket } from '../testing/seedMarket.js';
import { startTestServer } from '../testing/testServer.js';

const MAP = 'GET /map/listings?bbox=126,37,128,38';

// One bargain, proposed for two requests and accepted for the first.
const start = async t => {
  const market = await seedMarket(await startTestServer(t));
  const { db, ask, accept, ids, post, propose } = market;
  const listing = await done(post());
  const [matched, open] = [await done(ask()), await done(ask())];
  await done(accept(await done(propose(matched, listing))));
  await done(propose(open, listing));
  assert.deepEqual(await ids(GUEST, MAP), [listing.id]);
  const assertEmpty = async (...tables) => {
    for (const table of tables) {
      assert.deepEqual(await db.selectFrom(table).selectAll().execute(), []);
    }
  };
  return { ...market, listing, matched, open, assertEmpty };
};

test('deleting a listing leaves only the office of an accepted proposal', async t => {
  const { as, ids, reread, agent, office, listing, matched, open } =
    await start(t);
  assert.equal(
    await outcome(as(agent, `DELETE /listings/${listing.id}`)),
    '204',
  );
  assert.deepEqual(await ids(GUEST, MAP), []);
  assert.deepEqual((await reread(open)).proposals, []);
  const [kept] = (await reread(matched)).proposals;
  assert.deepEqual(
    [kept.listingId, kept.listing, kept.office.phone],
    [null, null, office.phone],
  );
});

test('revoking an office hides all of it, and verifying it again restores its listings', async t => {
  const { as, decide, ids, propose, reread, office, listing, matched, open } =
    await start(t);
  await done(decide(office.id, 'revoke'));
  assert.deepEqual(await ids(GUEST, MAP), []);
  assert.deepEqual(await ids(GUEST, `GET /listings?officeId=${office.id}`), []);
  assert.equal(
    await outcome(as(GUEST, `GET /offices/${office.id}`)),
    '404 not_found',
  );
  assert.deepEqual((await reread(open)).proposals, []);
  const [kept] = (await reread(matched)).proposals;
  assert.deepEqual(
    [kept.listing, kept.office.phone, kept.office.verified],
    [null, null, false],
  );

  await done(decide(office.id, 'verify'));
  assert.deepEqual(await ids(GUEST, MAP), [listing.id]);
  assert.equal(await outcome(propose(open, listing)), '409 already_proposed');
});

for (const route of ['DELETE /account', 'DELETE /offices/mine']) {
  test(`${route} leaves nothing of the office`, async t => {
    const { as, assertEmpty, ids, reread, agent, matched, open } =
      await start(t);
    assert.equal(await outcome(as(agent, route)), '204');
    assert.deepEqual(await ids(GUEST, MAP), []);
    await assertEmpty(
      'offices',
      'officeDongs',
      'listings',
      'proposals',
      'requestAnswers',
    );
    assert.equal((await reread(matched)).status, 'closed');
    assert.equal((await reread(open)).status, 'open');
  });
}

test("deleting a seeker's account takes their requests and the proposals for them", async t => {
  const { as, assertEmpty, ids, seeker, listing } = await start(t);
  await done(as(seeker, 'DELETE /account'));
  await assertEmpty('requests', 'requestDongs', 'proposals', 'requestAnswers');
  assert.deepEqual(await ids(GUEST, MAP), [listing.id]);
});
