import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  APPLICATION,
  GUEST,
  done,
  outcome,
  seedMarket,
} from '../testing/seedMarket.js';
import { seedOffice, seedUser } from '../testing/seedPeople.js';
import { CHEONGUN } from '../testing/seedPlaces.js';
import { startTestServer } from '../testing/testServer.js';
import recountAged from './daily.js';

const start = async t => {
  const market = await seedMarket(await startTestServer(t));
  const apply = (user, fields) =>
    market.as(user, 'POST /offices/apply', { ...APPLICATION, ...fields });
  return { ...market, apply };
};

test('an applicant can post only once the operator verifies the office', async t => {
  const { as, apply, decide, post, seeker } = await start(t);
  const office = await done(apply(seeker, { verified: true }));
  assert.equal(office.state, 'pending');
  assert.deepEqual(office.dongs, [{ ...CHEONGUN, name: '청운동' }]);
  const profile = `GET /offices/${office.id}`;
  assert.equal(await outcome(as(GUEST, profile)), '404 not_found');
  assert.equal(await outcome(as(seeker, profile)), '200');
  const refusal = await post({}, seeker);
  assert.equal(refusal.status, 403);
  assert.equal(refusal.body.message, 'Office not verified');
  assert.equal(await outcome(apply(seeker)), '409 already_applied');

  await done(decide(office.id, 'verify'));
  assert.equal(await outcome(post({}, seeker)), '201');
  const shown = await done(as(GUEST, profile));
  assert.equal(shown.listingCount, 1);
  assert.ok(!JSON.stringify(shown).includes(seeker.email));
});

test('a known number opens no office, and a false claim blocks nobody', async t => {
  const market = await start(t);
  const { apply, decide, ids, post, seeker: impostor } = market;
  const owner = await seedUser(market);
  const falseOffice = await done(apply(impostor));
  await done(decide(falseOffice.id, 'verify'));
  await done(post({}, impostor));

  const trueOffice = await done(
    apply(owner, { registrationNo: '제 11110201500040 호' }),
  );
  assert.notEqual(trueOffice.id, falseOffice.id);
  assert.deepEqual(await ids(owner, 'GET /listings'), []);
  const clash = await decide(trueOffice.id, 'verify');
  assert.equal(await outcome(clash), '409 registration_taken');
  assert.equal(clash.body.numberHeldBy.id, falseOffice.id);

  await done(decide(falseOffice.id, 'revoke'));
  assert.equal((await done(decide(trueOffice.id, 'verify'))).verified, true);
});

test('a rejected applicant reads why, and a second try is a new office', async t => {
  const { as, apply, decide, seeker, office } = await start(t);
  const first = await done(apply(seeker));
  assert.equal(await outcome(decide(first.id, 'reject')), '400 invalid_input');
  await done(decide(first.id, 'reject', { reason: '등록번호가 달라요' }));
  const mine = await done(as(seeker, 'GET /offices/mine'));
  assert.deepEqual(
    [mine.state, mine.reason],
    ['rejected', '등록번호가 달라요'],
  );

  const second = await done(apply(seeker, { name: '다른 사무소' }));
  assert.deepEqual([second.state, second.reason], ['pending', null]);
  assert.equal(await outcome(decide(first.id, 'verify')), '404 not_found');
  for (const [id, decision] of [
    [second.id, 'revoke'],
    [office.id, 'reject'],
  ]) {
    assert.equal(
      await outcome(decide(id, decision, { reason: '착오' })),
      '409 wrong_office_state',
    );
  }
});

test('an edit changes the phone but not which office it is', async t => {
  const { as, agent, office } = await start(t);
  const edit = fields => as(agent, 'PUT /offices/mine', fields);
  const edited = await done(
    edit({
      ...APPLICATION,
      phone: '01012345678',
      staffCount: 99,
      brokerName: '박지수',
    }),
  );
  assert.deepEqual(
    [edited.phone, edited.brokerName, edited.state],
    ['010-1234-5678', '박지수', 'verified'],
  );
  assert.deepEqual(
    [edited.name, edited.registrationNo, edited.staffCount],
    [office.name, office.registrationNo, null],
  );
  assert.equal(await outcome(edit({})), '200');
  for (const brokerName of ['다른 사람', '', null]) {
    assert.equal(await outcome(edit({ brokerName })), '400 invalid_input');
  }
});

