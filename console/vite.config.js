import { fileURLToPath } from 'node:url';
import { mergeConfig } from 'vite';
import appConfig from '../web/vite.config.js';

const here = path => fileURLToPath(new URL(path, import.meta.url));

export default mergeConfig(appConfig, {
  root: here('.'),
  base: '/console/',
  build: { outDir: here('../dist/console') },
});
