// What a reader is given: a file's rows, whatever they were saved as.
import { LIMITS } from '../limits.js';
import { lineTooLong, scanDelimited } from './delimited.js';
import { headingKey } from './recognise.js';
import { remembering } from './remembering.js';
import { Row } from './row.js';
import { createTally } from './tally.js';
import { decodeText, wholeText } from './text.js';

const ROWS_PER_BATCH = 1000;

const filledWidth = cells => cells.findLastIndex(cell => cell.trim()) + 1;
const cellsOf = row => row.cells();

const rowsOf = ({ layout, scanSheet }, chunks, { attempt, reject }) => {
  const { delimiter, header, positions, firstLine, notice } = layout;
  const width = header.length;
  const at = Object.fromEntries(
    Object.entries(positions).map(([name, column]) => [name, column ?? width]),
  );
  const used = Object.values(at).filter(column => column < width);
  const [firstUsed, lastUsed] = [Math.min(...used), Math.max(...used)];
  const isHeading = cell => headingKey(cell) === headingKey(header[firstUsed]);

  // With a cell too many or too few, values would be read from the wrong columns.
  const isMisshapen = cells =>
    delimiter && (cells.length <= lastUsed || filledWidth(cells) > width);

  // Yields batches of what `readRow` gives for each Row, unless that is undefined,
  // and pauses now and then even with nothing to give.
  async function* read(readRow) {
    let batch = [];
    let taken = 0;
    const take = (row, line) => {
      const record = attempt(readRow, row, line, cellsOf);
      taken += 1;
      if (record !== undefined) {
        batch.push(record);
      }
    };

    const oddRow = new Row(width);
    const onRow = (cells, line, isUnclosed) => {
      if (line < firstLine || !filledWidth(cells)) {
        return;
      }
      if (
        cells.reduce((sum, cell) => sum + cell.length, 0) > LIMITS.lineLength
      ) {
        throw lineTooLong(`Line ${line}`);
      }
      if (isUnclosed) {
        reject(line, 'A quote is opened and never closed', cells);
      } else if (isMisshapen(cells)) {
        reject(
          line,
          `The row has ${cells.length} cells, and the header has ${width}`,
          cells,
        );
      } else if (!isHeading(cells[firstUsed] ?? '')) {
        oddRow.setCells(cells);
        take(oddRow, line);
      }
    };

    const plainRow = new Row(width);
    const holdsData = remembering(
      firstUsed,
      cell => Boolean(cell.trim()) && !isHeading(cell),
    );
    const onPlainRow = line =>
      line >= firstLine && plainRow.cellCount > lastUsed && holdsData(plainRow)
        ? take(plainRow, line)
        : onRow(plainRow.cells(), line);

    const steps = scanSheet
      ? scanSheet(chunks(), onRow)
      : scanDelimited(decodeText(chunks()), {
          delimiter,
          plainRow,
          onPlainRow,
          onRow,
        });
    try {
      while (!(await steps.next()).done) {
        if (taken >= ROWS_PER_BATCH) {
          yield batch;
          [batch, taken] = [[], 0];
        }
      }
      yield batch;
    } finally {
      await steps.return();
    }
  }

  return { at, has: name => at[name] < width, header, notice, read };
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
    ...(source.layout && rowsOf(source, chunks, counting)),
  };
};
