// An office's count is stored with the oldest update among the listings that it
// counts. It holds until that listing ages out; from then until the daily
// recount, reads count afresh. So it is right whether or not that job has run.
import { expressionBuilder } from 'kysely';
import { oldestShownUpdate } from '../../domain/discount.js';
import { isOnOffer } from '../figures/listingQuery.js';

// No passing day can change a count of none.
const NEVER_AGES = '9999-12-31';

const build = expressionBuilder();

const onOffer = clock =>
  build
    .selectFrom('listings')
    .whereRef('listings.officeId', '=', 'offices.id')
    .where(isOnOffer(clock));

const freshCount = clock =>
  onOffer(clock).select(build.fn.countAll().as('count'));

export const storedCountHolds = clock =>
  build(
    build.fn.coalesce('offices.oldestCountedUpdate', build.val('')),
    '>=',
    oldestShownUpdate(clock.today()),
  );

// The number of public listings, as an expression over `offices`.
export const listingCountOn = clock =>
  build
    .case()
    .when('offices.verified', '=', 0)
    .then(0)
    .when(storedCountHolds(clock))
    .then(build.ref('offices.countedListings'))
    .else(freshCount(clock))
    .end();

// Call it in any transaction that changes listings. Takes one id or several.
export const recountListings = (trx, clock, officeIds) =>
  trx
    .updateTable('offices')
    .set({
      countedListings: freshCount(clock),
      oldestCountedUpdate: build.fn.coalesce(
        onOffer(clock).select(build.fn.min('listings.updatedAt').as('oldest')),
        build.val(NEVER_AGES),
      ),
    })
    .where('id', 'in', [officeIds].flat())
    .execute();
