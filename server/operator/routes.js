import multipart from '@fastify/multipart';
import { PROPERTY_TYPES } from '../../domain/fields.js';
import { positionForm, UPLOAD_LIMIT } from '../../domain/operator.js';
import { logAction } from '../accounts/operatorLog.js';
import { pageQuery } from '../http/paging.js';
import { fields, idParams, oneOf } from '../http/schemas.js';
import { removeLoadInWorker } from '../loader/inWorker.js';
import { placeComplex } from '../loader/placeComplex.js';
import {
  complexCounts,
  coverage,
  dataFreshness,
  listLoads,
  unplacedComplexes,
} from '../loader/queries.js';
import { failDeadJobs } from './failedJobs.js';
import { createJobs } from './jobs.js';
import {
  assessedYears,
  dataSets,
  findLoad,
  loggedActions,
  rejectedRowsCsv,
} from './queries.js';
import { checkRoom, removeAbandonedFolders } from './uploadFolders.js';
import { receiveUpload } from './uploads.js';

const TIDY_EVERY_MS = 5000;

const forOperator = (summary, schema, form) => ({
  config: { access: 'operator', form },
  schema: { summary, ...schema },
});

// Any process tidies up after one that died: when it starts, and from then on.
const keepTidy = (app, jobs) => {
  let tidying;
  const tidy = () => {
    // A round that fails is made good by the next.
    tidying ??= Promise.allSettled([
      failDeadJobs(app, jobs.isOwn),
      removeAbandonedFolders(app.settings),
    ]).then(() => (tidying = undefined));
  };
  const timer = setInterval(tidy, TIDY_EVERY_MS).unref();
  tidy();
  app.addHook('onClose', async () => {
    clearInterval(timer);
    await tidying;
  });
};

export default async app => {
  const { db, clock } = app;
  const jobs = createJobs(app);
  app.addHook('onClose', jobs.stop);
  keepTidy(app, jobs);
  // receiveUpload limits the files' total size.
  await app.register(multipart, {
    limits: { fileSize: Infinity, fieldSize: 1024 },
  });

  const pagedList = (url, summary, list) =>
    app.get(
      url,
      forOperator(summary, { querystring: fields(pageQuery) }),
      ({ query }) => list(db, query),
    );
  pagedList(
    '/operator/loads',
    'Loaded and refused files, newest first',
    listLoads,
  );
  pagedList(
    '/operator/unplaced-complexes',
    'Complexes with no map position',
    unplacedComplexes,
  );
  pagedList(
    '/operator/log',
    "The operator's actions, newest first",
    loggedActions,
  );

  app.post(
    '/operator/uploads',
    forOperator('Upload data files, and start the job that loads them', {
      description: `${UPLOAD_LIMIT}. \`type\` answers for deal files that do not state their property type.`,
      consumes: ['multipart/form-data'],
      querystring: fields({ type: oneOf(PROPERTY_TYPES) }),
    }),
    async (request, reply) => {
      // So that the rest of a refused upload is not read.
      reply.code(202).header('connection', 'close');
      return receiveUpload(request, jobs);
    },
  );

  // A browser shows no answer that arrives while it still sends, so it asks first.
  app.get(
    '/operator/uploads/room',
    forOperator('Whether an upload of this size would be taken', {
      querystring: fields({
        bytes: { type: 'integer', minimum: 0, default: 0 },
      }),
    }),
    async ({ query }, reply) => {
      await checkRoom(app.settings, query.bytes);
      return reply.code(204).send();
    },
  );

  app.get(
    '/operator/jobs',
    forOperator('The latest uploads or removals, with progress and reports', {
      querystring: fields({
        task: { ...oneOf(['upload', 'removeLoad']), default: 'upload' },
      }),
    }),
    async ({ query }) => ({
      items: await jobs.latest(query.task),
      next: null,
    }),
  );

  app.get(
    '/operator/data-sets',
    forOperator("Each data set's coverage, last update and last failure"),
    async () => ({
      sets: await dataSets(db),
      coverage: await coverage(db),
      assessedYears: await assessedYears(db),
      ...(await complexCounts(db)),
      ...(await dataFreshness(db)),
    }),
  );

  app.get(
    '/operator/loads/:id/rejected-rows',
    forOperator("A load's rejected rows, as CSV", { params: idParams }),
    async ({ params }, reply) => {
      const csv = await rejectedRowsCsv(db, await findLoad(db, params.id));
      return reply
        .type('text/csv; charset=utf-8')
        .header(
          'content-disposition',
          `attachment; filename="rejected-rows-${params.id}.csv"`,
        )
        .send(csv);
    },
  );

  app.delete(
    '/operator/loads/:id',
    forOperator('Start the job that removes a load', { params: idParams }),
    async ({ params }, reply) => {
      const { id, file } = await findLoad(db, params.id);
      reply.code(202);
      return jobs.start('removeLoad', [file], options =>
        removeLoadInWorker(app, id, options),
      );
    },
  );

  app.put(
    '/operator/complexes/:id/position',
    forOperator(
      'Place a complex on the map',
      { params: idParams },
      positionForm,
    ),
    async ({ params, body }) => {
      const log = (trx, complex) =>
        logAction(trx, clock, 'placeComplex', {
          complexId: complex.id,
          complexName: complex.name,
          ...body,
        });
      const { id, name, lat, lng } = await placeComplex(
        app,
        params.id,
        body,
        log,
      );
      return { id, name, lat, lng };
    },
  );
};
