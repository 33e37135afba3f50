// Loads beside a server, beside each other, and cut short.
import assert from 'node:assert/strict';
import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import fc from 'fast-check';
import { sql } from 'kysely';
import { isPostgres } from '../db/dialect.js';
import {
  BARE_LOAD,
  salesCsv,
  shownData,
  startLoadStore,
  writeDataFile,
} from '../testing/dataFiles.js';
import { assessedCsv } from '../testing/seedAssessed.js';
import { seedListing } from '../testing/seedListings.js';
import { seedOffice } from '../testing/seedPeople.js';
import { startTestServer } from '../testing/testServer.js';
import { salesReader } from './deals/readers.js';
import { loadPathsInWorker, removeLoadInWorker } from './inWorker.js';
import { loadFiles } from './loadFiles.js';
import { withLoadLock } from './loadLock.js';
import { loadPaths } from './loadPaths.js';
import { storeTotals } from './storeTotals.js';

const COMMAND = [path.join(import.meta.dirname, '../cli.js'), 'load'];

const manySales = (count, cells) =>
  Array.from({ length: count }, (_, index) => ({
    번지: String(100 + (index % 50)),
    '거래금액(만원)': String(10_000 + index),
    ...cells,
  }));

test('the command reports in JSON, fails on a refused file, and removes a load', async t => {
  const store = await startLoadStore(t);
  const run = (...words) => {
    const { status, stdout } = spawnSync(
      process.execPath,
      [...COMMAND, '--json', ...words],
      {
        env: { ...process.env, ...store.env },
      },
    );
    return { status, ...JSON.parse(stdout) };
  };
  const file = await writeDataFile(store, salesCsv([{}, { 층: 'x' }]));
  const { status, files, store: totals } = run(`${file}.missing`, file);
  const { kind, rows, added, rejected, loadId } = files[1];
  assert.deepEqual([status, files[0].error], [1, 'No such file or folder']);
  assert.deepEqual(
    [files[1].file, kind, rows, added, rejected],
    [file, 'sales', 2, 1, 1],
  );
  assert.deepEqual(totals, {
    sales: 1,
    cancelledSales: 0,
    jeonse: 0,
    assessedUnits: 0,
    complexes: 1,
    unplacedComplexes: 1,
    uncodedComplexes: 1,
  });
  assert.deepEqual(run('--remove', `${loadId}`), {
    status: 0,
    removed: loadId,
  });
  assert.deepEqual(await store.all('deals'), []);
});

test('a server answers and saves during two loads at once, then shows their data', async t => {
  const server = await startTestServer(t);
  const write = contents => writeDataFile(server, contents);
  await loadPaths(server, [
    await write(salesCsv([{}])),
    await write('주소,위도,경도\n서울 종로구 청운동 1-15,37.5,127'),
  ]);
  const [complex] = (await server.call('GET /complexes?q=한빛')).body.items;
  const office = await seedOffice(server);
  await seedListing(server, office, complex);
  const discounts = async () =>
    (await server.call('GET /map/listings?bbox=126,37,128,38')).body.items.map(
      each => each.discountPct,
    );
  assert.deepEqual(await discounts(), []);

  let running = true;
  const loads = Promise.all(
    [[{}, {}, {}, ...manySales(12_000)], manySales(12_000)].map(async rows =>
      loadPathsInWorker(server, [await write(salesCsv(rows))]),
    ),
  ).finally(() => (running = false));
  while (running) {
    await seedListing(server, office, complex, { dealType: 'jeonse' });
    assert.ok(
      [1, 12_001, 12_003].includes((await storeTotals(server.db)).sales),
    );
    await sleep(20);
  }
  const [{ files }] = await loads;
  assert.equal((await storeTotals(server.db)).sales, 12_003);
  assert.deepEqual(await discounts(), [10]);

  assert.equal(await removeLoadInWorker(server, files[0].loadId), true);
  assert.deepEqual(await discounts(), []);
});

test('a load that fails at its last step leaves nothing for the next to publish', async t => {
  const store = await startLoadStore(t);
  await store.load(salesCsv([{}]));
  const before = await shownData(store.db);
  t.mock.method(
    salesReader,
    'publish',
    () => Promise.reject(new Error('gone')),
    { times: 1 },
  );
  const { error } = await store.load(
    salesCsv([{ 해제사유발생일: '20260601' }, { 번지: '2' }]),
  );
  assert.match(error, /gone/);
  await store.load(salesCsv([{ 거래유형: '-' }]));
  assert.deepEqual(await shownData(store.db), before);
  assert.equal((await store.all('dealRows')).length, 1);
});

