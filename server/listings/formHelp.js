// What the listing form shows while an agent fills it in.
import { sql } from 'kysely';
import { toCm2, toM2 } from '../../domain/area.js';
import { MAX_AREA_M2, MIN_AREA_M2 } from '../../domain/fields.js';
import { computeFigures } from '../figures/computeFigures.js';
import { presentFigures } from '../figures/listingQuery.js';
import { notFound } from '../http/errors.js';
import { complexExists } from './listingReads.js';

const MOST_AREAS = 12;
const DEALS_READ = 500;

const requireComplex = async (db, id) => {
  if (!(await complexExists(db, id))) {
    throw notFound('Complex');
  }
};

// The most traded areas, to a hundredth of a m² as they are shown, smallest first.
export const knownAreas = async (db, complexId) => {
  await requireComplex(db, complexId);
  // In the index's own order: the newest sales, then the newest leases.
  const recent = db
    .selectFrom('deals')
    .select(sql`"areaCm2" / 100 * 100`.as('areaCm2'))
    .where('complexId', '=', complexId)
    .where('cancelled', '=', 0)
    .where('deals.areaCm2', '>=', toCm2(MIN_AREA_M2))
    .where('deals.areaCm2', '<=', toCm2(MAX_AREA_M2))
    .orderBy('kind', 'desc')
    .orderBy('dealDate', 'desc')
    .limit(DEALS_READ);
  const rows = await db
    .selectFrom(recent.as('recent'))
    .select(({ fn }) => ['areaCm2', fn.countAll().as('dealCount')])
    .groupBy('areaCm2')
    .orderBy('dealCount', 'desc')
    .orderBy('areaCm2')
    .limit(MOST_AREAS)
    .execute();
  return rows
    .sort((a, b) => a.areaCm2 - b.areaCm2)
    .map(({ areaCm2, dealCount }) => ({ areaM2: toM2(areaCm2), dealCount }));
};

export const figuresOfTypedPrice = async (db, clock, typed) => {
  const { complexId, areaM2, floor = null, priceKrw } = typed;
  await requireComplex(db, complexId);
  const areaCm2 = toCm2(areaM2);
  const listing = { complexId, dealType: 'sale', areaCm2, floor, priceKrw };
  const [figures] = await computeFigures(db, clock.today(), [listing]);
  return presentFigures({ ...listing, ...figures });
};
