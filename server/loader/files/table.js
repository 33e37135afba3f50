// What a reader is given: a file's rows, whatever they were saved as.
import { LIMITS } from '../limits.js';
import { BadRow, Refusal } from '../problems.js';
import { plainRowPattern, scanDelimited } from './delimited.js';
import { decodeText, wholeText } from './text.js';

const ROWS_PER_BATCH = 1000;
const BLANK = 1;

// Counts rows, and keeps the first of those rejected.
const createTally = () => {
  const tally = { rows: 0, rejected: 0, rejections: [] };
  const refuseIfAllRejected = () => {
    if (tally.rejected && tally.rejected === tally.rows) {
      const [{ line, reason }] = tally.rejections;
      throw new Refusal(
        'no_good_rows',
        `No row could be read. Line ${line}: ${reason}`,
      );
    }
  };
  const attempt = (readRow, row, line) => {
    tally.rows += 1;
    try {
      return readRow(row, line);
    } catch (problem) {
      if (!(problem instanceof BadRow)) {
        throw problem;
      }
      tally.rejected += 1;
      if (tally.rejected <= LIMITS.keptRejections) {
        tally.rejections.push({ line, reason: problem.message });
      }
    }
  };
  return { tally, attempt, refuseIfAllRejected };
};

const rowsOf = ({ layout, scanSheet }, chunks, attempt) => {
  const { delimiter, header, positions, firstLine, notice } = layout;
  const picked = [...new Set(Object.values(positions))]
    .filter(position => position !== undefined)
    .sort((a, b) => a - b);
  // Rows have the shape of plainRowPattern's captures.
  const at = Object.fromEntries(
    Object.entries(positions).map(([name, position]) => [
      name,
      BLANK + 1 + picked.indexOf(position),
    ]),
  );
  const pick = cells => ['', '', ...picked.map(column => cells[column] ?? '')];
  const filledWidth = cells => cells.findLastIndex(cell => cell.trim()) + 1;
  const isHeader = row => row[BLANK + 1] === header[picked[0]];
  const isBlank = row =>
    row.every((cell, index) => index <= BLANK || !cell.trim());

  // With a cell too many or too few, values would be read from the wrong columns.
  const checkShape = cells => {
    if (!cells) {
      throw new BadRow('A quote is opened and never closed');
    }
    if (
      delimiter &&
      (cells.length <= picked.at(-1) || filledWidth(cells) > header.length)
    ) {
      throw new BadRow(
        `The row has ${cells.length} cells, and the header has ${header.length}`,
      );
    }
    return cells;
  };

  async function* read(readRow) {
    let batch = [];
    const take = (reading, row, line) => {
      const record = line < firstLine ? undefined : attempt(reading, row, line);
      if (record !== undefined) {
        batch.push(record);
      }
    };
    const readCells = (cells, line) => readRow(pick(checkShape(cells)), line);
    const onRow = (cells, line) => {
      if (!cells || (filledWidth(cells) && !isHeader(pick(cells)))) {
        take(readCells, cells, line);
      }
    };
    const onPlainRow = (row, line) => {
      if (!isHeader(row) && !isBlank(row)) {
        take(readRow, row, line);
      }
    };
    const steps = scanSheet
      ? scanSheet(chunks(), onRow)
      : scanDelimited(decodeText(chunks()), {
          delimiter,
          plainRow: plainRowPattern(delimiter, header.length, picked),
          onPlainRow,
          onRow,
        });
    try {
      while (!(await steps.next()).done) {
        if (batch.length >= ROWS_PER_BATCH) {
          yield batch;
          batch = [];
        }
      }
      yield batch;
    } finally {
      await steps.return();
    }
  }

  return { at, has: name => at[name] > BLANK, header, notice, read };
};

// `onProgress(bytesRead, rows)` is called for each chunk.
export const openTable = (source, onProgress) => {
  const counting = createTally();
  async function* chunks() {
    let bytesRead = 0;
    for await (const chunk of source.open()) {
      yield chunk;
      bytesRead += chunk.length;
      onProgress(bytesRead, counting.tally.rows);
    }
  }
  return {
    ...counting,
    bytes: source.bytes,
    text: () => wholeText(chunks()),
    ...(source.layout && rowsOf(source, chunks, counting.attempt)),
  };
};
