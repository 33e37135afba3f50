// Uploads that are too large, malformed, cut off, or find no room.
import assert from 'node:assert/strict';
import { once } from 'node:events';
import fs from 'node:fs';
import { request } from 'node:http';
import { syncBuiltinESMExports } from 'node:module';
import path from 'node:path';
import { Writable } from 'node:stream';
import { json } from 'node:stream/consumers';
import { after, afterEach, test } from 'node:test';
import {
  MAX_UPLOAD_BYTES,
  MAX_UPLOAD_FILES,
  UPLOAD_LIMIT,
} from '../../domain/operator.js';
import { eventually } from '../testing/commands.js';
import { postFiles, SALES, startOperator } from '../testing/operator.js';
import { outcome } from '../testing/seedMarket.js';

const MB = 1024 ** 2;
const MULTIPART = { 'content-type': 'multipart/form-data; boundary=edge' };
const PART_HEAD =
  '--edge\r\nContent-Disposition: form-data; name="files"; filename="big.csv"\r\n\r\n';

const server = await startOperator({ after });
const { address, token, ask, upload, leftovers } = server;

afterEach(() => eventually(() => assert.deepEqual(leftovers(), [])));

// An upload that announces `bytes`, and has sent only its first lines.
const beginUpload = bytes => {
  const sending = request(`${address}/operator/uploads`, {
    method: 'POST',
    headers: {
      ...MULTIPART,
      authorization: `Bearer ${token}`,
      'content-length': bytes,
    },
  }).on('error', () => {});
  sending.write(PART_HEAD);
  return sending;
};

const refusalOf = async sending => {
  const [reply] = await once(sending, 'response');
  const body = await json(reply);
  sending.destroy();
  return { status: reply.statusCode, body };
};

const replaceBuiltIn = (t, owner, name, stand) => {
  const { mock } = t.mock.method(owner, name, stand);
  syncBuiltinESMExports();
  t.after(() => {
    mock.restore();
    syncBuiltinESMExports();
  });
};

test('an upload past the size limit is refused before its body is sent', async () => {
  const bytes = MAX_UPLOAD_BYTES + 1;
  assert.deepEqual(await refusalOf(beginUpload(bytes)), {
    status: 413,
    body: { code: 'upload_limit', message: UPLOAD_LIMIT },
  });
  assert.equal(
    await outcome(ask(`GET /operator/uploads/room?bytes=${bytes}`)),
    '413 upload_limit',
  );
});

test('one file too many refuses the whole upload', async () => {
  const files = Array(MAX_UPLOAD_FILES + 1).fill(['a.csv', 'a']);
  assert.equal(await outcome(postFiles(server, files)), '413 upload_limit');
});

test('a file reaches the disk while it is sent, and goes if the sender gives up', async () => {
  const jobs = await server.items('GET /operator/jobs');
  const sending = beginUpload(100 * MB);
  sending.write(Buffer.alloc(2 * MB, 'a'));
  await eventually(() => {
    const file = leftovers().find(name => name.endsWith('big.csv'));
    assert.ok(fs.statSync(path.join(server.uploadsFolder, file)).size > MB);
  });
  sending.destroy();
  await eventually(() => assert.deepEqual(leftovers(), []));
  assert.deepEqual(await server.items('GET /operator/jobs'), jobs);
});

test('files that would not fit on the disk are refused before they are sent', async t => {
  replaceBuiltIn(t, fs.promises, 'statfs', async () => ({
    bavail: 500,
    bsize: MB,
  }));
  const room = bytes =>
    outcome(ask(`GET /operator/uploads/room?bytes=${bytes}`));
  assert.equal(await room(400 * MB), '204');
  assert.equal(await room(499 * MB), '507 disk_full');
  assert.equal(
    await outcome(refusalOf(beginUpload(499 * MB))),
    '507 disk_full',
  );
});

test('a disk that fills during an upload is named', async t => {
  const full = Object.assign(new Error('No space left'), {
    code: 'ENOSPC',
    syscall: 'write',
  });
  replaceBuiltIn(
    t,
    fs,
    'createWriteStream',
    () => new Writable({ write: (chunk, encoding, next) => next(full) }),
  );
  const files = [
    ['big.csv', Buffer.alloc(20 * MB)],
    ['small.csv', SALES],
  ];
  assert.equal(await outcome(postFiles(server, files)), '507 disk_full');
});

test('a body that holds no whole file gets a clear error', async () => {
  for (const [headers, body] of [
    [{}, { files: [] }],
    [{}, undefined],
    [MULTIPART, ''],
    [MULTIPART, '--edge--\r\n'],
    [MULTIPART, `${PART_HEAD}cut short`],
    [MULTIPART, `${PART_HEAD}whole\r\n${PART_HEAD}cut short`],
    [{ 'content-type': 'multipart/form-data' }, PART_HEAD],
  ]) {
    const reply = await server.call('POST /operator/uploads', {
      token,
      headers,
      body,
    });
    assert.equal(reply.status, 400);
    assert.match(reply.body.fields.files, /^(Attach|Send whole)/);
  }
});

test('any file name is saved inside the upload, and reported as text', async () => {
  const sent = [
    '../../store.sqlite',
    '..',
    'C:\\내 문서\\5월.csv',
    'tab\there.csv',
    `${'가'.repeat(200)}.csv`,
  ];
  const kept = [
    'store.sqlite',
    'unnamed',
    '5월.csv',
    'tab_here.csv',
    `${'가'.repeat(83)}.csv`,
  ];
  const { files, report } = await upload(sent.map(name => [name, SALES]));
  assert.deepEqual(files, kept);
  assert.deepEqual(
    report.map(({ file, error }) => error ?? file),
    kept,
  );
});
