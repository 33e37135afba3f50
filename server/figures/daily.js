export { refreshFigures as default } from './refreshFigures.js';
