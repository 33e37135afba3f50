import { passwordChangeForm } from '../../domain/account.js';
import { ApiError } from '../http/errors.js';
import { leaveMarketplace } from '../offices/removeOffice.js';
import { hashPassword, passwordMatches } from './passwords.js';
import { throttled } from './throttle.js';
import { findUser, presentUser, replacePassword } from './users.js';

export const accountRoutes = async app => {
  const { db, clock } = app;

  app.get(
    '/account',
    { config: { access: 'user' }, schema: { summary: 'The signed-in user' } },
    async request => presentUser(await findUser(db, 'id', request.user.id)),
  );

  app.put(
    '/account/password',
    {
      config: { access: 'user', form: passwordChangeForm },
      schema: { summary: 'Change the password, and sign out other devices' },
    },
    async (request, reply) => {
      const { currentPassword, password } = request.body;
      const user = await findUser(db, 'id', request.user.id);
      if (
        !(await throttled(request, user.email, () =>
          passwordMatches(user.passwordHash, currentPassword),
        ))
      ) {
        throw new ApiError(
          400,
          'wrong_password',
          'The current password is wrong',
        );
      }
      const passwordHash = await hashPassword(password);
      await db
        .transaction()
        .execute(trx =>
          replacePassword(trx, user.id, passwordHash, request.tokenHash),
        );
      reply.code(204);
    },
  );

  app.delete(
    '/account',
    {
      config: { access: 'user' },
      schema: { summary: 'Delete the account and all that it owns' },
    },
    async (request, reply) => {
      await db.transaction().execute(async trx => {
        await leaveMarketplace(trx, clock, request.user.id);
        await trx
          .deleteFrom('users')
          .where('id', '=', request.user.id)
          .execute();
      });
      reply.code(204);
    },
  );
};
