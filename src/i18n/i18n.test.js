import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import * as en from './en';
import * as ko from './ko';

const sourceOf = (...folders) =>
  folders
    .map(folder => join(__dirname, '../..', folder))
    .flatMap(folder =>
      readdirSync(folder, { recursive: true }).map(file => join(folder, file)),
    )
    .filter(file => /(?<!\.test)\.js$/.test(file))
    .map(file => readFileSync(file, 'utf8'))
    .join('\n');

const flatten = (words, path = []) =>
  typeof words === 'string'
    ? [[path.join('.'), words]]
    : Object.entries(words).flatMap(([name, inner]) =>
        flatten(inner, [...path, name]),
      );

const english = new Map(flatten(en));
const korean = new Map(flatten(ko));
const keys = [...english.keys()].map(key =>
  key.replace(/_(zero|one|other)$/, ''),
);

// A template such as `account.role.${role}` stands for every key that fits it.
const appSource = sourceOf('src', 'web');
const KEY_IN_SOURCE = new RegExp(
  `(['"\`])((?:${Object.keys(en).join('|')})\\.(?:[\\w.-]|\\$\\{[^}]*\\})+)\\1`,
  'g',
);
const uses = [...appSource.matchAll(KEY_IN_SOURCE)].map(
  ([, , written]) =>
    new RegExp(
      `^${written.replaceAll('.', '\\.').replace(/\$\{[^}]*\}/g, '[\\w.-]+')}$`,
    ),
);

const errorCodeOf = key => key.match(/^\w+\.errors\.(\w+)$/)?.[1];

test('both languages have the same keys', () => {
  expect([...korean.keys()].sort()).toEqual([...english.keys()].sort());
});

test('no Korean text is left in English', () => {
  const untranslated = [...korean].filter(([, words]) =>
    /[a-z]{3,} [a-z]{3,}/.test(words.replace(/{{.*?}}/g, '')),
  );
  expect(untranslated).toEqual([]);
});

test('every key that the source uses exists', () => {
  expect(uses.filter(use => !keys.some(key => use.test(key)))).toEqual([]);
});

test('every key is used', () => {
  const everySource = appSource + sourceOf('server', 'domain');
  const isUsed = key =>
    uses.some(use => use.test(key)) ||
    (errorCodeOf(key) && everySource.includes(`'${errorCodeOf(key)}'`));
  expect(keys.filter(key => !isUsed(key))).toEqual([]);
});
