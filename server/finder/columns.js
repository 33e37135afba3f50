// A district's finder rows, one for each area type of each complex, as typed
// columns in one block of bytes. A server uses the block as it was stored, so it
// has no index to build. Unknown is NaN, which no range contains.
import { PROPERTY_TYPES } from '../../domain/fields.js';

export const dongNumber = code => Number(code.slice(5));

export const typeNumber = type => PROPERTY_TYPES.indexOf(type);

// The wide columns come first, which keeps each one aligned. A Float32 holds
// every whole number up to 16 million exactly.
const COLUMNS = [
  ['complexId', Float64Array, complex => complex.id],
  ['priceKrw', Float64Array, (complex, unit) => unit.priceKrw],
  ['gapKrw', Float64Array, (complex, unit) => unit.gapKrw],
  ['jeonseRatio', Float64Array, (complex, unit) => unit.jeonseRatio],
  ['areaCm2', Float32Array, (complex, unit) => unit.areaCm2],
  ['dong', Float32Array, complex => dongNumber(complex.dongCode)],
  ['type', Float32Array, complex => typeNumber(complex.type)],
  ['lat', Float32Array, complex => complex.lat],
  ['lng', Float32Array, complex => complex.lng],
  ['households', Float32Array, complex => complex.households],
  ['completionYear', Float32Array, complex => complex.completionYear],
  ['schoolM', Float32Array, complex => complex.nearestElementaryM],
];

const ROW_BYTES = COLUMNS.reduce(
  (sum, [, Values]) => sum + Values.BYTES_PER_ELEMENT,
  0,
);

// A complex with no deals can still be found by its own facts.
const NO_AREA_TYPES = [{}];

// The order of rows, and of results.
export const largestFirst = (a, b) =>
  (b.households || 0) - (a.households || 0) || a.id - b.id;

const columnsOver = buffer => {
  const length = buffer.byteLength / ROW_BYTES;
  const columns = {};
  let offset = 0;
  for (const [name, Values] of COLUMNS) {
    columns[name] = new Values(buffer, offset, length);
    offset += columns[name].byteLength;
  }
  return columns;
};

export const packRows = members => {
  const rows = members
    .toSorted((a, b) => largestFirst(a.complex, b.complex))
    .flatMap(({ complex, areaTypes }) =>
      (areaTypes.length ? areaTypes : NO_AREA_TYPES).map(unit => ({
        complex,
        unit,
      })),
    );
  const buffer = new ArrayBuffer(rows.length * ROW_BYTES);
  const columns = columnsOver(buffer);
  for (const [name, , valueOf] of COLUMNS) {
    columns[name].set(rows.map(row => valueOf(row.complex, row.unit) ?? NaN));
  }
  return Buffer.from(buffer);
};

// Copied, because a driver's buffer can start at any offset.
export const unpackRows = bytes => columnsOver(new Uint8Array(bytes).buffer);
