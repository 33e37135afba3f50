import {
  passwordResetForm,
  signInForm,
  signUpForm,
} from '../../domain/account.js';
import { ApiError } from '../http/errors.js';
import { redeemResetCode } from './passwordResets.js';
import { passwordMatches } from './passwords.js';
import { signOut, startSession } from './sessions.js';
import { throttled } from './throttle.js';
import { createUser, findUser, presentUser } from './users.js';

export const authRoutes = async app => {
  const { db, clock } = app;

  const signedIn = async user => ({
    token: await startSession(db, clock, user.id),
    user: presentUser(user),
  });

  app.post(
    '/auth/signup',
    {
      config: { access: 'guest', form: signUpForm },
      schema: { summary: 'Create an account and sign in' },
    },
    async (request, reply) => {
      const user = await createUser(db, clock, request.body);
      if (!user) {
        throw new ApiError(
          409,
          'email_taken',
          'This email already has an account',
        );
      }
      reply.code(201);
      return signedIn(user);
    },
  );

  app.post(
    '/auth/signin',
    {
      config: { access: 'guest', form: signInForm },
      schema: { summary: 'Sign in' },
    },
    async request => {
      const { email, password } = request.body;
      const user = await findUser(db, 'email', email);
      if (
        !(await throttled(request, email, () =>
          passwordMatches(user?.passwordHash, password),
        ))
      ) {
        throw new ApiError(401, 'wrong_credentials', 'Wrong email or password');
      }
      return signedIn(user);
    },
  );

  app.post(
    '/auth/reset',
    {
      config: { access: 'guest', form: passwordResetForm },
      schema: {
        summary: "Set a new password with the operator's one-time code",
      },
    },
    async request => {
      const userId = await throttled(
        request,
        `reset ${request.body.email}`,
        () => redeemResetCode(db, clock, request.body),
      );
      if (!userId) {
        throw new ApiError(
          400,
          'wrong_reset_code',
          'This code is wrong, used or out of date',
        );
      }
      return signedIn(await findUser(db, 'id', userId));
    },
  );

  app.post(
    '/auth/signout',
    { config: { access: 'user' }, schema: { summary: 'Revoke this token' } },
    signOut,
  );
};
