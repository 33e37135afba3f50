import { officeApplicationForm, officeEditForm } from '../../domain/office.js';
import { identify } from '../http/access.js';
import { notFound } from '../http/errors.js';
import { idParams } from '../http/schemas.js';
import { submitOnce } from '../http/submitOnce.js';
import { applyForOffice, editOwnOffice } from './officeChanges.js';
import { findOffice, presentOffices, readOwnOffice } from './officeQuery.js';
import { operatorRoutes } from './operatorRoutes.js';
import { leaveMarketplace } from './removeOffice.js';

export default async app => {
  const { db, clock } = app;
  app.register(operatorRoutes);

  app.post(
    '/offices/apply',
    {
      config: { access: 'user', form: officeApplicationForm },
      schema: { summary: 'Become the agent of a new, unverified office' },
    },
    async (request, reply) => {
      reply.code(201);
      return submitOnce(request, trx =>
        applyForOffice(trx, clock, request.user.id, request.body),
      );
    },
  );

  app.get(
    '/offices/mine',
    {
      config: { access: 'agent' },
      schema: { summary: "The caller's office and the state of its review" },
    },
    ({ user }) => readOwnOffice(db, clock, user.officeId),
  );

  app.put(
    '/offices/mine',
    {
      config: { access: 'agent', form: officeEditForm },
      schema: {
        summary: 'Change the phone or dongs, or add the address or broker',
      },
    },
    ({ user, body }) =>
      db.transaction().execute(trx => editOwnOffice(trx, clock, user.id, body)),
  );

  app.delete(
    '/offices/mine',
    {
      config: { access: 'agent' },
      schema: { summary: 'Remove the office with its listings and proposals' },
    },
    async ({ user }, reply) => {
      await db
        .transaction()
        .execute(trx => leaveMarketplace(trx, clock, user.id));
      reply.code(204);
    },
  );

  app.get(
    '/offices/:id',
    {
      config: { access: 'guest' },
      schema: { summary: "A verified office, or one's own", params: idParams },
    },
    async request => {
      const row = await findOffice(db, clock, request.params.id);
      if (!row.verified) {
        await identify(request);
        if (request.user?.officeId !== row.id) {
          throw notFound('Office');
        }
      }
      const [office] = await presentOffices(db, [row]);
      return office;
    },
  );
};
