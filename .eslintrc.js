const folder = name => [`**/${name}/**`];
const forbid = (...group) => ({
  'no-restricted-imports': [
    'error',
    {
      patterns: [
        {
          group: group.flat(),
          message: 'See "Import directions" in docs/architecture.md.',
        },
      ],
    },
  ],
});

module.exports = {
  root: true,
  extends: ['eslint:recommended', '@react-native'],
  env: { es2022: true },
  ignorePatterns: ['dist/', 'android/', 'ios/', 'vendor/'],
  rules: { 'no-console': 'error' },
  overrides: [
    {
      files: ['src/**', 'web/**', 'App.js', 'index.js'],
      rules: {
        ...forbid(folder('server'), folder('console')),
        'react-native/no-color-literals': 'error',
      },
    },
    {
      files: ['src/**'],
      excludedFiles: ['src/services/**', 'src/testing/**'],
      rules: forbid(folder('server'), folder('console'), 'axios'),
    },
    {
      files: ['server/**'],
      rules: forbid(folder('src'), folder('console')),
    },
    {
      files: ['console/**'],
      rules: forbid(folder('server'), [
        '**/src/*',
        '!**/src/constants',
        '**/src/constants/*',
        '!**/src/constants/colors*',
      ]),
    },
    {
      files: ['domain/**'],
      excludedFiles: ['*.test.js'],
      rules: {
        ...forbid(folder('src'), folder('server'), folder('console'), [
          'react*',
          'node:*',
          'axios',
          'kysely',
        ]),
        'no-restricted-syntax': [
          'error',
          {
            selector:
              "NewExpression[callee.name='Date'][arguments.length=0], MemberExpression[object.name='Date'][property.name='now']",
            message: 'Rules take the date as an argument.',
          },
        ],
      },
    },
    {
      files: ['console/**', 'web/**', 'e2e/**', 'bench/**', '*.web.js'],
      env: { browser: true },
    },
    {
      files: ['server/**', 'scripts/**', 'e2e/**', 'bench/**', '*.test.js'],
      env: { node: true },
    },
    {
      files: ['server/commands/**', 'server/cli.js', 'scripts/**', 'bench/**'],
      rules: { 'no-console': 'off' },
    },
  ],
};
