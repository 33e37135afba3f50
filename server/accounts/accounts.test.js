import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addDays } from '../../domain/dates.js';
import { seedOperator } from '../testing/seedPeople.js';
import {
  OPERATOR_PASSWORD,
  startTestServer,
  TODAY,
} from '../testing/testServer.js';
import {
  makeFirstOperatorPassword,
  setOperatorPassword,
} from './operatorPassword.js';

const HANEUL = {
  email: 'haneul@example.com',
  password: '비밀번호는 길게 짓자',
  displayName: '하늘',
};

const signedUp = async t => {
  const server = await startTestServer(t);
  const { body } = await server.call('POST /auth/signup', { body: HANEUL });
  const signIn = fields =>
    server.call('POST /auth/signin', { body: { ...HANEUL, ...fields } });
  const statusWith = async token =>
    (await server.call('GET /account', { token })).status;
  return { ...server, ...body, signIn, statusWith };
};

test('an account signs in however its email and Hangul are typed', async t => {
  const { user, signIn } = await signedUp(t);
  assert.equal(user.role, 'seeker');
  const { body } = await signIn({
    email: ' Haneul@Example.com ',
    password: HANEUL.password.normalize('NFD'),
  });
  assert.deepEqual(body.user, user);
});

test('sign-up refuses a taken email and names each bad field', async t => {
  const { call } = await signedUp(t);
  assert.equal(
    (await call('POST /auth/signup', { body: HANEUL })).body.code,
    'email_taken',
  );
  const { status, body } = await call('POST /auth/signup', {
    body: { email: 'x', password: 'short' },
  });
  assert.equal(status, 400);
  assert.deepEqual(Object.keys(body.fields).sort(), [
    'displayName',
    'email',
    'password',
  ]);
});

test('an unknown email and a wrong password get the same answer', async t => {
  const { signIn } = await signedUp(t);
  const wrong = await signIn({ password: 'not the password' });
  assert.equal(wrong.status, 401);
  assert.deepEqual(
    (await signIn({ email: 'nobody@example.com' })).body,
    wrong.body,
  );
});

test('the store holds neither the password nor the token', async t => {
  const { db, token } = await signedUp(t);
  const [user] = await db.selectFrom('users').selectAll().execute();
  const [session] = await db.selectFrom('sessions').selectAll().execute();
  assert.match(user.passwordHash, /^\$argon2id\$/);
  assert.ok(!JSON.stringify(session).includes(token));
});

test('a token ends on sign-out, or after 30 days', async t => {
  const { call, clock, token, signIn, statusWith } = await signedUp(t);
  const second = (await signIn()).body.token;
  assert.equal((await call('POST /auth/signout', { token })).status, 204);
  assert.equal(await statusWith(token), 401);
  clock.moveTo(addDays(TODAY, 28));
  assert.equal(await statusWith(second), 200);
  clock.moveTo(addDays(TODAY, 31));
  assert.equal(await statusWith(second), 401);
});

test('of twenty guesses at once only five are tried, and the lock passes', async t => {
  const { clock, signIn } = await signedUp(t);
  const replies = await Promise.all(
    Array.from({ length: 20 }, (_, n) => signIn({ password: `guess ${n}` })),
  );
  assert.equal(replies.filter(({ status }) => status === 401).length, 5);
  assert.equal((await signIn()).body.code, 'too_many_attempts');
  clock.moveTo(addDays(TODAY, 2));
  assert.equal((await signIn()).status, 200);
});

test('a password change needs the old one, and signs out other devices', async t => {
  const { call, token, signIn, statusWith } = await signedUp(t);
  const other = (await signIn()).body.token;
  const change = currentPassword =>
    call('PUT /account/password', {
      token,
      body: { currentPassword, password: 'a new password' },
    });

  assert.equal((await change('a guess')).body.code, 'wrong_password');
  assert.equal((await change(HANEUL.password)).status, 204);
  assert.deepEqual(
    [await statusWith(token), await statusWith(other)],
    [200, 401],
  );
  assert.equal((await signIn()).status, 401);
  assert.equal((await signIn({ password: 'a new password' })).status, 200);
});

test("the operator's reset code works once, for its own account", async t => {
  const server = await signedUp(t);
  const { call, statusWith } = server;
  const { token } = await seedOperator(server);
  await call('POST /auth/signup', {
    body: { ...HANEUL, email: 'other@example.com' },
  });
  const issued = await call('POST /operator/password-resets', {
    token,
    body: { email: HANEUL.email },
  });
  const code = issued.body.code.toLowerCase().replaceAll('-', ' ');
  const reset = email =>
    call('POST /auth/reset', {
      body: { email, code, password: 'a new password' },
    });

  assert.equal(
    (await reset('other@example.com')).body.code,
    'wrong_reset_code',
  );
  assert.equal(await statusWith((await reset(HANEUL.email)).body.token), 200);
  assert.equal(await statusWith(server.token), 401);
  assert.equal((await reset(HANEUL.email)).body.code, 'wrong_reset_code');
});

test("changing the operator's password ends the operator's sessions", async t => {
  const { call, db } = await startTestServer(t);
  const signIn = password =>
    call('POST /operator/signin', { body: { password } });
  const { token } = (await signIn(OPERATOR_PASSWORD)).body;
  assert.equal(await makeFirstOperatorPassword(db), undefined);

  await setOperatorPassword(db, 'another password');
  assert.equal((await call('POST /operator/signout', { token })).status, 401);
  assert.equal((await signIn(OPERATOR_PASSWORD)).status, 401);
  assert.equal((await signIn('another password')).status, 200);
});
