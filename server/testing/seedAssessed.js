import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import Papa from 'papaparse';
import { loadFiles } from '../loader/loadFiles.js';

export const VILLA_KEY = '1111010100-12-3';

const VILLA_ROW = {
  기준연도: 2026,
  기준월: 1,
  법정동코드: '1111010100',
  도로명주소: '서울특별시 종로구 한빛로7길 21',
  시도: '서울특별시',
  시군구: '종로구',
  읍면: '',
  동리: '청운동',
  특수지코드: 0,
  본번: 12,
  부번: 3,
  특수지명: '',
  단지명: '햇살빌라',
  동명: '',
  호명: '201',
  전용면적: 45,
  공시가격: 200_000_000,
  단지코드: 1,
  동코드: 1,
  호코드: 1,
  건축물대장PK: '1000000000000000000001',
};

// The official layout. Each unit is by default 45 m², assessed at 200M, in
// 햇살빌라 at 청운동 12-3.
export const assessedCsv = (units, options) =>
  Papa.unparse(
    units.map(unit => ({ ...VILLA_ROW, ...unit })),
    { quotes: true, ...options },
  );

// Loads a file with this content, and gives its line of the report.
export const loadAssessedFile = async (store, content) => {
  const folder = await mkdtemp(path.join(tmpdir(), 'listing-assessed-'));
  try {
    await writeFile(path.join(folder, '공시가격.csv'), content);
    return (await loadFiles(store, [folder]))[0];
  } finally {
    await rm(folder, { recursive: true });
  }
};

export const seedAssessed = (store, units = [{}]) =>
  loadAssessedFile(store, assessedCsv(units));
