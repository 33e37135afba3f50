// Installs the package into an empty folder, as a user would, and checks in a
// browser that `listing-analyzer start` shows bargains on the map.
// Give a git URL to install from it in place of the tarball.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { existsSync, mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { launchBrowser } from '../e2e/support/browser.js';
import { spawnServer } from '../server/testing/commands.js';

const folder = mkdtempSync(path.join(tmpdir(), 'listing-install-'));
const npm = (...args) =>
  execFileSync('npm', [...args, '--loglevel=error'], { stdio: 'inherit' });

const packTarball = () => {
  npm('pack', '--pack-destination', folder);
  return path.join(folder, readdirSync(folder)[0]);
};

const lookAtMap = async address => {
  const browser = await launchBrowser();
  try {
    const page = await browser.newPage({ locale: 'en-US' });
    await page.goto(address);
    await page.getByText('Sample data').first().waitFor();
    await page
      .locator('.maplibregl-marker')
      .getByText(/^\d+%$/)
      .first()
      .waitFor();
    await page.goto(`${address}/console/`);
    await page.getByLabel('Password').waitFor();
  } finally {
    await browser.close();
  }
};

try {
  npm('install', '--prefix', folder, process.argv[2] ?? packTarball());
  const home = path.join(folder, 'home');
  const server = await spawnServer(
    { HOME: home, XDG_DATA_HOME: '', DATA_DIR: '', DATABASE_URL: '' },
    ['start'],
    path.join(folder, 'node_modules/.bin/listing-analyzer'),
  );
  await lookAtMap(server.address).finally(server.stop);
  assert.ok(existsSync(home), "The data belongs in the user's own folder");
  console.log('The installed package shows the map.');
} finally {
  rmSync(folder, { recursive: true, force: true });
}
