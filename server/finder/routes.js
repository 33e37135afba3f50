import { PROPERTY_TYPES } from '../../domain/fields.js';
import {
  CRITERIA,
  filterChangeForm,
  queryNameOf,
  savedFilterForm,
} from '../../domain/finder.js';
import { pageQuery } from '../http/paging.js';
import { fields, idParams, oneOf, regionCode } from '../http/schemas.js';
import { submitOnce } from '../http/submitOnce.js';
import { bbox } from '../map/bbox.js';
import { findComplexes } from './findComplexes.js';
import { followDistricts } from './followDistricts.js';
import {
  addFilter,
  changeFilter,
  findFilter,
  listFilters,
  removeFilter,
} from './savedFilters.js';

const criteriaQuery = Object.fromEntries(
  Object.entries(CRITERIA).flatMap(([name, schema]) => [
    [queryNameOf(name, 'min'), schema],
    [queryNameOf(name, 'max'), schema],
  ]),
);

export default async app => {
  const { db, clock } = app;
  const currentDistricts = followDistricts(app);

  app.get(
    '/finder',
    {
      config: { access: 'guest' },
      schema: {
        summary: 'Complexes that meet the criteria, largest first, and a count',
        querystring: fields({
          dongCode: regionCode,
          type: oneOf(PROPERTY_TYPES),
          bbox,
          ...criteriaQuery,
          ...pageQuery,
        }),
      },
    },
    async ({ query }) => {
      const needsRooms = 'minRooms' in query || 'maxRooms' in query;
      return findComplexes(app, await currentDistricts({ needsRooms }), query);
    },
  );

  app.get(
    '/filters',
    {
      config: { access: 'user' },
      schema: { summary: 'Your saved filters, newest first' },
    },
    async ({ user }) => ({ items: await listFilters(db, user.id), next: null }),
  );

  app.post(
    '/filters',
    {
      config: { access: 'user', form: savedFilterForm },
      schema: { summary: 'Save finder conditions' },
    },
    async (request, reply) => {
      const filter = await submitOnce(request, trx =>
        addFilter(trx, clock, request.user.id, request.body),
      );
      return reply.code(201).send(filter);
    },
  );

  app.get(
    '/filters/:id',
    {
      config: { access: 'user' },
      schema: { summary: 'One of your saved filters', params: idParams },
    },
    ({ user, params }) => findFilter(db, user.id, params.id),
  );

  app.put(
    '/filters/:id',
    {
      config: { access: 'user', form: filterChangeForm },
      schema: { summary: 'Rename or change a saved filter', params: idParams },
    },
    ({ user, params, body }) => changeFilter(db, user.id, params.id, body),
  );

  app.delete(
    '/filters/:id',
    {
      config: { access: 'user' },
      schema: { summary: 'Delete a saved filter', params: idParams },
    },
    async ({ user, params }, reply) => {
      await removeFilter(db, user.id, params.id);
      return reply.code(204).send();
    },
  );
};
