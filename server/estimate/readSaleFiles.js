import { slicesOf } from '../db/bulkInsert.js';
import { openStore } from '../db/store.js';
import { salesByComplex } from '../figures/computeFigures.js';
import { loadFiles } from '../loader/loadFiles.js';

const ALL_TIME = { from: '0000-01-01', to: '9999-12-31' };
const COMPLEXES_PER_READ = 2000;

// Loads sale files into a store in memory, so that they merge exactly as in the
// real one. Gives the loader's report on `files`, and `complexes` with their sales.
export const readSaleFiles = async (paths, { clock, type }) => {
  const db = await openStore({});
  try {
    const files = await loadFiles({ db, location: {}, clock }, paths, {
      type,
      kinds: ['sales', 'legalDongs'],
    });
    const rows = await db
      .selectFrom('complexes')
      .select(['id', 'type', 'regionName', 'completionYear'])
      .orderBy('id')
      .execute();
    const complexes = [];
    for (const some of slicesOf(rows, COMPLEXES_PER_READ)) {
      const sales = await salesByComplex(
        db,
        some.map(row => row.id),
        ALL_TIME,
      );
      complexes.push(
        ...some.map(row => ({ ...row, sales: sales.get(row.id) })),
      );
    }
    return { files, complexes };
  } finally {
    await db.destroy();
  }
};
