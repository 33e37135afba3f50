// All that can be checked of the phone builds without Apple's or Google's SDK.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, relative } from 'node:path';
import { fileURLToPath } from 'node:url';
import { checkSettings } from './check-native-settings.js';

const HERMESC = {
  linux: 'linux64-bin/hermesc',
  darwin: 'osx-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
}[process.platform];

// These compile, and run in Chromium and in Jest, but Hermes cannot be relied on for them.
const NOT_ON_HERMES =
  /\.toSorted\(|\b(structuredClone|TextDecoder|Array\.fromAsync|AbortSignal\.(timeout|any)|throwIfAborted|Intl\.(PluralRules|RelativeTimeFormat|ListFormat|Segmenter|DisplayNames))\b|\bcrypto\.|\.(keys|values|entries)\(\)\s*\.(map|filter|find|some|every|reduce|toArray)\(/g;

process.chdir(fileURLToPath(new URL('..', import.meta.url)));
const scratch = mkdtempSync(join(tmpdir(), 'check-native-'));

const readJson = file => JSON.parse(readFileSync(file));
const run = (program, args) =>
  execFileSync(program, args, {
    encoding: 'utf8',
    stdio: 'pipe',
    maxBuffer: Infinity,
  });
const reactNative = (...args) =>
  run(process.execPath, ['node_modules/react-native/cli.js', ...args]);

const nativeLibraries = Object.keys(
  readJson('package.json').devDependencies,
).filter(
  name =>
    name !== 'react-native' &&
    readdirSync(`node_modules/${name}`).some(file => file.endsWith('.podspec')),
);

const checkAutolinking = () => {
  const { dependencies } = JSON.parse(reactNative('config'));
  for (const name of nativeLibraries) {
    const { android, ios } = dependencies[name]?.platforms ?? {};
    assert.ok(android && ios, `${name} is not linked on both platforms`);
  }
};

const checkCodegen = platform => {
  const folder = join(scratch, platform);
  reactNative('codegen', `--platform=${platform}`, `--outputPath=${folder}`);
  const written = readdirSync(folder, { recursive: true }).join();
  for (const name of nativeLibraries) {
    const spec = readJson(`node_modules/${name}/package.json`).codegenConfig
      ?.name;
    assert.ok(!spec || written.includes(spec), `Codegen left out ${name}`);
  }
};

const unsupportedUses = ({ sources, sourcesContent }) =>
  sources.flatMap((source, index) => {
    const file = relative('.', source);
    const uses =
      /^(src|domain)\b/.test(file) &&
      sourcesContent[index].match(NOT_ON_HERMES);
    return uses ? [`${file}: ${uses.join(' ')}`] : [];
  });

const checkBundle = platform => {
  const bundle = join(scratch, `${platform}.js`);
  reactNative(
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    // As Gradle and Xcode do when Hermes compiles the result.
    '--minify=false',
    '--entry-file=index.js',
    `--bundle-output=${bundle}`,
    `--sourcemap-output=${bundle}.map`,
  );
  assert.deepEqual(unsupportedUses(readJson(`${bundle}.map`)), []);
  run(`node_modules/hermes-compiler/hermesc/${HERMESC}`, [
    '-O',
    '-w',
    '-emit-binary',
    `-out=${bundle}.hbc`,
    bundle,
  ]);
};

const check = (title, work) => {
  try {
    work();
    console.log(`ok      ${title}`);
  } catch (error) {
    console.log(`FAILED  ${title}\n${error.message}`);
    process.exitCode = 1;
  }
};

check('Native settings', checkSettings);
check(`Autolinking of ${nativeLibraries.length} libraries`, checkAutolinking);
for (const platform of ['android', 'ios']) {
  check(`Codegen for ${platform}`, () => checkCodegen(platform));
  check(`Release bundle for ${platform}, compiled by Hermes`, () =>
    checkBundle(platform),
  );
}
rmSync(scratch, { recursive: true });
