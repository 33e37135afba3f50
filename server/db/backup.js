import { existsSync } from 'node:fs';
import { open, rename, rm } from 'node:fs/promises';
import Database from 'better-sqlite3';

// Copies one moment of the store, while others go on writing to it.
export const backUp = async (storeFile, target) => {
  if (!existsSync(storeFile)) {
    throw new Error(`There is no store at ${storeFile}`);
  }
  if (existsSync(target)) {
    throw new Error(`${target} already exists; name a new file`);
  }
  // Under another name until it is whole, and readable by its owner alone.
  const partial = `${target}.partial`;
  const copy = await open(partial, 'w', 0o600);
  const source = new Database(storeFile);
  try {
    source.prepare('vacuum into ?').run(partial);
    await copy.sync();
    await rename(partial, target);
  } finally {
    source.close();
    await copy.close();
    await rm(partial, { force: true });
  }
};
