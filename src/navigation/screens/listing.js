import ListingDetailScreen from '../../screens/listing/ListingDetailScreen';

export default [
  {
    name: 'ListingDetail',
    component: ListingDetailScreen,
    path: 'listings/:listingId',
    parse: { listingId: Number },
  },
];
