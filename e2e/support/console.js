import { OPERATOR_PASSWORD } from '../../server/testing/testServer.js';
import { checkAccessibility } from './accessibility.js';
import { button, openPage } from './app.js';

const DESKTOP = { width: 1280, height: 800 };

// The console at /console/`path`, signed in through its own form.
export const openConsole = async (
  t,
  server,
  { path = '', ...options } = {},
) => {
  const page = await openPage(t, server, { viewport: DESKTOP, ...options });
  await page.goto(`/console/${path}`);
  await page.locator('[type=password]').fill(OPERATOR_PASSWORD);
  await page.keyboard.press('Enter');
  await page.getByRole('navigation').waitFor();
  return page;
};

export const goTo = (page, name) =>
  page.getByRole('link', { name, exact: true }).click();

export const tableRow = (scope, words) =>
  scope.getByRole('row').filter({ hasText: words });

// `files` maps each name to its content.
export const uploadFiles = (page, files) =>
  page.locator('[type=file]').setInputFiles(
    Object.entries(files).map(([name, content]) => ({
      name,
      mimeType: 'text/plain',
      buffer: Buffer.from(content),
    })),
  );

export const confirmDialog = async (page, name) => {
  const dialog = page.getByRole('dialog');
  await dialog.waitFor();
  await checkAccessibility(page);
  await button(dialog, name).click();
  await dialog.waitFor({ state: 'detached' });
};

// Presses a row's button, such as "Hide: 한빛마을 #1", and confirms it.
export const act = async (page, action, about) => {
  await button(page, `${action}: ${about}`).click();
  await confirmDialog(page, action);
};
