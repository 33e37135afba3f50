import { createWriteStream } from 'node:fs';
import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import { finished, pipeline } from 'node:stream/promises';
import { MAX_UPLOAD_BYTES, MAX_UPLOAD_FILES } from '../../domain/operator.js';
import { ApiError, invalidInput } from '../http/errors.js';
import { loadPathsInWorker } from '../loader/inWorker.js';
import { checkRoom, openFolder, tooLarge } from './uploadFolders.js';

const MAX_NAME_BYTES = 255;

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

const discardRest = ({ raw }) =>
  finished(raw.unpipe().resume()).catch(() => {});

const refusalOf = async (request, error) => {
  if (error.syscall) {
    // The disk failed. A browser hears why only once it has sent everything.
    await discardRest(request);
    return error;
  }
  return error instanceof ApiError
    ? error
    : invalidInput({
        files: `Send whole files as multipart/form-data (${error.message})`,
      });
};

const loadSaved =
  ({ server, query }, folder, paths) =>
  ({ signal, onProgress }) => {
    const asSent = step =>
      step && {
        ...step,
        file: step.file?.slice(folder.path.length).replace(/^.\d+./, ''),
        result: asSent(step.result),
      };
    return loadPathsInWorker(server, paths, {
      type: query.type,
      scratchIn: folder.path,
      signal,
      onProgress: step => onProgress(asSent(step)),
    }).finally(folder.remove);
  };

// Streams the request's files to disk, and starts the job that loads them.
export const receiveUpload = async (request, jobs) => {
  const { settings } = request.server;
  await checkRoom(settings, Number(request.headers['content-length'] ?? 0));
  const folder = await openFolder(settings);
  try {
    const paths = await saveFiles(request, folder.path).catch(async error => {
      throw await refusalOf(request, error);
    });
    const names = paths.map(file => path.basename(file));
    return await jobs.start('upload', names, loadSaved(request, folder, paths));
  } catch (error) {
    await folder.remove();
    throw error;
  }
};
