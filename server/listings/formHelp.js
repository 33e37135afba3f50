// What the listing form shows while an agent fills it in.
import { toCm2, toM2 } from '../../domain/area.js';
import { MAX_AREA_M2, MIN_AREA_M2 } from '../../domain/fields.js';
import { computeFigures } from '../figures/computeFigures.js';
import { presentFigures } from '../figures/listingQuery.js';
import { notFound } from '../http/errors.js';
import { complexExists } from './listingReads.js';

const MOST_AREAS = 12;

const requireComplex = async (db, id) => {
  if (!(await complexExists(db, id))) {
    throw notFound('Complex');
  }
};

// The most traded exact areas, smallest first.
export const knownAreas = async (db, complexId) => {
  await requireComplex(db, complexId);
  const rows = await db
    .selectFrom('deals')
    .select(({ fn }) => ['areaCm2', fn.countAll().as('dealCount')])
    .where('complexId', '=', complexId)
    .where('cancelled', '=', 0)
    .where('areaCm2', '>=', toCm2(MIN_AREA_M2))
    .where('areaCm2', '<=', toCm2(MAX_AREA_M2))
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
