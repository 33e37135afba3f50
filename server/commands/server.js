import { serve } from '../serve.js';
import { readSettings, realStoreLocation } from '../settings.js';
import { announce, stopOnSignal } from './running.js';

export const addServerCommand = program =>
  program
    .command('server')
    .description('serve the real store, empty or not')
    .action(async () => {
      const settings = readSettings();
      const server = await serve({
        settings,
        location: realStoreLocation(settings),
      });
      stopOnSignal(server.stop);
      announce(server);
    });
