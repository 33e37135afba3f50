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
import { jobStarter, latestJobs } from './jobs.js';
import {
  dataSets,
  findLoad,
  loggedActions,
  rejectedRowsCsv,
} from './queries.js';
import { receiveUpload } from './uploads.js';

const forOperator = (summary, schema, form) => ({
  config: { access: 'operator', form },
  schema: { summary, ...schema },
});

export default async app => {
  const { db, clock } = app;
  const startJob = jobStarter(app);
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
      return receiveUpload(request, startJob);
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
      items: await latestJobs(db, query.task),
      next: null,
    }),
  );

  app.get(
    '/operator/data-sets',
    forOperator("Each data set's coverage, last update and last failure"),
    async () => ({
      sets: await dataSets(db),
      coverage: await coverage(db),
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
        .header('content-disposition', 'attachment')
        .send(csv);
    },
  );

  app.delete(
    '/operator/loads/:id',
    forOperator('Start the job that removes a load', { params: idParams }),
    async ({ params }, reply) => {
      const { id, file } = await findLoad(db, params.id);
      reply.code(202);
      return startJob('removeLoad', [file], async options => {
        await removeLoadInWorker(app, id, options);
      });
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
      const { id, name, lat, lng } = await placeComplex(app, params.id, body);
      await logAction(db, clock, 'placeComplex', {
        complexId: id,
        complexName: name,
        lat,
        lng,
      });
      return { id, name, lat, lng };
    },
  );
};
