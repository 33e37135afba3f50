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

// Matches a one-line row of up to `width` cells with no quote inside a cell, as nearly
// every row is, and captures an empty string and then the `picked` columns.
// Never building the other cells is what makes national files load in time.
export const plainRowPattern = (delimiter, width, picked) => {
  const bare = `[^"${delimiter}\\r\\n]*`;
  const quoted = '[^"\\r\\n]*';
  const skipped = `(?:"${quoted}"|${bare})`;
  const cells = Array.from({ length: picked.at(-1) + 1 }, (_, column) =>
    picked.includes(column)
      ? `"?((?<=")${quoted}(?=")|(?<!")${bare}(?!"))"?`
      : skipped,
  );
  const rest = `(?:[${delimiter}]${skipped}){0,${width - cells.length}}`;
  return new RegExp(`()${cells.join(`[${delimiter}]`)}${rest}\\r?\\n`, 'y');
};

// The row at `start`. Its cells are null where a quote is never closed.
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
  return { cells: null, end: firstEnd, lines: 1 };
};

// Calls `onPlainRow(captures, line)` for a row that `plainRow` matches and
// `onRow(cells, line)` for any other. Pauses after each piece of text.
export async function* scanDelimited(
  texts,
  { delimiter, plainRow, onPlainRow, onRow },
) {
  let line = 1;
  // Leaves the last `reserve` characters, so that no row is seen cut in two.
  const scan = (text, reserve) => {
    let start = 0;
    while (start < text.length - reserve) {
      if (plainRow) {
        plainRow.lastIndex = start;
      }
      const captures = plainRow?.exec(text);
      const row = captures ? null : rowAt(text, start, delimiter);
      const end = captures ? plainRow.lastIndex : row.end;
      if (end - start > LIMITS.lineLength) {
        throw lineTooLong(`Line ${line}`);
      }
      if (captures) {
        onPlainRow(captures, line);
      } else {
        onRow(row.cells, line);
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
