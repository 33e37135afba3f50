import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import Papa from 'papaparse';
import {
  dateCell,
  decimalCell,
  textCell,
  wholeCell,
  yearCell,
} from './cells.js';
import { complexCells, regionCell } from './deals/dealCells.js';
import { DELIMITERS, scanDelimited } from './files/delimited.js';
import { remembering } from './files/remembering.js';
import { Row } from './files/row.js';
import { addressCell, lotOf } from './places/addresses.js';
import { BadRow } from './problems.js';

const SEEDED = { seed: 2026, numRuns: 500 };
const textOf = (...pieces) =>
  fc.string({
    unit: fc.constantFrom(...pieces),
    size: 'medium',
    maxLength: 24,
  });

// [line, ...cells] for each row. `width` turns the fast path on.
const scanAll = async (texts, delimiter, width) => {
  const rows = [];
  const plainRow = width && new Row(width);
  const steps = scanDelimited(texts, {
    delimiter,
    plainRow,
    onPlainRow: line => rows.push([line, ...plainRow.cells()]),
    onRow: ([first = '', ...rest], line) => rows.push([line, first, ...rest]),
  });
  while (!(await steps.next()).done) {
    // Each step adds to `rows`.
  }
  return rows;
};

test('any table that is written as CSV reads back the same', () => {
  const cell = textOf('가', '1', '"', '\n', ...DELIMITERS);
  return fc.assert(
    fc.asyncProperty(
      fc.array(fc.tuple(cell, cell)),
      fc.record({
        delimiter: fc.constantFrom(...DELIMITERS),
        newline: fc.constantFrom('\n', '\r\n', '\r'),
        quotes: fc.boolean(),
      }),
      async (table, format) => {
        const rows = await scanAll(
          [Papa.unparse(table, format)],
          format.delimiter,
          2,
        );
        assert.deepEqual(
          rows.map(row => row.slice(1)),
          table,
        );
      },
    ),
    SEEDED,
  );
});

test('the fast path never reads any text differently from Papa Parse', () =>
  fc.assert(
    fc.asyncProperty(
      textOf('a', ',', '"', '","', ' ', '\n', '\r\n'),
      async text =>
        assert.deepEqual(
          await scanAll([text], ',', 2),
          await scanAll([text], ','),
        ),
    ),
    SEEDED,
  ));

test('rows do not depend on where the file is cut into chunks', async () => {
  const text = '1,"two\r\nlines"\r\n"3",4\r\n'.repeat(2000);
  const whole = await scanAll([text], ',', 2);
  for (let cut = 40_000; cut < 40_024; cut++) {
    assert.deepEqual(
      await scanAll([text.slice(0, cut), text.slice(cut)], ',', 2),
      whole,
    );
  }
});

test('a remembered value is always that of the very cells asked for', () => {
  const cell = fc.string({
    unit: fc.constantFrom('1', '\x01', '가'),
    maxLength: 2,
  });
  fc.assert(
    fc.property(
      fc.array(fc.tuple(cell, cell, cell), { size: 'medium' }),
      fc.integer({ min: 1, max: 40 }),
      (table, capacity) => {
        const row = new Row(3);
        const read = remembering([2, 0], (...cells) => cells, capacity);
        for (const cells of table) {
          row.setCells(cells);
          assert.deepEqual(read(row), [cells[2], cells[0]]);
        }
      },
    ),
    SEEDED,
  );
});

test('any cell gives a storable value or a reason', () => {
  const readers = [
    cell => wholeCell(cell, '층', -9, 99),
    cell => decimalCell(cell, '면적', 0, 999),
    cell => complexCells(...Array(6).fill(cell)),
    dateCell,
    yearCell,
    textCell,
    regionCell,
    addressCell,
  ];
  const nearlyValid = textOf(
    '서울 ',
    '중구 ',
    '명동',
    '산',
    '로',
    '2026',
    '1',
    '0',
    '-',
    '.',
    ',',
    'e',
    ' ',
    '\0',
  );
  fc.assert(
    fc.property(fc.oneof(nearlyValid, fc.string({ unit: 'binary' })), cell => {
      for (const read of readers) {
        let outcome;
        try {
          outcome = read(cell);
        } catch (problem) {
          assert.ok(problem instanceof BadRow, problem.stack);
          outcome = problem.message;
        }
        assert.doesNotMatch(
          String(outcome?.address ?? outcome),
          /NaN|Infinity|\0/,
        );
      }
    }),
    { ...SEEDED, numRuns: 3000 },
  );
});

test('a lot reads the same from a deal file and from a typed address', () =>
  fc.assert(
    fc.property(
      fc.constantFrom('', '산', '산 '),
      fc.integer({ min: 1, max: 9999 }),
      fc.nat(9999),
      fc.constantFrom('', '번지', ' 한빛마을 101동', ' (청운동)'),
      (hill, main, sub, tail) => {
        const lot = lotOf(
          `${hill}${main}-${sub}`,
          String(main).padStart(4, '0'),
          `${sub}`,
        );
        assert.deepEqual(
          addressCell(`서울시  종로구 종로1가 ${hill}${main}-${sub}${tail}`),
          {
            regionKey: '서울 종로구 ',
            address: `종로1가 ${lot}`,
          },
        );
      },
    ),
    SEEDED,
  ));

test('numbers and dates as spreadsheets write them', () => {
  for (const cell of [
    '78,000',
    '78 000',
    '78.000',
    '78,000.00',
    '7.8E+04',
    '₩78,000',
    '７８０００',
    '="78000"',
  ]) {
    assert.equal(wholeCell(cell, '금액', 1, 1e6), 78_000, cell);
  }
  for (const cell of ['', '7,8', '78,00,0', '0x10', '7억']) {
    assert.throws(() => wholeCell(cell, '금액', 0, 1e6), BadRow, cell);
  }
  for (const cell of [
    '20260105',
    '2026. 1. 5.',
    '2026년 1월 5일',
    '2026-01-05 00:00:00.0',
    '46027',
    '5 Jan 2026',
    'January 5, 2026',
  ]) {
    assert.equal(dateCell(cell), '2026-01-05', cell);
  }
  assert.equal(dateCell('3/20/2026'), dateCell('20.03.2026'));
  assert.throws(() => dateCell('01/05/2026'), BadRow);
  assert.throws(() => lotOf('Jan-15', '', ''), BadRow);
});
