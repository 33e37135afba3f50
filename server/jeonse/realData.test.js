import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { legacyHookDecode } from '@exodus/bytes/encoding.js';
import Papa from 'papaparse';
import { assessJeonse } from '../../domain/jeonse.js';
import { ratesOn } from '../../domain/rates/rateTables.js';
import { loadFiles } from '../loader/loadFiles.js';
import {
  needsRealData,
  readReference,
  referencePath,
} from '../testing/realData.js';
import { startTestServer, TODAY } from '../testing/testServer.js';

const seoulContractsIn = file => {
  const text = legacyHookDecode(
    readFileSync(referencePath(`data/downloads/${file}`)),
    'euc-kr',
  );
  return Papa.parse(text.slice(text.indexOf('"NO"')), { header: true })
    .data.filter(row => row.전월세구분 === '전세' && /^서울/.test(row.시군구))
    .map(row => ({
      address: `${row.시군구} ${row.번지}`,
      areaM2: Number(row['전용면적(㎡)']),
      depositKrw: row['보증금(만원)'].replaceAll(',', '') * 10_000,
    }));
};

test('the worked HUG examples', needsRealData, () => {
  const { published, derived } = readReference('cost-examples.json');
  const cases = [...published, ...derived].filter(({ kind }) => kind === 'hug');
  assert.equal(cases.length, 5);
  for (const { id, inputs, expected } of cases) {
    const result = assessJeonse(
      {
        depositKrw: 1,
        capitalArea: true,
        seniorClaimsKrw: inputs.seniorKrw,
        ...inputs,
      },
      ratesOn(TODAY).tables.guarantee,
    );
    const actual = {
      maxDeposit: result.maxGuaranteedDepositKrw,
      passesAmountTests: result.guarantee !== 'refused',
    };
    assert.deepEqual(actual, { ...actual, ...expected }, id);
  }
});

test("Seoul's assessed prices", needsRealData, async t => {
  const expected = readReference('data/expected.json');
  const server = await startTestServer(t);
  const [report] = await loadFiles(server, [
    referencePath('data/seoul/assessed-prices-2025.zip'),
  ]);
  assert.deepEqual([report.added, report.rejected], [2_755_045, 0]);

  const search = async q =>
    (await server.call('GET /addresses', { query: { q } })).body.items;
  const check = async ({ address, areaM2, depositKrw }) => {
    const [first] = await search(address);
    const { status, body } = await server.call('POST /jeonse-checks/preview', {
      body: { addressKey: first?.addressKey ?? 'none', areaM2, depositKrw },
    });
    return status === 200 ? body : null;
  };

  await t.test('give the known results', async () => {
    for (const known of expected.jeonseChecks) {
      const result = await check(known);
      assert.deepEqual(result, { ...result, ...known });
    }
  });

  await t.test("sort a month's villa contracts as expected", async () => {
    const contracts = ['a', 'b'].flatMap(part =>
      seoulContractsIn(`korea_villa_rent_202605_${part}.csv`),
    );
    const results = [];
    for (const contract of contracts) {
      results.push(await check(contract));
    }
    const count = holds => results.filter(each => each && holds(each)).length;
    assert.deepEqual(
      {
        contracts: contracts.length,
        withAssessedPrice: count(Boolean),
        safe: count(({ risk }) => risk === 'safe'),
        caution: count(({ risk }) => risk === 'caution'),
        danger: count(({ risk }) => risk === 'danger'),
        levelDependsOnUnit: count(result => result.levelDependsOnUnit),
      },
      expected.seoulVillaJeonseMay2026,
    );
  });

  await t.test('are found by each way of writing their address', async () => {
    const buildings = await server.db
      .selectFrom('assessedBuildings')
      .select(['regionName', 'lot', 'name', 'roadAddress'])
      .where(where => where(where('id', '%', 250), '=', 0))
      .execute();
    assert.ok(buildings.length > 400);
    for (const { regionName, lot, name, roadAddress } of buildings) {
      const address = `${regionName} ${lot}`;
      for (const query of [
        `${address}번지`.replaceAll(' ', '').replace('특별', ''),
        `${regionName} ${lot.replace(/-(\d+)/, '번지 $1호')}`,
        `소재지: ${address}외 1필지 ${name} 제3층 제302호`,
        roadAddress.replaceAll(' ', ''),
        `${roadAddress}, 201호 (${regionName.split(' ').at(-1)}, ${name})`,
      ]) {
        const hits = await search(query);
        assert.ok(
          hits.some(hit => hit.exact && hit.address === address),
          query,
        );
      }
    }
  });
});
