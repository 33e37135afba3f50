import {
  seedListing,
  seedTradedComplex,
} from '../../server/testing/seedListings.js';
import { seedOffice } from '../../server/testing/seedPeople.js';
import { startTestServer } from '../../server/testing/testServer.js';

export const M = 1_000_000;
export const EMPTY = 'No listings below market in this area.';
export const BUSAN = {
  name: '바다마을',
  lat: 35.16,
  lng: 129.16,
  dong: { code: '2635010500', fullName: '부산광역시 해운대구 우동' },
};

// A server with one listing, 10% under its average.
export const startWithBargain = async (t, place, options) => {
  const server = await startTestServer(t, options);
  const office = await seedOffice(server);
  const complex = await seedTradedComplex(server, place);
  await seedListing(server, office, complex);
  return { server, office, complex };
};

export const rows = scope => scope.getByTestId('listing-row');

export const row = (scope, hasText) => rows(scope).filter({ hasText });

export const pin = (page, name) =>
  page.getByTestId('map').getByRole('button', { name });
