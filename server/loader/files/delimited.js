// Cuts text into rows that know their line. Papa Parse is given one row at a
// time, so that a stray quote or an odd line end cannot swallow other rows.
import Papa from 'papaparse';
import { LIMITS } from '../limits.js';
import { Refusal } from '../problems.js';

export const DELIMITERS = [',', '\t', ';', '|'];
const MAX_LINES_PER_ROW = 50;
const LINE = /([^\r\n]*)(?:\r*\n|\r|$)/y;

export const lineTooLong = which =>
  new Refusal(
    'too_large',
    `${which} is longer than ${LIMITS.lineLength.toLocaleString('en')} characters`,
  );

// The row at `start`. Where a quote is never closed, its line is its only cell.
const rowAt = (text, start, delimiter) => {
  const lines = [];
  let firstEnd;
  LINE.lastIndex = start;
  do {
    lines.push(LINE.exec(text)[1]);
    firstEnd ??= LINE.lastIndex;
    const { data, errors } = new Papa.Parser({ delimiter }).parse(
      lines.join('\n').replaceAll(`${delimiter} "`, `${delimiter}"`),
    );
    const open = errors.some(({ code }) => code === 'MissingQuotes');
    if (lines.length > 1 && errors.length > Number(open)) {
      break;
    }
    if (!open) {
      return { cells: data[0] ?? [], end: LINE.lastIndex, lines: lines.length };
    }
  } while (
    lines.length < MAX_LINES_PER_ROW &&
    LINE.lastIndex < Math.min(text.length, start + LIMITS.lineLength)
  );
  return { cells: [lines[0]], isUnclosed: true, end: firstEnd, lines: 1 };
};

// Calls `onPlainRow(line)` for a row that `plainRow`, a Row, has taken, and
// `onRow(cells, line, isUnclosed)` for any other. Pauses after each piece of text.
export async function* scanDelimited(
  texts,
  { delimiter, plainRow, onPlainRow, onRow },
) {
  const delimiterCode = delimiter.charCodeAt(0);
  let line = 1;
  // Leaves the last `reserve` characters, so that no row is seen cut in two.
  const scan = (text, reserve) => {
    plainRow?.setText(text);
    let start = 0;
    while (start < text.length - reserve) {
      const plainEnd = plainRow?.findPlain(start, delimiterCode);
      const row = plainEnd ? null : rowAt(text, start, delimiter);
      const end = plainEnd || row.end;
      if (end - start > LIMITS.lineLength) {
        throw lineTooLong(`Line ${line}`);
      }
      if (row) {
        onRow(row.cells, line, row.isUnclosed);
      } else {
        onPlainRow(line);
      }
      line += row?.lines ?? 1;
      start = end;
    }
    return text.slice(start);
  };

  let rest = '';
  for await (const text of texts) {
    rest = scan(rest + text, LIMITS.lineLength);
    yield;
  }
  scan(rest, 0);
  yield;
}
