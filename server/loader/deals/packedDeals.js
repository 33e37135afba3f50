/* eslint-disable no-bitwise -- two values share an integer */
// Deals as runs of 32-bit integers: ten million of them as objects would not fit
// in memory. A day is the number YYYYMMDD, and a price is in 만원. The three
// integers of a deal hold its day and marks, its area, and its price and floor.

export const MARKS = { cancelled: 1, direct: 2, newContract: 4, renewal: 8 };
export const NO_FLOOR = -50;
export const WON_PER_PRICE_UNIT = 10_000;

const FIELDS = 3;
export const BYTES_PER_DEAL = FIELDS * 4;

export const dateOfDay = day =>
  String(day).replace(/(\d{4})(\d\d)(\d\d)/, '$1-$2-$3');

export const unpackDeals = ({ deals: bytes, loadId }, into) => {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  for (let at = 0; at < bytes.length; at += BYTES_PER_DEAL) {
    const dayAndMarks = view.getInt32(at, true);
    const priceAndFloor = view.getInt32(at + 8, true);
    into.push({
      day: dayAndMarks >> 4,
      areaCm2: view.getInt32(at + 4, true),
      price: priceAndFloor >>> 8,
      floor: (priceAndFloor & 0xff) + NO_FLOOR,
      marks: dayAndMarks & 0xf,
      loadId,
    });
  }
  return into;
};

const SLOTS_PER_DEAL = FIELDS + 1;

// Gathers up to `capacity` deals into groups. A group is an object that starts
// with `count`, `latest`, `firstDay` and `lastDay` at 0. Each deal is followed by
// the place of its group's deal before it.
export class DealPacker {
  constructor(capacity) {
    this.values = new Int32Array(capacity * SLOTS_PER_DEAL);
    this.size = 0;
  }

  // A monthly rent has no price. It only shows that the complex exists.
  add(group, { day, areaCm2, price, floor, marks }) {
    group.firstDay = Math.min(group.firstDay || day, day);
    group.lastDay = Math.max(group.lastDay, day);
    if (price) {
      const at = this.size++ * SLOTS_PER_DEAL;
      this.values[at] = (day << 4) | marks;
      this.values[at + 1] = areaCm2;
      this.values[at + 2] = (price << 8) | (floor - NO_FLOOR);
      this.values[at + FIELDS] = group.latest;
      group.latest = at;
      group.count += 1;
    }
  }

  // Empties the group, and gives its [firstDay, lastDay, bytes].
  take(group) {
    const { firstDay, lastDay, count } = group;
    const bytes = Buffer.allocUnsafe(count * BYTES_PER_DEAL);
    for (let at = 0, deal = group.latest; at < bytes.length;) {
      for (let field = 0; field < FIELDS; field++) {
        at = bytes.writeInt32LE(this.values[deal + field], at);
      }
      deal = this.values[deal + FIELDS];
    }
    Object.assign(group, { count: 0, firstDay: 0, lastDay: 0 });
    return [firstDay, lastDay, bytes];
  }

  // For when every group has been taken.
  clear() {
    this.size = 0;
  }
}
