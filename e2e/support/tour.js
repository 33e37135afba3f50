// A stop at every screen, filled with long names and large amounts. The browser
// sweep and Jest's native renders both follow it.
import { addDays } from '../../domain/dates.js';
import { refreshFigures } from '../../server/figures/refreshFigures.js';
import { seedAssessed, VILLA_KEY } from '../../server/testing/seedAssessed.js';
import { done, MILLION, seedMarket } from '../../server/testing/seedMarket.js';
import { seedOffice } from '../../server/testing/seedPeople.js';
import {
  CHEONGUN,
  seedComplex,
  seedDeals,
} from '../../server/testing/seedPlaces.js';

const COMPLEX = '청운숲속마을한빛센트럴파크리버뷰2단지(201~218동)';
const OFFICE = '청운숲속마을한빛센트럴파크단지내공인중개사사무소';
const VILLA = '청운햇살가득한숲속테라스하우스3차';
const FILTER = '초등학교 가깝고 전세가율 낮은 대단지';
const MEMO = '아이 둘이 걸어서 학교에 다닐 수 있는 남향 집을 찾고 있어요.';

const seedHomes = async server => {
  await seedAssessed(server, [
    { 단지명: VILLA },
    { 단지명: VILLA, 호명: '301', 공시가격: 215 * MILLION },
  ]);
  const complex = await seedComplex(server, {
    name: COMPLEX,
    lot: '1234-56',
    households: 12_032,
    completionYear: 2004,
    nearestElementaryM: 1250,
  });
  const sales = Array.from({ length: 32 }, (_, age) => ({
    dealDate: addDays(server.clock.today(), -15 * age - 3),
    floor: (age % 20) + 1,
    priceKrw: (2385.5 - 6 * age) * MILLION,
  }));
  await seedDeals(server, complex, [
    ...sales,
    { areaM2: 114.97, priceKrw: 11_275.5 * MILLION },
    { kind: 'jeonse', priceKrw: 1234.5 * MILLION },
  ]);
  await refreshFigures(server);
  return complex;
};

// Each stop has its `path` under /app/ and its `user`. One that needs the
// server `shows` those words once it is filled.
export const seedTour = async server => {
  const { as, ask, post, propose, seeker } = await seedMarket(server);
  const complex = await seedHomes(server);
  const { agent, ...office } = await seedOffice(server, {
    name: OFFICE,
    address: `${CHEONGUN.fullName} 1234-56 단지내상가 지하1층 B101호`,
    brokerName: '남궁하늘',
    staffCount: 12,
    foundedYear: 1998,
  });
  const offer = fields =>
    done(post({ complexId: complex.id, ...fields }, agent));
  const listing = await offer({
    priceKrw: 2087.5 * MILLION,
    direction: 'south',
  });
  await offer({
    dealType: 'monthly',
    priceKrw: 4.35 * MILLION,
    depositKrw: 125 * MILLION,
  });
  const wish = {
    memo: MEMO,
    budgetMin: 1850 * MILLION,
    budgetMax: 2250 * MILLION,
  };
  const answered = await done(ask(wish));
  await done(propose(answered, listing, agent));
  const unanswered = await done(ask(wish));
  const check = await done(
    as(seeker, 'POST /jeonse-checks', {
      addressKey: VILLA_KEY,
      areaM2: 45,
      depositKrw: 187.5 * MILLION,
      seniorClaimsKrw: 156 * MILLION,
    }),
  );
  const filter = await done(
    as(seeker, 'POST /filters', {
      name: FILTER,
      criteria: {
        households: { min: 500 },
        jeonseRatio: { min: 0.3, max: 0.6 },
      },
    }),
  );

  const stopsOf = (user, stops) =>
    stops.map(([path, shows]) => ({ path, shows, user }));
  return [
    ...stopsOf(seeker, [
      ['', COMPLEX],
      [`listings/${listing.id}`, OFFICE],
      ['prices', COMPLEX],
      [`complexes/${complex.id}`, COMPLEX],
      ['finder'],
      [`finder?filterId=${filter.id}`, COMPLEX],
      ['filters', FILTER],
      ['check/jeonse'],
      ['jeonse-history', VILLA],
      [`jeonse-check?checkId=${check.id}`, VILLA],
      ['check/cost'],
      ['calculator?priceKrw=2087500000&areaM2=114.97'],
      ['agents/ranking', OFFICE],
      [`offices/${office.id}`, COMPLEX],
      ['agents/requests', MEMO],
      ['requests/new'],
      [`requests/${answered.id}/proposals`, OFFICE],
      ['account'],
      ['account/password'],
      ['sign-in'],
      ['my-office/application'],
    ]),
    ...stopsOf(agent, [
      ['agents/office', OFFICE],
      ['my-office/listings', COMPLEX],
      ['my-office/listing'],
      ['my-office/check', COMPLEX],
      ['my-office/requests', MEMO],
      [`my-office/requests/${unanswered.id}`, COMPLEX],
      ['my-office/proposals', COMPLEX],
    ]),
  ];
};

// The office ranking opens on the dong that was last chosen.
export const LAST_REGION = { dongCode: CHEONGUN.code };
