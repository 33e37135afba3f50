import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { listing, office } from '../../testing/marketRecords';
import { renderScreen } from '../../testing/renderScreen';
import ListingDetailScreen from './ListingDetailScreen';
import { gapPctText } from './listingText';

const deals = [490e6, 500e6, 510e6].map((priceKrw, index) => ({
  id: index,
  dealDate: `2026-0${index + 5}-10`,
  areaM2: 84,
  floor: 9,
  priceKrw,
}));
const detail = {
  ...listing,
  floor: 1,
  dongCode: '1111010100',
  lat: 37.5665,
  lng: 126.978,
  available: true,
  bargain: true,
  comparableCount: deals.length,
  estimate: {
    priceKrw: 455e6,
    lowKrw: 430e6,
    highKrw: 480e6,
    underPct: 1.0989,
    verdict: 'about',
    cause: { kind: 'floor', floor: 1 },
    walk: {
      averageKrw: 500e6,
      marketKrw: -12e6,
      floorKrw: -35e6,
      weightingKrw: 2e6,
    },
  },
  evidence: {
    from: '2025-08-21',
    to: '2026-08-21',
    latestSaleDate: '2026-08-18',
    deals,
  },
  recentDeals: deals,
  complex: {
    id: 1,
    name: '한빛마을',
    type: 'apartment',
    regionName: listing.regionName,
    lot: '89-17',
  },
  office: { ...office, address: null, brokerName: '박새봄' },
  tenantInPlace: false,
  totalFloors: 15,
  approvalDate: '2004-06-30',
  direction: 'southeast',
  bathrooms: 2,
  moveInDate: null,
  parking: null,
  maintenanceFeeKrw: 0,
};
const NO_DISCOUNT = { averageKrw: null, discountPct: null, estimate: null };

const open = changes =>
  renderScreen(ListingDetailScreen, {
    params: { listingId: 7 },
    routes: { 'GET /listings/7': { ...detail, ...changes } },
  });
const press = name => userEvent.press(screen.getByRole('button', { name }));

test("it walks from the average to today's price, over the sales behind it", async () => {
  await open();
  expect(screen.getByTestId('listing-summary')).toHaveTextContent(
    /₩450M.*Floor 1.*10\.0%₩50M below the average.*About today's price · 1st floor/,
  );
  const steps = screen.getAllByTestId('walk-step');
  [
    /₩500M/,
    /−₩12M/,
    /Floor 1−₩35M/,
    /\+₩2M/,
    /₩455M₩430M – ₩480M/,
    /₩450M/,
  ].forEach((words, index) => expect(steps[index]).toHaveTextContent(words));
  expect(screen.getByText(/within the range/)).toBeOnTheScreen();
  expect(screen.getByText(/runs through Aug 18, 2026/)).toBeOnTheScreen();

  fireEvent(screen.getByRole('img', { name: /^3 sales/ }), 'layout', {
    nativeEvent: { layout: { width: 320 } },
  });
  expect(screen.getAllByTestId('deal-dot')).toHaveLength(3);
});

test('an ad item that was left out is named, and a fee of zero is not left out', async () => {
  await open();
  expect(screen.getByText('Southeast')).toBeOnTheScreen();
  expect(screen.getByText('₩0')).toBeOnTheScreen();
  expect(screen.getAllByText('Not given')).toHaveLength(3);
});

test('its buttons open the dialer and the filled calculator', async () => {
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue();
  const { navigations } = await open();
  await press('Contact office');
  expect(openURL).toHaveBeenCalledWith('tel:021234567');
  await press('Calculate purchase cost');
  expect(navigations).toEqual([
    {
      name: 'Calculator',
      params: {
        priceKrw: 450e6,
        areaM2: 84,
        type: 'apartment',
        dongCode: '1111010100',
      },
    },
  ]);
});

test('a jeonse listing has no discount, and leads to the risk check', async () => {
  const { navigations } = await open({
    ...NO_DISCOUNT,
    dealType: 'jeonse',
    comparableCount: 0,
    evidence: null,
  });
  expect(screen.queryByText(/average|Calculate purchase cost/)).toBeNull();
  await press('Check jeonse risk');
  expect(navigations[0].params).toEqual({
    query: '서울특별시 종로구 청운동 89-17',
    areaM2: 84,
    depositKrw: 450e6,
  });
});

test('with two sales it says why there is no discount', async () => {
  await open({ ...NO_DISCOUNT, comparableCount: 2 });
  expect(screen.getByText(/needs 3 sales.*has 2\./)).toBeOnTheScreen();
  expect(screen.queryByTestId('walk-step')).toBeNull();
});

test('a gap just short of a bargain does not round up to one', () => {
  expect([4.66, 4.96, 5, -10.26].map(gapPctText)).toEqual([
    '4.7%',
    '4.9%',
    '5.0%',
    '10.3%',
  ]);
});
