import { operatorSignInForm, resetCodeForm } from '../../domain/account.js';
import { ApiError, notFound } from '../http/errors.js';
import { logAction } from './operatorLog.js';
import { isOperatorPassword } from './operatorPassword.js';
import { issueResetCode } from './passwordResets.js';
import { signOut, startSession } from './sessions.js';
import { throttled } from './throttle.js';
import { findUser } from './users.js';

export const operatorRoutes = async app => {
  const { db, clock } = app;

  app.post(
    '/operator/signin',
    {
      config: { access: 'guest', form: operatorSignInForm },
      schema: { summary: 'Sign in as the operator' },
    },
    async request => {
      if (
        !(await throttled(request, 'operator', () =>
          isOperatorPassword(db, request.body.password),
        ))
      ) {
        throw new ApiError(401, 'wrong_credentials', 'Wrong password');
      }
      await logAction(db, clock, 'signIn', { from: request.ip });
      return { token: await startSession(db, clock, null) };
    },
  );

  app.post(
    '/operator/signout',
    {
      config: { access: 'operator' },
      schema: { summary: "Revoke this operator's token" },
    },
    async (request, reply) => {
      await logAction(db, clock, 'signOut', { from: request.ip });
      return signOut(request, reply);
    },
  );

  app.post(
    '/operator/password-resets',
    {
      config: { access: 'operator', form: resetCodeForm },
      schema: {
        summary: "Issue a one-time code that resets a user's password",
      },
    },
    async (request, reply) => {
      const reset = await db.transaction().execute(async trx => {
        const user = await findUser(trx, 'email', request.body.email);
        if (!user) {
          throw notFound('Account');
        }
        // The id and not the email: the log outlives a deleted account.
        await logAction(trx, clock, 'passwordReset', { userId: user.id });
        return issueResetCode(trx, clock, user.id);
      });
      reply.code(201);
      return reset;
    },
  );
};
