import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { DONGS, startOperator } from '../testing/operator.js';
import { done, seedMarket } from '../testing/seedMarket.js';
import { seedOffice } from '../testing/seedPeople.js';
import { OPERATOR_PASSWORD } from '../testing/testServer.js';

const WORDS = JSON.parse(
  readFileSync(new URL('../../console/i18n/en.json', import.meta.url)),
);

test('every operator route that changes something writes one line of the log', async t => {
  const routes = [];
  const server = await startOperator(t, {
    beforeReady: app =>
      app.addHook('onRoute', ({ method, url }) =>
        routes.push(`${method} ${url}`),
      ),
  });
  const { ask, items, upload, ended } = server;
  const { complex, seeker, post } = await seedMarket(server);
  const listing = await done(post());
  const office = await seedOffice(server, { verified: false });
  const { tables } = await done(ask('GET /rate-tables'));
  const made = {};
  const on = (record, body) => route =>
    done(
      ask(route.replace(':id', record?.id).replace(':name', 'guarantee'), body),
    );

  const actions = [
    [
      'signIn',
      'POST /operator/signin',
      on(null, { password: OPERATOR_PASSWORD }),
    ],
    [
      'signOut',
      'POST /operator/signout',
      route => done(server.call(route, made.signIn)),
    ],
    [
      'rejectOffice',
      'POST /operator/offices/:id/reject',
      on(office, { reason: 'No answer' }),
    ],
    ['verifyOffice', 'POST /operator/offices/:id/verify', on(office)],
    [
      'correctOffice',
      'PUT /operator/offices/:id',
      on(office, { staffCount: 4, foundedYear: 2001 }),
    ],
    ['revokeOffice', 'POST /operator/offices/:id/revoke', on(office, {})],
    ['hideListing', 'POST /operator/listings/:id/hide', on(listing)],
    ['unhideListing', 'POST /operator/listings/:id/unhide', on(listing)],
    [
      'passwordReset',
      'POST /operator/password-resets',
      on(null, { email: seeker.email }),
    ],
    [
      'saveRates',
      'POST /operator/rate-tables/:name',
      on(null, { effectiveFrom: '2030-01-01', values: tables.guarantee }),
    ],
    [
      'withdrawRates',
      'DELETE /operator/rate-tables/:name/:id',
      route => on(made.saveRates)(route),
    ],
    [
      'placeComplex',
      'PUT /operator/complexes/:id/position',
      on(complex, { lat: 37.6, lng: 127 }),
    ],
    ['upload', 'POST /operator/uploads', () => upload([['dongs.txt', DONGS]])],
    [
      'removeLoad',
      'DELETE /operator/loads/:id',
      route => on({ id: made.upload.report[0].loadId })(route).then(ended),
    ],
  ];
  assert.deepEqual(
    routes
      .filter(route => /^(POST|PUT|PATCH|DELETE) \/operator/.test(route))
      .sort(),
    actions.map(([, route]) => route).sort(),
  );
  for (const [action, route, act] of actions) {
    made[action] = await act(route);
  }
  assert.equal(
    (
      await ask(`POST /operator/offices/${office.id}/reject`, {
        reason: 'Too late',
      })
    ).status,
    409,
  );

  const log = await items('GET /operator/log');
  assert.deepEqual(
    log.map(({ action }) => action),
    actions.map(([action]) => action).reverse(),
  );
  for (const { action, details } of log) {
    assert.ok(
      WORDS.log.actions[action],
      `The console has no words for ${action}`,
    );
    assert.deepEqual(
      Object.keys(details).filter(name => !WORDS.columns[name]),
      [],
    );
  }
  for (const secret of [
    OPERATOR_PASSWORD,
    made.signIn.token,
    made.passwordReset.code,
    seeker.email,
  ]) {
    assert.ok(!JSON.stringify(log).includes(secret));
  }

  const first = await done(ask('GET /operator/log?limit=5'));
  assert.deepEqual(
    [
      ...first.items,
      ...(await items(`GET /operator/log?cursor=${first.next}`)),
    ],
    log,
  );
});
