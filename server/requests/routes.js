import { requestEditForm, requestForm } from '../../domain/request.js';
import { pageQuery } from '../http/paging.js';
import { fields, idParams, oneOf } from '../http/schemas.js';
import { submitOnce } from '../http/submitOnce.js';
import { listCandidates, listOpenRequests } from './openRequests.js';
import { listOwnRequests, readOwnRequest } from './ownRequests.js';
import { proposalRoutes } from './proposalRoutes.js';
import { createRequest, deleteRequest, editRequest } from './requestChanges.js';

export default async app => {
  const { db, clock } = app;
  app.register(proposalRoutes);

  app.get(
    '/requests',
    {
      config: { access: 'user' },
      schema: {
        summary:
          "The caller's requests, or (a verified agent's default) the open ones in the office's dongs",
        querystring: fields({ scope: oneOf(['mine', 'open']), ...pageQuery }),
      },
    },
    ({ user, query }) => {
      const { scope = user.verified ? 'open' : 'mine' } = query;
      const list = scope === 'open' ? listOpenRequests : listOwnRequests;
      return list(db, clock, user, query);
    },
  );

  app.post(
    '/requests',
    {
      config: { access: 'user', form: requestForm },
      schema: { summary: 'Ask local offices for a home' },
    },
    async (request, reply) => {
      reply.code(201);
      return submitOnce(request, trx =>
        createRequest(trx, clock, request.user.id, request.body),
      );
    },
  );

  app.get(
    '/requests/:id',
    {
      config: { access: 'user' },
      schema: { summary: "One of the caller's requests", params: idParams },
    },
    ({ user, params }) => readOwnRequest(db, clock, user.id, params.id),
  );

  app.put(
    '/requests/:id',
    {
      config: { access: 'user', form: requestEditForm },
      schema: {
        summary: 'Close a request, or change one that has no proposals',
        params: idParams,
      },
    },
    ({ user, params, body }) =>
      db
        .transaction()
        .execute(trx => editRequest(trx, clock, user.id, params.id, body)),
  );

  app.delete(
    '/requests/:id',
    {
      config: { access: 'user' },
      schema: {
        summary: 'Delete a request with its proposals',
        params: idParams,
      },
    },
    async ({ user, params }, reply) => {
      await db
        .transaction()
        .execute(trx => deleteRequest(trx, user.id, params.id));
      reply.code(204);
    },
  );

  app.get(
    '/requests/:id/listings',
    {
      config: { access: 'verifiedAgent' },
      schema: {
        summary: 'The listings that the office could propose, best match first',
        params: idParams,
        querystring: fields(pageQuery),
      },
    },
    ({ user, params, query }) =>
      listCandidates(db, clock, user, params.id, query),
  );
};
