// Loads the files in its arguments. It starts much sooner than the command,
// which matters to a test that kills it many times.
import { createClock } from '../clock.js';
import { openStore } from '../db/store.js';
import { loadFiles } from '../loader/loadFiles.js';
import { readSettings, realStoreLocation } from '../settings.js';

const location = realStoreLocation(readSettings());
const db = await openStore(location);
await loadFiles({ db, location, clock: createClock() }, process.argv.slice(2));
await db.destroy();
