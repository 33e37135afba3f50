// Counts live in the store, so every API process sees the same ones.
import { hash } from 'node:crypto';
import { ApiError } from '../http/errors.js';

const WINDOW_MINUTES = 15;
const ATTEMPTS_PER_CLIENT = 5;
// Higher, so that one stranger cannot lock the owner out.
const ATTEMPTS_PER_ACCOUNT = 50;

const countAttempt = async ({ db, clock }, key) => {
  await db
    .deleteFrom('signInAttempts')
    .where('key', '=', key)
    .where('expiresAt', '<=', clock.now())
    .execute();
  const { attempts } = await db
    .insertInto('signInAttempts')
    .values({ key, attempts: 1, expiresAt: clock.inMinutes(WINDOW_MINUTES) })
    .onConflict(conflict =>
      conflict.column('key').doUpdateSet(eb => ({
        attempts: eb('signInAttempts.attempts', '+', 1),
      })),
    )
    .returning('attempts')
    .executeTakeFirstOrThrow();
  return attempts;
};

// Runs `check`, a guess at the account's secret, unless there were too many.
// The attempt is counted first, so simultaneous guesses cannot outrun the count.
export const throttled = async (request, account, check) => {
  const limits = new Map([
    [hash('sha256', `${account} ${request.ip}`), ATTEMPTS_PER_CLIENT],
    [hash('sha256', account), ATTEMPTS_PER_ACCOUNT],
  ]);
  for (const [key, limit] of limits) {
    if ((await countAttempt(request.server, key)) > limit) {
      throw new ApiError(
        429,
        'too_many_attempts',
        `Too many attempts; try again in ${WINDOW_MINUTES} minutes`,
      );
    }
  }
  const passed = await check();
  if (passed) {
    await request.server.db
      .deleteFrom('signInAttempts')
      .where('key', 'in', [...limits.keys()])
      .execute();
  }
  return passed;
};
