// Writes invented complexes as the files that an operator would download, so
// that they reach a store through the real loader.
import { createWriteStream } from 'node:fs';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import Papa from 'papaparse';
import { addMonths } from '../../domain/dates.js';
import {
  datesBack,
  inventAssessedUnits,
  inventDeals,
} from './inventedPrices.js';
import * as layouts from './officialLayouts.js';

const ROWS_PER_WRITE = 2000;
const TYPE_NAMES = {
  apartment: '아파트',
  officetel: '오피스텔',
  villa: '연립다세대',
};
const DEAL_FILES = [
  { kind: 'sale', title: '매매', layoutOf: layouts.saleLayout },
  { kind: 'jeonse', title: '전월세', layoutOf: layouts.rentLayout },
];

const csvOf = rows => `${Papa.unparse(rows, { quotes: true })}\r\n`;

function* tableText(layout, records, notice) {
  const cells = Object.values(layout);
  let rows = [...notice, Object.keys(layout)];
  let line = 0;
  for (const record of records) {
    if (rows.length >= ROWS_PER_WRITE) {
      yield csvOf(rows);
      rows = [];
    }
    line += 1;
    rows.push(cells.map(cell => cell(record, line)));
  }
  yield csvOf(rows);
}

function* ofEach(complexes, recordsOf) {
  for (const complex of complexes) {
    for (const record of recordsOf(complex)) {
      record.complex = complex;
      yield record;
    }
  }
}

const writerTo =
  folder =>
  (name, layout, records, notice = []) =>
    pipeline(
      tableText(layout, records, notice),
      createWriteStream(path.join(folder, `${name}.csv`)),
    );

export const writeDealFiles = async (
  folder,
  { dice, complexes, today, days, turnover },
) => {
  const write = writerTo(folder);
  const dates = datesBack(today, days);
  for (const [type, typeName] of Object.entries(TYPE_NAMES)) {
    const ofType = complexes.filter(complex => complex.type === type);
    for (const { kind, title, layoutOf } of DEAL_FILES) {
      const deals = ofEach(ofType, complex =>
        inventDeals(dice, complex, { kind, dates, turnover }),
      );
      await write(`sample-deals-${type}-${kind}`, layoutOf(type), deals, [
        [`실거래구분 : ${typeName}(${title})`],
      ]);
    }
  }
};

export const writeOfficialFiles = async (folder, invented) => {
  const { dongs, complexes, today } = invented;
  const write = writerTo(folder);

  // Officetels are not housing in law, so neither file below lists them.
  const housing = complexes
    .filter(({ type }) => type !== 'officetel')
    .map((complex, index) => ({ ...complex, serial: index + 1 }));
  // A year's assessed prices come out at the end of April.
  const assessedYear = addMonths(today, -4).slice(0, 4);
  await write('sample-register', layouts.registerLayout, housing);
  await write(
    'sample-assessed',
    layouts.assessedLayout(assessedYear),
    ofEach(housing, inventAssessedUnits),
  );

  await write(
    'sample-legal-dongs',
    layouts.legalDongLayout,
    layouts.legalDongRecords(dongs),
  );
  await write('sample-coordinates', layouts.coordinateLayout, complexes);
  await write(
    'sample-schools',
    layouts.schoolLayout,
    dongs.map(dong => ({ ...dong, asOf: today })),
  );
  await writeDealFiles(folder, invented);
};
