import { screen, userEvent } from '@testing-library/react-native';
import { Share } from 'react-native';
import { assessAfterCut, assessJeonse } from '../../../../domain/jeonse';
import { inputsOf } from '../../../../domain/jeonseForm';
import { guarantee } from '../../../../domain/jeonseTable';
import { refusal } from '../../../testing/answerCalls';
import { renderScreen } from '../../../testing/renderScreen';
import CheckScreen from '../CheckScreen';
import JeonseCheckScreen from './JeonseCheckScreen';
import JeonseHistoryScreen from './JeonseHistoryScreen';

const [{ values: table, effectiveFrom }] = guarantee.editions;
const user = { id: 'u1', role: 'seeker', displayName: '김하늘' };
const VILLA = {
  addressKey: '1111010100-12-3',
  address: '서울특별시 종로구 청운동 12-3',
  buildingName: '햇살빌라',
};
const HOME = { areaM2: 45, depositKrw: 180e6 };

const resultFor = (inputs, more) => {
  const facts = { ...inputs, assessedKrw: 200e6, capitalArea: true };
  return {
    ...inputsOf(inputs),
    ...VILLA,
    ...assessJeonse(facts, table),
    assessedKrw: 200e6,
    lowestAssessedKrw: 200e6,
    highestAssessedKrw: 200e6,
    assessedAreaM2: 45,
    assessedYear: 2026,
    afterCut: assessAfterCut(facts, table),
    standard: { ...table, effectiveFrom },
    checkedOn: '2026-08-21',
    recentSales: [],
    recentJeonse: [],
    ...more,
  };
};
const saved = (inputs, more) =>
  resultFor({ ...HOME, ...inputs }, { id: 7, userId: user.id, ...more });

const routes = {
  'GET /addresses': { items: [{ ...VILLA, exact: true }], similar: [] },
  'GET /assessed-price/areas': { items: [45, 73.98] },
  'POST /jeonse-checks/preview': ({ body }) => resultFor(body),
};
const press = async (role, name) =>
  userEvent.press(await screen.findByRole(role, { name }));
const heading = name => screen.findByRole('heading', { name });
const reopen = (check, more) =>
  renderScreen(JeonseCheckScreen, {
    user,
    params: { checkId: 7 },
    routes: { ...routes, 'GET /jeonse-checks/7': check, ...more },
  });

test('a guest gets a level from three inputs, and shares it with its caveat', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({});
  await renderScreen(CheckScreen, { routes });
  await userEvent.paste(screen.getByLabelText('Address'), '청운동 12-3');
  await press('button', /^햇살빌라/);
  await press('radio', '45 m²');
  await userEvent.paste(screen.getByLabelText('Deposit'), '1억8천');
  await press('button', 'Check the risk');
  expect(await heading('Safe')).toBeOnTheScreen();
  await press('button', 'Share');
  expect(share.mock.calls[0][0].message).toMatch(/0\.71.*price alone/s);
});

test('an area with no price gives the reasons, and no level', async () => {
  await renderScreen(JeonseCheckScreen, {
    params: { ...HOME, query: '청운동 12-3' },
    routes: {
      ...routes,
      'POST /jeonse-checks/preview': refusal(404, {
        code: 'no_assessed_price',
        areas: [73.98],
      }),
    },
  });
  await press('button', /^햇살빌라/);
  await press('button', 'Check the risk');
  expect(await screen.findByText(/no unit of that area/)).toBeOnTheScreen();
  expect(screen.queryByTestId('jeonse-verdict')).toBeNull();
});

test('a mortgage turns a saved safe check to danger', async () => {
  await reopen(saved());
  await press('button', /^Mortgages and title/);
  await userEvent.paste(await screen.findByLabelText('Senior claims'), '1억');
  await press('button', 'Check again');
  expect(await heading('Danger')).toBeOnTheScreen();
  expect(await heading('HUG would refuse')).toBeOnTheScreen();
});

test('the units are offered even where they have one price', async () => {
  const unit = { unitKey: '//201', block: '', door: '201', priceKrw: 200e6 };
  const { calls } = await reopen(saved(), {
    'GET /assessed-price/units': { items: [unit], next: null },
  });
  await press('button', /^Choose your unit/);
  await press('button', /^201호/);
  expect(calls.findLast(call => call.body).body.unitKey).toBe('//201');
});

test('a near area and a low sale both qualify a safe level', async () => {
  const sale = {
    complexId: 1,
    kind: 'sale',
    dealDate: '2026-05-01',
    areaM2: 45,
    priceKrw: 190e6,
    sameSize: true,
  };
  await reopen(saved({ areaM2: 44.5 }, { recentSales: [sale] }));
  expect(await heading('Safe')).toBeOnTheScreen();
  expect(screen.getByText(/the price of a 45m² unit/)).toBeOnTheScreen();
  expect(screen.getByText(/₩190M. Stay well under/)).toBeOnTheScreen();
});

test('history shows a refusal beside its level, and opens the check', async () => {
  const items = [saved({ depositKrw: 30e6, seniorClaimsKrw: 160e6 })];
  const { navigations } = await renderScreen(JeonseHistoryScreen, {
    user,
    language: 'ko',
    routes: { 'GET /jeonse-checks': { items, next: null } },
  });
  await press('button', /안전 0.75, HUG 보증 가입 불가/);
  expect(navigations).toEqual([
    { name: 'JeonseCheck', params: { checkId: 7 } },
  ]);
});
