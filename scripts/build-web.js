// Builds each site into dist/, unless its sources are as they were last time.
import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, statSync } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';

const SHARED_SOURCES = ['package-lock.json', 'domain'];
const SITES = [
  {
    name: 'app',
    configFile: 'web/vite.config.js',
    sources: ['index.js', 'App.js', 'app.json', 'src', 'web'],
  },
  {
    name: 'console',
    configFile: 'console/vite.config.js',
    sources: ['console', 'src/constants/colors.js', 'web/vite.config.js'],
  },
];
const COMPRESSIBLE = /\.(m?js|css|html|svg|ttf)$/;
const BROTLI = { params: { [constants.BROTLI_PARAM_QUALITY]: 9 } };

const filesIn = path =>
  statSync(path).isDirectory()
    ? readdirSync(path)
        .sort()
        .flatMap(name => filesIn(join(path, name)))
    : [path];

const fingerprint = paths =>
  paths
    .flatMap(filesIn)
    .filter(file => !file.endsWith('.test.js'))
    .reduce(
      (hash, file) => hash.update(file).update(readFileSync(file)),
      createHash('sha256'),
    )
    .digest('hex');

const precompress = async file => {
  const bytes = readFileSync(file);
  await writeFile(`${file}.br`, await promisify(brotliCompress)(bytes, BROTLI));
  await writeFile(`${file}.gz`, await promisify(gzip)(bytes));
};

const buildSite = async ({ name, configFile, sources }) => {
  const folder = join('dist', name);
  const stampFile = join(folder, '.sources');
  const stamp = fingerprint([...SHARED_SOURCES, ...sources]);
  if (existsSync(stampFile) && readFileSync(stampFile, 'utf8') === stamp) {
    return;
  }
  console.log(`Building the ${name} for the browser…`);
  const { build } = await import('vite');
  await build({ configFile, logLevel: 'warn' });
  await Promise.all(
    filesIn(folder)
      .filter(file => COMPRESSIBLE.test(file))
      .map(precompress),
  );
  await writeFile(stampFile, stamp);
};

process.chdir(fileURLToPath(new URL('..', import.meta.url)));
for (const site of SITES) {
  await buildSite(site);
}
