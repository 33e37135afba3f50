import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import fc from 'fast-check';
import { exampleOf, startWithRoutes } from '../testing/everyRoute.js';

const RUNS_PER_FIELD = 20;
const CALLER_BY_ACCESS = {
  guest: 'agent',
  user: 'seeker',
  agent: 'agent',
  verifiedAgent: 'agent',
  operator: 'operator',
};

const asCursor = key => Buffer.from(JSON.stringify(key)).toString('base64url');

const oddNumber = fc.constantFrom(
  0,
  -1,
  0.5,
  1e-9,
  2 ** 31,
  2 ** 53 - 1,
  2 ** 53,
  1e21,
  1e308,
);

const oddText = fc.oneof(
  fc.constantFrom(
    '',
    ' ',
    '\0',
    'NaN',
    'Infinity',
    '__proto__',
    'constructor',
    "'",
    '%',
    '\\',
    '(',
    '2026-02-30',
    '0000000000',
    '9999999999',
    '가'.repeat(300),
    '0,0,0,0',
    '-180,-90,180,90',
    '1e999,0,1,1',
  ),
  fc.string({ unit: 'grapheme' }),
  oddNumber.map(String),
);

const oddValue = fc.oneof(
  oddText,
  oddNumber,
  fc.array(oddText),
  fc.jsonValue({ maxDepth: 2 }),
);

const oddCursor = fc.oneof(
  oddText,
  fc.array(fc.oneof(oddNumber, oddText), { maxLength: 3 }).map(asCursor),
);

const pathsIn = (value, path) =>
  value && typeof value === 'object'
    ? [
        path,
        ...Object.keys(value)
          .slice(0, Array.isArray(value) ? 1 : undefined)
          .flatMap(key => pathsIn(value[key], [...path, key])),
      ]
    : [path];

const withValue = (whole, [key, ...rest], value) =>
  key === undefined
    ? value
    : Object.assign(structuredClone(whole ?? {}), {
        [key]: withValue(whole?.[key], rest, value),
      });

// Each place where a route takes input, with the odd values to try there.
const inputsOf = ({ schema, config }, example) => {
  const named = (part, described) =>
    Object.keys(described?.properties ?? {}).map(name => [
      [part, name],
      name === 'cursor' ? oddCursor : oddText,
    ]);
  const formFields = Object.fromEntries(
    Object.keys(config.form?.fields ?? {}).map(name => [name]),
  );
  const [, ...bodyPaths] = pathsIn({ ...formFields, ...example.body }, [
    'body',
  ]);
  return [
    ...named('params', schema.params),
    ...named('query', schema.querystring),
    ...bodyPaths.map(path => [path, oddValue]),
  ];
};

const market = await startWithRoutes({ after });

for (const [name, route] of market.routes) {
  test(`${name} answers or refuses any odd input`, async () => {
    const { callers, input, send } = await exampleOf(market, name);
    const caller = callers[CALLER_BY_ACCESS[route.config.access]];
    for (const [path, values] of inputsOf(route, input)) {
      const answersOrRefuses = async value => {
        const { status, body } = await send(
          caller,
          withValue(input, path, value),
        );
        assert.ok(
          status < 300 || (status < 500 && body.code && body.message),
          `${path.join('.')} gave ${status}`,
        );
      };
      await fc.assert(fc.asyncProperty(values, answersOrRefuses), {
        seed: name.length + path.join().length,
        numRuns: RUNS_PER_FIELD,
        endOnFailure: true,
      });
    }
    assert.ok((await send(caller, input)).status < 500);
  });
}
