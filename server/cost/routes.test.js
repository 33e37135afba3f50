import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import {
  editionForm,
  RATE_TABLES,
  ratesOn,
} from '../../domain/rates/rateTables.js';
import { seedOperator } from '../testing/seedPeople.js';
import { seedDong } from '../testing/seedPlaces.js';
import { startTestServer, TODAY } from '../testing/testServer.js';

const FLAT = { priceKrw: 500e6, areaM2: 84, regulated: false, homesAfter: 1 };

// Today's table with the value at a dotted path replaced.
const changed = (name, path, value) => {
  const values = structuredClone(ratesOn(TODAY).tables[name]);
  const keys = path.split('.');
  const last = keys.pop();
  keys.reduce((part, key) => part[key], values)[last] = value;
  return values;
};

const start = async t => {
  const server = await startTestServer(t);
  const asOperator = async (route, body) =>
    server.call(route, { ...(await seedOperator(server)), body });
  return {
    ...server,
    asOperator,
    cost: changes =>
      server.call('POST /purchase-cost', { body: { ...FLAT, ...changes } }),
    save: (name, path, value, effectiveFrom = server.clock.today()) =>
      asOperator(`POST /operator/rate-tables/${name}`, {
        effectiveFrom,
        values: changed(name, path, value),
      }),
  };
};

test('input outside the ranges is refused at its field', async t => {
  const { cost } = await start(t);
  for (const [field, accepted, refused] of [
    ['priceKrw', [1, 1e11], [0, -1, 1e11 + 1, 1.5, 'abc', null, []]],
    ['areaM2', [10, 400], [9.99, 400.01, '']],
    ['homesAfter', [1, 12], [0, 1.5, undefined]],
    ['regulated', [true], ['maybe', undefined]],
    ['loanKrw', [0, 500e6, null], [-1, 500e6 + 1]],
    ['assessedKrw', [1, null], [0]],
    ['agreedBrokeragePct', [0, 0.35], [-0.1, 30]],
    ['type', ['villa'], ['castle']],
  ]) {
    for (const value of accepted) {
      const { body } = await cost({ [field]: value });
      assert.ok(Number.isSafeInteger(body.cashNeeded), `${field} ${value}`);
    }
    for (const value of refused) {
      const { body } = await cost({ [field]: value });
      assert.deepEqual(Object.keys(body.fields), [field], `${field} ${value}`);
    }
  }
});

test('an edition applies from its date, and the old ones stay in the history', async t => {
  const { cost, save, clock, asOperator, db } = await start(t);
  clock.moveTo('2027-01-10');
  await save('registration', 'flatKrw', 170_000);
  await save('registration', 'flatKrw', 180_000);
  await save('registration', 'flatKrw', 200_000, '2027-02-01');
  const { body } = await cost();
  assert.deepEqual([body.total, body.tablesDate], [9_180_000, '2027-01-10']);

  const history = await asOperator('GET /operator/rate-tables/registration');
  assert.deepEqual(
    history.body.items.map(
      ({ status, values }) => `${status} ${values.flatKrw}`,
    ),
    ['scheduled 200000', 'current 180000', 'past 170000', 'past 150000'],
  );
  clock.moveTo('2027-02-01');
  assert.equal((await cost()).body.registration, 200_000);
  assert.equal(
    (await db.selectFrom('operatorLog').select('id').execute()).length,
    3,
  );
});

test('a saved edition never applies early, nor is one kept that would never apply', async t => {
  const { cost, save, clock } = await start(t);
  assert.equal(
    (await save('registration', 'flatKrw', 1, '2026-09-01')).status,
    201,
  );
  assert.equal((await cost()).body.registration, 150_000);

  clock.moveTo('2027-01-10');
  const { body } = await save('registration', 'flatKrw', 1, '2026-01-01');
  assert.match(body.fields.effectiveFrom, /never apply/);
});

