import { toCm2 } from '../../domain/area.js';
import { addDays } from '../../domain/dates.js';
import { bumpVersion } from '../db/versions.js';

export const CHEONGUN = {
  code: '1111010100',
  fullName: '서울특별시 종로구 청운동',
};

// A dong, with the district and province above it.
export const seedDong = async ({ db }, { code, fullName } = CHEONGUN) => {
  const words = fullName.split(' ');
  const province = code.slice(0, 2).padEnd(10, '0');
  const district = code.slice(0, 5).padEnd(10, '0');
  await db
    .insertInto('regions')
    .values([
      {
        code: province,
        parentCode: null,
        level: 'province',
        name: words[0],
        fullName: words[0],
      },
      {
        code: district,
        parentCode: province,
        level: 'district',
        name: words.slice(1, -1).join(' '),
        fullName: words.slice(0, -1).join(' '),
      },
      {
        code,
        parentCode: district,
        level: 'dong',
        name: words.at(-1),
        fullName,
      },
    ])
    .onConflict(conflict => conflict.doNothing())
    .execute();
  await bumpVersion(db, 'regions');
};

// By default an apartment complex beside Seoul City Hall, where the map opens.
export const seedComplex = async (
  { db },
  { dong = CHEONGUN, ...fields } = {},
) => {
  await seedDong({ db }, dong);
  const complex = await db
    .insertInto('complexes')
    .values({
      type: 'apartment',
      name: '한빛마을',
      dongCode: dong.code,
      regionName: dong.fullName,
      lot: '1',
      lat: 37.5665,
      lng: 126.978,
      ...fields,
    })
    .returningAll()
    .executeTakeFirstOrThrow();
  await bumpVersion(db, 'complexes');
  return complex;
};

// Each deal is by default a brokered sale of 84 m² on floor 10, a month ago.
export const seedDeals = async ({ db, clock }, complex, deals) => {
  await db
    .insertInto('dealRows')
    .values(
      deals.map(({ areaM2 = 84, ...fields }) => ({
        complexId: complex.id,
        kind: 'sale',
        dealDate: addDays(clock.today(), -31),
        areaCm2: toCm2(areaM2),
        floor: 10,
        cancelled: 0,
        direct: 0,
        renewal: 0,
        ...fields,
      })),
    )
    .execute();
  const version = await bumpVersion(db, 'deals');
  await db
    .insertInto('staleComplexes')
    .values({ complexId: complex.id, version })
    .onConflict(conflict =>
      conflict.column('complexId').doUpdateSet({ version }),
    )
    .execute();
};
