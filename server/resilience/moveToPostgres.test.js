import assert from 'node:assert/strict';
import { test } from 'node:test';
import { loadPaths } from '../loader/loadPaths.js';
import { fillSample } from '../sample/fillSample.js';
import { SAMPLE_ACCOUNTS } from '../sample/sampleAccounts.js';
import { openStore } from '../db/store.js';
import { realStoreLocation } from '../settings.js';
import { runCommand } from '../testing/commands.js';
import { done } from '../testing/seedMarket.js';
import { writeSmallTown } from '../testing/smallTown.js';
import { startTestServer } from '../testing/testServer.js';
import { needsPostgres } from '../testing/testStore.js';

const PASSWORD = 'moving house';

const contentsOf = async db => {
  const contents = {};
  for (const { name } of await db.introspection.getTables()) {
    const rows = await db.selectFrom(name).selectAll().execute();
    contents[name] = rows.map(row => JSON.stringify(row)).sort();
  }
  return contents;
};

test(
  'the embedded store moves to PostgreSQL whole, and works there',
  needsPostgres,
  async t => {
    const target = await startTestServer(t);
    const location = realStoreLocation({ dataDir: target.env.DATA_DIR });
    const embedded = {
      db: await openStore(location),
      location,
      clock: target.clock,
    };
    const { folder } = await writeSmallTown(target.env.DATA_DIR);
    await fillSample(embedded, {
      paths: [folder],
      password: PASSWORD,
      load: paths => loadPaths(embedded, paths),
    });
    const before = await contentsOf(embedded.db);
    const move = () => runCommand(['move-to-postgres'], target.env);

    assert.match((await move()).output, /stop the server first/);
    await embedded.db.destroy();

    const moved = await move();
    assert.equal(moved.code, 0, moved.output);
    assert.ok(before.deals.length && before.proposals.length);
    assert.deepEqual(await contentsOf(target.db), before);

    const { token } = await done(
      target.call('POST /auth/signin', {
        body: { ...SAMPLE_ACCOUNTS.agent, password: PASSWORD },
      }),
    );
    const { items } = await done(
      target.call('GET /map/listings?bbox=126,37,128,38'),
    );
    const another = await done(
      target.call('POST /listings', { token, body: items[0] }),
    );
    assert.equal(another.id, before.listings.length + 1);

    assert.match((await move()).output, /move into an empty one/);
  },
);