test('dongs must be real, and a former code is stored as the current one', async t => {
  const { db, apply, seeker } = await start(t);
  for (const fields of [
    { dongCodes: ['9999999999'] },
    { dongCodes: ['1111000000'] },
    { foundedYear: 2027 },
  ]) {
    const { body } = await apply(seeker, fields);
    assert.deepEqual(Object.keys(body.fields), Object.keys(fields));
  }
  await db
    .insertInto('formerRegions')
    .values({
      code: '1011010100',
      fullName: '옛 청운동',
      currentCode: CHEONGUN.code,
    })
    .execute();
  const office = await done(
    apply(seeker, { dongCodes: ['1011010100', CHEONGUN.code] }),
  );
  assert.deepEqual(office.dongCodes, [CHEONGUN.code]);
});

test('the operator finds and corrects offices, and each change is logged', async t => {
  const { db, as, apply, decide, ids, operator, office, seeker } =
    await start(t);
  const pending = await done(apply(seeker, { staffCount: 40 }));
  const found = query =>
    ids(operator, `GET /operator/offices?${encodeURI(query)}`);
  assert.deepEqual(await found('state=pending'), [pending.id]);
  assert.deepEqual(await found('state=verified'), [office.id]);
  assert.deepEqual(await found('q=새봄'), [pending.id]);
  assert.deepEqual(await found('q=11110201500040'), [pending.id]);
  assert.deepEqual(await found('q=%'), []);

  const corrected = await done(
    as(operator, `PUT /operator/offices/${pending.id}`, { staffCount: 4 }),
  );
  assert.deepEqual(
    [corrected.staffCount, corrected.agentEmail],
    [4, seeker.email],
  );
  await decide(pending.id, 'revoke');
  await done(decide(pending.id, 'reject', { reason: '폐업' }));
  await done(decide(pending.id, 'verify'));
  await done(decide(pending.id, 'revoke'));
  assert.deepEqual(await found('state=revoked'), [pending.id]);
  const log = await db
    .selectFrom('operatorLog')
    .select('action')
    .orderBy('id')
    .execute();
  assert.deepEqual(
    log.map(entry => entry.action),
    ['correctOffice', 'rejectOffice', 'verifyOffice', 'revokeOffice'],
  );
});

test('a search pages through namesakes, whatever their spaces and case', async t => {
  const market = await start(t);
  const { as, operator } = market;
  const wanted = [];
  for (const name of ['SK뷰 공인', 'sk 뷰공인', 'SK뷰부동산']) {
    wanted.push((await seedOffice(market, { name })).id);
  }
  await seedOffice(market, { name: 'SK뷰', verified: false });
  const search = encodeURI('/operator/offices?state=verified&q=Sk뷰&limit=1');
  const found = [];
  for (let cursor = ''; cursor !== null;) {
    const page = await done(as(operator, `GET ${search}&cursor=${cursor}`));
    found.push(page.items[0].id);
    cursor = page.next;
  }
  assert.deepEqual(found, wanted);
});

test('listingCount follows changes and passing days, with or without the daily job', async t => {
  const market = await start(t);
  const { as, db, passDays, decide, post, agent, office, operator } = market;
  const count = async () =>
    (await done(as(agent, 'GET /offices/mine'))).listingCount;
  const [old, closed, hidden, deleted] = await Promise.all(
    [1, 2, 3, 4].map(floor => done(post({ floor }))),
  );
  assert.equal(await count(), 4);
  await done(as(agent, `PUT /listings/${closed.id}`, { status: 'closed' }));
  assert.equal(await count(), 3);
  await done(as(operator, `POST /operator/listings/${hidden.id}/hide`));
  assert.equal(await count(), 2);
  await done(as(agent, `DELETE /listings/${deleted.id}`));
  assert.equal(await count(), 1);

  await passDays(90);
  await done(post());
  assert.equal(await count(), 2);
  await passDays(1);
  assert.equal(await count(), 1);
  await recountAged(market);
  assert.deepEqual(
    await db.selectFrom('offices').select('countedListings').execute(),
    [{ countedListings: 1 }],
  );
  await done(as(agent, `PUT /listings/${old.id}`, {}));
  assert.equal(await count(), 2);
  await done(decide(office.id, 'revoke'));
  assert.equal(await count(), 0);
});
