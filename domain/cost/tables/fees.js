import { bandRows, bandsUnder, bandsUpTo } from '../../rates/bands.js';
import {
  area,
  group,
  percent,
  won,
  wonOrNone,
} from '../../rates/tableFields.js';

const HOMES = ['Homes', '주택'];
const OFFICETEL = ['Officetel', '오피스텔'];

const feeRate = label => percent(label, { max: 3 });
const vatPct = percent(['VAT', '부가가치세'], { max: 30 });

export const brokerage = {
  title: { en: 'Brokerage fee', ko: '중개보수' },
  schema: group({
    bands: bandsUnder(HOMES, {
      ratePct: feeRate(['Ceiling rate', '상한 요율']),
      capKrw: wonOrNone(['Largest fee', '한도액']),
    }),
    officetel: group(
      {
        smallToM2: area(['Small up to', '소형 면적 상한']),
        smallPct: feeRate(['Rate when small', '소형 요율']),
        largePct: feeRate(['Rate when larger', '그 외 요율']),
      },
      OFFICETEL,
    ),
    vatPct,
  }),
  editions: [
    {
      effectiveFrom: '2026-09-30',
      values: {
        bands: bandRows(
          ['ratePct', 'capKrw'],
          [
            [0, 0.6, 250_000],
            [50e6, 0.5, 800_000],
            [200e6, 0.4, null],
            [900e6, 0.5, null],
            [1200e6, 0.6, null],
            [1500e6, 0.7, null],
          ],
        ),
        officetel: { smallToM2: 85, smallPct: 0.5, largePct: 0.9 },
        vatPct: 10,
      },
    },
  ],
};

export const registration = {
  title: { en: 'Registration and scrivener', ko: '등기·법무사 보수' },
  schema: group({
    bands: bandsUpTo(["Scrivener's base fee", '법무사 기본보수'], {
      baseKrw: won(['Base', '기본액']),
      excessPct: feeRate(['On the excess', '초과분 요율']),
    }),
    extrasKrw: won(["Scrivener's extras", '법무사 부대비용']),
    vatPct,
    flatKrw: won(['Registration', '등기 비용']),
  }),
  editions: [
    {
      effectiveFrom: '2026-09-30',
      values: {
        bands: bandRows(
          ['baseKrw', 'excessPct'],
          [
            [0, 210_000, 0],
            [50e6, 210_000, 0.1],
            [100e6, 260_000, 0.09],
            [300e6, 440_000, 0.08],
            [500e6, 600_000, 0.07],
            [1000e6, 950_000, 0.05],
            [2000e6, 1_450_000, 0.04],
            [20_000e6, 8_650_000, 0.01],
          ],
        ),
        extrasKrw: 90_000,
        vatPct: 10,
        flatKrw: 150_000,
      },
    },
  ],
};

const duties = label => bandsUpTo(label, { dutyKrw: won(['Duty', '세액']) });
const dutyRows = rows => bandRows(['dutyKrw'], rows);
const OVER_100M = [
  [100e6, 150_000],
  [1000e6, 350_000],
];

export const stampDuty = {
  title: { en: 'Stamp duty', ko: '인지세' },
  schema: group({
    home: duties(HOMES),
    officetel: duties(OFFICETEL),
    loan: duties(['Loans', '대출']),
    borrowerSharePct: percent(["Borrower's share", '대출자 부담 비율'], {
      max: 100,
    }),
  }),
  editions: [
    {
      effectiveFrom: '2026-09-30',
      values: {
        home: dutyRows([[0, 0], ...OVER_100M]),
        officetel: dutyRows([
          [0, 0],
          [10e6, 20_000],
          [30e6, 40_000],
          [50e6, 70_000],
          ...OVER_100M,
        ]),
        loan: dutyRows([[0, 0], [50e6, 70_000], ...OVER_100M]),
        borrowerSharePct: 50,
      },
    },
  ],
};
