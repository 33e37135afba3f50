// Turns a path into the tables in it: a folder's files, a zip's entries and a
// workbook's sheets. A source is {file, bytes, checksum(), open()}, or
// {file, error} for one that cannot be read.
import { randomUUID } from 'node:crypto';
import { createReadStream, createWriteStream } from 'node:fs';
import { readdir, realpath, stat } from 'node:fs/promises';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import { crc32 } from 'node:zlib';
import { LIMITS } from '../limits.js';
import { checkSize, Refusal } from '../problems.js';
import { isWorkbook, sheetsOf } from './xlsx.js';
import { CHUNK_BYTES, listZip } from './zip.js';

const ZIP_SIGNATURE = /^504b0(304|506)/;
const OLD_EXCEL_SIGNATURE = 'd0cf11e0';
const LEFT_BY_TOOLS = /(^|\/)(\.[^./]|~\$|__MACOSX)/;
const NAMED_AS_DATA = /\.(csv|tsv|txt|xlsx?|zip|geojson)$/i;

const signatureOf = async source => {
  for await (const chunk of source.open()) {
    return chunk.toString('hex', 0, 4);
  }
  throw new Refusal('unknown_kind', 'The file is empty');
};

const checksumOf = async chunks => {
  let checksum = 0;
  for await (const chunk of chunks) {
    checksum = crc32(chunk, checksum);
  }
  return checksum;
};

const isUnknown = ({ error }) => error?.code === 'unknown_kind';

const orNothingFound = sources => {
  if (!sources.length) {
    throw new Refusal('unknown_kind', 'It holds no data file');
  }
  return sources;
};

// A zip is read by position, so one inside another is first written out.
const writeOut = async (source, search) => {
  checkSize('A zip inside a zip', source.bytes, LIMITS.innerZipBytes);
  const copy = path.join(await search.scratchFolder(), randomUUID());
  await pipeline(source.open(), createWriteStream(copy));
  return copy;
};

const sourcesInZip = async (source, search) => {
  const { file, depth = 0, unzipped = { bytes: 0, files: 0 } } = source;
  let entries = await listZip(
    depth ? await writeOut(source, search) : file,
    unzipped.files,
  );
  unzipped.files += entries.length;
  unzipped.bytes += entries.reduce((sum, { bytes }) => sum + bytes, 0);
  checkSize('Unzipped, the file', unzipped.bytes, LIMITS.unzippedBytes);
  if (isWorkbook(entries)) {
    checkSize('The workbook', source.bytes, LIMITS.xlsxBytes);
    entries = sheetsOf(entries);
  } else if (depth >= LIMITS.zipDepth) {
    throw new Refusal(
      'too_large',
      `Zips are nested more than ${LIMITS.zipDepth} deep`,
    );
  }

  const found = [];
  for (const entry of entries.filter(({ name }) => !LEFT_BY_TOOLS.test(name))) {
    const inner = { file: `${file}/${entry.name}`, depth: depth + 1, unzipped };
    found.push(...(await sourcesInFile({ ...entry, ...inner }, search)));
  }
  // Publishers pack guides beside their data, and workbooks have spare sheets.
  const kept = found.every(isUnknown)
    ? orNothingFound(found.slice(0, 1))
    : found.filter(each => !isUnknown(each));
  return kept.length === 1 ? [{ ...kept[0], file }] : kept;
};

const sourcesInFile = async (source, search) => {
  try {
    const signature = source.scanSheet ? '' : await signatureOf(source);
    if (signature === OLD_EXCEL_SIGNATURE) {
      throw new Refusal(
        'unknown_kind',
        'This is an old or password-protected Office file. Save it as XLSX or CSV',
      );
    }
    return ZIP_SIGNATURE.test(signature)
      ? await sourcesInZip(source, search)
      : [{ ...source, ...(await search.recognise(source)) }];
  } catch (error) {
    return [{ file: source.file, error }];
  }
};

const sourcesInFolder = async (folder, search, above) => {
  const real = await realpath(folder);
  // A link can lead back up.
  const names = above.includes(real) ? [] : await readdir(folder);
  const found = [];
  for (const name of names.filter(each => !LEFT_BY_TOOLS.test(each)).sort()) {
    const inner = path.join(folder, name);
    found.push(...(await sourcesAt(inner, search, [...above, real])));
  }
  return found.filter(
    each => !isUnknown(each) || NAMED_AS_DATA.test(each.file),
  );
};

// `search` has `recognise(source)`, whose answer is added to each source, and
// `scratchFolder()`.
export const sourcesAt = async (file, search, above = []) => {
  try {
    const stats = await stat(file);
    if (stats.isDirectory()) {
      const found = await sourcesInFolder(file, search, above);
      return above.length ? found : orNothingFound(found);
    }
    if (!stats.isFile()) {
      throw new Refusal('unknown_kind', 'This is neither a file nor a folder');
    }
    const open = () => createReadStream(file, { highWaterMark: CHUNK_BYTES });
    return await sourcesInFile(
      { file, bytes: stats.size, open, checksum: () => checksumOf(open()) },
      search,
    );
  } catch (error) {
    return [{ file, error }];
  }
};
