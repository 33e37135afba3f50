// A server that knows its routes, and a valid call of each.
import { addDays } from '../../domain/dates.js';
import { hashPassword } from '../accounts/passwords.js';
import { seedAssessed, VILLA_KEY } from './seedAssessed.js';
import { APPLICATION, done, GUEST, seedMarket, WANTED } from './seedMarket.js';
import { seedOffice, seedOperator, seedUser } from './seedPeople.js';
import { CHEONGUN } from './seedPlaces.js';
import { OPERATOR_PASSWORD, startTestServer, TODAY } from './testServer.js';

const PASSWORD = 'a long password';
const FILTER = { name: 'Big', criteria: { households: { min: 500 } } };
const UNIT = { addressKey: VILLA_KEY, areaM2: 45 };
const CHECK = { ...UNIT, depositKrw: 180e6 };
const POSITION = { lat: 37.58, lng: 126.97 };

export const startWithRoutes = async t => {
  const routes = new Map();
  const server = await startTestServer(t, {
    beforeReady: app =>
      app.addHook('onRoute', route => {
        if (route.config?.access && route.method !== 'HEAD') {
          routes.set(`${route.method} ${route.url}`, route);
        }
      }),
  });
  const market = await seedMarket(server);
  return {
    ...market,
    routes,
    load: await seedAssessed(server),
    passwordHash: await hashPassword(PASSWORD),
  };
};

// New callers and records. The seeker's and the agent's are the ones called on.
const seedScene = async market => {
  const { as, passwordHash } = market;
  const withPassword = async user => {
    await market.db
      .updateTable('users')
      .set({ passwordHash })
      .where('id', '=', user.id)
      .execute();
    return user;
  };
  const agentOf = async fields =>
    withPassword((await seedOffice(market, fields)).agent);
  const callers = {
    guest: GUEST,
    seeker: await seedUser(market, { passwordHash }),
    anotherSeeker: await seedUser(market, { passwordHash }),
    unverifiedAgent: await agentOf({ verified: false }),
    agent: await agentOf(),
    anotherOffice: await agentOf(),
    operator: await seedOperator(market),
  };
  const { seeker, agent } = callers;
  const listing = await done(market.post({}, agent));
  const request = await done(market.ask({}, seeker));
  const { tables } = await done(as(GUEST, 'GET /rate-tables'));
  return {
    callers,
    listing,
    request,
    edition: {
      effectiveFrom: addDays(TODAY, 400),
      values: tables.registration,
    },
  };
};

// The id of the record that a path names, made if need be.
const idFor = async (market, { callers, listing, request, edition }, url) => {
  const { seeker, agent, unverifiedAgent, operator } = callers;
  const create = (...call) => done(market.as(...call));
  const records = {
    filters: () => create(seeker, 'POST /filters', FILTER),
    'jeonse-checks': () => create(seeker, 'POST /jeonse-checks', CHECK),
    ':name': () =>
      create(operator, 'POST /operator/rate-tables/registration', edition),
    proposals: () => done(market.propose(request, listing, agent)),
    offices: () => ({
      id: (/verify|reject/.test(url) ? unverifiedAgent : agent).officeId,
    }),
    listings: () => listing,
    requests: () => request,
    complexes: () => market.complex,
    loads: () => ({ id: market.load.loadId }),
  };
  const [, kind] = /([^/]+)\/:id/.exec(url) ?? [];
  return kind && (await records[kind]()).id;
};

const bodiesFor = ({ callers, listing, request, edition }) => {
  const { email } = callers.seeker;
  const { complexId, areaM2, rooms, floor, dealType, priceKrw } = listing;
  return {
    'POST /auth/signup': {
      email: `new-${email}`,
      password: PASSWORD,
      displayName: '하늘',
    },
    'POST /auth/signin': { email, password: PASSWORD },
    'POST /auth/reset': { email, code: 'NOT-ISSUED', password: PASSWORD },
    'PUT /account/password': { currentPassword: PASSWORD, password: PASSWORD },
    'POST /operator/signin': { password: OPERATOR_PASSWORD },
    'POST /operator/password-resets': { email },
    'POST /purchase-cost': {
      priceKrw,
      areaM2,
      regulated: false,
      homesAfter: 1,
    },
    'POST /operator/rate-tables/:name': edition,
    'POST /filters': FILTER,
    'PUT /filters/:id': FILTER,
    'POST /jeonse-checks/preview': CHECK,
    'POST /jeonse-checks': CHECK,
    'PUT /jeonse-checks/:id': CHECK,
    'POST /listings': { complexId, areaM2, rooms, floor, dealType, priceKrw },
    'POST /offices/apply': APPLICATION,
    'PUT /offices/mine': { phone: APPLICATION.phone },
    'POST /operator/offices/:id/reject': { reason: 'No such registration' },
    'POST /operator/offices/:id/revoke': { reason: 'Closed down' },
    'PUT /operator/offices/:id': { staffCount: 4 },
    'PUT /operator/complexes/:id/position': POSITION,
    'POST /requests': WANTED,
    'PUT /requests/:id': { status: 'closed' },
    'POST /proposals': {
      requestId: request.id,
      listingId: listing.id,
      message: '남향',
    },
    'PUT /proposals/:id': { status: 'accepted' },
  };
};

const requiredQuery = ({ schema }, { listing }) => {
  const values = {
    ...listing,
    ...UNIT,
    ...POSITION,
    q: '청운',
    bbox: '126,37,128,38',
    areaType: 84,
    dongCode: CHEONGUN.code,
  };
  return Object.fromEntries(
    (schema.querystring?.required ?? []).map(name => [name, values[name]]),
  );
};

// Gives new `callers`, the `input` of a valid call, and `send(caller, input)`.
export const exampleOf = async (market, name) => {
  const route = market.routes.get(name);
  const scene = await seedScene(market);
  const input = {
    params: {
      name: 'registration',
      id: await idFor(market, scene, route.url),
      code: CHEONGUN.code,
    },
    query: requiredQuery(route, scene),
    body: bodiesFor(scene)[name],
  };
  const send = ({ token }, { params, query, body }) =>
    market.call(
      name.replace(/:(\w+)/g, (_, key) => encodeURIComponent(params[key])),
      { token, query, body },
    );
  return { callers: scene.callers, input, send };
};
