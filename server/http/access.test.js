import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { exampleOf, startWithRoutes } from '../testing/everyRoute.js';

const CALLERS = [
  'guest',
  'seeker',
  'anotherSeeker',
  'unverifiedAgent',
  'agent',
  'anotherOffice',
  'operator',
];

// What each of CALLERS gets, then the routes that answer so.
// prettier-ignore
const TABLE = {
  'ok  ok  ok  ok  ok  ok  ok': [
    'GET /health', 'GET /status', 'GET /openapi.json',
    'POST /auth/signup', 'POST /auth/signin', 'POST /operator/signin',
    'GET /map/listings', 'GET /map/pins', 'GET /map/nearest', 'GET /map/places', 'GET /map/backdrop',
    'GET /listings', 'GET /listings/:id', 'GET /offices', 'GET /offices/:id', 'GET /regions', 'GET /regions/:code',
    'GET /prices', 'GET /finder',
    'GET /complexes', 'GET /complexes/:id', 'GET /complexes/:id/chart', 'GET /complexes/:id/deals',
    'GET /addresses', 'GET /assessed-price', 'GET /assessed-price/areas', 'GET /assessed-price/units',
    'POST /jeonse-checks/preview', 'POST /purchase-cost', 'GET /rate-tables',
  ],
  // No token stands in for the reset code.
  '400 400 400 400 400 400 400': ['POST /auth/reset'],
  '401 ok  ok  ok  ok  ok  403': [
    'POST /auth/signout', 'GET /account', 'PUT /account/password', 'DELETE /account',
    'GET /filters', 'POST /filters', 'GET /jeonse-checks', 'POST /jeonse-checks',
    'GET /requests', 'POST /requests', 'GET /proposals',
  ],
  '401 ok  404 404 404 404 403': [
    'GET /filters/:id', 'PUT /filters/:id', 'DELETE /filters/:id',
    'GET /jeonse-checks/:id', 'PUT /jeonse-checks/:id', 'DELETE /jeonse-checks/:id',
    'GET /requests/:id', 'PUT /requests/:id', 'DELETE /requests/:id', 'PUT /proposals/:id',
  ],
  '401 ok  404 404 ok  404 403': ['GET /proposals/:id'],
  '401 ok  ok  409 409 409 403': ['POST /offices/apply'],
  '401 403 403 ok  ok  ok  403': [
    'GET /offices/mine', 'PUT /offices/mine', 'DELETE /offices/mine', 'GET /listings/check',
  ],
  '401 403 403 403 ok  ok  403': [
    'POST /listings', 'GET /listings/reference', 'GET /complexes/:id/areas', 'GET /requests/:id/listings',
  ],
  '401 403 403 403 ok  403 403': ['PUT /listings/:id', 'DELETE /listings/:id', 'POST /proposals'],
  '401 403 403 404 ok  404 403': ['DELETE /proposals/:id'],
  // The operator is refused only because this call holds no file.
  '401 403 403 403 403 403 400': ['POST /operator/uploads'],
  '401 403 403 403 403 403 ok': [
    'POST /operator/signout', 'POST /operator/password-resets', 'GET /operator/log',
    'GET /operator/rate-tables/:name', 'POST /operator/rate-tables/:name', 'DELETE /operator/rate-tables/:name/:id',
    'GET /operator/listings', 'POST /operator/listings/:id/hide', 'POST /operator/listings/:id/unhide',
    'GET /operator/offices', 'PUT /operator/offices/:id', 'POST /operator/offices/:id/verify',
    'POST /operator/offices/:id/reject', 'POST /operator/offices/:id/revoke',
    'GET /operator/unplaced-complexes', 'PUT /operator/complexes/:id/position',
    'GET /operator/data-sets', 'GET /operator/jobs', 'GET /operator/uploads/room',
    'GET /operator/loads', 'GET /operator/loads/:id/rejected-rows', 'DELETE /operator/loads/:id',
  ],
};

const market = await startWithRoutes({ after });

test('every route is in the access table', () => {
  assert.deepEqual(
    [...market.routes.keys()].sort(),
    Object.values(TABLE).flat().sort(),
  );
});

for (const [expected, routes] of Object.entries(TABLE)) {
  for (const route of routes) {
    test(`who may ${route}`, async () => {
      const outcomes = [];
      let example;
      for (const caller of CALLERS) {
        example ??= await exampleOf(market, route);
        const { status } = await example.send(
          example.callers[caller],
          example.input,
        );
        outcomes.push(status < 300 ? 'ok' : String(status));
        // The next caller must not find the work done, or the attempts used up.
        if (status <= 400 && !route.startsWith('GET')) {
          example = null;
        }
      }
      assert.equal(outcomes.join(' '), expected.replace(/ +/g, ' '));
    });
  }
}
