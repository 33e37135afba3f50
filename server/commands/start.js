import { setTimeout as sleep } from 'node:timers/promises';
import { openStore } from '../db/store.js';
import { loadPaths } from '../loader/loadPaths.js';
import { dataFreshness } from '../loader/queries.js';
import { SAMPLE_ACCOUNTS } from '../sample/sampleAccounts.js';
import { prepareSample } from '../sample/sampleStore.js';
import { serve } from '../serve.js';
import { readSettings, realStoreLocation } from '../settings.js';
import { loadAndReport } from './loadReport.js';
import { announce, stopOnSignal } from './running.js';

const WATCH_MS = 1000;

const hasData = async db => Boolean((await dataFreshness(db)).lastUpdatedAt);

const serveSample = async (settings, paths) => {
  console.log('Preparing the sample…');
  const { location, password } = await prepareSample(
    settings,
    paths,
    paths.length ? loadAndReport : loadPaths,
  );
  const operatorPassword = settings.operatorPassword ?? password;
  const server = await serve({
    settings: { ...settings, operatorPassword },
    location,
    sample: paths.length ? 'realPrices' : 'generated',
  });
  const { seeker, agent, applicant } = SAMPLE_ACCOUNTS;
  console.log(`
SAMPLE DATA. The ${paths.length ? '' : 'complexes, prices, '}offices and listings are invented.
The sample is made anew each day, without what you added to it.

Seeker            ${seeker.email}     ${password}
Verified agent    ${agent.email}      ${password}
Unverified agent  ${applicant.email}  ${password}
Operator          in the console         ${settings.operatorPassword ? 'your OPERATOR_PASSWORD' : password}
`);
  announce(server);
  return server;
};

const start = async ({ try: paths = [] }) => {
  const settings = readSettings();
  let server;
  stopOnSignal(async () => server?.stop());
  if (paths.length) {
    server = await serveSample(settings, paths);
    return;
  }

  const location = realStoreLocation(settings);
  const realStore = await openStore(location);
  if (!(await hasData(realStore))) {
    server = await serveSample(settings, []);
    while (!(await hasData(realStore))) {
      await sleep(WATCH_MS);
    }
    console.log('\nReal data has been loaded, and replaces the sample.');
    settings.port = Number(new URL(server.address).port) || settings.port;
    await server.stop();
  }
  await realStore.destroy();
  server = await serve({ settings, location });
  announce(server);
};

export const addStartCommand = program =>
  program
    .command('start')
    .description('serve the real store, or a sample until data is loaded')
    .option('--try <paths...>', 'serve a sample built on these real files')
    .action(start);
