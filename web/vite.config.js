import { fileURLToPath } from 'node:url';
import { defineConfig, transformWithOxc } from 'vite';

const here = path => fileURLToPath(new URL(path, import.meta.url));

const SHIPS_JSX =
  /node_modules\/(react-native-raw-bottom-sheet|@miblanchard)\//;

// React Native keeps JSX in .js files, where Vite does not look for it.
const reactNativeSource = {
  name: 'react-native-source',
  enforce: 'pre',
  transform(code, id) {
    if (
      !id.endsWith('.js') ||
      (id.includes('node_modules') &&
        !id.startsWith(here('../src')) &&
        id !== here('../App.js') &&
        !SHIPS_JSX.test(id))
    ) {
      return null;
    }
    return transformWithOxc(code, id, { lang: 'jsx' });
  },
};

export default defineConfig({
  root: here('.'),
  base: '/app/',
  plugins: [reactNativeSource],
  define: { __DEV__: 'false', global: 'globalThis' },
  resolve: {
    alias: { 'react-native': 'react-native-web' },
    extensions: ['.web.js', '.mjs', '.js', '.json'],
  },
  worker: { format: 'es' },
  build: {
    outDir: here('../dist/app'),
    emptyOutDir: true,
    assetsInlineLimit: 0,
    chunkSizeWarningLimit: 2500,
    reportCompressedSize: false,
    // Libraries change less often than the app, so they stay cached longer.
    rolldownOptions: {
      checks: { moduleLevelDirective: false, pluginTimings: false },
      output: {
        codeSplitting: {
          groups: [
            { name: 'maplibre', test: /node_modules\/maplibre-gl/ },
            { name: 'libraries', test: /node_modules/ },
          ],
        },
      },
    },
  },
});
