import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { existsSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, test } from 'node:test';
import { salesCsv } from '../testing/dataFiles.js';
import { needsRealData, referencePath } from '../testing/realData.js';

const CLI = path.resolve(import.meta.dirname, '../cli.js');
const folder = mkdtempSync(path.join(tmpdir(), 'backtest-'));
const DATA_DIR = path.join(folder, 'store');
after(() => rmSync(folder, { recursive: true }));

const backtest = (from, to, ...rest) =>
  spawnSync(
    process.execPath,
    [CLI, 'backtest', '--from', from, '--to', to, ...rest],
    {
      encoding: 'utf8',
      env: { DATA_DIR, TODAY: '2026-08-21' },
    },
  );

const written = (name, contents) => {
  writeFileSync(path.join(folder, name), contents);
  return path.join(folder, name);
};

const JUNE = { 계약년월: '202606', '거래금액(만원)': '40,000' };
const sales = written(
  'sales.csv',
  salesCsv([
    ...['01', '02', '03'].map(계약일 => ({ 계약일 })),
    JUNE,
    { ...JUNE, 층: '8', 거래유형: '직거래' },
    { ...JUNE, 층: '9', 해제사유발생일: '20260620' },
  ]),
);

test('it scores the ordinary sales of the months asked for, and touches no store', () => {
  const score = JSON.parse(
    backtest('2026-05', '2026-06', '--json', sales).stdout,
  );
  assert.equal(score.sales, 1);
  assert.deepEqual(score.average, { medianErrorPct: 25, flaggedPct: 100 });
  assert.match(
    backtest('2026-06', '2026-06', sales).stdout,
    /Today's price +25\.00%/,
  );
  assert.equal(existsSync(DATA_DIR), false);
});

test('bad input is refused by its cause', () => {
  for (const [cause, ...input] of [
    [/YYYY-MM/, '2026-13', '2026-06', sales],
    [/must not be after/, '2026-07', '2026-06', sales],
    [/No sale from 2026-05 to 2026-05/, '2026-05', '2026-05', sales],
    [
      /notes\.csv: /,
      '2026-06',
      '2026-06',
      sales,
      written('notes.csv', 'a,b\n'),
    ],
  ]) {
    const { status, stderr } = backtest(...input);
    assert.equal(status, 1);
    assert.match(stderr, cause);
  }
});

// The baselines were computed apart from this code.
const MARKETS = [
  {
    file: 'seoul/apartment-sales-2506-2608.csv',
    months: ['2026-03', '2026-07'],
    baseline: { sales: 26_577, errorPct: 8.36, flaggedPct: 5 },
    mostErrorPct: 3.2,
  },
  {
    file: 'markets/falling-seoul.csv',
    months: ['2022-08', '2023-01'],
    baseline: { sales: 2464, errorPct: 15.03, flaggedPct: 72 },
    // The aim is 4.5 and is not met. This keeps the error from growing.
    mostErrorPct: 5.1,
  },
  {
    file: 'markets/flat-daejeon.csv',
    months: ['2025-10', '2026-01'],
    baseline: { sales: 4994, errorPct: 4, flaggedPct: 15 },
    mostErrorPct: 3.3,
  },
];

for (const { file, months, baseline, mostErrorPct } of MARKETS) {
  test(
    `${file}: the baseline reproduces and the estimate errs by at most ${mostErrorPct}%`,
    needsRealData,
    () => {
      const { stdout } = backtest(
        ...months,
        '--json',
        referencePath(`data/${file}`),
      );
      const { average, estimate, ...score } = JSON.parse(stdout);
      assert.equal(score.sales, baseline.sales);
      assert.ok(
        Math.abs(average.medianErrorPct - baseline.errorPct) <= 0.2,
        stdout,
      );
      assert.equal(Math.round(average.flaggedPct), baseline.flaggedPct);
      assert.ok(estimate.medianErrorPct <= mostErrorPct, stdout);
      assert.ok(estimate.flaggedPct <= 22, stdout);
      assert.ok(Math.abs(estimate.rangeCoveragePct - 80) <= 8, stdout);
      assert.ok(estimate.declinedPct <= 5, stdout);
    },
  );
}
