// Assessed prices keep the region code of their file. This joins the codes and
// names that one dong or 리 has had, so a recode rewrites none of those rows.
import { stemOf } from '../textIndex/spelling.js';

const ownName = fullName => stemOf(fullName.split(' ').at(-1));

const recodesInto = (db, table) =>
  db
    .selectFrom('formerRegions as former')
    .innerJoin(`${table} as now`, 'now.code', 'former.currentCode')
    .select([
      'former.code as formerCode',
      'former.fullName as formerName',
      'now.code',
      'now.fullName',
    ]);

// Gives `lineageOf(code)`: { codes, names }, with today's first in each. A
// region that was never recoded has its one code and no names.
export const readLineage = async db => {
  const recodes = await recodesInto(db, 'regions')
    .unionAll(recodesInto(db, 'villages'))
    .execute();
  const byCode = new Map();
  for (const { formerCode, formerName, code, fullName } of recodes) {
    // A dong absorbed by another does not share its lot numbers.
    if (ownName(formerName) === ownName(fullName)) {
      const lineage = byCode.get(code) ?? { codes: [code], names: [fullName] };
      lineage.codes.push(formerCode);
      lineage.names.push(formerName);
      byCode.set(code, lineage).set(formerCode, lineage);
    }
  }
  return code => byCode.get(code) ?? { codes: [code], names: [] };
};
