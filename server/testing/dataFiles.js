// Small invented files in the official layouts, and a store to load them into.
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { crc32, deflateRawSync } from 'node:zlib';
import Papa from 'papaparse';
import { createClock } from '../clock.js';
import { openStore } from '../db/store.js';
import { loadFiles } from '../loader/loadFiles.js';
import { readSettings, realStoreLocation } from '../settings.js';
import { createTestStore } from './testStore.js';

export const BARE_LOAD = path.join(import.meta.dirname, 'bareLoad.js');

export const SALE = {
  시군구: '서울특별시 종로구 청운동',
  번지: '1-15',
  단지명: '한빛마을',
  '전용면적(㎡)': '84.9700',
  계약년월: '202605',
  계약일: '08',
  '거래금액(만원)': '50,000',
  층: '7',
  건축년도: '2004',
  도로명: '자하문로 94',
  해제사유발생일: '-',
  거래유형: '중개거래',
};

// Each row gives the cells in which it differs from SALE.
export const salesCsv = (rows, type = '아파트') =>
  `"실거래구분 : ${type}(매매)"\n${Papa.unparse(
    rows.map(row => ({ ...SALE, ...row })),
    { quotes: true, newline: '\n' },
  )}\n`;

// Each dong is [code, fullName], with '폐지' after them if it is abolished.
export const dongsText = dongs =>
  [['법정동코드', '법정동명', '폐지여부'], ...dongs]
    .map(([code, name, state = '존재']) => `${code}\t${name}\t${state}\r\n`)
    .join('');

const littleEndian = (size, ...values) => {
  const bytes = Buffer.alloc(size * values.length);
  values.forEach((value, at) => bytes.writeUIntLE(value, at * size, size));
  return bytes;
};

// A zip of {name: contents}. `declared` can misstate each entry's size or checksum.
export const zipOf = (files, declared = {}) => {
  const body = [];
  let bodyLength = 0;
  const directory = Object.entries(files).map(([file, contents]) => {
    const [name, plain] = [Buffer.from(file), Buffer.from(contents)];
    const packed = deflateRawSync(plain);
    const { checksum = crc32(plain), bytes = plain.length } = declared;
    const fields = [
      littleEndian(2, 20, 0x800, 8, 0, 33),
      littleEndian(4, checksum, packed.length, bytes),
      littleEndian(2, name.length, 0),
    ];
    const offset = littleEndian(4, bodyLength);
    body.push(
      Buffer.concat([Buffer.from('PK\x03\x04'), ...fields, name, packed]),
    );
    bodyLength += body.at(-1).length;
    return Buffer.concat([
      Buffer.from('PK\x01\x02\x14\0'),
      ...fields,
      Buffer.alloc(10),
      offset,
      name,
    ]);
  });
  return Buffer.concat([
    ...body,
    ...directory,
    Buffer.from('PK\x05\x06'),
    littleEndian(2, 0, 0, directory.length, directory.length),
    littleEndian(4, Buffer.concat(directory).length, bodyLength),
    Buffer.alloc(2),
  ]);
};

let written = 0;

export const writeDataFile = async ({ env }, contents) => {
  const file = path.join(env.DATA_DIR, `download-${++written}`);
  await writeFile(file, contents);
  return file;
};

// An empty store with no server. `load(contents)` gives that file's report.
export const startLoadStore = async t => {
  const { env, remove } = await createTestStore();
  const location = realStoreLocation(readSettings(env));
  const db = await openStore(location);
  t.after(() => db.destroy().then(remove));
  const store = { db, location, env, clock: createClock('2026-08-21') };
  const load = async (contents, options) =>
    (
      await loadFiles(store, [await writeDataFile(store, contents)], options)
    )[0];
  const all = table => db.selectFrom(table).selectAll().orderBy('id').execute();
  return { ...store, load, all };
};

// Every complex and deal on show, without the ids that depend on load order.
export const shownData = async db => {
  const deals = await db.selectFrom('deals').selectAll().execute();
  const complexes = await db.selectFrom('complexes').selectAll().execute();
  const withoutIds = row =>
    JSON.stringify({ ...row, id: undefined, complexId: undefined });
  return complexes
    .map(complex => [
      withoutIds(complex),
      ...deals
        .filter(({ complexId }) => complexId === complex.id)
        .map(withoutIds)
        .sort(),
    ])
    .sort();
};
