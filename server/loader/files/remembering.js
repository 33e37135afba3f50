/* eslint-disable no-bitwise -- hashing */
// Most columns repeat a few values endlessly, so each is read only once. A Map
// would need a new string for every look-up; this table compares a Row's codes.
import { LIMITS } from '../limits.js';

const USUAL_CAPACITY = 130_000;
const USUAL_CELL_LENGTH = 10;
const FNV_PRIME = 16_777_619;
const GOLDEN_RATIO = 0x9e3779b1;

// Gives a function from a Row to `read(...cells)` of its `columns`, one or a
// list. Past `capacity` values it forgets them all.
export const remembering = (columns, read, capacity = USUAL_CAPACITY) => {
  const picked = [columns].flat();
  const shift = Math.clz32(2 * capacity);
  // Pairs: where a key starts in `keys` (0 if the slot is free), and its value's index.
  const slots = new Int32Array(2 ** (33 - shift));
  const mask = slots.length - 1;
  // A key is each cell's length and then its codes.
  const keyRoom = capacity * picked.length * USUAL_CELL_LENGTH;
  const keys = new Uint16Array(
    keyRoom + picked.length * (LIMITS.lineLength + 1),
  );
  const values = [];
  let free = 1;

  const isKeyAt = (stored, length) => {
    for (let at = 0; at < length; at++) {
      if (keys[stored + at] !== keys[free + at]) {
        return false;
      }
    }
    return true;
  };

  const learn = (row, slot, keyEnd) => {
    const value = read(...picked.map(column => row.cell(column)));
    slots[slot] = free;
    slots[slot + 1] = values.push(value) - 1;
    free = keyEnd;
    if (values.length >= capacity || free >= keyRoom) {
      slots.fill(0);
      values.length = 0;
      free = 1;
    }
    return value;
  };

  return row => {
    const { codes, starts, ends } = row;
    // The key is written after the others, and stays there only if it is new.
    let keyEnd = free;
    let hash = 0;
    for (let index = 0; index < picked.length; index++) {
      const start = starts[picked[index]];
      const end = ends[picked[index]];
      keys[keyEnd++] = end - start;
      for (let at = start; at < end; at++) {
        keys[keyEnd++] = codes[at];
        hash = Math.imul(hash ^ codes[at], FNV_PRIME);
      }
    }
    let slot = (Math.imul(hash, GOLDEN_RATIO) >>> shift) * 2;
    for (; slots[slot]; slot = (slot + 2) & mask) {
      if (isKeyAt(slots[slot], keyEnd - free)) {
        return values[slots[slot + 1]];
      }
    }
    return learn(row, slot, keyEnd);
  };
};
