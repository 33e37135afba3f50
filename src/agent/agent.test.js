import { act, fireEvent, screen } from '@testing-library/react-native';
import { PagedList } from '../components';
import {
  listing,
  office,
  pageOf,
  proposal,
  request,
} from '../testing/marketRecords';
import { renderScreen } from '../testing/renderScreen';
import ListingCheckScreen from './screens/ListingCheckScreen';
import ListingFormScreen from './screens/ListingFormScreen';
import MyListingsScreen from './screens/MyListingsScreen';
import MyOfficePane from './screens/MyOfficePane';
import OfficeApplicationScreen from './screens/OfficeApplicationScreen';
import OpenRequestsScreen from './screens/OpenRequestsScreen';
import ProposalFormScreen from './screens/ProposalFormScreen';
import SentProposalsScreen from './screens/SentProposalsScreen';

const renderAsAgent = (Screen, params, routes) =>
  renderScreen(Screen, {
    params,
    user: { id: 'agent', role: 'agent', officeId: office.id },
    routes: {
      'GET /offices/mine': office,
      'GET /listings': pageOf(listing),
      'GET /listings/7': listing,
      'PUT /listings/7': listing,
      'GET /listings/reference': listing,
      'GET /listings/check': pageOf({
        ...listing,
        warnings: [{ kind: 'noPosition', level: 'caution' }],
      }),
      'GET /requests': pageOf(request),
      'GET /requests/5/listings': {
        ...pageOf({ ...listing, mismatches: ['rooms'] }),
        request,
      },
      'GET /proposals': pageOf(proposal),
      'POST /proposals': proposal,
      ...routes,
    },
  });

const press = async words => {
  const target = await screen.findByText(words);
  await act(async () => {
    fireEvent.press(target);
  });
};

const type = (label, text) =>
  act(async () => fireEvent.changeText(screen.getByLabelText(label), text));

const bodyOf = (calls, wanted) =>
  calls.find(({ route }) => route === wanted)?.body;

test.each([
  ['Listings that seekers can see: 1', MyOfficePane],
  ['Remove office', OfficeApplicationScreen],
  ['Hidden after Aug 23, 2026', MyListingsScreen],
  ['Not on the map', ListingCheckScreen],
  ['10.0% below', ListingCheckScreen],
  ['Up to ₩500M', OpenRequestsScreen],
  ['Withdraw', SentProposalsScreen],
])('an agent is shown "%s"', async (words, Screen) => {
  await renderAsAgent(Screen);
  expect(await screen.findByText(words)).toBeOnTheScreen();
});

test('a sale price is not carried over as a rent', async () => {
  const { calls } = await renderAsAgent(ListingFormScreen, { listingId: 7 });
  await press('Monthly rent');
  await type('Deposit', '5000만');
  await press('Save');
  expect(bodyOf(calls, 'PUT /listings/7')).toBeUndefined();
  await type('Rent per month', '120만');
  await press('Save');
  expect(bodyOf(calls, 'PUT /listings/7')).toMatchObject({
    dealType: 'monthly',
    depositKrw: 50_000_000,
    priceKrw: 1_200_000,
  });
});

test("a proposal's message survives choosing the listing again", async () => {
  const { calls } = await renderAsAgent(ProposalFormScreen, { requestId: 5 });
  await press('한빛마을');
  await type('Message (optional)', 'Faces south');
  await press('Choose another');
  await press('한빛마을');
  await press('Send proposal');
  expect(bodyOf(calls, 'POST /proposals')).toEqual({
    requestId: 5,
    listingId: 7,
    message: 'Faces south',
  });
});

test('a price comes back with its deal type', async () => {
  await renderAsAgent(ListingFormScreen, { listingId: 7 });
  await press('Monthly rent');
  await press('Sale');
  expect(screen.getByLabelText('Asking price')).toHaveDisplayValue(
    '450,000,000',
  );
});

test('the listing check puts the most serious first, from any page', async () => {
  const pages = [
    { items: [{ ...listing, warnings: [] }], next: 'older' },
    pageOf({
      ...listing,
      id: 6,
      warnings: [{ kind: 'hiddenByOperator', level: 'danger' }],
    }),
  ];
  await renderAsAgent(ListingCheckScreen, undefined, {
    'GET /listings/check': ({ params }) => pages[params.cursor ? 1 : 0],
  });
  await screen.findByText('To look at: 1 of 2');
  expect(
    screen.UNSAFE_getByType(PagedList).props.query.items.map(({ id }) => id),
  ).toEqual([6, 7]);
});

test('an unverified office is not shown the listing form', async () => {
  await renderAsAgent(ListingFormScreen, undefined, {
    'GET /offices/mine': { ...office, verified: false, state: 'pending' },
  });
  await screen.findByText('Office not verified');
  expect(screen.queryByText('Post')).toBeNull();
});

test('a rejected application is shown with its reason, to correct', async () => {
  await renderAsAgent(OfficeApplicationScreen, undefined, {
    'GET /offices/mine': { ...office, state: 'rejected', reason: '폐업' },
  });
  await screen.findByText('폐업');
  expect(screen.getByLabelText('Office name')).toHaveDisplayValue(office.name);
});

test('a jeonse deposit typed in 만원 is questioned, though it has no average', async () => {
  const { calls } = await renderAsAgent(ListingFormScreen, { listingId: 7 });
  await press('Jeonse');
  await type('Jeonse deposit', '35000');
  await press('Save');
  await screen.findByText(/For ₩350M, enter 350,000,000/);
  await press('Change it');
  expect(bodyOf(calls, 'PUT /listings/7')).toBeUndefined();
  await press('Save');
  await press('It is right');
  expect(bodyOf(calls, 'PUT /listings/7').priceKrw).toBe(35_000);
});
