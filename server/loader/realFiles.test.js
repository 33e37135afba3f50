import assert from 'node:assert/strict';
import { test } from 'node:test';
import { toCm2 } from '../../domain/area.js';
import {
  averageOf,
  comparablePeriod,
  comparableSales,
  tallyOf,
} from '../../domain/discount.js';
import { openStore } from '../db/store.js';
import { findRegion } from '../regions/queries.js';
import { shownData, startLoadStore } from '../testing/dataFiles.js';
import {
  needsRealData,
  readReference,
  referencePath,
} from '../testing/realData.js';
import { loadFiles } from './loadFiles.js';
import { storeTotals } from './storeTotals.js';

const expected = () => readReference('data/expected.json');
const loadReal = (store, files) =>
  loadFiles(
    store,
    files.map(file => referencePath(`data/${file}`)),
  );

test('each real deal file loads whole by itself', needsRealData, async t => {
  const { clock } = await startLoadStore(t);
  for (const { file, rows, cancelled, jeonse } of expected().files) {
    const db = await openStore({});
    const [report] = await loadReal({ db, location: {}, clock }, [file]);
    const totals = await storeTotals(db);
    await db.destroy();
    assert.deepEqual(
      [file, report.error, report.rows, report.rejected],
      [file, undefined, rows, 0],
    );
    assert.deepEqual(
      [file, totals.sales, totals.cancelledSales, totals.jeonse],
      jeonse ? [file, 0, 0, jeonse] : [file, rows, cancelled, 0],
    );
  }
});

test('overlapping downloads merge, in either order', needsRealData, async t => {
  const { files, rowsRead, stored, cancelled } =
    expected().overlappingDownloads;
  const results = [];
  for (const order of [files, files.toReversed()]) {
    const store = await startLoadStore(t);
    const reports = await loadReal(store, order);
    const sum = name => reports.reduce((total, each) => total + each[name], 0);
    const totals = await storeTotals(store.db);
    assert.deepEqual(
      [sum('rows'), sum('added'), totals.sales, totals.cancelledSales],
      [rowsRead, stored, stored, cancelled],
    );
    results.push(await shownData(store.db));
  }
  assert.deepEqual(results[0], results[1]);
});

test("Seoul's files give the known averages", needsRealData, async t => {
  const { averages, today } = expected();
  const store = await startLoadStore(t);
  await loadReal(store, [
    'seoul/apartment-sales-2406-2505.zip',
    'seoul/apartment-sales-2506-2608.csv',
    'seoul/officetel-sales-2406-2605.csv',
  ]);
  for (const { address, complex, areaM2, deals, averageKrw } of averages) {
    const [, regionName, lot] = /^(.*) (\S+)$/.exec(address);
    const own = await store.db
      .selectFrom('complexes')
      .innerJoin('deals', 'complexId', 'complexes.id')
      .selectAll('deals')
      .where(eb =>
        eb.and({ regionName, lot, name: complex, type: 'apartment' }),
      )
      .execute();
    const sales = comparableSales(own, toCm2(areaM2), comparablePeriod(today));
    assert.deepEqual(
      [complex, sales.length, averageOf(tallyOf(sales))],
      [complex, deals, averageKrw],
    );
  }
});

test('old and new region codes reach one place', needsRealData, async t => {
  const store = await startLoadStore(t);
  await loadReal(store, ['downloads/resaved_korea_apt_sale_202308.csv']);
  await loadReal(store, [
    'seoul/legal-dongs-202607.txt',
    'downloads/legal_dongs_202606.txt',
  ]);
  for (const [code, fullName] of Object.entries({
    4200000000: '강원특별자치도',
    4211010100: '강원특별자치도 춘천시 봉의동',
    4511100000: '전북특별자치도 전주시 완산구',
    4772025000: '대구광역시 군위군 군위읍',
    2911000000: '전남광주통합특별시 동구',
    4119010800: '경기도 부천시 원미구 중동',
    4159012900: '경기도 화성시 동탄구 여울동',
    2814010600: '인천광역시 제물포구 금곡동',
    2826011800: '인천광역시 검단구 금곡동',
    2826011900: '인천광역시 검단구 오류동',
  })) {
    assert.equal((await findRegion(store.db, code))?.fullName, fullName);
  }
  assert.equal((await storeTotals(store.db)).uncodedComplexes, 0);
});

test('a download of 단독다가구 is refused by name', needsRealData, async t => {
  const [report] = await loadReal(await startLoadStore(t), [
    'downloads/jungwon_house_sale_2505-2605.csv',
  ]);
  assert.match(report.error, /holds 단독다가구/);
});
