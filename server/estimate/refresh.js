// Keeps the market models current. Deals are read again only for districts that
// changed; the rest of their province is fitted from its stored evidence.
import { addEvidence, noEvidence } from '../../domain/estimate/evidence.js';
import {
  fitProvince,
  provinceOf,
  provincesOf,
} from '../../domain/estimate/market.js';
import { comparablePeriod } from '../../domain/discount.js';
import { salesByComplex } from '../figures/computeFigures.js';

const COMPLEXES_PER_READ = 500;

const readEvidence = async (db, complexes, today) => {
  const evidence = noEvidence(today);
  const waiting = complexes.map(complex => complex.id);
  while (waiting.length) {
    const sales = await salesByComplex(
      db,
      waiting.splice(-COMPLEXES_PER_READ),
      comparablePeriod(today),
    );
    sales.forEach(ofComplex => addEvidence(evidence, ofComplex));
  }
  return evidence;
};

const storedEvidence = async (db, market, today) => {
  const row = await db
    .selectFrom('markets')
    .select('evidence')
    .where('market', '=', market)
    .executeTakeFirst();
  const evidence = row && JSON.parse(row.evidence);
  return evidence?.date === today ? evidence : null;
};

const refit = async (db, districts, { today, hasChanged }) => {
  const evidence = [];
  for (const district of districts) {
    const kept = hasChanged(district)
      ? null
      : await storedEvidence(db, district.market, today);
    evidence.push(kept ?? (await readEvidence(db, district.complexes, today)));
  }
  await db
    .insertInto('markets')
    .values(
      fitProvince(evidence).map((model, index) => ({
        market: districts[index].market,
        complexCount: districts[index].complexes.length,
        model: JSON.stringify(model),
        evidence: JSON.stringify(evidence[index]),
      })),
    )
    .onConflict(conflict =>
      conflict.column('market').doUpdateSet(({ ref }) => ({
        complexCount: ref('excluded.complexCount'),
        model: ref('excluded.model'),
        evidence: ref('excluded.evidence'),
      })),
    )
    .execute();
};

// Returns every complex whose model was fitted again, since one district's
// sales move the estimates of its whole province.
export default async ({ db, clock }, complexIds) => {
  const today = clock.today();
  const stale = new Set(complexIds);
  const counts = await db
    .selectFrom('markets')
    .select(['market', 'complexCount'])
    .execute();
  const stored = new Map(counts.map(row => [row.market, row.complexCount]));
  // The count shows that a complex was deleted, or moved to another district.
  const hasChanged = ({ market, complexes }) =>
    !complexIds ||
    stored.get(market) !== complexes.length ||
    complexes.some(complex => stale.has(complex.id));

  const provinces = provincesOf(
    await db
      .selectFrom('complexes')
      .select(['id', 'type', 'regionName'])
      .orderBy('id')
      .execute(),
  );
  const present = new Set(provinces.flat().map(({ market }) => market));
  const emptied = [...stored.keys()].filter(market => !present.has(market));
  const shrunk = new Set(emptied.map(provinceOf));
  const changed = provinces.filter(
    districts =>
      districts.some(hasChanged) || shrunk.has(provinceOf(districts[0].market)),
  );

  for (const districts of changed) {
    await refit(db, districts, { today, hasChanged });
  }
  if (emptied.length) {
    await db.deleteFrom('markets').where('market', 'in', emptied).execute();
  }
  return changed
    .flat()
    .flatMap(({ complexes }) => complexes.map(complex => complex.id));
};
