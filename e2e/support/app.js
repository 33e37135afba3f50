import assert from 'node:assert/strict';
import { after } from 'node:test';
import { launchBrowser } from './browser.js';

export const PHONE = { width: 390, height: 844 };
export const SMALL_PHONE = { width: 360, height: 640 };

const LOCALES = { en: 'en-US', ko: 'ko-KR' };
// Chromium itself logs each refused or unreachable API call, which tests cause on purpose.
const FAILED_CALL = /^Failed to load resource/;

let launching;
after(async () => (await launching)?.close());

const originOf = server =>
  server.app.server.listening ? server.app.listeningOrigin : server.listen();

// A blank page whose addresses are relative to `server`. The test fails if the
// page throws or logs an error.
export const openPage = async (
  t,
  server,
  {
    language = 'en',
    viewport = PHONE,
    colorScheme = 'light',
    fontScale = 1,
    location,
    storage = {},
  } = {},
) => {
  launching ??= launchBrowser();
  const origin = await originOf(server);
  const localStorage = Object.entries(storage).map(([name, value]) => ({
    name,
    value,
  }));
  const context = await (
    await launching
  ).newContext({
    baseURL: origin,
    locale: LOCALES[language],
    viewport,
    colorScheme,
    geolocation: location && {
      latitude: location.lat,
      longitude: location.lng,
    },
    permissions: [
      'clipboard-read',
      'clipboard-write',
      ...(location ? ['geolocation'] : []),
    ],
    storageState: { cookies: [], origins: [{ origin, localStorage }] },
  });
  const page = await context.newPage();
  if (fontScale !== 1) {
    const devTools = await context.newCDPSession(page);
    await devTools.send('Page.setFontSizes', {
      fontSizes: { standard: 16 * fontScale },
    });
  }
  const errors = [];
  page.on('pageerror', error => errors.push(error.stack));
  page.on('console', message => {
    if (message.type() === 'error' && !FAILED_CALL.test(message.text())) {
      errors.push(message.text());
    }
  });
  page.on('response', response => {
    if (response.status() === 404 && response.url().includes('/assets/')) {
      errors.push(`Missing from the build: ${response.url()}`);
    }
  });
  t.after(async () => {
    await context.close();
    // A test that has already failed would not report the assertion.
    errors.forEach(error => t.diagnostic(error));
    assert.deepEqual(errors, [], 'The page logged errors');
  });
  return page;
};

const storedSession = async (server, { token }) => {
  const headers = { authorization: `Bearer ${token}` };
  const user = (await server.app.inject({ url: '/account', headers })).json();
  return { session: JSON.stringify({ state: { token, user }, version: 0 }) };
};

// The app at /app/`path`, signed in where `user` (anything with a token) is given.
export const openApp = async (
  t,
  server,
  { path = '', user, storage, ...options } = {},
) => {
  const session = user && (await storedSession(server, user));
  const page = await openPage(t, server, {
    ...options,
    storage: { ...storage, ...session },
  });
  await page.goto(`/app/${path}`);
  return page;
};

// Covered screens stay in the page, so these look only at what can be seen.
export const text = (scope, words) =>
  scope.getByText(words, { exact: true }).filter({ visible: true });

export const button = (scope, name) =>
  scope.getByRole('button', { name, exact: true });

export const field = (scope, name) =>
  scope.getByRole('textbox', { name, exact: true });

export const tab = (scope, name) =>
  scope.getByRole('tab', { name, exact: true });
