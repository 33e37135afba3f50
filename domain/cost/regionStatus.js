// Seoul, Incheon and Gyeonggi.
const CAPITAL_AREA = ['11', '28', '41'];

const isWithin = (codes, dongCode) =>
  codes.some(code => dongCode.startsWith(code));

export const isCapitalArea = dongCode => isWithin(CAPITAL_AREA, dongCode);

// The calculator's three inputs that follow from an address.
export const regionStatus = (dongCode, { tables }) => ({
  regulated: isWithin(tables.regulatedAreas.codes, dongCode),
  metro: isWithin(tables.bond.metroCodes, dongCode),
  capitalArea: isCapitalArea(dongCode),
});
