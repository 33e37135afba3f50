import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MILLION, done, seedMarket } from '../server/testing/seedMarket.js';
import { CHEONGUN } from '../server/testing/seedPlaces.js';
import { startTestServer } from '../server/testing/testServer.js';
import { checkAccessibility } from './support/accessibility.js';
import {
  SMALL_PHONE,
  button,
  field,
  openApp,
  tab,
  text,
} from './support/app.js';
import { confirm, menuRow } from './support/market.js';
import { pickDong, regionButton } from './support/regions.js';

const start = async t => seedMarket(await startTestServer(t));

test('acceptance 9: a request gets a proposal, and accepting it makes the request matched', async t => {
  const market = await start(t);
  await done(market.post());
  await done(market.post({ priceKrw: 560 * MILLION, floor: 12 }));

  const seeker = await openApp(t, market, {
    path: 'agents/requests',
    user: market.seeker,
  });
  await button(seeker, 'New request').click();
  await button(seeker, 'Send request').click();
  await text(seeker, 'Choose 1 to 10 dongs').waitFor();
  await checkAccessibility(seeker);
  await regionButton(seeker, 'Region').click();
  await pickDong(seeker, CHEONGUN);
  await button(seeker, 'Done (1/10)').click();
  await field(seeker, 'Highest budget').fill('5억');
  await seeker.getByRole('radio', { name: '30s' }).click();
  await field(seeker, 'Min. exclusive area').fill('59');
  await field(seeker, 'Memo (optional)').fill('<b>Near a school</b>');
  await button(seeker, 'Send request').click();
  await text(seeker, 'No proposals').waitFor();

  const agent = await openApp(t, market, {
    path: 'agents/office',
    user: market.agent,
    viewport: SMALL_PHONE,
  });
  await menuRow(agent, 'Open requests').click();
  await text(agent, '<b>Near a school</b>').waitFor();
  await checkAccessibility(agent);
  await button(agent, 'Propose a listing').click();
  await text(agent, 'Meets every condition').waitFor();
  await checkAccessibility(agent);
  await agent.getByTestId('listing-row').first().click();
  await field(agent, 'Message (optional)').fill('Five minutes from the school');
  await checkAccessibility(agent);
  await button(agent, 'Send proposal').click();
  await text(agent, 'You have answered this request').waitFor();

  await tab(seeker, 'Offices').click();
  await tab(seeker, 'My requests').click();
  await text(seeker, 'Five minutes from the school').waitFor();
  await text(seeker, '₩450M').waitFor();
  await checkAccessibility(seeker);
  await button(seeker, 'Accept').click();
  await confirm(seeker, 'Accept');
  await text(seeker, 'Matched').waitFor();
  await button(seeker, 'Contact office').waitFor();
  const { items } = await done(market.as(market.seeker, 'GET /requests'));
  assert.deepEqual(
    items.map(({ status }) => status),
    ['matched'],
  );
});

test('a seeker at the limit declines a proposal, then closes and deletes a request', async t => {
  const market = await start(t);
  const { ask, ids, rivalProposal, seeker } = market;
  const [first, second, third] = [
    await done(ask()),
    await done(ask()),
    await done(ask()),
  ];
  await rivalProposal(third);
  const page = await openApp(t, market, {
    path: 'agents/requests',
    user: seeker,
    language: 'ko',
    colorScheme: 'dark',
  });
  await page.getByText('동시에 3건까지').waitFor();
  await button(page, '거절').click();
  await confirm(page, '거절');
  await button(page, '제안 모두 보기').click();
  await text(page, '거절됨').waitFor();
  await checkAccessibility(page);
  await button(page, '뒤로').click();

  await button(page, '의뢰 마감').first().click();
  await confirm(page, '의뢰 마감');
  await button(page, '집 찾기 의뢰').waitFor();
  await button(page, '삭제').click();
  await confirm(page, '삭제');
  await text(page, '마감').waitFor({ state: 'detached' });
  assert.deepEqual(await ids(seeker, 'GET /requests'), [second.id, first.id]);
});

test('an agent withdraws a proposal, and is offered no second one', async t => {
  const market = await start(t);
  const { agent } = await market.rivalProposal(await done(market.ask()));
  const page = await openApp(t, market, {
    path: 'my-office/proposals',
    user: agent,
  });
  await text(page, 'Awaiting answer').waitFor();
  await checkAccessibility(page);
  await button(page, 'Withdraw').click();
  await confirm(page, 'Withdraw');
  await button(page, 'Open requests').click();
  await text(page, 'You have answered this request').waitFor();
  assert.equal(await button(page, 'Propose a listing').count(), 0);
});

test('a guest signs in to send the request that they typed, and a double tap sends one', async t => {
  const market = await start(t);
  const account = { email: 'guest@example.com', password: 'a long password' };
  const user = await done(
    market.as({}, 'POST /auth/signup', { ...account, displayName: '손님' }),
  );
  const page = await openApp(t, market, { path: 'requests/new' });
  await regionButton(page, 'Region').click();
  await pickDong(page, CHEONGUN);
  await button(page, 'Done (1/10)').click();
  await page.getByRole('radio', { name: 'Monthly rent' }).click();
  await field(page, 'Highest budget').fill('120만');
  await page.getByRole('radio', { name: 'Any size' }).click();
  await button(page, 'Send request').dblclick();
  await field(page, 'Email').fill(account.email);
  await field(page, 'Password').fill(account.password);
  await button(page, 'Sign in').last().click();
  await text(page, 'Up to ₩1.2M a month').waitFor();
  assert.equal((await market.ids(user, 'GET /requests')).length, 1);
});

test('accepting a proposal that was just withdrawn takes it off the screen', async t => {
  const market = await start(t);
  const { id, agent } = await market.rivalProposal(await done(market.ask()));
  const page = await openApp(t, market, {
    path: 'agents/requests',
    user: market.seeker,
  });
  await button(page, 'Accept').click();
  await done(market.as(agent, `DELETE /proposals/${id}`));
  await confirm(page, 'Accept');
  await text(page, 'No proposals').waitFor();
  await text(page, 'Open').waitFor();
});
