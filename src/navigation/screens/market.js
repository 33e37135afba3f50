import ListingCheckScreen from '../../agent/screens/ListingCheckScreen';
import ListingFormScreen from '../../agent/screens/ListingFormScreen';
import MyListingsScreen from '../../agent/screens/MyListingsScreen';
import OfficeApplicationScreen from '../../agent/screens/OfficeApplicationScreen';
import OpenRequestsScreen from '../../agent/screens/OpenRequestsScreen';
import ProposalFormScreen from '../../agent/screens/ProposalFormScreen';
import SentProposalsScreen from '../../agent/screens/SentProposalsScreen';
import RequestFormScreen from '../../screens/requests/RequestFormScreen';
import RequestProposalsScreen from '../../screens/requests/RequestProposalsScreen';

export default [
  { name: 'RequestForm', component: RequestFormScreen, path: 'requests/new' },
  {
    name: 'RequestProposals',
    component: RequestProposalsScreen,
    path: 'requests/:requestId/proposals',
    parse: { requestId: Number },
  },
  {
    name: 'OfficeApplication',
    component: OfficeApplicationScreen,
    path: 'my-office/application',
  },
  {
    name: 'MyListings',
    component: MyListingsScreen,
    path: 'my-office/listings',
  },
  {
    name: 'ListingForm',
    component: ListingFormScreen,
    path: 'my-office/listing/:listingId?',
    parse: { listingId: Number },
  },
  {
    name: 'ListingCheck',
    component: ListingCheckScreen,
    path: 'my-office/check',
  },
  {
    name: 'OpenRequests',
    component: OpenRequestsScreen,
    path: 'my-office/requests',
  },
  {
    name: 'ProposalForm',
    component: ProposalFormScreen,
    path: 'my-office/requests/:requestId',
    parse: { requestId: Number },
  },
  {
    name: 'SentProposals',
    component: SentProposalsScreen,
    path: 'my-office/proposals',
  },
];
