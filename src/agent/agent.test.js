import { act, fireEvent, screen } from '@testing-library/react-native';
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

const renderAsAgent = (Screen, params) =>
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
    },
  });

const press = async words => {
  const target = await screen.findByText(words);
  await act(async () => fireEvent.press(target));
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
