// The row being read: where each of its cells lies in a run of UTF-16 codes.
// One Row serves a whole file, and a cell becomes a string only when asked for.
// Making a string of every cell would take most of a national load's time.
const QUOTE = '"'.charCodeAt(0);
const CR = '\r'.charCodeAt(0);
const LF = '\n'.charCodeAt(0);

export class Row {
  // Column `width` is one past the last, and always empty.
  constructor(width) {
    this.width = width;
    this.starts = new Int32Array(width + 1);
    this.ends = new Int32Array(width + 1);
    this.cellCount = 0;
    this.codes = new Uint16Array(0);
    this.setText('');
  }

  setText(text) {
    if (text.length + 2 > this.codes.length) {
      this.codes = new Uint16Array(2 * text.length + 2);
      this.bytes = Buffer.from(this.codes.buffer);
    }
    this.bytes.write(text, 'utf16le');
    // Lone CRs end any plain row, so `findPlain` need not watch for the text's end.
    this.codes.fill(CR, text.length, text.length + 2);
  }

  setCells(cells) {
    this.setText(cells.join(''));
    this.cellCount = Math.min(cells.length, this.width);
    for (let column = 0, at = 0; column < this.width; column++) {
      this.starts[column] = at;
      at += cells[column]?.length ?? 0;
      this.ends[column] = at;
    }
  }

  // Takes the row at `start` of the text if, like nearly every row, it is on one
  // line, is no wider than the header and has no quote inside a cell. Gives the
  // start of the next row, or 0.
  findPlain(start, delimiter) {
    const { codes, starts, ends, width } = this;
    let at = start;
    for (let column = 0; column < width; column++) {
      const isQuoted = codes[at] === QUOTE;
      const closer = isQuoted ? QUOTE : delimiter;
      starts[column] = isQuoted ? ++at : at;
      let code = codes[at];
      while (code !== closer && code !== QUOTE && code !== LF && code !== CR) {
        code = codes[++at];
      }
      ends[column] = at;
      if (isQuoted !== (code === QUOTE)) {
        return 0;
      }
      code = isQuoted ? codes[++at] : code;
      if (code !== delimiter) {
        this.cellCount = column + 1;
        at += code === CR ? 1 : 0;
        return codes[at] === LF ? at + 1 : 0;
      }
      at += 1;
    }
    return 0;
  }

  cell(column) {
    const { bytes, starts, ends } = this;
    return bytes.toString('utf16le', 2 * starts[column], 2 * ends[column]);
  }

  cells() {
    return Array.from({ length: this.cellCount }, (_, at) => this.cell(at));
  }
}
