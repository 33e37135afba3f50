// What the market says about a lot, beside what the assessor says.
import { sql } from 'kysely';
import { toCm2, toM2 } from '../../domain/area.js';
import { addMonths } from '../../domain/dates.js';
import { AREA_TOLERANCE_CM2 } from '../../domain/discount.js';
import { RECENT_MONTHS } from '../../domain/jeonseUnits.js';
import { dongCodeOf } from '../regions/codes.js';

const SHOWN_OF_EACH_KIND = 5;

// A complex in a 리 carries the code of its 읍 or 면, so the name must agree too.
// Until the list of legal dongs is loaded, a complex may have no code at all.
const complexesOn = ({ regionCode, regionName, number }) => sql`
  select id from complexes
  where "dongCode" = ${dongCodeOf(regionCode)} and lot = ${number}
    and "regionName" like ${`% ${regionName.split(' ').at(-1)}`}
    and type <> 'officetel'
  union all
  select id from complexes
  where "dongCode" is null and lot = ${number} and "regionName" = ${regionName}
    and type <> 'officetel'`;

const presentDeal = deal => ({
  complexId: deal.complexId,
  kind: deal.kind,
  dealDate: deal.dealDate,
  areaM2: toM2(deal.areaCm2),
  floor: deal.floor,
  priceKrw: deal.priceKrw,
  direct: Boolean(deal.direct),
  renewal: Boolean(deal.renewal),
});

// The latest deals, those of this size first, and `saleAtOrBelowDeposit`: the
// latest sale of this size that the deposit alone would have paid for.
export const dealsOnLot = async (db, today, lot, { areaM2, depositKrw }) => {
  const latest = (list, condition, count) => sql`
    select * from (
      select ${sql.lit(list)} as list, recent.* from recent where ${condition}
      order by "sameSize" desc, "dealDate" desc, "priceKrw" limit ${sql.lit(count)}
    ) as latest`;
  const { rows } = await sql`
    with recent as (
      select "complexId", kind, "dealDate", "areaCm2", floor, "priceKrw", direct, renewal,
        abs("areaCm2" - ${toCm2(areaM2)}) <= ${AREA_TOLERANCE_CM2} as "sameSize"
      from deals
      where "complexId" in (${complexesOn(lot)}) and kind in ('sale', 'jeonse')
        and "dealDate" between ${addMonths(today, -RECENT_MONTHS)} and ${today}
        and cancelled = 0
    )
    ${latest('sales', sql`kind = 'sale'`, SHOWN_OF_EACH_KIND)} union all
    ${latest('jeonse', sql`kind = 'jeonse'`, SHOWN_OF_EACH_KIND)} union all
    ${latest('reached', sql`kind = 'sale' and "sameSize" and "priceKrw" <= ${depositKrw}`, 1)}
  `.execute(db);
  const listed = list => rows.filter(row => row.list === list).map(presentDeal);
  return {
    recentSales: listed('sales'),
    recentJeonse: listed('jeonse'),
    saleAtOrBelowDeposit: listed('reached')[0] ?? null,
  };
};
