import assert from 'node:assert/strict';
import path from 'node:path';
import { test } from 'node:test';
import { runCommand, startServerProcess } from '../testing/commands.js';
import { done, seedMarket } from '../testing/seedMarket.js';
import { startTestServer } from '../testing/testServer.js';
import { createTestStore, needsEmbedded } from '../testing/testStore.js';
import { assertAllKept, keepPosting } from '../testing/traffic.js';

test(
  'a backup taken during writes restores to a working store',
  needsEmbedded,
  async t => {
    const market = await seedMarket(await startTestServer(t));
    const listing = await done(market.post());
    const elsewhere = await createTestStore();
    t.after(elsewhere.remove);
    const copy = path.join(elsewhere.env.DATA_DIR, 'store.sqlite');

    const traffic = keepPosting(
      market,
      await startServerProcess(t, market.env),
    );
    await traffic.nextSuccess();
    const backup = await runCommand(['backup', copy], market.env);
    await traffic.stop();
    assert.equal(backup.code, 0, backup.output);

    const restored = await startTestServer(t, { env: elsewhere.env });
    await assertAllKept(restored, [listing]);
    const { items } = await done(
      restored.call('GET /map/listings?bbox=126,37,128,38'),
    );
    assert.equal(items[0].id, listing.id);

    const again = await runCommand(['backup', copy], market.env);
    assert.equal(again.code, 1);
    assert.match(again.output, /already exists/);
  },
);
