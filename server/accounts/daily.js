import { forgetOldSubmissions } from '../http/submitOnce.js';

export default async ({ db, clock }) => {
  for (const table of ['sessions', 'signInAttempts', 'passwordResets']) {
    await db.deleteFrom(table).where('expiresAt', '<=', clock.now()).execute();
  }
  await forgetOldSubmissions({ db, clock });
};
