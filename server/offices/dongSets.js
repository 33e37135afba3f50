// The dongs that an office serves, and those that a request asks about.
import { UNKNOWN_DONG } from '../../domain/office.js';
import { invalidInput } from '../http/errors.js';

// A phone may still hold codes from before a region was recoded.
const currentDongCodes = async (db, codes) => {
  const former = await db
    .selectFrom('formerRegions')
    .select(['code', 'currentCode'])
    .where('code', 'in', codes)
    .execute();
  const moved = new Map(former.map(row => [row.code, row.currentCode]));
  const current = [...new Set(codes.map(code => moved.get(code) ?? code))];
  const known = await db
    .selectFrom('regions')
    .select('code')
    .where('code', 'in', current)
    .where('level', '=', 'dong')
    .execute();
  if (known.length < current.length) {
    throw invalidInput({ dongCodes: UNKNOWN_DONG });
  }
  return current;
};

const dongSet = (table, ownerColumn) => ({
  async replace(trx, ownerId, codes) {
    const current = await currentDongCodes(trx, codes);
    await trx.deleteFrom(table).where(ownerColumn, '=', ownerId).execute();
    await trx
      .insertInto(table)
      .values(current.map(dongCode => ({ [ownerColumn]: ownerId, dongCode })))
      .execute();
  },

  // The owners, each with its `dongCodes` and named `dongs`.
  async addTo(db, owners) {
    const byId = new Map(
      owners.map(owner => [owner.id, { ...owner, dongCodes: [], dongs: [] }]),
    );
    if (byId.size) {
      const rows = await db
        .selectFrom(table)
        .leftJoin('regions', 'regions.code', 'dongCode')
        .select([`${ownerColumn} as ownerId`, 'dongCode as code'])
        .select(['name', 'fullName'])
        .where(ownerColumn, 'in', [...byId.keys()])
        .orderBy(ownerColumn)
        .orderBy('dongCode')
        .execute();
      for (const { ownerId, ...dong } of rows) {
        byId.get(ownerId).dongCodes.push(dong.code);
        byId.get(ownerId).dongs.push(dong);
      }
    }
    return [...byId.values()];
  },
});

export const officeDongs = dongSet('officeDongs', 'officeId');

export const requestDongs = dongSet('requestDongs', 'requestId');
