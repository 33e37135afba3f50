// Tells a file's kind by its first rows, whatever it is named.
import { Refusal } from '../problems.js';
import { DELIMITERS, scanDelimited } from './delimited.js';
import { decodeText } from './text.js';

const HEAD_ROWS = 60;
const HEAD_LENGTH = 16_000;
const COLUMNS_THAT_SUGGEST_A_KIND = 2;

export const headingKey = text =>
  text
    .normalize('NFKC')
    .replace(/[\s\p{Cf}_"-]/gu, '')
    .toLowerCase();

const headRows = async scan => {
  const rows = [];
  const steps = scan((cells, line) => rows.push({ cells, line }));
  while (rows.length < HEAD_ROWS && !(await steps.next()).done) {
    // Each step adds to `rows`.
  }
  await steps.return();
  return rows.slice(0, HEAD_ROWS);
};

const headText = async source => {
  for await (const text of decodeText(source.open())) {
    return text.slice(0, HEAD_LENGTH);
  }
};

// How well a row serves as this reader's header.
const fit = (reader, cells) => {
  const keys = cells.map(headingKey);
  const positions = {};
  const missing = [];
  for (const [name, headings] of Object.entries({
    ...reader.columns,
    ...reader.optionalColumns,
  })) {
    positions[name] = headings
      .map(heading => keys.indexOf(headingKey(heading)))
      .find(position => position >= 0);
    if (positions[name] === undefined && name in reader.columns) {
      missing.push(headings[0]);
    }
  }
  const found = Object.keys(reader.columns).length - missing.length;
  return { reader, header: cells, positions, missing, found };
};

function* fitsIn(rows, readers) {
  for (const [index, { cells, line }] of rows.entries()) {
    const notice = rows.slice(0, index).flatMap(row => row.cells);
    for (const reader of readers.filter(({ columns }) => columns)) {
      const impliedHeader = reader.impliedHeader?.(cells);
      yield {
        ...fit(reader, impliedHeader ?? cells),
        firstLine: impliedHeader ? line : line + 1,
        notice: notice.join('\n').normalize('NFKC'),
      };
    }
  }
}

const isNearer = (a, b) =>
  (a.found - b.found || b.missing.length - a.missing.length) > 0;

const unknownKind = nearest =>
  nearest?.found >= COLUMNS_THAT_SUGGEST_A_KIND
    ? new Refusal(
        'missing_columns',
        `This looks like ${nearest.reader.title}, but has no column ${nearest.missing.join(', ')}`,
      )
    : new Refusal(
        'unknown_kind',
        `No known kind of file: none of its first ${HEAD_ROWS} rows is a header that the loader reads`,
      );

// Gives {reader} and, for a table, its `layout`.
export const recognise = async (source, readers) => {
  const text = source.scanSheet ? '' : await headText(source);
  const documentReader = readers.find(reader => reader.recognises?.(text));
  if (documentReader) {
    return { reader: documentReader };
  }

  let nearest;
  for (const delimiter of source.scanSheet ? [null] : DELIMITERS) {
    const rows = await headRows(onRow =>
      delimiter
        ? scanDelimited([text], { delimiter, onRow })
        : source.scanSheet(source.open(), onRow),
    );
    for (const layout of fitsIn(rows, readers)) {
      if (!layout.missing.length) {
        if (layout.reader.refusal) {
          throw new Refusal('unsupported', layout.reader.refusal);
        }
        return { reader: layout.reader, layout: { ...layout, delimiter } };
      }
      nearest = nearest && !isNearer(layout, nearest) ? nearest : layout;
    }
  }
  throw unknownKind(nearest);
};
