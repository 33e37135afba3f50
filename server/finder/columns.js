// A district's finder rows, one for each area type of each complex, as typed
// columns with their indexes in one block of bytes. A server uses the block as it
// was stored. Unknown is NaN, which no range contains.
import { PROPERTY_TYPES } from '../../domain/fields.js';
import { fillIndex, indexedColumn } from './rangeIndex.js';
import { flipRow, wordsFor } from './rowSets.js';

export const dongNumber = code => Number(code.slice(5));

export const typeNumber = type => PROPERTY_TYPES.indexOf(type);

// A Float32 holds every whole number up to 16 million exactly.
const COLUMNS = [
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

const ALIGNMENT = 8;

// A complex with no deals can still be found by its own facts.
const NO_AREA_TYPES = [{}];

// The order of rows, and of results.
export const largestFirst = (a, b) =>
  (b.households || 0) - (a.households || 0) || a.id - b.id;

// `lastRows` is the set of rows that end a complex.
const layOut = (rowCount, allot) => ({
  complexId: allot(Float64Array, rowCount),
  lastRows: allot(Int32Array, wordsFor(rowCount)),
  ...Object.fromEntries(
    COLUMNS.map(([name, Values]) => [
      name,
      indexedColumn(Values, rowCount, allot),
    ]),
  ),
});

const bytesFor = (Values, length) =>
  Math.ceil((Values.BYTES_PER_ELEMENT * length) / ALIGNMENT) * ALIGNMENT;

// A block starts with its number of rows.
const emptyBlock = rowCount => {
  let size = ALIGNMENT;
  layOut(rowCount, (Values, length) => {
    size += bytesFor(Values, length);
  });
  const buffer = new ArrayBuffer(size);
  new Int32Array(buffer)[0] = rowCount;
  return buffer;
};

const columnsOver = buffer => {
  let offset = ALIGNMENT;
  return layOut(new Int32Array(buffer)[0], (Values, length) => {
    const array = new Values(buffer, offset, length);
    offset += bytesFor(Values, length);
    return array;
  });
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
  const buffer = emptyBlock(rows.length);
  const columns = columnsOver(buffer);
  rows.forEach(({ complex }, row) => {
    columns.complexId[row] = complex.id;
    if (complex !== rows[row + 1]?.complex) {
      flipRow(columns.lastRows, row);
    }
  });
  for (const [name, , valueOf] of COLUMNS) {
    const column = columns[name];
    column.values.set(rows.map(row => valueOf(row.complex, row.unit) ?? NaN));
    fillIndex(column);
  }
  return Buffer.from(buffer);
};

// Copied, because a driver's buffer can start at any offset.
export const unpackRows = bytes => columnsOver(new Uint8Array(bytes).buffer);
