// Real government files are not part of the repository. Tests that need them
// pass `needsRealData` as their options, and are skipped where they are absent.
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

const FOLDER =
  process.env.REFERENCE_DIR ??
  path.resolve(import.meta.dirname, '../../../shared');

export const referencePath = name => path.join(FOLDER, name);

export const readReference = name =>
  JSON.parse(readFileSync(referencePath(name), 'utf8'));

export const needsRealData = {
  skip: !existsSync(referencePath('data')) && 'the reference files are absent',
};
