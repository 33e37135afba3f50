import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { useLastRegion } from '../../stores/lastRegion';
import { refusal } from '../../testing/answerCalls';
import { listing, office, pageOf } from '../../testing/marketRecords';
import { renderScreen } from '../../testing/renderScreen';
import ComplexScreen from './complex/ComplexScreen';
import FinderScreen from './finder/FinderScreen';
import SavedFiltersScreen from './finder/SavedFiltersScreen';
import PricesScreen from './PricesScreen';

const user = { id: 'u1', role: 'seeker' };
const period = { from: '2025-08-21', to: '2026-08-21' };
const complex = {
  id: 1,
  name: '한빛마을',
  type: 'apartment',
  dongCode: '1111010100',
  regionName: '서울특별시 종로구 청운동',
  lot: '1',
  lat: 37.5665,
  lng: 126.978,
  households: 1200,
  completionYear: null,
  nearestElementaryM: null,
  period,
  incompleteFrom: '2026-07-22',
  areaTypes: [
    {
      areaType: 84,
      areaM2: 84.97,
      priceKrw: 503_333_333,
      saleCount: 3,
      jeonseKrw: null,
      jeonseCount: 0,
      jeonseRatio: null,
      gapKrw: null,
      rooms: 3,
      roomsEstimated: true,
    },
  ],
};
const sale = {
  id: 4,
  kind: 'sale',
  dealDate: '2026-08-01',
  areaM2: 84.97,
  floor: 7,
  priceKrw: 510_000_000,
};
const filter = {
  id: 2,
  name: 'Small gap',
  criteria: { jeonseRatio: { min: 0.7 }, gapKrw: { min: 0, max: 150_000_000 } },
};
const finderRoutes = {
  'GET /finder': { ...pageOf(complex), count: 1 },
  'GET /filters': pageOf(filter),
};

const press = async words => {
  const target = await screen.findByText(words);
  await act(async () => {
    fireEvent.press(target);
  });
};
const type = (label, words) =>
  act(async () => fireEvent.changeText(screen.getByLabelText(label), words));

beforeEach(() => useLastRegion.setState({ regionCode: null }));

test('a region with no sales says so, and keeps the nationwide highest', async () => {
  const { navigations } = await renderScreen(PricesScreen, {
    routes: {
      'GET /prices': {
        region: { code: '1111010200' },
        saleCount: 0,
        nationwideHighest: [{ ...sale, complexId: 1, complexName: '한빛마을' }],
        topPrice: [],
        biggestRise: [],
        mostTrades: [],
        periods: { nationwideHighest: period },
      },
    },
  });
  await press('한빛마을');
  expect(screen.getByText('No recent sales here')).toBeOnTheScreen();
  expect(navigations).toEqual([{ name: 'Complex', params: { complexId: 1 } }]);
});

test('a complex shows a dash for what is unknown, and costs its shown price', async () => {
  const { navigations } = await renderScreen(ComplexScreen, {
    params: { complexId: 1 },
    routes: {
      'GET /complexes/1': complex,
      'GET /complexes/1/chart': { ...period, dealCount: 1, deals: [sale] },
      'GET /complexes/1/deals': pageOf(sale),
      'GET /listings': pageOf({ ...listing, officeName: office.name }),
    },
  });
  await screen.findByText(office.name);
  expect(screen.getAllByText('–')).toHaveLength(3);
  expect(screen.getByText('₩510M')).toBeOnTheScreen();
  await press('Calculate purchase cost');
  expect(navigations[0].params).toEqual({
    type: 'apartment',
    dongCode: complex.dongCode,
    areaM2: 84.97,
    priceKrw: 503_330_000,
  });
});

test('the finder saves 억 and percent as whole won and a ratio', async () => {
  const { calls } = await renderScreen(FinderScreen, {
    user,
    language: 'ko',
    routes: {
      ...finderRoutes,
      'POST /filters': refusal(409, { code: 'filter_limit' }),
    },
  });
  await type('매매가 최대', '4.35');
  await type('전세가율 최소', '57');
  await type('갭 최소', '-0.1');
  await press('조건 저장');
  await type('이름', '소액');
  await press('저장');
  await screen.findByText(/20개까지/);
  expect(calls.find(call => call.body).body.criteria).toEqual({
    priceKrw: { max: 435_000_000 },
    jeonseRatio: { min: 0.57 },
    gapKrw: { min: -10_000_000 },
  });
});

test("a saved filter opens as the finder's list, and as pins", async () => {
  const { calls } = await renderScreen(FinderScreen, {
    user,
    params: { filterId: filter.id },
    routes: {
      ...finderRoutes,
      'GET /status': { mapboxToken: 'pk.test', data: {} },
    },
  });
  await screen.findByText('한빛마을');
  expect(calls.find(call => call.route === 'GET /finder').params).toMatchObject(
    { minJeonseRatio: 0.7, minGapKrw: 0, maxGapKrw: 150_000_000 },
  );
  await press('Map');
  fireEvent(await screen.findByTestId('map'), 'layout', {
    nativeEvent: { layout: { width: 390, height: 500 } },
  });
  await screen.findByLabelText(/^₩503.*한빛마을/);
});

test('offline, conditions cannot be saved', async () => {
  await renderScreen(FinderScreen, { user, offline: true });
  expect(
    screen.getByRole('button', { name: 'Save conditions' }),
  ).toBeDisabled();
});

test('a saved filter is spelt out, and is deleted only after a question', async () => {
  const { calls } = await renderScreen(SavedFiltersScreen, {
    user,
    routes: { ...finderRoutes, 'DELETE /filters/2': '' },
  });
  await screen.findByText(/Jeonse ratio: at least 70.0% · Gap: ₩0 – ₩150M/);
  const deletions = () => calls.filter(call => call.route.startsWith('DELETE'));
  fireEvent.press(screen.getByLabelText('Delete Small gap'));
  await screen.findByText('Delete “Small gap”?');
  expect(deletions()).toHaveLength(0);
  await press('Delete');
  await waitFor(() => expect(deletions()).toHaveLength(1));
});