// Has writes of deals fail as on a full disk, and gives what undoes that.
const fillDisk = async db => {
  if (isPostgres(db)) {
    await sql`
      create function fail() returns trigger language plpgsql as 'begin raise disk_full; end';
      create trigger fail before insert on "dealRows" for each row execute function fail()
    `.execute(db);
    return sql`drop function fail cascade`;
  }
  const { rows } = await sql`pragma page_count`.execute(db);
  await sql`pragma max_page_count = ${sql.lit(rows[0].page_count + 60)}`.execute(
    db,
  );
  return sql`pragma max_page_count = 1000000`;
};

test('a full disk is named, and the load works once there is room', async t => {
  const { db, load, all } = await startLoadStore(t);
  const file = salesCsv(manySales(5000));
  const makeRoom = await db.transaction().execute(fillDisk);
  const { errorCode, error } = await load(file);
  assert.deepEqual([errorCode, await all('deals')], ['disk_full', []]);
  assert.match(error, /disk is full/);
  await db.transaction().execute(trx => makeRoom.execute(trx));
  assert.equal((await load(file)).added, 5000);
});

test('20 kills at random moments leave no file half loaded', async t => {
  const SIZE = 300;
  const store = await startLoadStore(t);
  // Each round cancels the last round's sales and adds as many, in new complexes.
  const salesOf = round =>
    salesCsv([
      ...manySales(SIZE, {
        시군구: `서울특별시 중구 ${round}동`,
        해제사유발생일: '20260601',
      }),
      ...manySales(SIZE, { 시군구: `서울특별시 중구 ${round + 1}동` }),
    ]);
  const unitsOf = round =>
    assessedCsv(
      Array.from({ length: SIZE }, (_, 부번) => ({ 본번: round + 1, 부번 })),
    );
  const filesOf = round =>
    Promise.all(
      [salesOf, unitsOf].map(each => writeDataFile(store, each(round))),
    );
  const afterRound = (round, unitsRound = round) =>
    [
      (round + 2) * SIZE,
      (round + 1) * SIZE,
      (round + 2) * 50,
      (unitsRound + 1) * SIZE,
    ].join();
  // The lock waits out a commit that PostgreSQL is still finishing for the dead.
  const state = () =>
    withLoadLock(store, async db => {
      const { sales, cancelledSales, complexes, assessedUnits } =
        await storeTotals(db);
      return [sales, cancelledSales, complexes, assessedUnits].join();
    });
  const startCommand = async round => {
    const { length } = await store.all('loads');
    const child = spawn(
      process.execPath,
      [BARE_LOAD, ...(await filesOf(round))],
      {
        env: { ...process.env, ...store.env },
        stdio: 'ignore',
      },
    );
    const exited = once(child, 'exit');
    while (
      child.exitCode === null &&
      (await store.all('loads')).length === length
    ) {
      await sleep(5);
    }
    return { child, exited };
  };

  const unharmed = await startCommand(0);
  await unharmed.exited;
  const [{ startedAt }, { finishedAt }] = await store.all('loads');
  const loadMs = Date.parse(finishedAt) - Date.parse(startedAt);
  const moments = fc.sample(fc.noBias(fc.nat(110)), {
    seed: 2026,
    numRuns: 20,
  });
  for (const [previous, percent] of moments.entries()) {
    const round = previous + 1;
    const { child, exited } = await startCommand(round);
    await sleep((loadMs * percent) / 100);
    child.kill('SIGKILL');
    await exited;
    assert.ok(
      [
        afterRound(previous),
        afterRound(round, previous),
        afterRound(round),
      ].includes(await state()),
    );
    await loadFiles(store, await filesOf(round));
    assert.equal(await state(), afterRound(round));
  }
  const cutShort = (await store.all('loads')).filter(
    load => load.errorCode === 'interrupted',
  );
  assert.ok(cutShort.length > 0);
  t.diagnostic(
    `${cutShort.length} of the kills came before the load was published`,
  );
});
