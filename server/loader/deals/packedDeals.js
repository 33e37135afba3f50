// Deals as runs of 32-bit integers: ten million of them as objects would not fit
// in memory. A day is the number YYYYMMDD, and a price is in 만원.

export const MARKS = { cancelled: 1, direct: 2, newContract: 4, renewal: 8 };
export const NO_FLOOR = -1000;
export const WON_PER_PRICE_UNIT = 10_000;

const FIELDS = 5;
export const BYTES_PER_DEAL = FIELDS * 4;

export const dateOfDay = day =>
  String(day).replace(/(\d{4})(\d\d)(\d\d)/, '$1-$2-$3');

export const unpackDeals = ({ deals: bytes, loadId }, into) => {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  for (let at = 0; at < bytes.length; at += BYTES_PER_DEAL) {
    into.push({
      day: view.getInt32(at, true),
      areaCm2: view.getInt32(at + 4, true),
      price: view.getInt32(at + 8, true),
      floor: view.getInt32(at + 12, true),
      marks: view.getInt32(at + 16, true),
      loadId,
    });
  }
  return into;
};

// Gathers up to `capacity` deals into numbered groups.
export class DealPacker {
  constructor(capacity, groupCapacity) {
    this.values = new Int32Array(capacity * FIELDS);
    this.previous = new Int32Array(capacity);
    this.latest = new Int32Array(groupCapacity);
    this.counts = new Int32Array(groupCapacity);
    this.firstDays = new Int32Array(groupCapacity);
    this.lastDays = new Int32Array(groupCapacity);
    this.size = 0;
  }

  // A monthly rent has no price. It only shows that the complex exists.
  add(group, { day, areaCm2, price, floor, marks }) {
    this.firstDays[group] = Math.min(this.firstDays[group] || day, day);
    this.lastDays[group] = Math.max(this.lastDays[group], day);
    if (price) {
      const at = this.size * FIELDS;
      this.values[at] = day;
      this.values[at + 1] = areaCm2;
      this.values[at + 2] = price;
      this.values[at + 3] = floor;
      this.values[at + 4] = marks;
      this.previous[this.size] = this.latest[group];
      this.latest[group] = this.size++;
      this.counts[group] += 1;
    }
  }

  has(group) {
    return this.lastDays[group] > 0;
  }

  // [firstDay, lastDay, bytes]
  pack(group) {
    const bytes = Buffer.allocUnsafe(this.counts[group] * BYTES_PER_DEAL);
    let deal = this.latest[group];
    for (let at = 0; at < bytes.length; deal = this.previous[deal]) {
      for (let field = 0; field < FIELDS; field++) {
        at = bytes.writeInt32LE(this.values[deal * FIELDS + field], at);
      }
    }
    return [this.firstDays[group], this.lastDays[group], bytes];
  }

  clear() {
    this.size = 0;
    [this.counts, this.firstDays, this.lastDays].forEach(each => each.fill(0));
  }
}
