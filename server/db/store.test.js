import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startTestServer } from '../testing/testServer.js';
import { openStore } from './store.js';
import { bumpVersion } from './versions.js';

const versionOf = async (db, topic) =>
  (
    await db
      .selectFrom('versions')
      .select('version')
      .where('topic', '=', topic)
      .executeTakeFirst()
  )?.version;

test("reads go on while a write waits for another connection's lock", async t => {
  const { db, location } = await startTestServer(t);
  const other = await openStore(location);
  const holding = await other.startTransaction().execute();
  await bumpVersion(holding, 'example');

  const waiting = bumpVersion(db, 'example');
  assert.equal(await versionOf(db, 'example'), undefined);

  await holding.commit().execute();
  assert.equal(await waiting, 2);
  await other.destroy();
});

test('a failed transaction leaves nothing, and frees the store', async t => {
  const { db } = await startTestServer(t);
  await assert.rejects(
    db.transaction().execute(async trx => {
      await bumpVersion(trx, 'example');
      throw new Error('interrupted');
    }),
    /interrupted/,
  );
  assert.equal(await bumpVersion(db, 'example'), 1);
});

test('a cached value is built again only after its topic changes', async t => {
  const { app, db } = await startTestServer(t);
  const builds = app.versions.cached(
    ['example'],
    (previous = 0) => previous + 1,
  );
  assert.deepEqual([await builds(), await builds()], [1, 1]);

  await bumpVersion(db, 'another');
  await app.versions.check();
  assert.equal(await builds(), 1);

  await bumpVersion(db, 'example');
  await app.versions.check();
  assert.equal(await builds(), 2);
});