test('only a scheduled edition can be withdrawn', async t => {
  const { cost, save, clock, asOperator } = await start(t);
  const withdraw = async ({ body }) =>
    (await asOperator(`DELETE /operator/rate-tables/registration/${body.id}`))
      .status;
  const current = await save('registration', 'flatKrw', 1);
  const scheduled = await save('registration', 'flatKrw', 2, '2026-09-01');
  assert.equal(await withdraw(current), 409);
  assert.equal(await withdraw(scheduled), 204);
  assert.equal(await withdraw(scheduled), 404);
  clock.moveTo('2026-09-02');
  assert.equal((await cost()).body.registration, 1);
});

test('a faulty table is refused at the cell, by cause', async t => {
  const server = await start(t);
  await seedDong(server, {
    code: '2635010500',
    fullName: '부산광역시 해운대구 우동',
  });
  for (const [name, path, value, cause] of [
    ['brokerage', 'bands.0.fromKrw', 1, /^Gap/],
    ['brokerage', 'bands.2.fromKrw', 200e6 + 1, /^Gap/],
    ['brokerage', 'bands.2.fromKrw', 200e6 - 1, /^Overlap/],
    ['brokerage', 'bands.5.toKrw', 9000e6, /^Gap/],
    ['brokerage', 'bands.1.toKrw', 50e6, /end above its start/],
    ['brokerage', 'bands.1.ratePct', 40, /^Impossible rate/],
    ['brokerage', 'bands', [], /at least one/],
    ['bondDiscount', 'discountPct', -1, /^Impossible rate/],
    ['bondDiscount', 'discountPct', 1.23456, /four decimals/],
    ['acquisitionTax', 'standard.highPct', 0.5, /below the low end/],
    ['acquisitionTax', 'officetel', undefined, /required/],
    ['loanLimit', 'firstHome.capital', 101, /^Impossible rate/],
    ['regulatedAreas', 'codes.1', '11680', /^Overlap/],
    ['regulatedAreas', 'codes.1', '강남', /digits/],
    ['regulatedAreas', 'codes.1', '29110', /No current dong/],
  ]) {
    const { body } = await server.save(name, path, value);
    const cell = `values.${path.replace(/\.(\d+)/, '[$1]')}`;
    assert.match(body.fields?.[cell] ?? 'accepted', cause, `${name} ${path}`);
  }
  assert.deepEqual(
    (await server.call('GET /rate-tables')).body,
    ratesOn(TODAY),
  );
  assert.equal(
    (await server.save('regulatedAreas', 'codes.1', '26350')).status,
    201,
  );
});

test('every shipped edition passes its own checks', () => {
  for (const [name, { editions }] of Object.entries(RATE_TABLES)) {
    for (const edition of editions) {
      const { values } = editionForm(name).validateSync(edition, {
        stripUnknown: true,
      });
      assert.deepEqual(values, edition.values);
    }
  }
});

const pathsIn = value =>
  Object.entries(value).flatMap(([key, inner]) => [
    key,
    ...(inner instanceof Object ? pathsIn(inner) : []).map(
      path => `${key}.${path}`,
    ),
  ]);

test('any value in any cell is refused, or leaves the calculator working', async t => {
  const { cost, save } = await start(t);
  const cells = Object.entries(ratesOn(TODAY).tables).flatMap(
    ([name, values]) => pathsIn(values).map(path => [name, path]),
  );
  const values = fc.oneof(
    fc.constantFrom(0, 1, '', null, 1e11, [null], [[]], {}),
    fc.jsonValue({ maxDepth: 2 }),
  );
  await fc.assert(
    fc.asyncProperty(fc.constantFrom(...cells), values, async (cell, value) => {
      assert.ok([201, 400].includes((await save(...cell, value)).status));
      const { body } = await cost({
        priceKrw: 700e6,
        loanKrw: 300e6,
        assessedKrw: 400e6,
        firstTime: true,
      });
      assert.ok(Number.isSafeInteger(body.cashNeeded));
    }),
    { seed: 4, numRuns: 300 },
  );
});
