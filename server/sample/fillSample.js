import { mkdir, rm } from 'node:fs/promises';
import path from 'node:path';
import { createDice } from './dice.js';
import { inventComplexes } from './inventedComplexes.js';
import { inventListings } from './inventedListings.js';
import { inventOffices } from './inventedOffices.js';
import { writeOfficialFiles } from './officialFiles.js';
import { addSampleAccounts } from './sampleAccounts.js';
import { writeSchematicBackdrop } from './schematicBackdrop.js';
import { SEOUL_DONGS } from './seoulDongs.js';

const SEED = 2027;
const IN_EACH_DONG = {
  count: 10,
  types: ['apartment', 'apartment', 'apartment', 'officetel', 'villa', 'villa'],
};
const OFFICES_PER_COMPLEX = 0.35;
const LISTINGS_PER_COMPLEX = 3;

const loadInventedSeoul = async ({ clock, location }, dice, load) => {
  const folder = path.join(path.dirname(location.file), 'files');
  await mkdir(folder);
  await writeOfficialFiles(folder, {
    dice,
    dongs: SEOUL_DONGS,
    complexes: SEOUL_DONGS.flatMap(dong =>
      inventComplexes(dice, dong, IN_EACH_DONG),
    ),
    today: clock.today(),
    days: 730,
    turnover: 0.11,
  });
  await writeSchematicBackdrop(folder, SEOUL_DONGS);
  await load([folder]);
  await rm(folder, { recursive: true });
};

// Fills an empty store from `paths`, or from an invented Seoul if there are
// none, and puts an invented marketplace on top. `load` runs the loader.
export const fillSample = async (store, { paths, password, load }) => {
  const dice = createDice(SEED);
  await (paths.length ? load(paths) : loadInventedSeoul(store, dice, load));

  const { complexes } = await store.db
    .selectFrom('complexes')
    .select(({ fn }) => fn.countAll().as('complexes'))
    .executeTakeFirstOrThrow();
  if (!complexes) {
    throw new Error('No deals were loaded, so there is nothing to try');
  }
  const offices = await inventOffices(
    store,
    dice,
    complexes * OFFICES_PER_COMPLEX,
  );
  await inventListings(store, dice, complexes * LISTINGS_PER_COMPLEX, offices);
  await addSampleAccounts(store, password);
};
