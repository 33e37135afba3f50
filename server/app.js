import rateLimit from '@fastify/rate-limit';
import Fastify from 'fastify';
import { enforceAccess } from './http/access.js';
import { notFound, sendError } from './http/errors.js';
import { enforceForms } from './http/forms.js';
import { publishOpenApi } from './http/openapi.js';
import { pages } from './http/pages.js';
import { watchVersions } from './db/versions.js';
import { fromEachSubject } from './subjects.js';

const MAX_JSON_BYTES = 64 * 1024;

const api = async app => {
  await app.versions.check();
  await app.register(rateLimit, {
    max: app.settings.rateLimit,
    timeWindow: 60_000,
  });
  enforceAccess(app);
  enforceForms(app);
  await publishOpenApi(app);
  app.addHook('onRequest', (request, reply, done) => {
    reply.header('x-content-type-options', 'nosniff');
    done();
  });
  app.addHook('onSend', async (request, reply) => {
    // A caller's next read must show their own write, without waiting for a poll.
    if (
      request.method !== 'GET' &&
      request.tokenHash &&
      reply.statusCode < 400
    ) {
      await app.versions.check();
    }
  });

  app.get(
    '/health',
    {
      config: { access: 'guest' },
      schema: { summary: 'Whether the server is up' },
    },
    async () => ({ status: 'ok' }),
  );
  for (const routes of await fromEachSubject('routes.js')) {
    await app.register(routes);
  }
};

// `sample` is false for the real store, else 'generated' or 'realPrices'.
export const buildApp = ({ db, location, clock, settings, sample = false }) => {
  const app = Fastify({
    // Requests are not logged: their URLs hold the addresses people look up.
    logger: { level: 'warn' },
    bodyLimit: MAX_JSON_BYTES,
    trustProxy: settings.trustProxy,
    frameworkErrors: sendError,
    // In strict mode Ajv reads "Infinity" as a number and then skips its bounds.
    ajv: { customOptions: { strictNumbers: false } },
  });
  const versions = watchVersions(db, error =>
    app.log.warn(`Cannot reach the store: ${error.message}`),
  );
  for (const [name, value] of Object.entries({
    db,
    location,
    clock,
    settings,
    sample,
    versions,
  })) {
    app.decorate(name, value);
  }
  app.addHook('onClose', async () => versions.stop());
  app.setErrorHandler(sendError);
  app.setNotFoundHandler(() => {
    throw notFound('Route');
  });
  app.register(api);
  app.register(pages);
  return app;
};
