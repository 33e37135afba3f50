// These packages publish ES modules or JSX only.
const UNCOMPILED = [
  'react-native',
  '@react-native',
  '@react-navigation',
  '@rnmapbox',
  '@shopify',
  '@miblanchard',
  'react-error-boundary',
  'd3-',
  'internmap',
];

module.exports = {
  testTimeout: 30_000,
  projects: [
    { displayName: 'domain', roots: ['<rootDir>/domain'] },
    {
      displayName: 'app',
      roots: ['<rootDir>/src'],
      preset: '@react-native/jest-preset',
      resolver: 'react-native-reanimated/jest/resolver.js',
      setupFiles: ['<rootDir>/src/testing/nativeMocks.js'],
      transform: { '\\.mjs$': 'babel-jest' },
      transformIgnorePatterns: [`node_modules/(?!${UNCOMPILED.join('|')})`],
    },
  ],
};
