import { isUtf8 } from 'node:buffer';
import { createReadStream } from 'node:fs';
import { pipeline } from 'node:stream';
import { promisify } from 'node:util';
import { crc32, createInflateRaw } from 'node:zlib';
import { legacyHookDecode } from '@exodus/bytes/encoding.js';
import yauzl from 'yauzl';
import { LIMITS } from '../limits.js';
import { asDamage, checkCount, damaged, Refusal } from '../problems.js';

export const CHUNK_BYTES = 256 * 1024;

// yauzl's own stream checks no checksum, and its small chunks halve the speed.
async function* unpack(path, entry, start) {
  if (!entry.canDecodeFileData()) {
    throw new Refusal(
      'unsupported',
      'The zip has a password or an unusual compression. Unzip it first',
    );
  }
  if (!entry.uncompressedSize) {
    return;
  }
  let checksum = 0;
  let bytes = 0;
  try {
    const packed = createReadStream(path, {
      start,
      end: start + entry.compressedSize - 1,
    });
    const chunks = entry.compressionMethod
      ? pipeline(packed, createInflateRaw({ chunkSize: CHUNK_BYTES }), () => {})
      : packed;
    for await (const chunk of chunks) {
      bytes += chunk.length;
      if (bytes > entry.uncompressedSize) {
        throw damaged('it unzips to more than it declares');
      }
      checksum = crc32(chunk, checksum);
      yield chunk;
    }
  } catch (error) {
    throw asDamage(error);
  }
  if (checksum !== entry.crc32) {
    throw damaged('its checksum is wrong');
  }
}

// Korean Windows writes names in CP949 without saying so.
const nameOf = ({ fileName }) =>
  legacyHookDecode(fileName, isUtf8(fileName) ? 'utf-8' : 'euc-kr')
    .normalize('NFC')
    .replaceAll('\\', '/');

const entriesOf = zip =>
  new Promise((resolve, reject) => {
    const entries = [];
    zip
      .on('entry', entry => {
        entries.push(entry);
        zip.readEntry();
      })
      .on('end', () => resolve(entries))
      .on('error', reject)
      .readEntry();
  });

// The files in a zip: [{name, bytes, checksum(), open()}]. `filesSoFar` counts
// those of the zips around and beside it.
export const listZip = async (path, filesSoFar) => {
  let zip;
  try {
    zip = await promisify(yauzl.open)(path, {
      lazyEntries: true,
      autoClose: false,
      decodeStrings: false,
    });
    checkCount(
      'The zip',
      'files',
      filesSoFar + zip.entryCount,
      LIMITS.zipEntries,
    );
    const readHeader = promisify(zip.readLocalFileHeader.bind(zip));
    const files = [];
    for (const entry of await entriesOf(zip)) {
      const { fileDataStart } = await readHeader(entry, { minimal: true });
      files.push({
        name: nameOf(entry),
        bytes: entry.uncompressedSize,
        checksum: async () => entry.crc32,
        open: () => unpack(path, entry, fileDataStart),
      });
    }
    return files.filter(({ name }) => !name.endsWith('/'));
  } catch (error) {
    throw asDamage(error);
  } finally {
    zip?.close();
  }
};
