import { bulkInsert } from '../db/bulkInsert.js';
import { inventOfficeName, inventPersonName } from './inventedNames.js';

const COLUMNS = [
  'name',
  'registrationNo',
  'phone',
  'address',
  'brokerName',
  'staffCount',
  'foundedYear',
  'verified',
  'createdAt',
];

// Spreads about `count` verified offices over the dongs that have complexes.
// Gives each dong's office ids.
export const inventOffices = async ({ db, clock }, dice, count) => {
  const dongs = await db
    .selectFrom('complexes')
    .select(({ fn }) => [
      'dongCode',
      fn.min('regionName').as('name'),
      fn.countAll().as('complexes'),
    ])
    .groupBy('dongCode')
    .orderBy('name')
    .execute();
  const perComplex =
    count / dongs.reduce((sum, dong) => sum + dong.complexes, 0);
  const homes = dongs.flatMap(dong =>
    Array(Math.max(1, Math.round(dong.complexes * perComplex))).fill(dong),
  );

  const thisYear = Number(clock.today().slice(0, 4));
  const rows = homes.map((dong, index) => [
    inventOfficeName(dice, index),
    // No real registration or telephone number has these zeros.
    `00000-0000-${String(index + 1).padStart(5, '0')}`,
    `02-0000-${dice.whole(1000, 9999)}`,
    dong.name,
    inventPersonName(dice),
    dice.whole(1, 9),
    thisYear - dice.whole(1, 28),
    1,
    clock.now(),
  ]);
  await bulkInsert(db, 'offices', COLUMNS, rows);

  const offices = await db
    .selectFrom('offices')
    .select('id')
    .orderBy('id')
    .execute();
  const served = offices.map(({ id }, index) => [id, homes[index].dongCode]);
  await bulkInsert(
    db,
    'officeDongs',
    ['officeId', 'dongCode'],
    served.filter(([, code]) => code),
  );

  const idsByDong = new Map(dongs.map(dong => [dong.dongCode, []]));
  served.forEach(([id, code]) => idsByDong.get(code).push(id));
  return idsByDong;
};
