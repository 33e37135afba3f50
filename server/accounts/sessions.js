import { hash, randomBytes } from 'node:crypto';

const HOUR_MS = 3_600_000;
const USER_SESSION_MS = 30 * 24 * HOUR_MS;
const OPERATOR_SESSION_MS = 12 * HOUR_MS;

const hashOf = token => hash('sha256', token);

// A null `userId` starts an operator's session.
export const startSession = async (db, clock, userId) => {
  const token = randomBytes(32).toString('base64url');
  const lifetime = userId === null ? OPERATOR_SESSION_MS : USER_SESSION_MS;
  await db
    .insertInto('sessions')
    .values({
      tokenHash: hashOf(token),
      userId,
      expiresAt: new Date(Date.parse(clock.now()) + lifetime).toISOString(),
    })
    .execute();
  return token;
};

export const findSession = (db, clock, token) =>
  db
    .selectFrom('sessions')
    .leftJoin('users', 'users.id', 'sessions.userId')
    .leftJoin('offices', 'offices.id', 'users.officeId')
    .select([
      'sessions.tokenHash',
      'sessions.userId',
      'users.officeId',
      'offices.verified',
    ])
    .where('tokenHash', '=', hashOf(token))
    .where('expiresAt', '>', clock.now())
    .executeTakeFirst();
