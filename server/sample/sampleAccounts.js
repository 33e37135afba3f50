// One account for each role, with enough of its own to try every screen.
import { createUser } from '../accounts/users.js';
import {
  isPublic,
  presentListing,
  selectListings,
} from '../figures/listingQuery.js';
import { sendProposal } from '../requests/proposalChanges.js';
import { createRequest } from '../requests/requestChanges.js';

export const SAMPLE_ACCOUNTS = {
  seeker: { email: 'seeker@example.com', displayName: '예시 사용자' },
  agent: { email: 'agent@example.com', displayName: '예시 중개사' },
  applicant: { email: 'applicant@example.com', displayName: '예시 신청자' },
};

const busiestOfficeListings = async ({ db, clock }) => {
  const busiest = db
    .selectFrom('listings')
    .select('officeId')
    .groupBy('officeId')
    .orderBy(({ fn }) => fn.countAll(), 'desc')
    .limit(1);
  const rows = await selectListings(db)
    .where(isPublic(clock))
    .where('status', '=', 'active')
    .where('officeId', '=', busiest)
    .limit(2)
    .execute();
  return rows.map(presentListing);
};

const requestFor = listing => ({
  dongCodes: [listing.dongCode],
  type: listing.type,
  dealType: listing.dealType,
  budgetMin: 0,
  budgetMax: Math.round(listing.priceKrw * 1.2),
  areaMin: Math.floor(listing.areaM2),
  areaMax: Math.ceil(listing.areaM2) + 25,
  memo: '예시 요청이에요. 역에서 가까운 집을 찾고 있어요.',
});

const applyAsOffice = async ({ db, clock }, dongCode) => {
  const { id } = await db
    .insertInto('offices')
    .values({
      name: '새싹공인중개사사무소',
      registrationNo: '00000-0000-00000',
      phone: '02-0000-0000',
      createdAt: clock.now(),
    })
    .returning('id')
    .executeTakeFirstOrThrow();
  if (dongCode) {
    await db
      .insertInto('officeDongs')
      .values({ officeId: id, dongCode })
      .execute();
  }
  return id;
};

export const addSampleAccounts = async (store, password) => {
  const { db, clock } = store;
  const addUser = async (role, officeId = null) => {
    const { id } = await createUser(db, clock, {
      ...SAMPLE_ACCOUNTS[role],
      password,
    });
    await db
      .updateTable('users')
      .set({ officeId })
      .where('id', '=', id)
      .execute();
    return { id };
  };

  // Files given to --try may lack recent sales or dong codes.
  const listings = await busiestOfficeListings(store);
  const [offered] = listings;
  const seeker = await addUser('seeker');
  const agent = await addUser('agent', offered?.officeId);
  await addUser('applicant', await applyAsOffice(store, offered?.dongCode));

  await db.transaction().execute(async trx => {
    for (const listing of listings.filter(({ dongCode }) => dongCode)) {
      const request = await createRequest(
        trx,
        clock,
        seeker.id,
        requestFor(listing),
      );
      if (listing === offered) {
        await sendProposal(trx, clock, agent, {
          requestId: request.id,
          listingId: listing.id,
          message: '예시 제안이에요. 이번 주말에 보실 수 있어요.',
        });
      }
    }
  });
};
