import { jeonseCheckForm as form } from '../../domain/jeonseForm.js';
import { openAddressBook } from '../addresses/addressBook.js';
import { pageQuery } from '../http/paging.js';
import { fields, idParams as params } from '../http/schemas.js';
import { submitOnce } from '../http/submitOnce.js';
import { addAddressRoutes } from './addressRoutes.js';
import { createChecker } from './checker.js';
import {
  deleteCheck,
  findCheck,
  listChecks,
  replaceCheck,
  saveCheck,
} from './history.js';

export default async app => {
  const { db, clock } = app;
  const addresses = openAddressBook(app);
  const check = createChecker(app, addresses);
  addAddressRoutes(app, addresses);

  app.post(
    '/jeonse-checks/preview',
    {
      config: { access: 'guest', form },
      schema: { summary: 'Check a jeonse deposit, saving nothing' },
    },
    request => check(request.body),
  );

  app.post(
    '/jeonse-checks',
    {
      config: { access: 'user', form },
      schema: { summary: 'Check a jeonse deposit and save the result' },
    },
    async (request, reply) => {
      const result = await check(request.body);
      reply.code(201);
      return submitOnce(request, trx =>
        saveCheck(trx, clock, request.user.id, result),
      );
    },
  );

  app.get(
    '/jeonse-checks',
    {
      config: { access: 'user' },
      schema: {
        summary: 'Your saved jeonse checks, newest first',
        querystring: fields(pageQuery),
      },
    },
    request => listChecks(db, request.user.id, request.query),
  );

  app.get(
    '/jeonse-checks/:id',
    {
      config: { access: 'user' },
      schema: { summary: 'A jeonse check as it was saved', params },
    },
    request => findCheck(db, request.user.id, request.params.id),
  );

  app.put(
    '/jeonse-checks/:id',
    {
      config: { access: 'user', form },
      schema: { summary: 'Recompute a saved check from new inputs', params },
    },
    async request =>
      replaceCheck(
        db,
        request.user.id,
        request.params.id,
        await check(request.body),
      ),
  );

  app.delete(
    '/jeonse-checks/:id',
    {
      config: { access: 'user' },
      schema: { summary: 'Delete a saved jeonse check', params },
    },
    async (request, reply) => {
      await deleteCheck(db, request.user.id, request.params.id);
      return reply.code(204).send();
    },
  );
};
