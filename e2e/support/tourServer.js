// Serves the tour to the process that forked this one: Jest cannot load the server.
import { startTestServer } from '../../server/testing/testServer.js';
import { LAST_REGION, seedTour } from './tour.js';

const server = await startTestServer({
  after: close => process.once('disconnect', close),
});
process.send({
  stops: await seedTour(server),
  lastRegion: LAST_REGION,
  origin: await server.listen(),
});
