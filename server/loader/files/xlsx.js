// Streams a workbook's rows. The libraries that read the ministry's files
// rightly hold a whole sheet in memory, at 365 MB for 100,000 rows.
import { Parser } from 'saxen';
import { LIMITS } from '../limits.js';
import { asDamage, checkCount, checkSize } from '../problems.js';
import { lineTooLong } from './delimited.js';
import { decodeText } from './text.js';

const SHEET = /^xl\/worksheets\/([^/]+)\.xml$/;
const MAX_COLUMNS = 1000;
const MAX_DEPTH = 100;
const MAX_ROW_XML = 32 * LIMITS.lineLength;

export const isWorkbook = entries =>
  entries.some(({ name }) => name === 'xl/workbook.xml');

const withoutPrefix = tag => tag.slice(tag.indexOf(':') + 1);

// Gives `close` the text of each cell and shared string, and pauses after each chunk.
async function* walkXml(chunks, { open, close }) {
  let text = '';
  let inValue = false;
  let inReadingAid = false;
  let unfinished = 0;
  let depth = 0;
  const parser = new Parser()
    .on('openTag', (prefixed, attributes) => {
      const tag = withoutPrefix(prefixed);
      checkCount('The sheet', 'nested tags', ++depth, MAX_DEPTH);
      inReadingAid ||= tag === 'rPh';
      inValue = !inReadingAid && (tag === 't' || tag === 'v');
      text = tag === 'c' || tag === 'si' ? '' : text;
      open?.(tag, attributes);
    })
    .on('text', (value, decodeEntities) => {
      text += inValue ? decodeEntities(value) : '';
    })
    .on('closeTag', prefixed => {
      const tag = withoutPrefix(prefixed);
      depth -= 1;
      inValue = false;
      inReadingAid &&= tag !== 'rPh';
      unfinished = tag === 'row' || tag === 'si' ? 0 : unfinished;
      close(tag, text);
    })
    .on('error', error => {
      throw asDamage(error);
    });
  for await (const xml of decodeText(chunks)) {
    unfinished += xml.length;
    parser.write(xml);
    if (unfinished > MAX_ROW_XML) {
      throw lineTooLong('A row');
    }
    yield;
  }
  parser.end();
}

const readSharedStrings = async entry => {
  checkSize("The workbook's text", entry.bytes, LIMITS.sharedStringsBytes);
  const strings = [];
  const steps = walkXml(entry.open(), {
    close: (tag, text) => tag === 'si' && strings.push(text),
  });
  while (!(await steps.next()).done) {
    // Each step adds to `strings`.
  }
  return strings;
};

// "AB12" is column 27, counted from 0.
const columnOf = reference =>
  [...reference.replace(/[^A-Z]/g, '')].reduce(
    (column, letter) => column * 26 + parseInt(letter, 36) - 9,
    0,
  ) - 1;

const sheetScanner = stringsEntry =>
  async function* (chunks, onRow) {
    const strings = stringsEntry ? await readSharedStrings(stringsEntry) : [];
    let line = 0;
    let cells = [];
    let cell;
    yield* walkXml(chunks, {
      open(tag, attributes) {
        if (tag === 'row') {
          line = Number(/^\d{1,7}$/.exec(attributes().r) ?? line + 1);
          cells = [];
        } else if (tag === 'c') {
          cell = attributes();
        }
      },
      close(tag, text) {
        if (tag === 'c') {
          const column = cell.r ? columnOf(cell.r) : cells.length;
          cells[Math.min(column, MAX_COLUMNS)] =
            cell.t === 's' ? strings[Number(text)] : text;
        } else if (tag === 'row') {
          onRow(
            Array.from(cells, value => value ?? ''),
            line,
          );
        }
      },
    });
  };

// Each sheet as a zip entry that also has `scanSheet(chunks, onRow)`.
export const sheetsOf = entries => {
  const strings = entries.find(({ name }) => name === 'xl/sharedStrings.xml');
  const sheets = entries.filter(({ name }) => SHEET.test(name));
  checkCount('The workbook', 'sheets', sheets.length, LIMITS.sheets);
  return sheets.map(entry => {
    checkSize('A sheet, unzipped,', entry.bytes, LIMITS.sheetBytes);
    return {
      ...entry,
      name: SHEET.exec(entry.name)[1],
      checksum: async () =>
        `${await entry.checksum()}+${await strings?.checksum()}`,
      scanSheet: sheetScanner(strings),
    };
  });
};
