import assert from 'node:assert/strict';
import { addDays } from '../../domain/dates.js';
import { seedOffice, seedOperator, seedUser } from './seedPeople.js';
import { CHEONGUN, seedComplex, seedDeals } from './seedPlaces.js';

export const GUEST = {};

export const MILLION = 1_000_000;

export const APPLICATION = {
  name: '새봄공인중개사사무소',
  registrationNo: '11110-2015-00040',
  dongCodes: [CHEONGUN.code],
  phone: '02-123-4567',
};

export const WANTED = {
  dongCodes: [CHEONGUN.code],
  type: 'apartment',
  dealType: 'sale',
  budgetMin: 400 * MILLION,
  budgetMax: 500 * MILLION,
  areaMin: 59,
  areaMax: 85,
};

// The body of a call that had to succeed.
export const done = async call => {
  const { status, body } = await call;
  assert.ok(status < 300, `${status} ${JSON.stringify(body)}`);
  return body;
};

// The status and error code of a call, such as "409 request_limit".
export const outcome = async call => {
  const { status, body } = await call;
  return [status, body.code].filter(Boolean).join(' ');
};

// A complex averaging 500M, a verified office, a seeker and the operator, with
// shorthands for the calls that they make.
export const seedMarket = async server => {
  const complex = await seedComplex(server);
  await seedDeals(
    server,
    complex,
    [490, 500, 510].map(price => ({ priceKrw: price * MILLION })),
  );
  const office = await seedOffice(server);
  const seeker = await seedUser(server);
  const operator = await seedOperator(server);

  const as = (caller, route, body, headers) =>
    server.call(route, { token: caller.token, body, headers });
  const post = (fields, agent = office.agent, headers = {}) => {
    const listing = {
      complexId: complex.id,
      areaM2: 84,
      rooms: 3,
      floor: 10,
      dealType: 'sale',
      priceKrw: 450 * MILLION,
    };
    return as(agent, 'POST /listings', { ...listing, ...fields }, headers);
  };
  const ask = (fields, user = seeker, headers = {}) =>
    as(user, 'POST /requests', { ...WANTED, ...fields }, headers);
  const propose = (request, listing, agent = office.agent, headers = {}) =>
    as(
      agent,
      'POST /proposals',
      { requestId: request.id, listingId: listing.id, message: '남향입니다' },
      headers,
    );
  // A proposal from a new office, with that office's `agent`.
  const rivalProposal = async (request, officeFields) => {
    const { agent } = await seedOffice(server, officeFields);
    const listing = await done(post({}, agent));
    return { ...(await done(propose(request, listing, agent))), agent };
  };

  // Everyone stays signed in meanwhile.
  const passDays = async days => {
    const { db, clock } = server;
    clock.moveTo(addDays(clock.today(), days));
    const expiresAt = addDays(clock.today(), 2);
    await db.updateTable('sessions').set({ expiresAt }).execute();
  };

  return {
    ...server,
    passDays,
    complex,
    office,
    agent: office.agent,
    seeker,
    operator,
    as,
    post,
    ask,
    propose,
    rivalProposal,
    accept: (proposal, user = seeker) =>
      as(user, `PUT /proposals/${proposal.id}`, { status: 'accepted' }),
    close: request =>
      as(seeker, `PUT /requests/${request.id}`, { status: 'closed' }),
    reread: request => done(as(seeker, `GET /requests/${request.id}`)),
    decide: (id, decision, body) =>
      as(operator, `POST /operator/offices/${id}/${decision}`, body),
    ids: async (caller, route) =>
      (await done(as(caller, route))).items.map(item => item.id),
  };
};
