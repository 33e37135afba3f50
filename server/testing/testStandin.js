import { readSettings } from '../settings.js';
import { createStandin } from '../standin/standin.js';
import { TODAY } from './testServer.js';

export const startTestStandin = async t => {
  const standin = await createStandin(readSettings({ TODAY, PORT: '0' }));
  t.after(standin.stop);
  await standin.app.ready();
  return standin;
};
