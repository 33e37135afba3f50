// Uploaded files wait in DATA_DIR/uploads until their job ends.
import {
  mkdir,
  mkdtemp,
  readdir,
  rm,
  stat,
  statfs,
  utimes,
} from 'node:fs/promises';
import path from 'node:path';
import { MAX_UPLOAD_BYTES, UPLOAD_LIMIT } from '../../domain/operator.js';
import { ApiError } from '../http/errors.js';
import { DEAD_AFTER_MS } from './failedJobs.js';

// The embedded store shares the disk, and users must still be able to save.
const SPARE_BYTES = 64 * 1024 ** 2;
const TOUCH_EVERY_MS = 2000;
// Whatever else an operator keeps in the uploads folder is left alone.
const PREFIX = '.receiving-';

const inUse = new Set();

const rootIn = ({ dataDir }) => path.join(dataDir, 'uploads');

const makeRoot = async settings => {
  await mkdir(rootIn(settings), { recursive: true, mode: 0o700 });
  return rootIn(settings);
};

const removeFolder = folder => rm(folder, { recursive: true, force: true });

export const tooLarge = () => new ApiError(413, 'upload_limit', UPLOAD_LIMIT);

export const checkRoom = async (settings, bytes) => {
  if (bytes > MAX_UPLOAD_BYTES) {
    throw tooLarge();
  }
  const { bavail, bsize } = await statfs(await makeRoot(settings));
  if (bytes + SPARE_BYTES > bavail * bsize) {
    throw new ApiError(
      507,
      'disk_full',
      "The server's disk is too full for these files, so nothing was saved",
    );
  }
};

// Its modification time tells other processes that it is in use. The store
// cannot: the sample's server and the real one share the uploads folder.
export const openFolder = async settings => {
  const folder = await mkdtemp(path.join(await makeRoot(settings), PREFIX));
  const touch = () => utimes(folder, new Date(), new Date()).catch(() => {});
  const timer = setInterval(touch, TOUCH_EVERY_MS).unref();
  inUse.add(folder);
  const remove = () => {
    clearInterval(timer);
    inUse.delete(folder);
    return removeFolder(folder);
  };
  return { path: folder, remove };
};

export const removeAbandonedFolders = async settings => {
  for (const name of await readdir(rootIn(settings))) {
    const folder = path.join(rootIn(settings), name);
    if (
      name.startsWith(PREFIX) &&
      !inUse.has(folder) &&
      Date.now() - (await stat(folder)).mtimeMs > DEAD_AFTER_MS
    ) {
      await removeFolder(folder);
    }
  }
};
