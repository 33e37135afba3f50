import assert from 'node:assert/strict';
import { test } from 'node:test';
import { seedOperator } from '../server/testing/seedPeople.js';
import { startTestServer } from '../server/testing/testServer.js';
import { checkAccessibility } from './support/accessibility.js';
import {
  button,
  field,
  openApp,
  SMALL_PHONE,
  tab,
  text,
} from './support/app.js';

const email = 'sky@example.com';
const password = 'long enough';

const openAccount = async (t, { signedIn, ...options } = {}) => {
  const server = await startTestServer(t);
  const { body: session } = await server.call('POST /auth/signup', {
    body: { email, password, displayName: '김하늘' },
  });
  const page = await openApp(t, server, {
    path: 'account',
    user: signedIn && session,
    ...options,
  });
  const signInStatus = async attempt =>
    (
      await server.call('POST /auth/signin', {
        body: { email, password: attempt },
      })
    ).status;
  return { server, page, token: session.token, signInStatus };
};

test('a guest signs up, and is still signed in after a reload', async t => {
  const { page } = await openAccount(t, { viewport: SMALL_PHONE });
  await button(page, 'Sign in').click();
  await button(page, 'New here? Create an account').click();
  await field(page, 'Name').fill('Robin');
  await field(page, 'Email').fill(email);
  await field(page, 'Password').fill('short');
  await button(page, 'Sign up').click();
  await text(page, 'Use 8 to 128 characters').waitFor();
  await checkAccessibility(page);

  await field(page, 'Password').fill(password);
  await button(page, 'Sign up').click();
  await text(page, 'This email already has an account').waitFor();
  await field(page, 'Email').fill('robin@example.com');
  await button(page, 'Sign up').click();
  await text(page, 'Home seeker').waitFor();
  await page.waitForURL('**/app/account');
  await page.reload();
  await text(page, 'robin@example.com').waitFor();
  await checkAccessibility(page);
});

test('a wrong password is said so, and the right one signs in', async t => {
  const { page } = await openAccount(t);
  await button(page, 'Sign in').click();
  await field(page, 'Email').fill(email);
  await field(page, 'Password').fill('not this one');
  await field(page, 'Password').press('Enter');
  await text(page, 'Wrong email or password').waitFor();
  await checkAccessibility(page);
  await field(page, 'Password').fill(password);
  await button(page, 'Sign in').click();
  await text(page, '김하늘').waitFor();
});

test('the password can be changed, and typed text is not lost without a question', async t => {
  const { page, signInStatus } = await openAccount(t, { signedIn: true });
  await button(page, 'Change password').click();
  await field(page, 'Current password').fill(password);
  await button(page, 'Back').click();
  await text(page, 'Discard what you typed?').waitFor();
  await checkAccessibility(page);
  await button(page, 'Keep editing').click();
  await field(page, 'New password').fill('a newer password');
  await checkAccessibility(page);
  await button(page, 'Save').click();
  await text(page, 'Password changed').waitFor();
  await text(page, email).waitFor();
  assert.equal(await signInStatus('a newer password'), 200);
});

test("a forgotten password is reset with the operator's code", async t => {
  const { server, page, signInStatus } = await openAccount(t);
  const { token } = await seedOperator(server);
  const { body } = await server.call('POST /operator/password-resets', {
    token,
    body: { email },
  });
  await button(page, 'Sign in').click();
  await field(page, 'Email').fill(email);
  await button(page, 'Forgot your password?').click();
  await field(page, 'One-time code').fill(body.code);
  await field(page, 'New password').fill('a newer password');
  await checkAccessibility(page);
  await button(page, 'Reset password').click();
  await text(page, '김하늘').waitFor();
  assert.equal(await signInStatus(password), 401);
});

test('an account is deleted only after a confirmation', async t => {
  const { page, signInStatus } = await openAccount(t, { signedIn: true });
  await button(page, 'Delete account').click();
  await button(page, 'Cancel').click();
  assert.equal(await signInStatus(password), 200);
  await button(page, 'Delete account').click();
  await button(page, 'Delete').click();
  await text(page, 'Your account was deleted').waitFor();
  await text(page, 'Guest').waitFor();
  assert.equal(await signInStatus(password), 401);
});

test('the language follows the device until one is chosen', async t => {
  const { page } = await openAccount(t, {
    language: 'ko',
    colorScheme: 'dark',
  });
  await tab(page, '내 정보').waitFor();
  await checkAccessibility(page);
  await page.getByRole('radio', { name: 'English' }).click();
  await tab(page, 'Account').waitFor();
  await page.reload();
  await tab(page, 'Account').waitFor();
  assert.equal(await page.locator('html').getAttribute('lang'), 'en');
});
