// Serves the web builds of the app and the console.
import { fileURLToPath } from 'node:url';
import helmet from '@fastify/helmet';
import serveFiles from '@fastify/static';
import { notFound } from './errors.js';

const MAPBOX_API = 'https://api.mapbox.com';

const singlePage = name => async scope => {
  await scope.register(serveFiles, {
    root: fileURLToPath(new URL(`../../dist/${name}`, import.meta.url)),
    preCompressed: true,
    suppressWarning: true,
  });
  // A screen's own address, such as /app/listings/7, opens the one page.
  scope.setNotFoundHandler((request, reply) => {
    if (!request.headers.accept?.includes('text/html')) {
      throw notFound('File');
    }
    return reply.code(200).sendFile('index.html');
  });
  scope.addHook('onSend', async (request, reply) => {
    // An asset's name changes with its content.
    if (
      request.url.startsWith(`/${name}/assets/`) &&
      reply.statusCode === 200
    ) {
      reply.header('cache-control', 'public, max-age=31536000, immutable');
    }
  });
};

export const pages = async app => {
  await app.register(helmet, {
    contentSecurityPolicy: {
      directives: {
        'connect-src': ["'self'", MAPBOX_API],
        'img-src': ["'self'", 'data:', 'blob:', MAPBOX_API],
        'worker-src': ["'self'", 'blob:'],
        // The proxy in front adds HTTPS; a local server has none to upgrade to.
        'upgrade-insecure-requests': null,
      },
    },
    // Mapbox checks a URL-restricted token against the origin.
    referrerPolicy: { policy: 'strict-origin' },
  });
  app.get('/', (request, reply) => reply.redirect('/app/'));
  for (const name of ['app', 'console']) {
    app.register(singlePage(name), { prefix: `/${name}` });
  }
};
