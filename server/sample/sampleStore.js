// The sample lives in a file of its own, so no row of it can reach the real store.
import { hash } from 'node:crypto';
import { existsSync, readdirSync, statSync } from 'node:fs';
import { readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { randomCode } from '../accounts/passwords.js';
import { createClock } from '../clock.js';
import { openStore } from '../db/store.js';
import { fillSample } from './fillSample.js';

const filesUnder = source =>
  statSync(source).isDirectory()
    ? readdirSync(source, { recursive: true }).map(name =>
        path.resolve(source, name),
      )
    : [path.resolve(source)];

// Changes when the day or any given file does.
const recipeOf = (today, paths) =>
  hash(
    'sha256',
    JSON.stringify([
      today,
      paths.flatMap(filesUnder).map(file => [file, statSync(file).mtimeMs]),
    ]),
  );

// Gives the sample's location and its accounts' password, building it anew
// unless today's is there. `load(store, paths)` runs the loader.
export const prepareSample = async (settings, paths, load) => {
  const clock = createClock(settings.today);
  const folder = path.join(settings.dataDir, 'sample-store');
  const location = { file: path.join(folder, 'sample.sqlite') };
  const noteFile = path.join(folder, 'built.json');
  const built = existsSync(noteFile)
    ? JSON.parse(await readFile(noteFile))
    : {};
  const recipe = recipeOf(clock.today(), paths);
  // Not a fixed one, since a sample can be served to a network.
  const password = built.password ?? randomCode(3);

  if (built.recipe !== recipe) {
    await rm(folder, { recursive: true, force: true });
    const store = { db: await openStore(location), location, clock };
    await fillSample(store, {
      paths,
      password,
      load: files => load(store, files),
    }).finally(() => store.db.destroy());
    // Written last, so that an interrupted build is not mistaken for a whole one.
    await writeFile(noteFile, JSON.stringify({ recipe, password }));
  }
  return { location, password };
};
