// What the market says about a lot, beside what the assessor says.
import { sql } from 'kysely';
import { toCm2, toM2 } from '../../domain/area.js';
import { addMonths } from '../../domain/dates.js';
import { AREA_TOLERANCE_CM2 } from '../../domain/discount.js';
import { RECENT_MONTHS } from '../../domain/jeonseUnits.js';
import { compiledOnce } from '../addresses/compiledOnce.js';
import { dongCodeOf } from '../regions/codes.js';

const SHOWN_OF_EACH_KIND = 5;

// A complex in a 리 carries the code of its 읍 or 면, so the name must agree too.
// Until the list of legal dongs is loaded, a complex may have no code at all.
const complexesOn = compiledOnce(
  ({ dongCode, regionName, nameEnding, lot }) => sql`
    select id from complexes
    where "dongCode" = ${dongCode} and lot = ${lot}
      and "regionName" like ${nameEnding} and type <> 'officetel'
    union all
    select id from complexes
    where "dongCode" is null and lot = ${lot}
      and "regionName" = ${regionName} and type <> 'officetel'`,
);

// Each list is read in the index's order, so that nothing has to be sorted.
const latestDealsOf = compiledOnce(
  ({ complexId, since, today, leastCm2, mostCm2, depositKrw }) => {
    const sameSize = sql`"areaCm2" between ${leastCm2} and ${mostCm2}`;
    const latest = (list, kind, condition, count = SHOWN_OF_EACH_KIND) => sql`
      select * from (
        select ${sql.lit(list)} as list, "complexId", kind, "dealDate",
          "areaCm2", floor, "priceKrw", direct, renewal
        from deals
        where "complexId" = ${complexId} and kind = ${sql.lit(kind)}
          and "dealDate" between ${since} and ${today}
          and cancelled = 0 and ${condition}
        order by "dealDate" desc, id desc limit ${sql.lit(count)}
      ) as latest`;
    return sql.join(
      [
        ...['sale', 'jeonse'].flatMap(kind => [
          latest('sameSize', kind, sameSize),
          latest('otherSize', kind, sql`not (${sameSize})`),
        ]),
        latest(
          'reached',
          'sale',
          sql`${sameSize} and "priceKrw" <= ${depositKrw}`,
          1,
        ),
      ],
      sql` union all `,
    );
  },
);

const presentDeal = deal => ({
  complexId: deal.complexId,
  kind: deal.kind,
  dealDate: deal.dealDate,
  areaM2: toM2(deal.areaCm2),
  floor: deal.floor,
  priceKrw: deal.priceKrw,
  direct: Boolean(deal.direct),
  renewal: Boolean(deal.renewal),
  sameSize: deal.list !== 'otherSize',
});

const newestFirst = (a, b) => Date.parse(b.dealDate) - Date.parse(a.dealDate);

// The latest deals, those of this size first, and `saleAtOrBelowDeposit`: the
// latest sale of this size that the deposit alone would have paid for.
export const dealsOnLot = async (db, today, lot, { areaM2, depositKrw }) => {
  const complexes = await complexesOn(db, {
    dongCode: dongCodeOf(lot.regionCode),
    regionName: lot.regionName,
    nameEnding: `% ${lot.regionName.split(' ').at(-1)}`,
    lot: lot.number,
  });
  const byComplex = await Promise.all(
    complexes.map(({ id }) =>
      latestDealsOf(db, {
        complexId: id,
        since: addMonths(today, -RECENT_MONTHS),
        today,
        leastCm2: toCm2(areaM2) - AREA_TOLERANCE_CM2,
        mostCm2: toCm2(areaM2) + AREA_TOLERANCE_CM2,
        depositKrw,
      }),
    ),
  );
  const deals = byComplex.flat().sort(newestFirst);
  const listed = (kind, ...lists) =>
    lists
      .flatMap(list => deals.filter(d => d.list === list && d.kind === kind))
      .slice(0, SHOWN_OF_EACH_KIND)
      .map(presentDeal);
  return {
    recentSales: listed('sale', 'sameSize', 'otherSize'),
    recentJeonse: listed('jeonse', 'sameSize', 'otherSize'),
    saleAtOrBelowDeposit: listed('sale', 'reached')[0] ?? null,
  };
};
