import { createWriteStream } from 'node:fs';
import { mkdir, mkdtemp, readdir, rm, stat } from 'node:fs/promises';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import {
  MAX_UPLOAD_BYTES,
  MAX_UPLOAD_FILES,
  UPLOAD_LIMIT,
} from '../../domain/operator.js';
import { ApiError, invalidInput } from '../http/errors.js';
import { loadPathsInWorker } from '../loader/inWorker.js';

const MAX_NAME_BYTES = 255;
const ABANDONED_AFTER_MS = 86_400_000;

const tooLarge = () => new ApiError(413, 'upload_limit', UPLOAD_LIMIT);

const removeFolder = folder => rm(folder, { recursive: true, force: true });

// Also clears what a killed process left behind.
const freshFolder = async dataDir => {
  const root = path.join(dataDir, 'uploads');
  await mkdir(root, { recursive: true, mode: 0o700 });
  for (const name of await readdir(root)) {
    const folder = path.join(root, name);
    // Another upload may have finished since the listing.
    const stats = await stat(folder).catch(() => null);
    if (stats && Date.now() - stats.mtimeMs > ABANDONED_AFTER_MS) {
      await removeFolder(folder);
    }
  }
  return mkdtemp(root + path.sep);
};

// The loader names a load after its file, so the sender's name is kept.
const nameOnDisk = (sent = '') => {
  const letters = [
    ...sent.normalize('NFC').replace(/[\p{Cc}/\\]/gu, '_'),
  ].slice(-MAX_NAME_BYTES);
  while (Buffer.byteLength(letters.join('')) > MAX_NAME_BYTES) {
    letters.shift();
  }
  return letters.join('').replace(/^\.*$/, 'unnamed');
};

const saveFiles = async (request, folder) => {
  const paths = [];
  let bytes = 0;
  async function* withinLimit(chunks) {
    for await (const chunk of chunks) {
      bytes += chunk.length;
      if (bytes > MAX_UPLOAD_BYTES) {
        throw tooLarge();
      }
      yield chunk;
    }
  }
  for await (const { file, filename } of request.files()) {
    if (paths.length === MAX_UPLOAD_FILES) {
      throw tooLarge();
    }
    // A folder each, since two files may share a name.
    const target = path.join(
      folder,
      String(paths.length),
      nameOnDisk(filename),
    );
    await mkdir(path.dirname(target));
    await pipeline(file, withinLimit, createWriteStream(target));
    paths.push(target);
  }
  if (paths.length === 0) {
    throw invalidInput({ files: 'Attach at least one file' });
  }
  return paths;
};

// What is neither our refusal nor the disk's comes from reading the sender's body.
const asRefusal = error => {
  throw error instanceof ApiError || error.syscall
    ? error
    : invalidInput({
        files: `Send whole files as multipart/form-data (${error.message})`,
      });
};

// Streams the request's files to disk, and starts the job that loads them.
export const receiveUpload = async (request, startJob) => {
  const app = request.server;
  if (request.headers['content-length'] > MAX_UPLOAD_BYTES) {
    throw tooLarge();
  }
  const folder = await freshFolder(app.settings.dataDir);
  const asSent = ({ file, ...rest }) => ({
    ...rest,
    file: file?.slice(folder.length).replace(/^.\d+./, ''),
  });
  const load = async (paths, { signal, onProgress }) => {
    const { files } = await loadPathsInWorker(app, paths, {
      type: request.query.type,
      signal,
      onProgress: progress => onProgress(asSent(progress)),
    }).finally(() => removeFolder(folder));
    return files.map(asSent);
  };
  try {
    const paths = await saveFiles(request, folder).catch(asRefusal);
    const names = paths.map(file => path.basename(file));
    return await startJob('upload', names, options => load(paths, options));
  } catch (error) {
    await removeFolder(folder);
    throw error;
  }
};
