// Lots, road addresses and positions as files write them.
import { provinceKey, regionKey } from '../../regions/regionKey.js';
import { badCell, decimalCell, textCell, toWhole } from '../cells.js';

const LATITUDES = [33, 39];
const LONGITUDES = [124, 132];

const NUMBERED_LOT = /^(산)? ?(\d{1,4})(?:-(\d{1,4}))?$/;
// A spreadsheet turns 1-15 into 01월 15일, Jan-15, 2026-01-15 or 46037.
const TURNED_INTO_A_DATE =
  /^[\d\s./:,년월일T-]+$|jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec/i;
const STREET =
  '(\\S+[동리가로길]) ?(산|지하)? ?(\\d+)(?:-(\\d+))?(?:번지)?(?=$|[ ,(])';
const ROAD = new RegExp(`^${STREET}`);
const FULL_ADDRESS = new RegExp(`^(.+?) ${STREET}`);
const BLOCK_ADDRESS = /^(.+?) (\S+[동리가]) ((?:BL|가-|지구).*)/;

const blockLot = text => text.replace(/[ -]+/g, '-');

const numbered = (prefix, main, sub) =>
  `${prefix ?? ''}${Number(main)}${Number(sub) ? `-${Number(sub)}` : ''}`;

// People write 송파대로8길 as 송파대로 8길.
const addressText = (cell, heading) =>
  textCell(cell, heading)
    .normalize('NFKC')
    .replace(/[‐-―−]/g, '-')
    .replace(/로 (\d+[가-힣]{0,2}길)/, '로$1');

export const isProvisionalLot = lot => !NUMBERED_LOT.test(lot);

// 본번 and 부번 survive a spreadsheet, but only 번지 tells of 산 or a block number.
export const lotOf = (lotCell, mainCell, subCell) => {
  const text = addressText(lotCell, '번지').replace(/^(="|')|"$/g, '');
  const [, hill, main, sub] = NUMBERED_LOT.exec(text) ?? [];
  if (text && !main && !TURNED_INTO_A_DATE.test(text)) {
    return blockLot(text);
  }
  if (!hill && toWhole(mainCell) > 0) {
    return numbered('', toWhole(mainCell), subCell ? toWhole(subCell) : sub);
  }
  if (text && !main) {
    throw badCell(
      '번지',
      lotCell,
      'it has become a date, and there is no 본번',
    );
  }
  return main ? numbered(hill, main, sub) : '';
};

// A road with its building number, or '' where the cell lacks either.
export const roadOf = cell => {
  const match = ROAD.exec(addressText(cell, '도로명'));
  return match ? `${match[1]} ${numbered(...match.slice(2))}` : '';
};

// Splits a lot or road address into the key of its district and the rest, such
// as 개포동 651-1 or 서달로 83. A building's name after it is dropped.
export const addressCell = (cell, heading) => {
  const text = addressText(cell, heading);
  const plain = FULL_ADDRESS.exec(text);
  const [, region, street, ...number] = plain ?? BLOCK_ADDRESS.exec(text) ?? [];
  const [province, district] = region?.split(' ') ?? [''];
  if (
    !provinceKey(province) ||
    (!district && provinceKey(province) !== '세종')
  ) {
    throw badCell(
      heading,
      cell,
      'expected an address such as 서울특별시 종로구 청운동 89-17',
    );
  }
  return {
    regionKey: regionKey(region),
    address: `${street} ${(plain ? numbered : blockLot)(...number)}`,
  };
};

const isWithin = (value, [min, max]) => value >= min && value <= max;

export const isInKorea = ({ lat, lng }) =>
  isWithin(lat, LATITUDES) && isWithin(lng, LONGITUDES);

// Seven decimals are a centimetre, and drop the noise that a spreadsheet adds.
export const roundDegrees = (degrees, decimals = 7) =>
  Math.round(degrees * 10 ** decimals) / 10 ** decimals;

export const positionCells = (latCell, lngCell) => ({
  lat: roundDegrees(decimalCell(latCell, '위도', ...LATITUDES)),
  lng: roundDegrees(decimalCell(lngCell, '경도', ...LONGITUDES)),
});
