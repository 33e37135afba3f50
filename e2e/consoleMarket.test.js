// What the operator decides in the console, as agents and seekers then see it.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { COORDINATES, DONGS, SALES } from '../server/testing/operator.js';
import { APPLICATION } from '../server/testing/seedMarket.js';
import { seedOffice, seedUser } from '../server/testing/seedPeople.js';
import { CHEONGUN } from '../server/testing/seedPlaces.js';
import { startTestServer } from '../server/testing/testServer.js';
import { button, field, openApp, text } from './support/app.js';
import {
  act,
  confirmDialog,
  goTo,
  openConsole,
  tableRow,
  uploadFiles,
} from './support/console.js';
import { EMPTY, pin, row, startWithBargain } from './support/map.js';
import { menuRow } from './support/market.js';
import { pickDong, regionButton } from './support/regions.js';

test('from an empty store to a bargain on the map, all through the screens', async t => {
  const server = await startTestServer(t);
  const operator = await openConsole(t, server);
  await operator.getByText('This store is empty').waitFor();
  assert.equal(await operator.getByText('sample store').count(), 0);
  await goTo(operator, 'Add files');
  await uploadFiles(operator, {
    '아파트(매매)_실거래가.csv': SALES,
    '좌표.csv': COORDINATES,
    '법정동코드.txt': DONGS,
  });
  await text(operator, '3 loaded').waitFor();

  const agent = await openApp(t, server, { path: 'account' });
  await button(agent, 'Sign in').click();
  await button(agent, 'New here? Create an account').click();
  await field(agent, 'Name').fill('박새봄');
  await field(agent, 'Email').fill('spring@example.com');
  await field(agent, 'Password').fill('long enough');
  await button(agent, 'Sign up').click();
  await menuRow(agent, 'Agent office application').click();
  await field(agent, 'Office name').fill(APPLICATION.name);
  await field(agent, 'Registration number').fill(APPLICATION.registrationNo);
  await field(agent, 'Phone').fill(APPLICATION.phone);
  await regionButton(agent, 'Dongs you serve').click();
  await pickDong(agent, CHEONGUN);
  await button(agent, 'Done (1/10)').click();
  await button(agent, 'Apply').click();
  await text(agent, 'Under review').waitFor();

  await operator.reload();
  await operator.getByTitle('Applications are waiting').click();
  await act(operator, 'Verify', APPLICATION.name);
  await text(operator, 'No application is waiting.').waitFor();

  await agent.reload();
  await button(agent, 'Post a listing').click();
  await agent.getByLabel('Search complexes').fill('한빛');
  await menuRow(agent, '한빛마을').click();
  await agent.getByRole('radio', { name: '84' }).click();
  await field(agent, 'Floor').fill('10');
  await field(agent, 'Rooms').fill('3');
  await field(agent, 'Asking price').fill('4억5천');
  await button(agent, 'Post').click();
  await button(agent, 'Still available').waitFor();

  const guest = await openApp(t, server);
  await pin(guest, '10%').waitFor();
  await row(guest, '한빛마을').click();
  await guest.getByText(APPLICATION.name).filter({ visible: true }).waitFor();

  await goTo(operator, 'Action log');
  await tableRow(operator, /Verified an office.*새봄/).waitFor();
  await tableRow(operator, /Uploaded files.*좌표\.csv/).waitFor();
});

test('hiding a listing, or revoking its office, takes it off the map', async t => {
  const { server, office } = await startWithBargain(t);
  const guest = await openApp(t, server);
  const mapShows = async shown => {
    await guest.reload();
    await shown.waitFor();
  };
  const page = await openConsole(t, server, { path: 'listings' });
  await page.getByRole('searchbox').fill('한빛마을');
  await button(page, 'Search').click();
  await act(page, 'Hide', '한빛마을 #1');
  await mapShows(text(guest, EMPTY));

  await button(page, 'Hidden').click();
  await act(page, 'Show again', '한빛마을 #1');
  await mapShows(row(guest, '한빛마을'));

  await goTo(page, 'Offices');
  await page.getByRole('searchbox', { name: 'registration' }).fill('한빛');
  await button(page, 'Search').click();
  await act(page, 'Revoke', office.name);
  await tableRow(page, 'Revoked').waitFor();
  await mapShows(text(guest, EMPTY));
});

test("a rejection needs a reason, which its agent reads; a correction reaches the office's profile", async t => {
  const { server, office } = await startWithBargain(t);
  const { registrationNo } = office;
  const { agent } = await seedOffice(server, {
    name: '가짜부동산',
    verified: false,
    registrationNo,
  });
  const page = await openConsole(t, server, { path: 'offices' });
  await button(page, 'Verify: 가짜부동산').click();
  await button(page, 'Verify').click();
  await page.getByText('Another verified office holds').waitFor();
  await page.keyboard.press('Escape');

  await button(page, 'Reject: 가짜부동산').click();
  await button(page, 'Reject').click();
  await text(page, 'This is required').waitFor();
  await field(page, 'Reason').fill('Not your number');
  await page.keyboard.press('Escape');
  await confirmDialog(page, 'Reject');
  const app = await openApp(t, server, {
    path: 'my-office/application',
    user: agent,
  });
  await text(app, 'Not your number').waitFor();

  await button(page, 'Verified').click();
  await button(page, `Correct: ${office.name}`).click();
  await field(page, 'Staff').fill('7');
  await field(page, 'Founded').fill('2099');
  await button(page, 'Save').click();
  await page.locator('[name=foundedYear][aria-invalid=true]').waitFor();
  await field(page, 'Founded').fill('1998');
  await confirmDialog(page, 'Save');
  await text(page, '1998').waitFor();
  const { body } = await server.call(`GET /offices/${office.id}`);
  assert.deepEqual([body.staffCount, body.foundedYear], [7, 1998]);
});

test('a reset code from the console opens the account in the app, once', async t => {
  const server = await startTestServer(t);
  const { email, displayName } = await seedUser(server);
  const page = await openConsole(t, server, { path: 'resets' });
  const issueFor = async address => {
    await field(page, "The account's email").fill(address);
    await button(page, 'Issue a code').click();
  };
  await issueFor('nobody@example.com');
  await text(page, 'No account has this email').waitFor();
  await issueFor(email.toUpperCase());
  const code = await page.getByLabel('One-time code').innerText();

  const app = await openApp(t, server, { path: 'account' });
  const reset = async () => {
    await button(app, 'Sign in').click();
    await field(app, 'Email').fill(email);
    await button(app, 'Forgot your password?').click();
    await field(app, 'One-time code').fill(code);
    await field(app, 'New password').fill('a newer password');
    await button(app, 'Reset password').click();
  };
  await reset();
  await text(app, displayName).waitFor();
  await button(app, 'Sign out').click();
  await reset();
  await app.getByRole('alert').filter({ hasText: 'code' }).first().waitFor();
});
