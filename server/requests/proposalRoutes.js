import { proposalAnswerForm, proposalForm } from '../../domain/request.js';
import { pageQuery } from '../http/paging.js';
import { fields, id, idParams, oneOf } from '../http/schemas.js';
import { submitOnce } from '../http/submitOnce.js';
import {
  answerProposal,
  sendProposal,
  withdrawProposal,
} from './proposalChanges.js';
import { listProposals, readProposal } from './proposalQuery.js';

export const proposalRoutes = async app => {
  const { db, clock } = app;

  app.get(
    '/proposals',
    {
      config: { access: 'user' },
      schema: {
        summary:
          "Proposals received, or (a verified agent's default) those sent",
        querystring: fields({
          scope: oneOf(['received', 'sent']),
          requestId: id,
          ...pageQuery,
        }),
      },
    },
    ({ user, query }) => listProposals(db, clock, user, query),
  );

  app.post(
    '/proposals',
    {
      config: { access: 'verifiedAgent', form: proposalForm },
      schema: { summary: "Propose one of the office's active listings" },
    },
    async (request, reply) => {
      reply.code(201);
      return submitOnce(request, trx =>
        sendProposal(trx, clock, request.user, request.body),
      );
    },
  );

  app.get(
    '/proposals/:id',
    {
      config: { access: 'user' },
      schema: { summary: 'A proposal received or sent', params: idParams },
    },
    ({ user, params }) => readProposal(db, clock, user, params.id),
  );

  app.put(
    '/proposals/:id',
    {
      config: { access: 'user', form: proposalAnswerForm },
      schema: {
        summary: 'Accept a proposal, which declines the rest, or decline it',
        params: idParams,
      },
    },
    ({ user, params, body }) =>
      db
        .transaction()
        .execute(trx => answerProposal(trx, clock, user.id, params.id, body)),
  );

  app.delete(
    '/proposals/:id',
    {
      config: { access: 'agent' },
      schema: {
        summary: 'Withdraw an unanswered proposal, with no second try',
        params: idParams,
      },
    },
    async ({ user, params }, reply) => {
      await db
        .transaction()
        .execute(trx => withdrawProposal(trx, clock, user.id, params.id));
      reply.code(204);
    },
  );
};
