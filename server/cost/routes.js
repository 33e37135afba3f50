import { purchaseCost } from '../../domain/cost/purchaseCost.js';
import { purchaseForm } from '../../domain/cost/purchaseForm.js';
import { editionForm, RATE_TABLES } from '../../domain/rates/rateTables.js';
import { readForm } from '../http/forms.js';
import { fields, id, oneOf } from '../http/schemas.js';
import { editionHistory, saveEdition, withdrawEdition } from './editions.js';
import { watchRates } from './rates.js';

const name = oneOf(Object.keys(RATE_TABLES));
const tableParams = fields({ name }, ['name']);

export default async app => {
  const currentRates = watchRates(app);

  app.post(
    '/purchase-cost',
    {
      config: { access: 'guest', form: purchaseForm },
      schema: { summary: 'The cost of a purchase, and the cash it needs' },
    },
    async ({ body }) => purchaseCost(body, await currentRates()),
  );

  app.get(
    '/rate-tables',
    {
      config: { access: 'guest' },
      schema: { summary: 'Every rate table in force today, with its date' },
    },
    currentRates,
  );

  app.get(
    '/operator/rate-tables/:name',
    {
      config: { access: 'operator' },
      schema: {
        summary: "A rate table's editions, newest first",
        params: tableParams,
      },
    },
    async ({ params }) => ({
      items: await editionHistory(app, params.name),
      next: null,
      today: app.clock.today(),
    }),
  );

  app.post(
    '/operator/rate-tables/:name',
    {
      config: { access: 'operator' },
      schema: {
        summary: 'Replace a rate table from a date',
        description:
          'Takes `effectiveFrom`, an optional `note`, and `values` in the shape that GET /rate-tables gives for this table.',
        params: tableParams,
      },
    },
    async ({ params, body }, reply) => {
      const edition = readForm(editionForm(params.name), body);
      reply.code(201);
      return saveEdition(app, params.name, edition);
    },
  );

  app.delete(
    '/operator/rate-tables/:name/:id',
    {
      config: { access: 'operator' },
      schema: {
        summary: 'Withdraw an edition that has not taken effect',
        params: fields({ name, id }, ['name', 'id']),
      },
    },
    async ({ params }, reply) => {
      await withdrawEdition(app, params.name, params.id);
      return reply.code(204).send();
    },
  );
};
