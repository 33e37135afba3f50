// A ranking's entries, each in a numbered slot. What a search tests is kept in
// columns of numbers: read from the entries, each test would wait for memory.

const COLUMNS = [
  'id',
  'pct',
  'x',
  'y',
  'priceKrw',
  'areaCm2',
  'floor',
  'tenantInPlace',
  'wholePct',
];

// Slot 0 is never used. Its NaN has V8 keep every column as plain doubles.
export const createTable = () => ({
  entries: [null],
  freeSlots: [],
  ...Object.fromEntries(COLUMNS.map(name => [name, [NaN]])),
});

export const takeSlot = (table, entry, values) => {
  const slot = table.freeSlots.pop() ?? table.entries.length;
  table.entries[slot] = entry;
  for (const name of COLUMNS) {
    table[name][slot] = values[name];
  }
  return slot;
};

export const freeSlot = (table, slot) => {
  table.entries[slot] = null;
  table.freeSlots.push(slot);
};

// Negative if the slot ranks before an entry with this `pct` and `id`.
export const compareRank = (table, slot, pct, id) =>
  pct - table.pct[slot] || table.id[slot] - id;

// A slot's `pct` as a small integer, which V8 compares without a memory fetch.
// eslint-disable-next-line no-bitwise
export const keyOf = (table, slot) => (table.pct[slot] * 1e6) | 0;

// Orders things that have a `best` slot and its `key`.
export const byBest = table => (a, b) =>
  b.key - a.key ||
  compareRank(table, a.best, table.pct[b.best], table.id[b.best]);
