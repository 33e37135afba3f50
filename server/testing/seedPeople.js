import { randomUUID } from 'node:crypto';
import { startSession } from '../accounts/sessions.js';
import { CHEONGUN } from './seedPlaces.js';

export const seedUser = async ({ db, clock }, fields) => {
  const id = randomUUID();
  const user = {
    id,
    email: `${id}@example.com`,
    passwordHash: 'none',
    displayName: '김하늘',
    createdAt: clock.now(),
    ...fields,
  };
  await db.insertInto('users').values(user).execute();
  return { ...user, token: await startSession(db, clock, user.id) };
};

// An office, verified unless told otherwise, with its signed-in `agent`.
export const seedOffice = async (
  { db, clock },
  { dongCodes = [CHEONGUN.code], verified = true, ...fields } = {},
) => {
  const office = await db
    .insertInto('offices')
    .values({
      name: '한빛공인중개사사무소',
      registrationNo: `11110-2015-${randomUUID().slice(0, 8)}`,
      phone: '02-0000-0001',
      verified: Number(verified),
      createdAt: clock.now(),
      ...fields,
    })
    .returningAll()
    .executeTakeFirstOrThrow();
  await db
    .insertInto('officeDongs')
    .values(dongCodes.map(dongCode => ({ officeId: office.id, dongCode })))
    .execute();
  return {
    ...office,
    agent: await seedUser({ db, clock }, { officeId: office.id }),
  };
};

export const seedOperator = async ({ db, clock }) => ({
  token: await startSession(db, clock, null),
});
