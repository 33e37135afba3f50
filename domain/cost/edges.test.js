import { ratesOn } from '../rates/rateTables.js';
import { purchaseCost } from './purchaseCost.js';

const rates = ratesOn('2026-11-01');
const FLAT = { priceKrw: 500e6, areaM2: 84, regulated: false, homesAfter: 1 };

// Each row is an edge, then the answer one won under it, on it and one won over.
const edges = (title, input, output, purchase, rows) =>
  test.each(rows)(`${title} around %d`, (edge, ...expected) => {
    const answers = [edge - 1, edge, edge + 1].map(
      krw =>
        purchaseCost({ ...FLAT, ...purchase, [input]: krw }, rates)[output],
    );
    expect(answers).toEqual(expected);
  });

edges('acquisition tax', 'priceKrw', 'acquisitionTax', {}, [
  [600e6, 5_999_990, 6_000_000, 6_000_000],
  [600_750_000, 6_007_490, 6_067_570, 6_067_570],
  [899_250_000, 26_887_570, 26_977_500, 26_977_500],
  [900e6, 26_999_990, 27_000_000, 27_000_000],
]);

edges('first-home relief', 'priceKrw', 'taxRelief', { firstTime: true }, [
  [200e6, 1_999_990, 2e6, 2e6],
  [1200e6, 2e6, 2e6, 0],
]);

edges('childbirth relief', 'priceKrw', 'taxRelief', { childbirth: true }, [
  [1200e6, 5e6, 5e6, 0],
]);

const SMALL = { firstTime: true, type: 'villa', areaM2: 60 };
edges(
  'small-home relief',
  'priceKrw',
  'taxRelief',
  { ...SMALL, capitalArea: false },
  [[300e6, 2_999_990, 3e6, 2e6]],
);
edges(
  'capital small-home relief',
  'priceKrw',
  'taxRelief',
  { ...SMALL, capitalArea: true },
  [[600e6, 3e6, 3e6, 2e6]],
);

edges(
  'capital surcharge exemption',
  'assessedKrw',
  'acquisitionTax',
  { homesAfter: 3, capitalArea: true },
  [[100e6, 5e6, 5e6, 40e6]],
);
edges(
  'surcharge exemption',
  'assessedKrw',
  'acquisitionTax',
  { homesAfter: 3, capitalArea: false },
  [[200e6, 5e6, 5e6, 40e6]],
);

edges('brokerage', 'priceKrw', 'brokerageFee', {}, [
  [41_666_667, 249_999, 250_000, 250_000],
  [50e6, 250_000, 250_000, 250_000],
  [160e6, 799_999, 800_000, 800_000],
  [200e6, 800_000, 800_000, 800_000],
  [900e6, 3_599_999, 4_500_000, 4_500_000],
  [1200e6, 5_999_999, 7_200_000, 7_200_000],
  [1500e6, 8_999_999, 10_500_000, 10_500_000],
]);

edges('metropolitan bond', 'assessedKrw', 'bondFace', { metro: true }, [
  [20e6, 0, 260_000, 260_000],
  [25e6, 320_000, 330_000, 330_000],
  [50e6, 650_000, 950_000, 950_000],
  [100e6, 1_900_000, 2_100_000, 2_100_000],
  [160e6, 3_360_000, 3_680_000, 3_680_000],
  [260e6, 5_980_000, 6_760_000, 6_760_000],
  [600e6, 15_600_000, 18_600_000, 18_600_000],
]);

edges('provincial bond', 'assessedKrw', 'bondFace', { metro: false }, [
  [20e6, 0, 260_000, 260_000],
  [50e6, 650_000, 700_000, 700_000],
  [100e6, 1_400_000, 1_600_000, 1_600_000],
  [160e6, 2_560_000, 2_880_000, 2_880_000],
  [260e6, 4_680_000, 5_460_000, 5_460_000],
  [600e6, 12_600_000, 15_600_000, 15_600_000],
]);

edges('stamp duty', 'priceKrw', 'stampDuty', {}, [
  [100e6, 0, 0, 150_000],
  [1000e6, 150_000, 150_000, 350_000],
]);

edges('officetel stamp duty', 'priceKrw', 'stampDuty', { type: 'officetel' }, [
  [10e6, 0, 0, 20_000],
  [30e6, 20_000, 20_000, 40_000],
  [50e6, 40_000, 40_000, 70_000],
  [100e6, 70_000, 70_000, 150_000],
  [1000e6, 150_000, 150_000, 350_000],
]);

edges('scrivener', 'priceKrw', 'scrivenerFee', {}, [
  [50e6, 330_000, 330_000, 330_000],
  [100e6, 384_999, 385_000, 385_000],
  [300e6, 582_999, 583_000, 583_000],
  [500e6, 758_999, 759_000, 759_000],
  [1000e6, 1_143_999, 1_144_000, 1_144_000],
  [2000e6, 1_693_999, 1_694_000, 1_694_000],
  [20_000e6, 9_613_999, 9_614_000, 9_614_000],
  [30_000e6, 10_713_999, 10_714_000, 10_714_000],
]);

edges('mortgage bond', 'loanKrw', 'mortgageBondCost', { priceKrw: 1e11 }, [
  [16_666_667, 0, 32_268, 32_268],
  [83_333_333_334, 161_342_999, 161_343_000, 161_343_000],
]);

edges('loan stamp duty', 'loanKrw', 'loanStampDuty', { priceKrw: 2000e6 }, [
  [50e6, 0, 0, 35_000],
  [100e6, 35_000, 35_000, 75_000],
  [1000e6, 75_000, 75_000, 175_000],
]);

edges('loan cap', 'priceKrw', 'maxLoan', { capitalArea: true }, [
  [1500e6, 600e6, 600e6, 400e6],
  [2500e6, 400e6, 400e6, 200e6],
]);

edges('loan shortfall', 'loanKrw', 'loanShortfall', { regulated: true }, [
  [200e6, 0, 0, 1],
]);
