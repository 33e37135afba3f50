// Areas are stored and compared in whole cm²: public files give m² to four
// decimals, so nothing is rounded and no float decides a threshold.

const CM2_PER_M2 = 10_000;
const M2_PER_PYEONG = 3.3058;

export const toCm2 = areaM2 => Math.round(areaM2 * CM2_PER_M2);

export const toM2 = areaCm2 => areaCm2 / CM2_PER_M2;

export const toPyeong = areaM2 => areaM2 / M2_PER_PYEONG;

export const pyeongToM2 = pyeong => pyeong * M2_PER_PYEONG;

// 84.92 m² and 84.97 m² are both area type 84.
export const areaTypeOf = areaCm2 => Math.floor(areaCm2 / CM2_PER_M2);
