// Serves the web builds of the app and the console.
import { fileURLToPath } from 'node:url';
import helmet from '@fastify/helmet';
import serveFiles from '@fastify/static';

const MAPBOX_API = 'https://api.mapbox.com';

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
    await app.register(serveFiles, {
      root: fileURLToPath(new URL(`../../dist/${name}`, import.meta.url)),
      prefix: `/${name}`,
      redirect: true,
      preCompressed: true,
      decorateReply: false,
      suppressWarning: true,
    });
  }
};
