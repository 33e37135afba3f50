// A read stays quick at any size if it makes a few queries and scans no table.
import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { isPostgres } from '../db/dialect.js';
import { done, seedMarket } from '../testing/seedMarket.js';
import { startTestServer } from '../testing/testServer.js';

const MOST_QUERIES = 6;
const ROWS = MOST_QUERIES + 1;
const TABLE_SCAN =
  /^SCAN (listings|offices|holder|complexes|dealRows|users|request|proposals|officeDongs)(?!.*hiddenListings)/;

const market = await seedMarket(await startTestServer({ after }));
const { db, as, agent, seeker, operator, office, complex } = market;
let request;
for (let row = 0; row < ROWS; row++) {
  if (request) {
    await done(market.close(request));
  }
  request = await done(market.ask());
  await done(market.propose(request, await done(market.post())));
  await market.rivalProposal(request);
}

const READS = [
  [agent, '/listings?status=active'],
  [agent, '/listings/check'],
  [agent, `/complexes/${complex.id}/areas`],
  [agent, '/requests?scope=open'],
  [agent, `/requests/${request.id}/listings`],
  [agent, '/proposals?scope=sent'],
  [seeker, `/listings?officeId=${office.id}`],
  [seeker, `/listings?complexId=${complex.id}`],
  [seeker, '/requests?scope=mine'],
  [seeker, '/proposals?scope=received'],
  [operator, '/operator/offices?state=pending'],
  [operator, '/operator/offices?state=verified&q=한빛'],
  [operator, '/operator/listings?hidden=true'],
  [operator, '/operator/listings?q=한빛'],
];

// PostgreSQL rightly scans tables as small as these.
const skip = isPostgres(db);

for (const [caller, url] of READS) {
  test(`GET ${url} makes a few queries, all by index`, { skip }, async t => {
    const read = () => done(as(caller, `GET ${encodeURI(url)}`));
    // The first search builds its index.
    await read();
    const { mock } = t.mock.method(db.getExecutor(), 'executeQuery');
    await read();
    const queries = mock.calls
      .map(call => call.arguments[0])
      .filter(query => !query.sql.includes('from "versions"'));
    assert.ok(
      queries.length > 0 && queries.length <= MOST_QUERIES,
      `${queries.length} queries`,
    );

    for (const query of queries) {
      const sql = `explain query plan ${query.sql}`;
      const { rows } = await db.executeQuery({ ...query, sql });
      rows.forEach(({ detail }) => assert.doesNotMatch(detail, TABLE_SCAN));
    }
  });
}
