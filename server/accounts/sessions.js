import { hash, randomBytes } from 'node:crypto';

const USER_SESSION_MINUTES = 30 * 24 * 60;
const OPERATOR_SESSION_MINUTES = 12 * 60;

const hashOf = token => hash('sha256', token);

// A null `userId` starts an operator's session.
export const startSession = async (db, clock, userId) => {
  const token = randomBytes(32).toString('base64url');
  const lifetime =
    userId === null ? OPERATOR_SESSION_MINUTES : USER_SESSION_MINUTES;
  await db
    .insertInto('sessions')
    .values({
      tokenHash: hashOf(token),
      userId,
      expiresAt: clock.inMinutes(lifetime),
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

export const signOut = async ({ server, tokenHash }, reply) => {
  await server.db
    .deleteFrom('sessions')
    .where('tokenHash', '=', tokenHash)
    .execute();
  reply.code(204);
};
