// Jobs beside a second process, and when their own process or store fails.
import assert from 'node:assert/strict';
import { mkdirSync, readdirSync, utimesSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { SERVER_STOPPED } from '../../domain/operator.js';
import { eventually, startServerProcess } from '../testing/commands.js';
import {
  DONGS,
  holdLoads,
  postFiles,
  SALES,
  startOperator,
} from '../testing/operator.js';
import { done } from '../testing/seedMarket.js';
import { failDeadJobs } from './failedJobs.js';
import { createJobs } from './jobs.js';
import { removeAbandonedFolders } from './uploadFolders.js';

// Runs `meanwhile` while an upload, sent to a second process, waits for its turn.
const withWaitingUpload = async (t, server, meanwhile) => {
  const other = await startServerProcess(t, server.env);
  const release = await holdLoads(server);
  try {
    const job = await done(
      postFiles({ ...other, token: server.token }, [['sales.csv', SALES]]),
    );
    await server.jobWhen(job, ({ progress }) => progress?.phase === 'waiting');
    await meanwhile(other);
    return job;
  } finally {
    await release();
  }
};

test('another process follows a live job to its report, and leaves its files alone', async t => {
  const server = await startOperator(t);
  const job = await withWaitingUpload(t, server, async () => {
    await failDeadJobs(server, () => false);
    await removeAbandonedFolders(server.app.settings);
    assert.equal((await server.freshness()).refreshFailed, false);
  });
  const { state, report } = await server.ended(job);
  assert.deepEqual([state, report[0].added], ['done', 3]);
});

test("a killed server's job is marked failed, its files go, and the app is told", async t => {
  const server = await startOperator(t);
  const { db, uploadsFolder, leftovers, freshness } = server;
  await server.upload([['dongs.txt', DONGS]]);
  const before = await freshness();
  const job = await withWaitingUpload(t, server, other =>
    other.stop('SIGKILL'),
  );
  assert.ok(leftovers().some(name => name.endsWith('sales.csv')));

  mkdirSync(path.join(uploadsFolder, 'kept by the operator'));
  // As if the silence had lasted.
  await db.updateTable('loadJobs').set({ aliveAtMs: 0 }).execute();
  readdirSync(uploadsFolder).forEach(name =>
    utimesSync(path.join(uploadsFolder, name), 0, 0),
  );

  const { state, error } = await server.ended(job);
  assert.deepEqual([state, error], ['failed', SERVER_STOPPED]);
  await eventually(() =>
    assert.deepEqual(leftovers(), ['kept by the operator']),
  );
  assert.deepEqual(await freshness(), { ...before, refreshFailed: true });

  await server.upload([['sales.csv', SALES]]);
  assert.equal((await freshness()).refreshFailed, false);
});

test('a server that is told to stop fails its job and removes its files first', async t => {
  const server = await startOperator(t);
  await withWaitingUpload(t, server, async other =>
    assert.equal((await other.stop()).code, 0),
  );
  const [{ state, error }] = await server.items('GET /operator/jobs');
  assert.deepEqual(
    [state, error, server.leftovers()],
    ['failed', SERVER_STOPPED, []],
  );
});

test('a failure that the store has no room for is still reported, and saved later', async t => {
  const { db, clock, ended } = await startOperator(t);
  const warn = t.mock.fn();
  const jobs = createJobs({ db, clock, log: { warn } });
  const full = Object.assign(new Error('database or disk is full'), {
    code: 'SQLITE_FULL',
  });
  const job = await jobs.start(
    'upload',
    ['a.csv', 'b.csv'],
    async ({ onProgress }) => {
      onProgress({ phase: 'finished', result: { file: 'a.csv' } });
      t.mock.method(db, 'transaction', () => ({
        execute: () => Promise.reject(full),
      }));
      throw full;
    },
  );
  const told = await eventually(async () => {
    const [latest] = await jobs.latest('upload');
    assert.match(latest.error, /disk is full/);
    return latest;
  }).finally(() => t.mock.restoreAll());
  assert.deepEqual(told.report, [{ file: 'a.csv' }]);
  assert.deepEqual(await ended(job), told);
  assert.equal(warn.mock.callCount(), 1);
});
